/** A period of `durationMs` that can be restarted, and calls `onEnd` when it is over. */
export function createCooldown(durationMs: number, onEnd: () => void) {
  let timer: ReturnType<typeof setTimeout> | null = null;

  function cancelTimer(): void {
    if (timer !== null) clearTimeout(timer);
    timer = null;
  }

  function restartTimer(): void {
    cancelTimer();
    timer = setTimeout(() => {
      timer = null;
      onEnd();
    }, durationMs);
  }

  return { cancelTimer, restartTimer, isActive: () => timer !== null };
}
