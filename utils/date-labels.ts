import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { DAYS_PER_WEEK, getLocalInstant } from './local-time';

const NEARBY_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export type DateLabels = ReturnType<typeof createDateLabels>;

/** Formats dates as people say them, relative to the local date of `today`. */
export function createDateLabels(today: Date, uses24HourClock: boolean) {
  function getDayOffset(date: Date): number {
    return differenceInCalendarDays(date, today);
  }

  function isWithinWeek(date: Date): boolean {
    return Math.abs(getDayOffset(date)) < DAYS_PER_WEEK;
  }

  /** "18:00" or "6:00 PM". */
  function formatTime(date: Date): string {
    return format(date, uses24HourClock ? 'HH:mm' : 'h:mm a');
  }

  /** Formats an `HH:mm` setting, on a date that no daylight saving change affects. */
  function formatTimeOfDay(time: string): string {
    return formatTime(getLocalInstant('2001-01-01', time));
  }

  /** "8 Jan", with the year if it is not this one. */
  function formatDate(date: Date): string {
    return format(date, date.getFullYear() === today.getFullYear() ? 'd MMM' : 'd MMM yyyy');
  }

  /** "Tomorrow", "Fri" or "19 Jan". */
  function formatDay(date: Date, weekdayPattern: 'EEE' | 'EEEE' = 'EEE'): string {
    const dayName = isWithinWeek(date) ? format(date, weekdayPattern) : formatDate(date);
    return NEARBY_DAY_NAMES[getDayOffset(date)] ?? dayName;
  }

  /** "Wed 09:00" or "Tue 19 Jan, 09:00". */
  function formatDateTime(date: Date): string {
    const day = isWithinWeek(date) ? '' : ` ${formatDate(date)},`;
    return `${format(date, 'EEE')}${day} ${formatTime(date)}`;
  }

  /** As `formatDateTime`, but "Tomorrow 09:00" for the days around today. */
  function formatDayAndTime(date: Date): string {
    const dayName = NEARBY_DAY_NAMES[getDayOffset(date)];
    return dayName ? `${dayName} ${formatTime(date)}` : formatDateTime(date);
  }

  /** For use inside a sentence: "tomorrow at 09:00" or "on Friday at 18:00". */
  function formatMoment(date: Date): string {
    const day = NEARBY_DAY_NAMES[getDayOffset(date)]?.toLowerCase();
    return `${day ?? `on ${formatDay(date, 'EEEE')}`} at ${formatTime(date)}`;
  }

  /** "yesterday", "3 weeks ago" or "2 months ago". */
  function formatAge(date: Date): string {
    const dayCount = -getDayOffset(date);
    if (dayCount < 2) return formatDay(date).toLowerCase();
    if (dayCount < 2 * DAYS_PER_WEEK) return `${dayCount} days ago`;
    if (dayCount < 9 * DAYS_PER_WEEK) return `${Math.floor(dayCount / DAYS_PER_WEEK)} weeks ago`;
    return formatDistanceStrict(date, today, { addSuffix: true });
  }

  return {
    today,
    uses24HourClock,
    formatTimeOfDay,
    formatDateTime,
    getDayOffset,
    formatTime,
    formatDate,
    formatDay,
    formatDayAndTime,
    formatMoment,
    formatAge,
  };
}
