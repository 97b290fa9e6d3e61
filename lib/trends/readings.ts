import { sort } from 'd3-array';

import { getMeasureValue } from '@/lib/measures/measures';
import { getRangeSide } from '@/lib/measures/thresholds';
import type { MeasureKey, RangeSide } from '@/types/measures';
import type { RecordingSummary } from '@/types/recording';

/** The value of one measure in one recording. */
export interface Reading {
  recording: RecordingSummary;
  /** Rounded as users see it. */
  value: number;
  /** `null` when the value is in range or the measure has no enabled threshold. */
  rangeSide: RangeSide | null;
}

export function sortOldestFirst(recordings: readonly RecordingSummary[]): RecordingSummary[] {
  return sort(recordings, (first, second) => first.startedAt - second.startedAt);
}

/** Returns one reading per recording in which the measure `key` has a value, oldest first. */
export function getReadings(recordings: readonly RecordingSummary[], key: MeasureKey): Reading[] {
  const readings: Reading[] = [];
  for (const recording of sortOldestFirst(recordings)) {
    const value = getMeasureValue(recording, key);
    if (value === null) continue;
    readings.push({ recording, value, rangeSide: getRangeSide(recording.outOfRange, key) });
  }
  return readings;
}

export function isGoodReading({ recording }: Reading): boolean {
  return recording.quality === 'good';
}
