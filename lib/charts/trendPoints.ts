import { ascending, groups, mean, quantileSorted } from 'd3-array';

import { isGoodReading, type Reading } from '@/lib/trends/readings';
import { findExtremes } from '@/lib/trends/statistics';

import { type Point, roundCoordinate } from './geometry';

/** A diamond is out of range and a hollow shape is noisy, so no kind depends on colour. */
export type PointKind = 'reading' | 'noisy' | 'outOfRange' | 'noisyOutOfRange';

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

const DIAMOND_RADIUS_RATIO = 1.4;
export const EDITED_RING_RADIUS_RATIO = 2.1;

function getPointKind(reading: Reading): PointKind {
  if (isGoodReading(reading)) return reading.rangeSide ? 'outOfRange' : 'reading';
  return reading.rangeSide ? 'noisyOutOfRange' : 'noisy';
}

export function getTrendValue(reading: Reading): TrendValue {
  const { recording, value } = reading;
  return { timestamp: recording.startedAt, value, kind: getPointKind(reading), reading };
}

/** Returns the median of each group of the good readings, at the group's mean time. */
export function getMedians(
  readings: Reading[],
  getGroupKey: (timestamp: number) => number,
): TrendValue[] {
  const readingGroups = groups(readings.filter(isGoodReading), ({ recording }) =>
    getGroupKey(recording.startedAt),
  );
  return readingGroups.map(([, group]) => ({
    timestamp: mean(group, ({ recording }) => recording.startedAt) as number,
    value: quantileSorted(group.map(({ value }) => value).sort(ascending), 0.5) as number,
    kind: 'reading',
    reading: null,
  }));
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

function buildCirclePath({ x, y }: Point, radius: number): string {
  const r = roundCoordinate(radius);
  const start = `M${roundCoordinate(x - r)},${roundCoordinate(y)}`;
  return `${start}a${r},${r} 0 1 0 ${2 * r},0a${r},${r} 0 1 0 ${-2 * r},0z`;
}

function buildDiamondPath({ x, y }: Point, radius: number): string {
  const r = roundCoordinate(radius);
  return `M${roundCoordinate(x - r)},${roundCoordinate(y)}l${r},${-r} ${r},${r} ${-r},${r}z`;
}

/** Returns the symbol of one point, for a chart or its legend. */
export function buildSymbolPath(kind: keyof PointPaths, center: Point, radius: number): string {
  if (kind === 'edited') return buildCirclePath(center, radius * EDITED_RING_RADIUS_RATIO);
  if (kind === 'reading' || kind === 'noisy') return buildCirclePath(center, radius);
  return buildDiamondPath(center, radius * DIAMOND_RADIUS_RATIO);
}

export function buildPointPaths(points: TrendPoint[], radius: number): PointPaths {
  const paths = { reading: '', noisy: '', outOfRange: '', noisyOutOfRange: '', edited: '' };
  for (const point of points) {
    paths[point.kind] += buildSymbolPath(point.kind, point, radius);
    if (point.reading?.recording.edited) paths.edited += buildSymbolPath('edited', point, radius);
  }
  return paths;
}
