import { createFakeClock } from '@/test/fakes/fake-clock';

import { getPreviewState, updatePreviewState } from './preview-state';

const TIMER_INTERVAL_MS = 1000;

/** A running clock that the control panel can move. */
export function createBrowserClock() {
  let offsetMs = getPreviewState().clockOffsetMs;
  function getNow(): Date {
    return new Date(Date.now() + offsetMs);
  }

  const fakeClock = createFakeClock(getNow());
  setInterval(() => fakeClock.setNow(getNow()), TIMER_INTERVAL_MS);

  function setNow(time: Date | string): void {
    offsetMs = new Date(time).getTime() - Date.now();
    updatePreviewState({ clockOffsetMs: offsetMs });
    fakeClock.setNow(time);
  }

  return { ...fakeClock, getNow, setNow };
}
