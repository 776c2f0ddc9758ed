import { addMinutes } from 'date-fns/addMinutes';

import type { Settings } from '@/types/settings';
import {
  addCalendarDays,
  getLocalDate,
  getLocalInstant,
  getLocalTime,
  getMinuteOfDay,
} from '@/utils/local-time';

type QuietHours = Pick<Settings, 'quietStart' | 'quietEnd'>;

/** Returns `quietEnd` if the `HH:mm` value `time` is in quiet hours, and null otherwise. */
export function getShiftedTimeOfDay(
  time: string,
  { quietStart, quietEnd }: QuietHours,
): string | null {
  if (quietStart === null || quietEnd === null) return null;
  const isQuiet =
    quietStart <= quietEnd
      ? time >= quietStart && time < quietEnd
      : time >= quietStart || time < quietEnd;
  return isQuiet ? quietEnd : null;
}

/** Returns `instant`, or the end of the quiet hours that contain it. */
export function applyQuietHours(instant: Date, quietHours: QuietHours): Date {
  const time = getLocalTime(instant);
  const endTime = getShiftedTimeOfDay(time, quietHours);
  if (endTime === null) return instant;

  const end = getLocalInstant(
    addCalendarDays(getLocalDate(instant), time < endTime ? 0 : 1),
    endTime,
  );
  // In the second pass of a repeated hour, the first quietEnd has already elapsed.
  return end > instant ? end : addMinutes(instant, getMinuteOfDay(endTime) - getMinuteOfDay(time));
}
