/** A period of `durationMs` that can be restarted, and calls `onEnd` when it is over. */
export function createCooldown(durationMs: number, onEnd: () => void) {
  let timer: ReturnType<typeof setTimeout> | null = null;

  function cancel(): void {
    if (timer !== null) clearTimeout(timer);
    timer = null;
  }

  function restart(): void {
    cancel();
    timer = setTimeout(() => {
      timer = null;
      onEnd();
    }, durationMs);
  }

  return { cancel, restart, isActive: () => timer !== null };
}
