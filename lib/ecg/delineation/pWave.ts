import type { MissingWaveReasons } from '@/types/analysis';

import { computeMedian } from '../median';
import { SAMPLE_PERIOD_MS, toSampleCount } from '../resample';
import { findMaxIndex } from '../statistics';
import type { Template } from '../template';
import {
  computeLocalMean,
  QRS_CLEARANCE,
  smoothSegment,
  type Direction,
  type WaveBounds,
} from './waveform';

/** The bounds of the P wave in the template, or the reason why there are none. */
export type PWave = WaveBounds | NonNullable<MissingWaveReasons['p']>;

interface PPeak {
  index: number;
  /** 1 for an upright wave, -1 for an inverted one. */
  polarity: number;
}

const P_SMOOTHING_HZ = 15;

const MAX_PR_LENGTH = toSampleCount(360);
/** Even an accessory pathway conducts no faster, so a nearer deflection did not start this beat. */
const MIN_PR_LENGTH = toSampleCount(80);
const PROMINENCE_RADIUS = toSampleCount(100);
const MIN_PROMINENCE_UV = 20;
/** Long enough to reach the baseline even from the far peak of a notched wave. */
const CHORD_LENGTH = toSampleCount(140);

// The wave becomes visible this far above its foot, and its edge lies just outside that point.
const VISIBLE_RISE_UV = 6;
const VISIBLE_RISE_RATIO = 0.1;
const EDGE_MARGIN_MS = 6;

/** Anything shorter is a pacing spike or noise, and anything longer is baseline drift. */
const MIN_P_LENGTH = toSampleCount(60);
const MAX_P_LENGTH = toSampleCount(180);

const LEVEL_RADIUS = toSampleCount(8);
/** The median height in single beats, over its median absolute deviation. */
const MIN_REPEATABILITY = 2.5;

/** Returns the point that stands out most from the levels on both sides of it. */
function findPeak(levelsUv: Float64Array, startIndex: number, endIndex: number): PPeak | null {
  let peak: PPeak | null = null;
  let maxProduct = MIN_PROMINENCE_UV ** 2;
  for (let index = startIndex; index <= endIndex; index++) {
    const riseUv = levelsUv[index] - levelsUv[Math.max(0, index - PROMINENCE_RADIUS)];
    const fallUv = levelsUv[index] - levelsUv[index + PROMINENCE_RADIUS];
    if (riseUv * fallUv > maxProduct) {
      maxProduct = riseUv * fallUv;
      peak = { index, polarity: Math.sign(riseUv) };
    }
  }
  return peak;
}

/** Returns the index of the point that lies farthest under the chord between the ends of `flankUv`. */
function findFootIndex(flankUv: Float64Array): number {
  const lastIndex = flankUv.length - 1;
  const chordSlope = (flankUv[lastIndex] - flankUv[0]) / lastIndex;
  const depthsUv = flankUv.map((levelUv, index) => chordSlope * index - levelUv);
  return findMaxIndex(depthsUv, 0, lastIndex);
}

/** The foot itself lies too far out on a wave that the recorder has smoothed, as Apple Watch does. */
function findEdgeIndex(levelsUv: Float64Array, peak: PPeak, direction: Direction): number {
  const chordLength = direction < 0 ? Math.min(CHORD_LENGTH, peak.index) : CHORD_LENGTH;
  const flankUv = new Float64Array(chordLength + 1).map(
    (_, distance) => peak.polarity * levelsUv[peak.index + direction * distance],
  );
  const footDistance = findFootIndex(flankUv);
  const footUv = flankUv[footDistance];
  const visibleUv = footUv + VISIBLE_RISE_UV + VISIBLE_RISE_RATIO * (flankUv[0] - footUv);
  if (flankUv[0] <= visibleUv) return peak.index;

  let distance = footDistance;
  while (flankUv[distance] < visibleUv) distance--;
  distance += (flankUv[distance] - visibleUv) / (flankUv[distance] - flankUv[distance + 1]);
  return peak.index + direction * (distance + EDGE_MARGIN_MS / SAMPLE_PERIOD_MS);
}

/** Fibrillation and noise can leave a bump in the median beat, but single beats do not repeat it. */
function isRepeatable(beatsUv: Float64Array[], peak: PPeak, bounds: WaveBounds): boolean {
  const heightsUv = beatsUv.map((beatUv) => {
    const onsetUv = computeLocalMean(beatUv, Math.round(bounds.onsetIndex), LEVEL_RADIUS);
    const endUv = computeLocalMean(beatUv, Math.round(bounds.endIndex), LEVEL_RADIUS);
    const peakUv = computeLocalMean(beatUv, peak.index, LEVEL_RADIUS);
    return peak.polarity * (peakUv - (onsetUv + endUv) / 2);
  });
  const medianUv = computeMedian(heightsUv);
  const deviationUv = computeMedian(heightsUv.map((heightUv) => Math.abs(heightUv - medianUv)));
  return medianUv > MIN_REPEATABILITY * deviationUv;
}

/**
 * Finds the P wave between the previous T end and QRS onset, and its feet by the triangle method.
 * That uses levels, where a slope threshold would stop at any notch of so small a wave.
 */
export function findPWave(template: Template, qrs: WaveBounds, previousTEndIndex: number): PWave {
  const endIndex = Math.round(qrs.onsetIndex) - QRS_CLEARANCE;
  const startIndex = Math.max(0, endIndex - MAX_PR_LENGTH, Math.ceil(previousTEndIndex) + 1);
  if (endIndex - startIndex < MIN_P_LENGTH) return 'notFound';

  const levelsUv = smoothSegment(template.medianUv, startIndex, endIndex, P_SMOOTHING_HZ);
  const peak = findPeak(levelsUv, startIndex, endIndex);
  if (!peak) return 'notFound';

  const bounds = {
    onsetIndex: Math.max(startIndex, findEdgeIndex(levelsUv, peak, -1)),
    endIndex: Math.min(endIndex, findEdgeIndex(levelsUv, peak, 1)),
  };
  const length = bounds.endIndex - bounds.onsetIndex;
  if (length < MIN_P_LENGTH || length > MAX_P_LENGTH) return 'notFound';
  if (qrs.onsetIndex - bounds.onsetIndex < MIN_PR_LENGTH) return 'notFound';
  return isRepeatable(template.beatsUv, peak, bounds) ? bounds : 'notRepeatable';
}
