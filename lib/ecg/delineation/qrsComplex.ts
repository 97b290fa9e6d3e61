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
const QRS_SMOOTHING_SIGMA_MS = 8;
/** Gives slope and curvature equal weight in a 20 Hz deflection. */
const CURVATURE_WEIGHT = 2;

const CORE_RADIUS = toSampleCount(40);
/** Reaches the end of a bundle branch block, but not the start of a P wave. */
const OUTER_FLANK_RADIUS = toSampleCount(112);
const MIN_FLANK_SLOPE_RATIO = 0.1;
/** About one millimetre on paper. */
const MIN_FLANK_HEIGHT_UV = 95;

// A reader sees the trace at a fixed gain, so the threshold has an absolute and a relative part.
const QUIET_SLOPE_UV_PER_MS = 1.5;
const ONSET_ACTIVITY_RATIO = 0.02;
/** Higher, because the ST segment slopes, whereas the complex can start with a very small Q wave. */
const OFFSET_ACTIVITY_RATIO = 0.045;
/** The threshold has doubled this far from the outer flank, and rises steeply from there. */
const FLANK_LENGTH = toSampleCount(56);
const THRESHOLD_EXPONENT = 4;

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

/**
 * Returns the fractional index at which `activity` falls under the quiet threshold. That rises
 * beyond `FLANK_LENGTH`, so the scan also ends where the PR or ST segment is not flat.
 */
function findEdgeIndex(signals: QrsSignals, direction: Direction): number | null {
  const { activity, peakActivity } = signals;
  const flankIndex = findOuterFlankIndex(signals, direction);
  const activityRatio = direction < 0 ? ONSET_ACTIVITY_RATIO : OFFSET_ACTIVITY_RATIO;
  const minThreshold = QUIET_SLOPE_UV_PER_MS * SAMPLE_PERIOD_MS + activityRatio * peakActivity;
  if (activity[flankIndex] <= minThreshold) return null;

  let previousExcess = 0;
  for (let distance = 0; distance < 2 * FLANK_LENGTH; distance++) {
    const threshold = minThreshold * (1 + (distance / FLANK_LENGTH) ** THRESHOLD_EXPONENT);
    const index = flankIndex + direction * distance;
    const excess = activity[index] - threshold;
    if (excess < 0) return index + (direction * excess) / (previousExcess - excess);
    previousExcess = excess;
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
