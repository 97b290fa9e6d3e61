import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { sub } from 'date-fns/sub';

import type { Period, RecordingFilters, TimeRange } from '@/types/recording';

export const PERIODS: readonly Period[] = ['7d', '30d', '1y', 'all'];

export const NO_FILTERS: RecordingFilters = { dates: 'all', source: null, outOfRangeOnly: false };

const PERIOD_DURATIONS = { '7d': { days: 7 }, '30d': { days: 30 }, '1y': { years: 1 } };

/** Returns the whole local days from that of `first` to that of `last`. */
export function getDayRange(first: Date | number, last = first): TimeRange {
  return { from: startOfDay(first).getTime(), to: endOfDay(last).getTime() };
}

/** Moves `bound` to the day of `date`. The other bound follows if the range would be reversed. */
export function moveRangeBound(
  { from, to }: TimeRange,
  bound: keyof TimeRange,
  date: Date,
): TimeRange {
  const day = getDayRange(date);
  return bound === 'from'
    ? { from: day.from, to: Math.max(to, day.to) }
    : { from: Math.min(from, day.from), to: day.to };
}

/** Returns the whole local days that `dates` covers, today included, or `null` for all time. */
export function resolveTimeRange(dates: Period | TimeRange, now: number): TimeRange | null {
  if (typeof dates === 'object') return dates;
  if (dates === 'all') return null;
  const firstDay = addDays(sub(now, PERIOD_DURATIONS[dates]), 1);
  return getDayRange(firstDay, now);
}

export function hasActiveFilters({ dates, source, outOfRangeOnly }: RecordingFilters): boolean {
  return dates !== 'all' || source !== null || outOfRangeOnly;
}
