import { createDateLabels } from '@/utils/date-labels';

const TUESDAY = new Date('2027-01-12T12:00');

it.each([
  ['2027-01-12T18:00', 'Today 18:00'],
  ['2027-01-13T09:00', 'Tomorrow 09:00'],
  ['2027-01-15T18:00', 'Fri 18:00'],
  ['2027-01-19T09:00', 'Tue 19 Jan, 09:00'],
  ['2028-01-19T09:00', 'Wed 19 Jan 2028, 09:00'],
])('formats %s as %j', (time, expectedLabel) => {
  expect(createDateLabels(TUESDAY, true).formatDayAndTime(new Date(time))).toBe(expectedLabel);
});

it('follows a 12-hour clock', () => {
  expect(createDateLabels(TUESDAY, false).formatTimeOfDay('18:05')).toBe('6:05 PM');
});

it.each([
  ['2027-01-11T23:00', 'yesterday'],
  ['2027-01-07T12:00', '5 days ago'],
  ['2026-12-21T12:00', '3 weeks ago'],
  ['2026-09-12T12:00', '4 months ago'],
])('gives the age of %s as %j', (time, expectedLabel) => {
  expect(createDateLabels(TUESDAY, true).formatAge(new Date(time))).toBe(expectedLabel);
});
