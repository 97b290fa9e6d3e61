import { range, sum } from 'd3-array';

import { designButterworth, filterZeroPhase } from '../butterworth';
import { ANALYSIS_RATE_HZ, SAMPLE_PERIOD_MS, toSampleCount } from '../resample';

/** Fractional indices into the template. */
export interface WaveBounds {
  onsetIndex: number;
  endIndex: number;
}

/** -1 runs toward earlier samples, 1 toward later ones. */
export type Direction = -1 | 1;

/** Keeps the rounded edges of the QRS complex out of the segments that hold P and T. */
export const QRS_CLEARANCE = toSampleCount(8);
/** A mean over this radius spans one period of the ringing of the 40 Hz low-pass, and cancels it. */
const RINGING_RADIUS = toSampleCount(12);

/** Convolves with a Gaussian, which adds no ringing. The first and last 3 sigma stay as they are. */
export function smoothGaussian(waveformUv: Float64Array, sigmaMs: number): Float64Array {
  const radius = toSampleCount(3 * sigmaMs);
  const weights = range(-radius, radius + 1).map((offset) =>
    Math.exp(-(((offset * SAMPLE_PERIOD_MS) / sigmaMs) ** 2) / 2),
  );
  const totalWeight = sum(weights);
  const outputUv = waveformUv.slice();
  for (let startIndex = 0; startIndex + weights.length <= waveformUv.length; startIndex++) {
    let sumUv = 0;
    for (let index = 0; index < weights.length; index++)
      sumUv += weights[index] * waveformUv[startIndex + index];
    outputUv[startIndex + radius] = sumUv / totalWeight;
  }
  return outputUv;
}

/** Returns the central difference per sample, and 0 at both ends. */
export function differentiateWaveform(values: Float64Array): Float64Array {
  const slopes = new Float64Array(values.length);
  const lastIndex = values.length - 1;
  for (let index = 1; index < lastIndex; index++) {
    slopes[index] = (values[index + 1] - values[index - 1]) / 2;
  }
  return slopes;
}

/** Returns the mean of the samples within `radius` of `centerIndex`. */
export function computeLocalMean(
  values: Float64Array,
  centerIndex: number,
  radius: number,
): number {
  const startIndex = Math.max(0, centerIndex - radius);
  const endIndex = Math.min(values.length - 1, centerIndex + radius);
  let total = 0;
  for (let index = startIndex; index <= endIndex; index++) total += values[index];
  return total / (endIndex - startIndex + 1);
}

/**
 * Smooths the segment from `startIndex` to `endIndex`, with the waveform held level outside it.
 * Otherwise the filter would smear the much larger QRS complex into the P and T waves.
 */
export function smoothSegment(
  waveformUv: Float64Array,
  startIndex: number,
  endIndex: number,
  cutoffHz: number,
): Float64Array {
  const segmentUv = waveformUv
    .slice()
    .fill(computeLocalMean(waveformUv, startIndex + RINGING_RADIUS, RINGING_RADIUS), 0, startIndex)
    .fill(computeLocalMean(waveformUv, endIndex - RINGING_RADIUS, RINGING_RADIUS), endIndex + 1);
  return filterZeroPhase(segmentUv, designButterworth('lowPass', 2, cutoffHz, ANALYSIS_RATE_HZ));
}
