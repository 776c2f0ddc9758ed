import { getCalendars } from 'expo-localization';

import { getCalendarPreferences } from '@/adapters/calendar-preferences';
import { createClock } from '@/adapters/clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

function setDeviceCalendar(calendar: object): void {
  (getCalendars as jest.Mock).mockReturnValue([calendar]);
}

afterEach(() => jest.useRealTimers());

it('keeps the startup time zone and reports it as stale after a change', () => {
  setDeviceCalendar({ timeZone: 'Europe/London' });
  const clock = createClock();
  expect(clock.isTimeZoneStale()).toBe(false);

  setDeviceCalendar({ timeZone: 'Asia/Tokyo' });

  expect([clock.getTimeZone(), clock.isTimeZoneStale()]).toEqual(['Europe/London', true]);
});

it('fires a timer at its time and not before', () => {
  setDeviceCalendar({ timeZone: 'Europe/London' });
  jest.useFakeTimers({ now: new Date('2027-03-02T08:59Z') });
  const callback = jest.fn();
  createClock().setTimer(new Date('2027-03-02T09:00Z'), callback);

  jest.advanceTimersByTime(59_999);
  expect(callback).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);

  expect(callback).toHaveBeenCalledTimes(1);
});

it('converts the first weekday to a number from Sunday as 0', () => {
  setDeviceCalendar({ uses24hourClock: false, firstWeekday: 2 });

  expect(getCalendarPreferences()).toEqual({ uses24HourClock: false, firstWeekday: 1 });
});
