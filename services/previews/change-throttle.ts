import { createCooldown } from '@/utils/cooldown';

const CHANGE_INTERVAL_MS = 2000;

/** Each change event reloads every query, so a long queue emits one per interval, not per job. */
export function createChangeThrottle(emitChange: () => void) {
  const cooldown = createCooldown(CHANGE_INTERVAL_MS, flushChanges);
  let hasChange = false;

  /** Emits any change that is being held back, and leaves no timer running. */
  function flushChanges(): void {
    cooldown.cancelTimer();
    if (!hasChange) return;
    hasChange = false;
    emitChange();
  }

  function reportChange(): void {
    hasChange = true;
    if (!cooldown.isActive()) cooldown.restartTimer();
  }

  return { flushChanges, reportChange };
}
