import type { Clock } from '@/types/device';

export function createFakeClock(startTime: Date) {
  const timers = new Set<{ fireAt: Date; callback: () => void }>();
  let now = startTime;

  const clock: Clock = {
    getNow: () => now,
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    isTimeZoneStale: () => false,
    setTimer(fireAt, callback) {
      const timer = { fireAt, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
  };

  /** Moves to `time`, read as local time if it has no offset, and fires the elapsed timers. */
  function setNow(time: Date | string): void {
    now = new Date(time);
    for (const timer of [...timers].filter(({ fireAt }) => fireAt <= now)) {
      timers.delete(timer);
      timer.callback();
    }
  }

  return Object.assign(clock, { setNow });
}
