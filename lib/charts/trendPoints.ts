import { computeMedian } from '@/lib/ecg/median';
import { isGoodReading, type Reading } from '@/lib/trends/readings';
import { findExtremes } from '@/lib/trends/statistics';

import { type Point, roundCoordinate } from './geometry';

/** A diamond is out of range and a hollow shape is noisy, so no kind depends on colour. */
type PointKind = 'reading' | 'noisy' | 'outOfRange' | 'noisyOutOfRange';

export interface TrendValue {
  timestamp: number;
  value: number;
  kind: PointKind;
  /** `null` for a median. */
  reading: Reading | null;
}

export type TrendPoint = TrendValue & Point;

/** One path per kind, plus the rings around edited readings. */
export type PointPaths = Record<PointKind | 'edited', string>;

const DIAMOND_RADIUS_RATIO = 1.6;
export const EDITED_RING_RADIUS_RATIO = 2.1;

function getPointKind(reading: Reading): PointKind {
  if (isGoodReading(reading)) return reading.rangeSide ? 'outOfRange' : 'reading';
  return reading.rangeSide ? 'noisyOutOfRange' : 'noisy';
}

export function getTrendValue(reading: Reading): TrendValue {
  const { recording, value } = reading;
  return { timestamp: recording.startedAt, value, kind: getPointKind(reading), reading };
}

/** Returns the median of `readings`, halfway between the first and the last of them. */
function getMedian(readings: Reading[]): TrendValue {
  const first = readings[0];
  const last = readings[readings.length - 1];
  return {
    timestamp: (first.recording.startedAt + last.recording.startedAt) / 2,
    value: computeMedian(readings.map(({ value }) => value)),
    kind: 'reading',
    reading: null,
  };
}

/** Returns one median per period that has good readings. `readings` is oldest first. */
export function getMedians(
  readings: Reading[],
  getPeriodEnd: (timestamp: number) => number,
): TrendValue[] {
  const periods: Reading[][] = [];
  let periodEnd = -Infinity;
  for (const reading of readings.filter(isGoodReading)) {
    if (reading.recording.startedAt > periodEnd) {
      periodEnd = getPeriodEnd(reading.recording.startedAt);
      periods.push([]);
    }
    periods[periods.length - 1].push(reading);
  }
  return periods.map(getMedian);
}

/** Returns the readings that a daily median must not hide. */
export function getNotableReadings(readings: Reading[]): Reading[] {
  const { lowest, highest } = findExtremes(readings);
  return readings.filter(
    (reading) =>
      getPointKind(reading) !== 'reading' ||
      reading.recording.edited ||
      reading === lowest ||
      reading === highest,
  );
}

/** Returns path commands relative to the symbol's centre. */
function buildSymbolOutline(kind: keyof PointPaths, radius: number): string {
  if (kind === 'outOfRange' || kind === 'noisyOutOfRange') {
    const r = roundCoordinate(radius * DIAMOND_RADIUS_RATIO);
    return `m${-r},0l${r},${-r} ${r},${r} ${-r},${r}z`;
  }
  const r = roundCoordinate(kind === 'edited' ? radius * EDITED_RING_RADIUS_RATIO : radius);
  return `m${-r},0a${r},${r} 0 1 0 ${2 * r},0a${r},${r} 0 1 0 ${-2 * r},0z`;
}

function buildMoveCommand({ x, y }: Point): string {
  return `M${roundCoordinate(x)},${roundCoordinate(y)}`;
}

/** Returns the symbol of one point, for a legend. */
export function buildSymbolPath(kind: keyof PointPaths, center: Point, radius: number): string {
  return buildMoveCommand(center) + buildSymbolOutline(kind, radius);
}

export function buildPointPaths(points: TrendPoint[], radius: number): PointPaths {
  const moves: Record<keyof PointPaths, string[]> = {
    reading: [],
    noisy: [],
    outOfRange: [],
    noisyOutOfRange: [],
    edited: [],
  };
  for (const point of points) {
    const move = buildMoveCommand(point);
    moves[point.kind].push(move);
    if (point.reading?.recording.edited) moves.edited.push(move);
  }
  const buildPath = (kind: keyof PointPaths): string =>
    [...moves[kind], ''].join(buildSymbolOutline(kind, radius));
  return {
    reading: buildPath('reading'),
    noisy: buildPath('noisy'),
    outOfRange: buildPath('outOfRange'),
    noisyOutOfRange: buildPath('noisyOutOfRange'),
    edited: buildPath('edited'),
  };
}
