import { getCalendars } from 'expo-localization';

import type { CalendarPreferences } from '@/types/device';

export function getCalendarPreferences(): CalendarPreferences {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  // expo-localization numbers Sunday as 1.
  return { uses24HourClock: uses24hourClock ?? true, firstWeekday: (firstWeekday ?? 1) - 1 };
}
