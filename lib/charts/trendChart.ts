import { pairs } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import { endOfDay } from 'date-fns/endOfDay';

import type { NumberedNote } from '@/lib/trends/notes';
import { isGoodReading, type Reading } from '@/lib/trends/readings';
import type { Threshold } from '@/types/measures';
import type { TimeRange } from '@/types/recording';

import { clampValue } from './clampValue';
import { buildLinePath, type Rectangle, type Scale } from './geometry';
import { buildNoteGuidePath, layoutNoteMarkers, type NoteMarker } from './noteMarkers';
import { getTimeTicks, type TimeTick } from './timeAxis';
import {
  buildPointPaths,
  EDITED_RING_RADIUS_RATIO,
  getMedians,
  getNotableReadings,
  getTrendValue,
  type PointPaths,
  type TrendPoint,
  type TrendValue,
} from './trendPoints';
import { layoutValueAxis, type ValueTick } from './valueAxis';

export interface TrendChartOptions {
  /** Oldest first, all inside `timeRange`. */
  readings: Reading[];
  timeRange: TimeRange;
  /** Every symbol stays inside it. Tick labels and note markers go around it. */
  plot: Rectangle;
  threshold?: Threshold | null;
  notes?: NumberedNote[];
  /** The radius of a dot. Crowded charts use less. */
  pointRadius?: number;
  noteMarkerSize?: number;
  minTimeTickSpacing?: number;
  minValueTickSpacing?: number;
  /** Draws daily medians. The default is `isDensePeriod(readings)`. */
  isDense?: boolean;
}

export interface TrendChartLayout {
  getX: Scale;
  getY: Scale;
  timeTicks: TimeTick[];
  valueTicks: ValueTick[];
  /** The visible part of the threshold's range. */
  band: Rectangle | null;
  /** Joins the good readings, or their daily or weekly medians when `isDense`. */
  linePath: string;
  /** The line's segments across long times without a reading, to be drawn dashed. */
  gapPath: string;
  points: TrendPoint[];
  pointPaths: PointPaths;
  /** The radius that `pointPaths` uses. */
  pointRadius: number;
  noteMarkers: NoteMarker[];
  noteGuidePath: string;
  isDense: boolean;
}

const MAX_SPARSE_READING_COUNT = 120;
const MIN_DENSE_DURATION_MS = 5 * millisecondsInDay;
const MAX_DAILY_LINE_DURATION_MS = 100 * millisecondsInDay;
const MIN_GAP_MS = 14 * millisecondsInDay;
const MIN_GAP_RATIO = 0.1;
const MIN_RADIUS_RATIO = 0.6;
/** The width that one point needs: its diameter and a gap of one radius. */
const RADII_PER_POINT = 3;

export function isDensePeriod(readings: Reading[]): boolean {
  if (readings.length <= MAX_SPARSE_READING_COUNT) return false;
  const [first, last] = [readings[0], readings[readings.length - 1]];
  return last.recording.startedAt - first.recording.startedAt >= MIN_DENSE_DURATION_MS;
}

/** Over a long dense period, a line through every daily median would cover the points. */
export function hasWeeklyLine({ from, to }: TimeRange): boolean {
  return to - from > MAX_DAILY_LINE_DURATION_MS;
}

function getDenseLineValues(
  readings: Reading[],
  dailyMedians: TrendValue[],
  timeRange: TimeRange,
): TrendValue[] {
  if (!hasWeeklyLine(timeRange)) return dailyMedians;
  // Weeks are counted back from the end of the axis, so that the newest one is whole.
  return getMedians(readings, (time) => time + ((timeRange.to - time) % millisecondsInWeek));
}

function buildLinePaths(
  points: TrendPoint[],
  { from, to }: TimeRange,
): Pick<TrendChartLayout, 'linePath' | 'gapPath'> {
  const minGapMs = Math.max(MIN_GAP_MS, (to - from) * MIN_GAP_RATIO);
  const segments = [points.slice(0, 1)];
  let gapPath = '';
  for (const [previous, point] of pairs(points)) {
    if (point.timestamp - previous.timestamp > minGapMs) {
      gapPath += buildLinePath([previous, point]);
      segments.push([]);
    }
    segments[segments.length - 1].push(point);
  }
  return { linePath: segments.map(buildLinePath).join(''), gapPath };
}

function getBand({ minMs, maxMs }: Threshold, plot: Rectangle, getY: Scale): Rectangle {
  const top = Math.max(plot.y, getY(maxMs));
  const bottom = Math.min(plot.y + plot.height, getY(minMs));
  return { x: plot.x, y: top, width: plot.width, height: Math.max(0, bottom - top) };
}

/** Lays out one measure over a true time axis. The defaults suit a phone screen, in points. */
export function layoutTrendChart({
  readings,
  timeRange,
  plot,
  threshold = null,
  notes = [],
  pointRadius: maxRadius = 3.5,
  noteMarkerSize = 16,
  minTimeTickSpacing = 60,
  minValueTickSpacing = 24,
  isDense = isDensePeriod(readings),
}: TrendChartOptions): TrendChartLayout {
  const inset = maxRadius * EDITED_RING_RADIUS_RATIO + 1;
  const getX = scaleLinear(
    [timeRange.from, timeRange.to],
    [plot.x + inset, plot.x + plot.width - inset],
  );
  const { getY, ticks: valueTicks } = layoutValueAxis({
    values: readings.map(({ value }) => value),
    threshold,
    top: plot.y + inset,
    bottom: plot.y + plot.height - inset,
    minTickSpacing: minValueTickSpacing,
  });

  function locatePoint({ timestamp, value, kind, reading }: TrendValue): TrendPoint {
    return { x: getX(timestamp), y: getY(value), timestamp, value, kind, reading };
  }

  const dailyMedians = isDense ? getMedians(readings, (time) => endOfDay(time).getTime()) : [];
  const plottedReadings = isDense ? getNotableReadings(readings) : readings;
  const points = [...dailyMedians, ...plottedReadings.map(getTrendValue)].map(locatePoint);
  const linePoints = (
    isDense
      ? getDenseLineValues(readings, dailyMedians, timeRange)
      : readings.filter(isGoodReading).map(getTrendValue)
  ).map(locatePoint);
  const fittingRadius = plot.width / Math.max(1, points.length) / RADII_PER_POINT;
  const pointRadius = clampValue(fittingRadius, maxRadius * MIN_RADIUS_RATIO, maxRadius);
  const noteOptions = { notes, plot, getX, size: noteMarkerSize };
  return {
    getX,
    getY,
    timeTicks: getTimeTicks(timeRange, getX, minTimeTickSpacing),
    valueTicks,
    band: threshold && getBand(threshold, plot, getY),
    ...buildLinePaths(linePoints, timeRange),
    points,
    pointPaths: buildPointPaths(points, pointRadius),
    pointRadius,
    noteMarkers: layoutNoteMarkers(noteOptions),
    noteGuidePath: buildNoteGuidePath(noteOptions),
    isDense,
  };
}
