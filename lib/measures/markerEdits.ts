import { pairs } from 'd3-array';

import {
  areMarkersValid,
  computeIntervals,
  type EditableBeat,
  getMarkerLimitsMs,
  MARKER_NAMES,
} from '@/lib/ecg';
import type { Analysis, MarkerName, Markers } from '@/types/analysis';
import type { Thresholds, Wave } from '@/types/measures';

import type { MeasuredRecording } from './labels';
import { computeRoundedQtcMs } from './measures';
import { findOutOfRange } from './thresholds';

export type MarkerViolation = 'order' | 'nextBeat';

export const MARKER_WAVES = {
  pOn: 'P',
  pOff: 'P',
  qrsOn: 'QRS',
  qrsOff: 'QRS',
  tEnd: 'T',
} as const satisfies Record<MarkerName, Wave>;

const INITIAL_QRS_HALF_WIDTH_MS = 40;
const MAX_INITIAL_P_RANGE_MS = 240;

/** Returns why `beat.markers` cannot be saved, or `null` when they are valid. */
export function findMarkerViolation(beat: EditableBeat): MarkerViolation | null {
  if (areMarkersValid(beat)) return null;
  const timesMs = MARKER_NAMES.flatMap((name) => beat.markers[name] ?? []);
  const areInOrder = pairs(timesMs).every(([earlierMs, laterMs]) => earlierMs < laterMs);
  return areInOrder ? 'nextBeat' : 'order';
}

/** Adds the markers of a wave that was not found, in the middle of its free range. */
export function addWaveMarkers(beat: EditableBeat, wave: Wave): Markers {
  const { markers } = beat;
  if (wave === 'QRS') {
    return { ...markers, qrsOn: -INITIAL_QRS_HALF_WIDTH_MS, qrsOff: INITIAL_QRS_HALF_WIDTH_MS };
  }
  const { minMs, maxMs } = getMarkerLimitsMs(wave === 'T' ? 'tEnd' : 'pOn', beat);
  if (wave === 'T') return { ...markers, tEnd: Math.round((minMs + maxMs) / 2) };
  const thirdMs = Math.ceil(Math.min(maxMs - minMs, MAX_INITIAL_P_RANGE_MS) / 3);
  return { ...markers, pOn: maxMs - 2 * thirdMs, pOff: maxMs - thirdMs };
}

/** Returns the values that saving `markers` would give. */
export function measureMarkers(
  { medianRrMs, qtcFormula }: Pick<Analysis, 'medianRrMs' | 'qtcFormula'>,
  markers: Markers,
  thresholds: Thresholds,
): MeasuredRecording {
  const intervals = computeIntervals(markers);
  const qtcMs = computeRoundedQtcMs({ qtMs: intervals.qtMs, medianRrMs }, qtcFormula);
  const values = { ...intervals, qtcMs };
  return { ...values, qtcFormula, outOfRange: findOutOfRange(values, thresholds) };
}
