import { greatest } from 'd3-array';

import type { MissingWaveReasons } from '@/types/analysis';

import { ANALYSIS_RATE_HZ, toSampleCount } from '../resample';
import type { Template } from '../template';
import {
  findSlopeDropIndex,
  LIMB_END_SLOPE_RATIO,
  listLimbs,
  type Limb,
  type SmoothedWave,
} from './limbs';
import { measurePrLevelUv } from './qrsComplex';
import { differentiateWaveform, QRS_CLEARANCE, smoothSegment, type WaveBounds } from './waveform';

/** The fractional index of T end in the template, or the reason why there is none. */
export type TEnd = number | NonNullable<MissingWaveReasons['t']>;

interface SearchRange {
  /** The segment between this QRS complex and the next. */
  startIndex: number;
  endIndex: number;
  /** Where a limb of the T wave can be steepest. A later limb belongs to the next P wave. */
  earliestLimbIndex: number;
  latestLimbIndex: number;
  smoothingHz: number;
}

/** At 60 bpm. The cutoff follows the width of the T wave, which grows with the square root of RR. */
const T_SMOOTHING_HZ = 11.5;

/** A limb that is nearer to QRS offset can be the tail of a very wide complex. */
const MIN_ST_LENGTH = toSampleCount(100);
const LATEST_LIMB_RR_RATIO = 0.72;

const MIN_T_HEIGHT_UV = 35;
/** A later wave that is this many times taller may be the real T wave. */
const MAX_LATER_HEIGHT_RATIO = 2;
/** A taller wave cannot be the next P wave. */
const MAX_P_HEIGHT_UV = 200;
/** The PR segment itself can lie this far from the level after the T wave. */
const MAX_END_OFFSET_UV = 75;
/** A larger offset must stay under this share of the height of the wave. */
const MAX_END_OFFSET_RATIO = 0.75;

/** A limb this far after the strongest must be as strong to belong to T; a nearer one, pro rata. */
const SECOND_LOBE_DISTANCE = toSampleCount(160);
/** A slower return is the recorder's own high-pass filter recovering from the T wave. */
const MIN_LOBE_SLOPE_RATIO = 0.3;
const MAX_END_SLOPE_RATIO = 2 / 3;
/** More than noise moves the end of one limb, and less than the distance to another limb. */
const MAX_HALF_DISAGREEMENT = toSampleCount(60);

function getStrength({ slope, returnUv }: Limb): number {
  return Math.sqrt(slope * returnUv);
}

function getMaxHeightUv(limbs: Limb[]): number {
  return Math.max(0, ...limbs.map(({ heightUv }) => heightUv));
}

/** A lobe that is tall enough to be a T wave by itself counts, however large the first one is. */
function isDistinctLobe(limb: Limb, strongestLimb: Limb): boolean {
  return limb.returnUv > MIN_T_HEIGHT_UV && limb.slope > MIN_LOBE_SLOPE_RATIO * strongestLimb.slope;
}

/**
 * Returns `limbs` up to the last one of the T wave. That is the strongest limb that returns to the
 * baseline, or a second lobe soon after it. A U wave is too weak for its distance.
 */
function selectTWaveLimbs(limbs: Limb[]): Limb[] {
  const strongestLimb = greatest(limbs, getStrength);
  if (!strongestLimb || strongestLimb.returnUv === 0) return [];
  const lastIndex = limbs.findLastIndex((limb, index) => {
    const distance = limb.steepestIndex - strongestLimb.steepestIndex;
    const isAdjacent = limbs[index - 1] === strongestLimb && distance < SECOND_LOBE_DISTANCE;
    if (isAdjacent && isDistinctLobe(limb, strongestLimb)) return true;
    return getStrength(limb) / getStrength(strongestLimb) >= distance / SECOND_LOBE_DISTANCE;
  });
  return limbs.slice(0, lastIndex + 1);
}

/**
 * T ends where the slope falls to a third of the steepest in the whole wave. A shallow second lobe,
 * which some readers include and others leave out, therefore ends near its middle.
 */
