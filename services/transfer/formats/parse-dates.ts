import { parseISO } from 'date-fns/parseISO';

import { padNumber } from '@/utils/text';

const EARLIEST_TIME = Date.UTC(1990, 0, 1);
/** Allows for a clock or a time zone that is ahead of this device's. */
const MAX_LEAD_TIME_MS = 24 * 60 * 60 * 1000;
/** Unix times come in seconds, milliseconds and microseconds. Only one gives a plausible date. */
const MS_PER_UNIT = [1000, 1, 0.001];

// prettier-ignore
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

const UNIX_TIME_PATTERN = /^(\d+|\d{1,3}([,.' \u00A0\u202F]\d{3}){3,})([.,]\d+)?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(.*)$/;
const YEAR_LAST_PATTERN = /^(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)\b(.*)$/;
const DAY_MONTH_PATTERN = /^(?:[a-z]+,? )?(\d\d?)[ -]([a-z]{3,})\.?[ ,-]+(\d{4}|\d\d)\b(.*)$/i;
const MONTH_DAY_PATTERN = /^(?:[a-z]+,? )?([a-z]{3,})\.? (\d\d?),? (\d{4})(.*)$/i;
const TIME_PATTERN =
  /^(?:[T, ]+(?:at )?(\d\d?):(\d\d)(:\d\d(?:[.,]\d+)?)?\s*([ap]m)?\s*(?:(z|utc|gmt)|([+-]\d\d:?(?:\d\d)?))?)?$/i;

export type ParsedDate = Date | 'absent' | 'unreadable' | 'ambiguous';

/**
 * Returns the parser for the dates of one file. Whether 01/02/2024 has its day or its month first
 * is decided by the file's other dates, and is never guessed.
 */
export function createDateParser(dateTexts: string[], now: Date) {
  const matches = dateTexts.map((text) => YEAR_LAST_PATTERN.exec(text.trim()));
  const isDayFirst = matches.some((match) => match?.[2] === '.' || Number(match?.[1]) > 12);
  const isMonthFirst = matches.some((match) => Number(match?.[3]) > 12);

  function isPlausible(date: Date): boolean {
    return date.getTime() >= EARLIEST_TIME && date.getTime() <= now.getTime() + MAX_LEAD_TIME_MS;
  }

  function getCandidates(text: string): Date[] {
    const match = YEAR_LAST_PATTERN.exec(text);
    if (!match) return [...getUnixTimes(text), parseCalendarDate(text)];
    const [, first, , second, year, time] = match;
    const dayFirstDate = buildDate(year, second, first, time);
    const monthFirstDate = buildDate(year, first, second, time);
    if (isDayFirst === isMonthFirst) return [dayFirstDate, monthFirstDate];
    return [isDayFirst ? dayFirstDate : monthFirstDate];
  }

  return function parseDate(dateText: string): ParsedDate {
    const text = dateText.trim();
    // Browsers write 0 for a bookmark whose date they do not know.
    if (text === '' || text === '0') return 'absent';
    const [date, ...alternatives] = getCandidates(text).filter(isPlausible);
    if (!date) return 'unreadable';
    if (alternatives.some((other) => other.getTime() !== date.getTime())) return 'ambiguous';
    return date > now ? now : date;
  };
}

function getUnixTimes(text: string): Date[] {
  const digits = UNIX_TIME_PATTERN.exec(text)?.[1]?.replace(/\D/g, '');
  return digits ? MS_PER_UNIT.map((unit) => new Date(Number(digits) * unit)) : [];
}

function parseCalendarDate(text: string): Date {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst) return buildDate(yearFirst[1], yearFirst[2], yearFirst[3], yearFirst[4]);
  const dayFirst = DAY_MONTH_PATTERN.exec(text);
  if (dayFirst) return buildDate(dayFirst[3], getMonth(dayFirst[2]), dayFirst[1], dayFirst[4]);
  const monthFirst = MONTH_DAY_PATTERN.exec(text);
  if (!monthFirst) return new Date(NaN);
  return buildDate(monthFirst[3], getMonth(monthFirst[1]), monthFirst[2], monthFirst[4]);
}

function getMonth(name = ''): string {
  return String(MONTHS.indexOf(name.slice(0, 3).toLowerCase()) + 1);
}

/** Goes through ISO 8601, because engines differ in what else `Date` parses. */
function buildDate(year = '', month = '', day = '', timeText = ''): Date {
  const time = TIME_PATTERN.exec(timeText);
  if (!time) return new Date(NaN);
  const [, hours = '0', minutes = '00', seconds = '', meridiem, utc, offset = ''] = time;
  const hour = meridiem ? (Number(hours) % 12) + (/p/i.test(meridiem) ? 12 : 0) : hours;
  const date = `${year.padStart(4, '20')}-${padNumber(month)}-${padNumber(day)}`;
  return parseISO(`${date}T${padNumber(hour)}:${minutes}${seconds}${utc ? 'Z' : offset}`);
}
