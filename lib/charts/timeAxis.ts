import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';
import { eachMinuteOfInterval } from 'date-fns/eachMinuteOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';

import type { DateStyle } from '@/lib/i18n/formatters';
import type { TimeRange } from '@/types/recording';

import type { Scale } from './geometry';

/** Its label is `formatDate(timestamp, dateStyle)`, centred on `x`. */
export interface TimeTick {
  x: number;
  timestamp: number;
  dateStyle: DateStyle;
}

interface TickUnit {
  dateStyle: DateStyle;
  listStarts: (interval: { start: number; end: number }) => Date[];
  /** Candidate numbers of units between ticks, ascending. */
  steps: number[];
}

/** The share of `minSpacing` that a label takes on each side of its tick. */
const LABEL_HALF_WIDTH_RATIO = 0.4;

function selectTickUnit(durationMs: number): TickUnit {
  if (durationMs <= 3 * millisecondsInHour) {
    return { dateStyle: 'time', listStarts: eachMinuteOfInterval, steps: [10, 15, 30, 60] };
  }
  if (durationMs <= 25 * millisecondsInHour) {
    return { dateStyle: 'time', listStarts: eachHourOfInterval, steps: [1, 2, 3, 4, 6] };
  }
  if (durationMs <= 100 * millisecondsInDay) {
    return { dateStyle: 'dayMonth', listStarts: eachDayOfInterval, steps: [1, 2, 3, 7, 14, 21] };
  }
  if (durationMs <= 4 * 365 * millisecondsInDay) {
    return { dateStyle: 'monthYear', listStarts: eachMonthOfInterval, steps: [1, 2, 3, 4, 6, 12] };
  }
  return { dateStyle: 'year', listStarts: eachYearOfInterval, steps: [1, 2, 5] };
}

/** Returns evenly spaced ticks on calendar boundaries whose labels stay inside the axis. */
export function getTimeTicks({ from, to }: TimeRange, getX: Scale, minSpacing: number): TimeTick[] {
  const { dateStyle, listStarts, steps } = selectTickUnit(to - from);
  const candidates = listStarts({ start: from, end: to }).map((date) => ({
    x: getX(date.getTime()),
    timestamp: date.getTime(),
    dateStyle,
  }));
  if (candidates.length < 2) return [];
  const minStep = Math.ceil(minSpacing / (candidates[1].x - candidates[0].x));
  const step = steps.find((candidate) => candidate >= minStep) ?? minStep;
  const margin = minSpacing * LABEL_HALF_WIDTH_RATIO;
  return candidates
    .filter(({ x }) => x >= getX(from) + margin && x <= getX(to) - margin)
    .filter((_, index) => index % step === 0);
}
