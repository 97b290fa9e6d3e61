import { bisector } from 'd3-array';
import { isSameDay } from 'date-fns/isSameDay';

import type { TrendPoint } from '@/lib/charts/trendPoints';
import { getEnabledThreshold } from '@/lib/measures/thresholds';
import type { Trend } from '@/lib/services/trends';
import { type NumberedNote, numberNotes } from '@/lib/trends/notes';
import type { Reading } from '@/lib/trends/readings';
import { computeMeasureStatistics, type MeasureStatistics } from '@/lib/trends/statistics';
import type { MeasureKey, Threshold } from '@/types/measures';

/** One measure over the period of a `Trend`. */
export interface MeasureTrend extends Trend, MeasureStatistics {
  measureKey: MeasureKey;
  threshold: Threshold | null;
  notes: NumberedNote[];
}

const readingBisector = bisector(({ recording }: Reading) => recording.startedAt);

export function createMeasureTrend(trend: Trend, measureKey: MeasureKey): MeasureTrend {
  return {
    ...trend,
    ...computeMeasureStatistics(trend.recordings, measureKey),
    measureKey,
    threshold: getEnabledThreshold(trend.thresholds, measureKey),
    notes: numberNotes(trend.recordings),
  };
}

/** The median of a day with one good reading is that reading, so it can open its recording. */
export function attachReading(point: TrendPoint, readings: Reading[]): TrendPoint {
  if (point.reading) return point;
  const reading = readings[readingBisector.center(readings, point.timestamp)];
  const isSame = reading.recording.startedAt === point.timestamp && reading.value === point.value;
  return isSame ? { ...point, reading } : point;
}

/** Returns the note of a reading, or the first note of a daily median's day. */
export function findNote(
  { notes }: MeasureTrend,
  { reading, timestamp }: TrendPoint,
): NumberedNote | undefined {
  return notes.find(({ recording }) =>
    reading ? recording === reading.recording : isSameDay(recording.startedAt, timestamp),
  );
}
