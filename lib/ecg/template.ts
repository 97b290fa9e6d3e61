import type { BeatSeries } from '@/types/analysis';

import { MAX_RR_DEVIATION } from './beatSeries';
import { computeMedianWaveforms, type MedianWaveforms } from './median';
import { toSampleCount } from './resample';
import type { RPeak } from './rPeaks';

/** Every waveform has its R peak at `R_PEAK_INDEX`. */
export interface Template extends MedianWaveforms {
  /** The single beats of the dominant shape. */
  beatsUv: Float64Array[];
}

/** With the end, this leaves room for a PR of 400 ms and a QT of 800 ms. */
export const TEMPLATE_START_MS = -440;
const TEMPLATE_END_MS = 800;
export const R_PEAK_INDEX = toSampleCount(-TEMPLATE_START_MS);
const TEMPLATE_LENGTH = toSampleCount(TEMPLATE_END_MS - TEMPLATE_START_MS);

const MIN_TEMPLATE_BEAT_COUNT = 3;
/** The wander is estimated at one point per block. The blocks divide the template exactly. */
const BLOCK_COUNT = 10;
const BLOCK_LENGTH = TEMPLATE_LENGTH / BLOCK_COUNT;

function cutBeats(filteredUv: Float64Array, peaks: RPeak[]): Float64Array[] {
  return peaks
    .map(({ timeMs }) => toSampleCount(timeMs) - R_PEAK_INDEX)
    .filter((startIndex) => startIndex >= 0 && startIndex + TEMPLATE_LENGTH <= filteredUv.length)
    .map((startIndex) => filteredUv.subarray(startIndex, startIndex + TEMPLATE_LENGTH));
}

/** Lists the included beats whose T wave is not cut short by a premature beat or a gap. */
function listRegularPeaks(peaks: RPeak[], beats: BeatSeries, medianRrMs: number): RPeak[] {
  const minRrMs = (1 - MAX_RR_DEVIATION) * medianRrMs;
  const nextRrMs = [...beats.rrMs, medianRrMs];
  return peaks.filter((_, index) => beats.beatIncluded[index] && (nextRrMs[index] ?? 0) >= minRrMs);
}

function computeBlockMeans(beatUv: Float64Array): Float64Array {
  const meansUv = new Float64Array(BLOCK_COUNT);
  for (let blockIndex = 0, index = 0; blockIndex < BLOCK_COUNT; blockIndex++) {
    let sumUv = 0;
    for (const endIndex = index + BLOCK_LENGTH; index < endIndex; index++) sumUv += beatUv[index];
    meansUv[blockIndex] = sumUv / BLOCK_LENGTH;
  }
  return meansUv;
}

/** Subtracts the polyline through `wanderUv`, which has one point at the centre of each block. */
function subtractWander(beatUv: Float64Array, wanderUv: Float64Array): Float64Array {
  const outputUv = new Float64Array(TEMPLATE_LENGTH);
  let levelUv = wanderUv[0];
  for (let blockIndex = 0, index = 0; blockIndex <= BLOCK_COUNT; blockIndex++) {
    const centerIndex = Math.min(TEMPLATE_LENGTH, Math.floor((blockIndex + 0.5) * BLOCK_LENGTH));
    const stepUv = blockIndex < BLOCK_COUNT ? (wanderUv[blockIndex] - levelUv) / BLOCK_LENGTH : 0;
    for (; index < centerIndex; index++) {
      outputUv[index] = beatUv[index] - levelUv;
      levelUv += stepUv;
    }
  }
  return outputUv;
}

function subtractLevels(levelsUv: Float64Array, referenceUv: Float64Array): Float64Array {
  return levelsUv.map((levelUv, index) => levelUv - referenceUv[index]);
}

/** Takes the medians after removing each beat's slow deviation from what the beats share. */
function computeAlignedMedians(beatsUv: Float64Array[]): MedianWaveforms {
  const blockMeansUv = beatsUv.map(computeBlockMeans);
  const sharedMeans = computeMedianWaveforms(blockMeansUv);
  const { medianUv, halvesUv } = computeMedianWaveforms(
    beatsUv.map((beatUv, index) =>
      subtractWander(beatUv, subtractLevels(blockMeansUv[index], sharedMeans.medianUv)),
    ),
  );
  return {
    medianUv,
    // Each half gets its own slow content back. Otherwise both would repeat a slow artefact.
    halvesUv: halvesUv.map((halfUv, index) =>
      subtractWander(halfUv, subtractLevels(sharedMeans.medianUv, sharedMeans.halvesUv[index])),
    ),
  };
}

/**
 * Builds the sample-by-sample median of the beats, aligned on R. Their baselines are aligned first:
 * under wander, a plain median follows whichever beat lies in the middle and keeps all its noise.
 * Returns `null` when too few whole beats remain.
 */
export function buildTemplate(
  filteredUv: Float64Array,
  peaks: RPeak[],
  beats: BeatSeries,
  medianRrMs: number,
): Template | null {
  const dominantPeaks = peaks.filter((peak) => peak.hasDominantShape);
  const beatsUv = cutBeats(filteredUv, dominantPeaks);
  if (beatsUv.length < MIN_TEMPLATE_BEAT_COUNT) return null;

  // A very irregular rhythm has too few regular beats, so its template uses all of them.
  const regularBeatsUv = cutBeats(filteredUv, listRegularPeaks(peaks, beats, medianRrMs));
  const hasRegularBeats = regularBeatsUv.length >= MIN_TEMPLATE_BEAT_COUNT;
  return { ...computeAlignedMedians(hasRegularBeats ? regularBeatsUv : beatsUv), beatsUv };
}
