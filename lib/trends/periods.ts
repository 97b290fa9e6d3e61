import { addDays } from 'date-fns/addDays';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { sub } from 'date-fns/sub';

import type { Period, RecordingFilters, TimeRange } from '@/types/recording';

export const PERIODS: readonly Period[] = ['7d', '30d', '1y', 'all'];

export const NO_FILTERS: RecordingFilters = { dates: 'all', source: null, outOfRangeOnly: false };

const PERIOD_DURATIONS = { '7d': { days: 7 }, '30d': { days: 30 }, '1y': { years: 1 } };

/** Returns the whole local days that `dates` covers, today included, or `null` for all time. */
export function resolveTimeRange(dates: Period | TimeRange, now: number): TimeRange | null {
  if (typeof dates === 'object') return dates;
  if (dates === 'all') return null;
  const firstDay = addDays(sub(now, PERIOD_DURATIONS[dates]), 1);
  return { from: startOfDay(firstDay).getTime(), to: endOfDay(now).getTime() };
}

export function hasActiveFilters({ dates, source, outOfRangeOnly }: RecordingFilters): boolean {
  return dates !== 'all' || source !== null || outOfRangeOnly;
}
