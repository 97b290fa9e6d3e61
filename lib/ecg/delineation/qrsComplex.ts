import { computeMedian } from '../median';
import { SAMPLE_PERIOD_MS, toSampleCount } from '../resample';
import { findMaxIndex } from '../statistics';
import { R_PEAK_INDEX } from '../template';
import { differentiateWaveform, smoothGaussian, type Direction, type WaveBounds } from './waveform';

interface QrsSignals {
  /** Relative to the median level of the beat. */
  smoothedUv: Float64Array;
  slopes: Float64Array;
  /** The magnitude of slope and curvature together. Unlike the slope, it stays high at each peak. */
  activity: Float64Array;
  peakActivity: number;
}

/** Damps the ringing that the steep 40 Hz low-pass leaves on both sides of the complex. */
const QRS_SMOOTHING_SIGMA_MS = 7;
/** Gives slope and curvature equal weight in a 25 Hz deflection. */
const CURVATURE_WEIGHT = 1.5;

const CORE_RADIUS = toSampleCount(40);
/** Reaches the end of a bundle branch block, but not the start of a P wave. */
const OUTER_FLANK_RADIUS = toSampleCount(112);
const MIN_FLANK_SLOPE_RATIO = 0.1;
/** One millimetre on paper. */
const MIN_FLANK_HEIGHT_UV = 100;

// A reader sees the trace at a fixed gain, so the threshold has an absolute and a relative part.
const QUIET_SLOPE_UV_PER_MS = 1.5;
const QUIET_ACTIVITY_RATIO = 0.03;
const QUIET_LENGTH = toSampleCount(8);
const MAX_FLANK_LENGTH = toSampleCount(80);
const THRESHOLD_GROWTH = 1.25;

const MIN_QRS_LENGTH = toSampleCount(40);
const PR_LEVEL_LENGTH = toSampleCount(24);

function computeQrsSignals(medianUv: Float64Array): QrsSignals {
  const medianLevelUv = computeMedian(medianUv);
  const smoothedUv = smoothGaussian(medianUv, QRS_SMOOTHING_SIGMA_MS).map(
    (valueUv) => valueUv - medianLevelUv,
  );
  const slopes = differentiateWaveform(smoothedUv);
  const activity = differentiateWaveform(slopes).map((curvature, index) =>
    Math.hypot(slopes[index], CURVATURE_WEIGHT * curvature),
  );
  const peakIndex = findMaxIndex(
    activity,
    R_PEAK_INDEX - 2 * CORE_RADIUS,
    R_PEAK_INDEX + 2 * CORE_RADIUS,
  );
  return { smoothedUv, slopes, activity, peakActivity: activity[peakIndex] };
}

/**
 * Returns a point on the outermost flank that leads back to the baseline. Starting there steps over
 * the plateau of a slurred S wave or a notched R wave, which would otherwise end the complex.
 */
function findOuterFlankIndex(signals: QrsSignals, direction: Direction): number {
  const { smoothedUv, slopes, activity, peakActivity } = signals;
  const coreStartIndex = direction < 0 ? R_PEAK_INDEX - CORE_RADIUS : R_PEAK_INDEX;
  let flankIndex = findMaxIndex(activity, coreStartIndex, coreStartIndex + CORE_RADIUS);
  for (
    let index = flankIndex;
    Math.abs(index - R_PEAK_INDEX) <= OUTER_FLANK_RADIUS;
    index += direction
  ) {
    const returningSlope = -direction * Math.sign(smoothedUv[index]) * slopes[index];
    if (
      returningSlope > MIN_FLANK_SLOPE_RATIO * peakActivity &&
      activity[index] > activity[index - direction] &&
      Math.abs(smoothedUv[index]) > MIN_FLANK_HEIGHT_UV
    ) {
      flankIndex = index;
    }
  }
  return flankIndex;
}

/** Returns the fractional index from which `activity` stays under `threshold` for `QUIET_LENGTH`. */
function findQuietIndex(
  activity: Float64Array,
  flankIndex: number,
  direction: Direction,
  threshold: number,
): number | null {
  let activeIndex = flankIndex;
  for (let distance = 1; distance < MAX_FLANK_LENGTH; distance++) {
    const index = flankIndex + direction * distance;
    if (activity[index] >= threshold) activeIndex = index;
    if (Math.abs(index - activeIndex) < QUIET_LENGTH) continue;

    const excess = activity[activeIndex] - threshold;
    const drop = activity[activeIndex] - activity[activeIndex + direction];
    return excess > 0 ? activeIndex + (direction * excess) / drop : activeIndex;
  }
  return null;
}

/** Where the PR or ST segment is not flat, the threshold rises until that segment counts as quiet. */
function findEdgeIndex(signals: QrsSignals, direction: Direction): number | null {
  const { activity, peakActivity } = signals;
  const flankIndex = findOuterFlankIndex(signals, direction);
  let threshold = QUIET_SLOPE_UV_PER_MS * SAMPLE_PERIOD_MS + QUIET_ACTIVITY_RATIO * peakActivity;
  for (; threshold < peakActivity / 2; threshold *= THRESHOLD_GROWTH) {
    const edgeIndex = findQuietIndex(activity, flankIndex, direction, threshold);
    if (edgeIndex !== null) return edgeIndex;
  }
  return null;
}

/**
 * Finds QRS onset and offset by scanning outward from the outer flanks until slope and curvature
 * are both quiet. Returns `null` when the complex does not stand out from its surroundings.
 */
export function findQrsBounds(medianUv: Float64Array): WaveBounds | null {
  const signals = computeQrsSignals(medianUv);
  const onsetIndex = findEdgeIndex(signals, -1);
  const endIndex = findEdgeIndex(signals, 1);
  if (onsetIndex === null || endIndex === null) return null;
  return endIndex - onsetIndex >= MIN_QRS_LENGTH ? { onsetIndex, endIndex } : null;
}

/** Returns the level just before QRS onset, the conventional isoelectric reference. */
export function measurePrLevelUv(beatUv: Float64Array, qrs: WaveBounds): number {
  const endIndex = Math.ceil(qrs.onsetIndex);
  return computeMedian(beatUv.subarray(endIndex - PR_LEVEL_LENGTH, endIndex));
}
