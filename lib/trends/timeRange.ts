import { extent } from 'd3-array';
import { endOfDay } from 'date-fns/endOfDay';
import { endOfHour } from 'date-fns/endOfHour';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfHour } from 'date-fns/startOfHour';

import type { RecordingFilters, RecordingSummary, TimeRange } from '@/types/recording';

import { resolveTimeRange } from './periods';

/**
 * Returns the range of a trend's time axis. For all time it is the whole days that `recordings`
 * cover, or the whole hours when they share one day.
 */
export function getTrendTimeRange(
  recordings: readonly Pick<RecordingSummary, 'startedAt'>[],
  dates: RecordingFilters['dates'],
  now: number,
): TimeRange {
  const selectedRange = resolveTimeRange(dates, now);
  if (selectedRange) return selectedRange;
  const [first = now, last = now] = extent(recordings, ({ startedAt }) => startedAt);
  return isSameDay(first, last)
    ? { from: startOfHour(first).getTime(), to: endOfHour(last).getTime() }
    : { from: startOfDay(first).getTime(), to: endOfDay(last).getTime() };
}
