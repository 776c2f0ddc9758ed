import { getCalendars } from 'expo-localization';

import type { Clock } from '@/types/device';

/** Create it at startup: Hermes keeps the time zone of that moment until the app reloads. */
export function createClock(): Clock {
  const startupTimeZone = getDeviceTimeZone();
  return {
    getNow: () => new Date(),
    getTimeZone: () => startupTimeZone,
    isTimeZoneStale: () => getDeviceTimeZone() !== startupTimeZone,
    setTimer(fireAt, callback) {
      const timer = setTimeout(callback, fireAt.getTime() - Date.now());
      return () => clearTimeout(timer);
    },
  };
}

function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? '';
}
