import { createDateParser } from '@/services/transfer/formats/parse-dates';

const NOW = new Date('2027-03-01T12:00:00Z');

function parseDate(text: string, otherTexts: string[] = []) {
  return createDateParser([text, ...otherTexts], NOW)(text);
}

describe('createDateParser', () => {
  it.each([
    '1670244130',
    '1670244130000',
    '1670244130000000',
    '1,670,244,130',
    '1670244130.0',
    '2022-12-05T12:42:10Z',
    '2022-12-05 13:42:10.000000+01:00',
    '2022/12/05 12:42:10',
    '05.12.2022 12:42:10',
    '5 Dec 2022 12:42:10',
    'December 5, 2022 12:42:10 PM',
    'Mon, 05 Dec 2022 12:42:10 GMT',
  ])('reads %s', (text) => {
    expect(parseDate(text)).toEqual(new Date('2022-12-05T12:42:10Z'));
  });

  it('reads a time without an offset in the device’s time zone', () => {
    setTimeZone('Asia/Tokyo');

    expect(parseDate('2022-12-05 09:00')).toEqual(new Date('2022-12-05T00:00:00Z'));
  });

  it.each([
    ['25/01/2024', '2024-02-01'],
    ['01/25/2024', '2024-01-02'],
  ])('lets %s decide what 01/02/2024 means', (otherText, expectedDate) => {
    expect(parseDate('01/02/2024', [otherText])).toEqual(new Date(expectedDate));
  });

  it('does not guess the order of day and month', () => {
    expect(parseDate('01/02/2024')).toBe('ambiguous');
  });

  it.each(['soon', '2023-02-30', '45170', '1.6E+09', '2099-01-01', '-5'])(
    'finds %s unreadable',
    (text) => {
      expect(parseDate(text)).toBe('unreadable');
    },
  );
});
