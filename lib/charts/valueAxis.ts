import { extent, least, tickStep } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import type { Threshold } from '@/types/measures';

import type { Scale } from './geometry';

export interface ValueTick {
  y: number;
  value: number;
  /** True for a limit of the threshold, which is drawn dashed. */
  isLimit: boolean;
}

interface ValueAxisOptions {
  values: number[];
  threshold: Threshold | null;
  top: number;
  bottom: number;
  minTickSpacing: number;
}

/** A narrower axis would magnify measurement scatter of a few ms or bpm into a trend. */
const MIN_VALUE_SPAN = 30;
/** A round tick closer to a limit than this share of `minTickSpacing` gives way to the limit. */
const LIMIT_CLEARANCE_RATIO = 0.6;

/** Covers every value, the nearer limit, and the other limit when it is close too. */
function getDomain(values: number[], limits: number[]): [number, number] {
  const [lowest = 0, highest = 0] = extent(values.length > 0 ? values : limits);
  const middle = (lowest + highest) / 2;
  const nearestLimit = least(limits, (limit) => Math.abs(limit - middle));
  const visibleLimits = limits.filter(
    (limit) =>
      limit === nearestLimit ||
      (limit >= lowest - MIN_VALUE_SPAN && limit <= highest + MIN_VALUE_SPAN),
  );
  const start = Math.min(lowest, ...visibleLimits);
  const end = Math.max(highest, ...visibleLimits);
  const padding = Math.max(0, MIN_VALUE_SPAN - (end - start)) / 2;
  return [Math.max(0, start - padding), end + padding];
}

/** Returns the finest round values that enclose the domain in `maxIntervalCount` intervals. */
function getRoundValues([start, end]: [number, number], maxIntervalCount: number): number[] {
  for (let targetCount = maxIntervalCount; ; targetCount *= 0.8) {
    const step = Math.max(5, tickStep(start, end, targetCount));
    const firstIndex = Math.floor(start / step);
    const intervalCount = Math.ceil(end / step) - firstIndex;
    if (intervalCount <= maxIntervalCount) {
      return Array.from({ length: intervalCount + 1 }, (_, index) => (firstIndex + index) * step);
    }
  }
}

export function layoutValueAxis(options: ValueAxisOptions): { getY: Scale; ticks: ValueTick[] } {
  const { values, threshold, top, bottom, minTickSpacing } = options;
  const limits = threshold ? [threshold.minMs, threshold.maxMs] : [];
  const maxIntervalCount = Math.max(2, Math.floor((bottom - top) / minTickSpacing));
  const roundValues = getRoundValues(getDomain(values, limits), maxIntervalCount);
  const [start, end] = [roundValues[0], roundValues[roundValues.length - 1]];
  const getY = scaleLinear([start, end], [bottom, top]);
  const limitTicks = limits
    .filter((limit) => limit >= start && limit <= end)
    .map((value) => ({ y: getY(value), value, isLimit: true }));
  const clearance = minTickSpacing * LIMIT_CLEARANCE_RATIO;
  const roundTicks = roundValues
    .map((value) => ({ y: getY(value), value, isLimit: false }))
    .filter(({ y }) => limitTicks.every((limit) => Math.abs(limit.y - y) >= clearance));
  return { getY, ticks: [...roundTicks, ...limitTicks] };
}
