import { extent } from 'd3-array';
import { millisecondsInMinute } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';

import type { RecordingFilters, RecordingSummary, TimeRange } from '@/types/recording';

import { getDayRange, resolveTimeRange } from './periods';

const SAME_DAY_MARGIN_MS = 2 * millisecondsInMinute;

/**
 * Returns the range of a trend's time axis. For all time it is the whole days that `recordings`
 * cover, or just their span when they share one day.
 */
export function getTrendTimeRange(
  recordings: readonly Pick<RecordingSummary, 'startedAt'>[],
  dates: RecordingFilters['dates'],
  now: number,
): TimeRange {
  const selectedRange = resolveTimeRange(dates, now);
  if (selectedRange) return selectedRange;
  const [first = now, last = now] = extent(recordings, ({ startedAt }) => startedAt);
  const days = getDayRange(first, last);
  if (!isSameDay(first, last)) return days;
  return {
    from: Math.max(days.from, first - SAME_DAY_MARGIN_MS),
    to: Math.min(days.to, last + SAME_DAY_MARGIN_MS),
  };
}
