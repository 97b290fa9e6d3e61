import { replaceNativeDigits } from './normalizeDigits';

const DATE_STYLES = {
  /** 08:12 */
  time: { hour: 'numeric', minute: '2-digit' },
  /** 8 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 8 Jan 2027 */
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Fri 8 Jan */
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Fri, 8 Jan 2027 */
  weekdayDate: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** Jan 2027 */
  monthYear: { month: 'short', year: 'numeric' },
  /** January 2027 */
  longMonthYear: { month: 'long', year: 'numeric' },
  /** 2027 */
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** Shown in place of a value that could not be measured. */
export const MISSING_VALUE = '–';

const ARABIC_DECIMAL_SEPARATOR = '\u066b';

/** Every locale gets Western digits, like the translations, and the Gregorian calendar. */
export interface Formatters {
  /** Returns `MISSING_VALUE` for `null`. Digits are not grouped: "1.050 ms" would be ambiguous. */
  formatNumber(value: number | null, fractionDigits?: number): string;
  /** Returns a whole number with its sign: +6, −6 or 0. */
  formatChange(value: number): string;
  /** Formats epoch ms in the system time zone. */
  formatDate(timestamp: number, style: DateStyle): string;
}

function getDateOptions(
  style: DateStyle,
  uses24HourClock: boolean | null,
): Intl.DateTimeFormatOptions {
  if (style !== 'time' || uses24HourClock === null) return DATE_STYLES[style];
  return uses24HourClock
    ? { ...DATE_STYLES.time, hour: '2-digit', hourCycle: 'h23' }
    : { ...DATE_STYLES.time, hourCycle: 'h12' };
}

/** Hermes on iOS ignores the `numberingSystem` option, so the output is converted instead. */
function convertToWesternDigits(text: string): string {
  return replaceNativeDigits(text).replace(ARABIC_DECIMAL_SEPARATOR, '.');
}

/** Each `Intl` formatter is built once, because constructing one is slow on Hermes. */
export function createFormatters(locale: string, uses24HourClock: boolean | null): Formatters {
  const numberFormats: Partial<Record<number, Intl.NumberFormat>> = {};
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function formatNumber(value: number | null, fractionDigits = 0): string {
    if (value === null) return MISSING_VALUE;
    numberFormats[fractionDigits] ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
      useGrouping: false,
    });
    return convertToWesternDigits(numberFormats[fractionDigits].format(value));
  }

  function formatChange(value: number): string {
    const rounded = Math.round(value);
    if (rounded === 0) return formatNumber(0);
    return `${rounded > 0 ? '+' : '−'}${formatNumber(Math.abs(rounded))}`;
  }

  function formatDate(timestamp: number, style: DateStyle): string {
    dateFormats[style] ??= new Intl.DateTimeFormat(locale, {
      calendar: 'gregory',
      ...getDateOptions(style, uses24HourClock),
    });
    const text = convertToWesternDigits(dateFormats[style].format(timestamp));
    // A line must not break between a time and its AM or PM.
    return style === 'time' ? text.replaceAll(' ', '\u00a0') : text;
  }

  return { formatNumber, formatChange, formatDate };
}
