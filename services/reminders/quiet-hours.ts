import { addMinutes } from 'date-fns/addMinutes';

import type { Settings } from '@/types/settings';
import { addCalendarDays, getLocalDate, getLocalInstant, getMinuteOfDay } from '@/utils/local-time';

export type QuietHours = Pick<Settings, 'quietStart' | 'quietEnd'>;

const MINUTES_PER_DAY = 24 * 60;

/** Returns `instant`, or the end of the quiet hours that contain it. */
export function applyQuietHours(instant: Date, { quietStart, quietEnd }: QuietHours): Date {
  if (quietStart === null || quietEnd === null) return instant;
  const minute = instant.getHours() * 60 + instant.getMinutes();
  const startMinute = getMinuteOfDay(quietStart);
  const endMinute = getMinuteOfDay(quietEnd);
  const isQuiet =
    getMinutesBetween(startMinute, minute) < getMinutesBetween(startMinute, endMinute);
  if (!isQuiet) return instant;

  const endDate = addCalendarDays(getLocalDate(instant), minute < endMinute ? 0 : 1);
  const end = getLocalInstant(endDate, quietEnd);
  // In the second pass of a repeated hour, the first quietEnd has already elapsed.
  return end > instant ? end : addMinutes(instant, endMinute - minute);
}

function getMinutesBetween(startMinute: number, endMinute: number): number {
  return (endMinute - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}
