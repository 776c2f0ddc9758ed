import { DEFAULT_SETTINGS } from '@/constants/default-settings';
import { getDigestTime } from '@/services/reminders/digest-times';
import { applyQuietHours } from '@/services/reminders/quiet-hours';
import { getReminderShortcuts } from '@/services/reminders/reminder-shortcuts';

const NIGHT = { quietStart: '22:00', quietEnd: '07:00' };

describe('applyQuietHours', () => {
  it.each([
    ['2027-03-02T21:59', '2027-03-02T21:59'],
    ['2027-03-02T22:00', '2027-03-03T07:00'],
    ['2027-03-03T06:59', '2027-03-03T07:00'],
    ['2027-03-03T07:00', '2027-03-03T07:00'],
  ])('delivers %s at %s with quiet hours across midnight', (time, expectedTime) => {
    expect(applyQuietHours(new Date(time), NIGHT)).toEqual(new Date(expectedTime));
  });

  it('treats an equal start and end as off', () => {
    const quietHours = { quietStart: '09:00', quietEnd: '09:00' };

    expect(applyQuietHours(new Date('2027-03-02T09:00'), quietHours)).toEqual(
      new Date('2027-03-02T09:00'),
    );
  });

  it('never moves a time in a repeated hour backwards', () => {
    const secondQuarterPastOne = new Date('2027-10-31T01:15Z');

    const time = applyQuietHours(secondQuarterPastOne, { quietStart: '22:00', quietEnd: '01:30' });

    expect(time).toEqual(new Date('2027-10-31T01:30Z'));
  });
});

describe('getDigestTime', () => {
  it('uses quietEnd for a digest time in quiet hours', () => {
    const settings = { ...DEFAULT_SETTINGS, ...NIGHT, digestTime: '06:00' };

    expect(getDigestTime('2027-03-02', settings)).toEqual(new Date('2027-03-02T07:00'));
  });

  it('moves a nonexistent time forward', () => {
    const settings = { ...DEFAULT_SETTINGS, digestTime: '01:30' };

    expect(getDigestTime('2027-03-28', settings)).toEqual(new Date('2027-03-28T02:30+01:00'));
  });

  it('uses the first of a repeated time', () => {
    const settings = { ...DEFAULT_SETTINGS, digestTime: '01:30' };

    expect(getDigestTime('2027-10-31', settings)).toEqual(new Date('2027-10-31T01:30+01:00'));
  });

  it('applies quiet hours after a nonexistent time has moved', () => {
    const quietHours = { quietStart: '02:00', quietEnd: '07:00' };
    const settings = { ...DEFAULT_SETTINGS, ...quietHours, digestTime: '01:30' };

    expect(getDigestTime('2027-03-28', settings)).toEqual(new Date('2027-03-28T07:00+01:00'));
  });
});

describe('getReminderShortcuts', () => {
  it('offers this evening, this weekend and in a month on a weekday', () => {
    expect(getReminderShortcuts(new Date('2027-03-01T12:00'))).toEqual([
      { label: 'This evening', dueAt: new Date('2027-03-01T19:00') },
      { label: 'This weekend', dueAt: new Date('2027-03-06T10:00') },
      { label: 'In a month', dueAt: new Date('2027-04-01T10:00') },
    ]);
  });

  it('relabels the shortcuts late on a Saturday', () => {
    const labels = getReminderShortcuts(new Date('2027-03-06T21:00')).map(({ label }) => label);

    expect(labels).toEqual(['Tomorrow evening', 'Next weekend', 'In a month']);
  });
});