function findWaveEndIndex(slopes: Float64Array, limbs: Limb[]): number {
  const lastLimb = limbs[limbs.length - 1];
  const endSlope = LIMB_END_SLOPE_RATIO * Math.max(...limbs.map(({ slope }) => slope));
  const ratio = Math.min(MAX_END_SLOPE_RATIO, endSlope / lastLimb.slope);
  return findSlopeDropIndex(slopes, lastLimb.steepestIndex, 1, ratio);
}

/** Whether `endIndex` lies off the PR level, on a notch or a peak inside the T wave. */
function isInsideWave(
  wave: SmoothedWave,
  endIndex: number,
  limbs: Limb[],
  laterLimbs: Limb[],
): boolean {
  const offsetUv = Math.abs(wave.levelsUv[Math.round(endIndex)] - wave.baselineUv);
  if (offsetUv <= MAX_END_OFFSET_UV) return false;
  if (offsetUv > MAX_END_OFFSET_RATIO * getMaxHeightUv(limbs)) return true;
  return laterLimbs.some(
    (limb) =>
      limb.steepestIndex - endIndex < SECOND_LOBE_DISTANCE &&
      limb.returnUv > MAX_P_HEIGHT_UV &&
      isDistinctLobe(limb, limbs[limbs.length - 1]),
  );
}

function getSearchRange(qrs: WaveBounds, rrLength: number, templateLength: number): SearchRange {
  return {
    startIndex: Math.ceil(qrs.endIndex) + QRS_CLEARANCE,
    endIndex: Math.min(templateLength, Math.floor(qrs.onsetIndex + rrLength)) - QRS_CLEARANCE,
    earliestLimbIndex: Math.ceil(qrs.endIndex) + MIN_ST_LENGTH,
    latestLimbIndex: qrs.onsetIndex + LATEST_LIMB_RR_RATIO * rrLength,
    smoothingHz: T_SMOOTHING_HZ / Math.sqrt(rrLength / ANALYSIS_RATE_HZ),
  };
}

function findTEndOfBeat(beatUv: Float64Array, qrs: WaveBounds, range: SearchRange): TEnd {
  const levelsUv = smoothSegment(beatUv, range.startIndex, range.endIndex, range.smoothingHz);
  const slopes = differentiateWaveform(levelsUv);
  const wave = { levelsUv, slopes, baselineUv: measurePrLevelUv(beatUv, qrs) };
  const allLimbs = listLimbs(wave, range.earliestLimbIndex, range.endIndex);
  const limbs = selectTWaveLimbs(
    allLimbs.filter((limb) => limb.steepestIndex < range.latestLimbIndex),
  );
  const laterLimbs = allLimbs.slice(limbs.length);
  const heightUv = getMaxHeightUv(limbs);
  const laterHeightUv = getMaxHeightUv(laterLimbs);
  const overlapReason = laterHeightUv > MAX_P_HEIGHT_UV ? 'overlapsNextBeat' : null;
  const minHeightUv = Math.max(MIN_T_HEIGHT_UV, laterHeightUv / MAX_LATER_HEIGHT_RATIO);
  if (heightUv < minHeightUv) return overlapReason ?? 'flat';

  const tEndIndex = findWaveEndIndex(slopes, limbs);
  if (tEndIndex >= range.endIndex) return 'overlapsNextBeat';
  if (isInsideWave(wave, tEndIndex, limbs, laterLimbs)) return overlapReason ?? 'notRepeatable';
  return tEndIndex;
}

/**
 * Finds T end by a slope threshold on the last limb of the T wave, since the tangent method reads
 * shorter than cardiologists do. A wrong QT is worse than none, so the odd and the even beats must
 * each give the same end.
 */
export function findTEnd(template: Template, qrs: WaveBounds, rrLength: number): TEnd {
  const range = getSearchRange(qrs, rrLength, template.medianUv.length);
  if (range.earliestLimbIndex >= range.latestLimbIndex) return 'overlapsNextBeat';

  const tEnd = findTEndOfBeat(template.medianUv, qrs, range);
  if (typeof tEnd !== 'number') return tEnd;
  const isRepeatable = template.halvesUv.every((halfUv) => {
    const halfTEnd = findTEndOfBeat(halfUv, qrs, range);
    return typeof halfTEnd === 'number' && Math.abs(halfTEnd - tEnd) <= MAX_HALF_DISAGREEMENT;
  });
  return isRepeatable ? tEnd : 'notRepeatable';
}
