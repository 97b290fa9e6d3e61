import { greatest } from 'd3-array';

import type { MissingWaveReasons } from '@/types/analysis';

import { toSampleCount } from '../resample';
import type { Template } from '../template';
import { findSlopeDropIndex, LIMB_END_SLOPE_RATIO, listLimbs, type Limb } from './limbs';
import { measurePrLevelUv } from './qrsComplex';
import { differentiateWaveform, smoothSegment, type WaveBounds } from './waveform';

/** The fractional index of T end in the template, or the reason why there is none. */
type TEnd = number | NonNullable<MissingWaveReasons['t']>;

interface SearchRange {
  /** The segment between this QRS complex and the next. */
  startIndex: number;
  endIndex: number;
  /** Where a limb of the T wave can be steepest. A later limb belongs to the next P wave. */
  earliestLimbIndex: number;
  latestLimbIndex: number;
}

const T_SMOOTHING_HZ = 12;
const QRS_CLEARANCE = toSampleCount(12);

const EARLIEST_LIMB_DELAY = toSampleCount(200);
const LATEST_LIMB_RR_RATIO = 0.7;

const MIN_T_HEIGHT_UV = 35;
/** A later wave that is this many times taller may be the real T wave. */
const MAX_LATER_HEIGHT_RATIO = 2;
/** A taller wave cannot be the next P wave. */
const MAX_P_HEIGHT_UV = 200;
/** The last limb must end this near the baseline, as a share of the height of the wave. */
const MAX_OVERSHOOT_RATIO = 0.8;

/** A limb this far after the strongest must be as strong to belong to T; a nearer one, pro rata. */
const SECOND_LOBE_DISTANCE = toSampleCount(160);
/** Half a millimetre on paper. An adjacent lobe this tall counts however large the first one is. */
const VISIBLE_LOBE_UV = 50;
/** A slower return is the recorder's own high-pass filter recovering from the T wave. */
const MIN_LOBE_SLOPE_RATIO = 0.3;
const MAX_END_SLOPE_RATIO = 0.8;
/** More than noise moves the end of one limb, and less than the distance to another limb. */
const MAX_HALF_DISAGREEMENT = toSampleCount(60);

function getStrength({ slope, returnUv }: Limb): number {
  return Math.sqrt(slope * returnUv);
}

function getMaxHeightUv(limbs: Limb[]): number {
  return Math.max(0, ...limbs.map(({ heightUv }) => heightUv));
}

function isDistinctLobe(limb: Limb, strongestLimb: Limb): boolean {
  return limb.returnUv > VISIBLE_LOBE_UV && limb.slope > MIN_LOBE_SLOPE_RATIO * strongestLimb.slope;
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

/** Returns why `limbs` cannot be trusted as a whole T wave, or `null` when they can. */
function findRejectionReason(limbs: Limb[], laterLimbs: Limb[]): MissingWaveReasons['t'] {
  const heightUv = getMaxHeightUv(limbs);
  const laterHeightUv = getMaxHeightUv(laterLimbs);
  if (heightUv < Math.max(MIN_T_HEIGHT_UV, laterHeightUv / MAX_LATER_HEIGHT_RATIO)) {
    return laterHeightUv > MAX_P_HEIGHT_UV ? 'overlapsNextBeat' : 'flat';
  }
  const lastLimb = limbs[limbs.length - 1];
  const overshootUv = lastLimb.heightUv - lastLimb.returnUv;
  return overshootUv > MAX_OVERSHOOT_RATIO * heightUv ? 'notRepeatable' : null;
}

function getSearchRange(qrs: WaveBounds, rrLength: number, templateLength: number): SearchRange {
  const startIndex = Math.ceil(qrs.endIndex) + QRS_CLEARANCE;
  return {
    startIndex,
    endIndex: Math.min(templateLength, Math.floor(qrs.onsetIndex + rrLength)) - QRS_CLEARANCE,
    earliestLimbIndex: Math.max(startIndex, Math.ceil(qrs.onsetIndex) + EARLIEST_LIMB_DELAY),
    latestLimbIndex: qrs.onsetIndex + LATEST_LIMB_RR_RATIO * rrLength,
  };
}

function findTEndOfBeat(beatUv: Float64Array, qrs: WaveBounds, range: SearchRange): TEnd {
  const levelsUv = smoothSegment(beatUv, range.startIndex, range.endIndex, T_SMOOTHING_HZ);
  const slopes = differentiateWaveform(levelsUv);
  const wave = { levelsUv, slopes, baselineUv: measurePrLevelUv(beatUv, qrs) };
  const allLimbs = listLimbs(wave, range.earliestLimbIndex, range.endIndex);
  const limbs = selectTWaveLimbs(
    allLimbs.filter((limb) => limb.steepestIndex < range.latestLimbIndex),
  );
  const rejectionReason = findRejectionReason(limbs, allLimbs.slice(limbs.length));
  if (rejectionReason) return rejectionReason;

  const tEndIndex = findWaveEndIndex(slopes, limbs);
  return tEndIndex < range.endIndex ? tEndIndex : 'overlapsNextBeat';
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
