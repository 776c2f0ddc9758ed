import { addDays } from 'date-fns/addDays';

import { padNumber } from './text';

export const DAYS_PER_WEEK = 7;
const MINUTES_PER_DAY = 24 * 60;

/** Returns the `yyyy-MM-dd` date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date): string {
  return `${instant.getFullYear()}-${padNumber(instant.getMonth() + 1)}-${padNumber(instant.getDate())}`;
}

/** Returns the `HH:mm` time of `instant` in the device's time zone. */
export function getLocalTime(instant: Date): string {
  return getTimeOfDay(instant.getHours() * 60 + instant.getMinutes());
}

/** A nonexistent `time` moves forward and a repeated one uses the first, as `Date` specifies. */
export function getLocalInstant(localDate: string, time: string): Date {
  const year = Number(localDate.slice(0, 4));
  const monthIndex = Number(localDate.slice(5, 7)) - 1;
  return new Date(year, monthIndex, Number(localDate.slice(8)), 0, getMinuteOfDay(time));
}

/** Stands for a whole date. Noon always exists, whereas some time zones skip midnight. */
export function getLocalNoon(localDate: string): Date {
  return getLocalInstant(localDate, '12:00');
}

export function addCalendarDays(localDate: string, dayCount: number): string {
  return getLocalDate(addDays(getLocalNoon(localDate), dayCount));
}

/** Converts an `HH:mm` time to minutes after midnight. */
export function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Converts minutes after midnight to an `HH:mm` time, wrapping around the day. */
export function getTimeOfDay(minuteOfDay: number): string {
  const minute = (minuteOfDay + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return `${padNumber(Math.floor(minute / 60))}:${padNumber(minute % 60)}`;
}
