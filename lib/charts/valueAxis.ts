import { extent, least, range } from 'd3-array';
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
/** The distance from the values at which a limit is still drawn. The upper limit matters more. */
const MAX_LIMIT_DISTANCE_ABOVE = 90;
const MAX_LIMIT_DISTANCE_BELOW = 30;
const VALUE_MARGIN_RATIO = 0.05;
const TICK_STEPS = [10, 20, 25, 40, 50, 100, 200, 500, 1000];
const MIN_INTERVAL_COUNT = 1.5;
const MAX_INTERVAL_COUNT = 5;
/** A round tick closer to a limit than this share of `minTickSpacing` is omitted. */
const LIMIT_CLEARANCE_RATIO = 0.6;

/** Covers every value and the nearer limit. It includes the other limit if that is near a value. */
function getDomain(values: number[], limits: number[]): [number, number] {
  const [lowest = 0, highest = 0] = extent(values.length > 0 ? values : limits);
  const middle = (lowest + highest) / 2;
  const nearestLimit = least(limits, (limit) => Math.abs(limit - middle));
  const visibleLimits = limits.filter(
    (limit) =>
      limit === nearestLimit ||
      (limit >= lowest - MAX_LIMIT_DISTANCE_BELOW && limit <= highest + MAX_LIMIT_DISTANCE_ABOVE),
  );
  const margin = (highest - lowest) * VALUE_MARGIN_RATIO;
  const start = Math.min(lowest - margin, ...visibleLimits);
  const end = Math.max(highest + margin, ...visibleLimits);
  const padding = Math.max(0, MIN_VALUE_SPAN - (end - start)) / 2;
  return [Math.max(0, start - padding), end + padding];
}

/** Returns the finest round step that divides `span` into at most `maxIntervalCount` intervals. */
function selectStep(span: number, maxIntervalCount: number): number {
  const minStep = span / maxIntervalCount;
  return TICK_STEPS.find((step) => step >= minStep) ?? Math.ceil(minStep);
}

/** Extends the domain to the round values near its ends, and further when it would lack two. */
function extendDomain([start, end]: [number, number], step: number): [number, number] {
  const [lower, upper] = [Math.floor(start / step) * step, Math.ceil(end / step) * step];
  const hasTwoTicks = Math.floor(end / step) > Math.ceil(start / step);
  const maxExtension = hasTwoTicks ? step / 2 : step;
  return [start - lower <= maxExtension ? lower : start, upper - end <= maxExtension ? upper : end];
}

export function layoutValueAxis(options: ValueAxisOptions): { getY: Scale; ticks: ValueTick[] } {
  const { values, threshold, top, bottom, minTickSpacing } = options;
  const limits = threshold ? [threshold.minMs, threshold.maxMs] : [];
  const domain = getDomain(values, limits);
  const fittingIntervalCount = Math.max(MIN_INTERVAL_COUNT, (bottom - top) / minTickSpacing);
  const step = selectStep(
    domain[1] - domain[0],
    Math.min(MAX_INTERVAL_COUNT, fittingIntervalCount),
  );
  const [start, end] = extendDomain(domain, step);
  const roundValues = range(Math.ceil(start / step), Math.floor(end / step) + 1).map(
    (index) => index * step,
  );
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
