import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachHourOfInterval } from 'date-fns/eachHourOfInterval';
import { eachMinuteOfInterval } from 'date-fns/eachMinuteOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { setHours } from 'date-fns/setHours';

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
  /** The longest axis that uses this unit. */
  maxDurationMs: number;
  dateStyle: DateStyle;
  listDates: (interval: { start: number; end: number }) => Date[];
  /** Candidate numbers of units between ticks, ascending. */
  steps: number[];
  /** Ticks fall where this is a multiple of the step. Without it they start at the first date. */
  getOrdinal?: (date: Date) => number;
}

const NOON_HOUR = 12;

const TICK_UNITS: TickUnit[] = [
  {
    maxDurationMs: 3 * millisecondsInHour,
    dateStyle: 'time',
    listDates: eachMinuteOfInterval,
    steps: [1, 2, 5, 10, 15, 30, 60],
    getOrdinal: (date) => date.getMinutes(),
  },
  {
    maxDurationMs: 25 * millisecondsInHour,
    dateStyle: 'time',
    listDates: eachHourOfInterval,
    steps: [1, 2, 3, 4, 6],
    getOrdinal: (date) => date.getHours(),
  },
  {
    maxDurationMs: 100 * millisecondsInDay,
    dateStyle: 'dayMonth',
    // At midnight, a label would be nearer to the previous evening's reading than to its own.
    listDates: (interval) => eachDayOfInterval(interval).map((day) => setHours(day, NOON_HOUR)),
    steps: [1, 2, 3, 7, 14, 21],
  },
  {
    maxDurationMs: 4 * 365 * millisecondsInDay,
    dateStyle: 'monthYear',
    listDates: eachMonthOfInterval,
    steps: [1, 2, 3, 4, 6, 12],
    getOrdinal: (date) => date.getFullYear() * 12 + date.getMonth(),
  },
  { maxDurationMs: Infinity, dateStyle: 'year', listDates: eachYearOfInterval, steps: [1, 2, 5] },
];

/** The share of `minSpacing` that a label takes on each side of its tick. */
const LABEL_HALF_WIDTH_RATIO = 0.4;

export function getTickUnit({ from, to }: TimeRange): TickUnit {
  return TICK_UNITS.filter(({ maxDurationMs }) => to - from <= maxDurationMs)[0];
}

/** Returns evenly spaced ticks on round times and dates whose labels stay inside the axis. */
export function getTimeTicks({ from, to }: TimeRange, getX: Scale, minSpacing: number): TimeTick[] {
  const { dateStyle, listDates, steps, getOrdinal } = getTickUnit({ from, to });
  const candidates = listDates({ start: from, end: to }).map((date) => ({
    date,
    x: getX(date.getTime()),
  }));
  if (candidates.length < 2) return [];
  const minStep = Math.ceil(minSpacing / (candidates[1].x - candidates[0].x));
  const step = steps.find((candidate) => candidate >= minStep) ?? minStep;
  const margin = minSpacing * LABEL_HALF_WIDTH_RATIO;
  return candidates
    .filter(({ x }) => x >= getX(from) + margin && x <= getX(to) - margin)
    .filter(({ date }, index) => (getOrdinal?.(date) ?? index) % step === 0)
    .map(({ date, x }) => ({ x, timestamp: date.getTime(), dateStyle }));
}
