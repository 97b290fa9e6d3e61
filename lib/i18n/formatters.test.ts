import { createFormatters, MISSING_VALUE } from './formatters';

const TIMESTAMP = new Date(2027, 0, 8, 20, 12).getTime();

describe('formatNumber', () => {
  test.each([
    ['en-GB', '1050.3'],
    ['de-DE', '1050,3'],
    ['de-CH', '1050.3'],
  ])('uses the decimal separator of %s and no grouping', (locale, expected) => {
    expect(createFormatters(locale, null).formatNumber(1050.26, 1)).toBe(expected);
  });

  test('uses Western digits in a region whose default is Arabic-Indic', () => {
    expect(createFormatters('ar-EG', null).formatNumber(1234567.89, 3)).toBe('1234567.890');
  });

  test('marks a missing value', () => {
    expect(createFormatters('en', null).formatNumber(null)).toBe(MISSING_VALUE);
  });
});

describe('formatChange', () => {
  test.each([
    [5.6, '+6'],
    [-5.6, '−6'],
    [-0.4, '0'],
  ])('formats %d as %s', (value, expected) => {
    expect(createFormatters('en', null).formatChange(value)).toBe(expected);
  });
});

describe('formatDate', () => {
  test.each([
    ['en-GB', '8 Jan 2027'],
    ['en-US', 'Jan 8, 2027'],
    ['de-DE', '8. Jan. 2027'],
    ['ja-JP', '2027年1月8日'],
  ])('follows the conventions of %s', (locale, expected) => {
    expect(createFormatters(locale, null).formatDate(TIMESTAMP, 'date')).toBe(expected);
  });

  test('uses Western digits in a region whose default is Arabic-Indic', () => {
    expect(createFormatters('ar-EG', true).formatDate(TIMESTAMP, 'time')).toBe('20:12');
  });

  test('keeps a time and its AM or PM on one line', () => {
    expect(createFormatters('ar-SA', false).formatDate(TIMESTAMP, 'time')).toBe('8:12\u00a0م');
  });

  test.each(['ar-SA-u-ca-islamic-umalqura', 'th-TH'])(
    'uses the Gregorian calendar in %s',
    (locale) => {
      expect(createFormatters(locale, null).formatDate(TIMESTAMP, 'date')).toMatch(/^8 .+ 2027$/);
    },
  );

  test.each([
    ['en-US', true, /^20:12$/],
    ['en-GB', false, /^8:12\spm$/],
    ['en-US', null, /^8:12\sPM$/],
  ])('formats the time in %s with uses24HourClock=%s', (locale, uses24HourClock, expected) => {
    expect(createFormatters(locale, uses24HourClock).formatDate(TIMESTAMP, 'time')).toMatch(
      expected,
    );
  });
});
