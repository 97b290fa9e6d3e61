import { greatest, pairs, range } from 'd3-array';

import { computeMedian } from './median';
import { computeQrsEnergy, ENERGY_DECIMATION } from './qrsEnergy';
import { toSampleCount } from './resample';

interface Candidate {
  sampleIndex: number;
  height: number;
}

/** About the energy of a 20 µV QRS complex. Anything lower is a flat line. */
const MIN_PEAK_ENERGY = 100;
const REFRACTORY_LENGTH = toSampleCount(200);

/** Holds at least one beat at 30 bpm or more. */
const LEVEL_WINDOW_LENGTH = toSampleCount(2000);
const LEVEL_WINDOW_RADIUS = 4;
/** A lower local level means lost contact, and following it would turn noise into beats. */
const MIN_LEVEL_RATIO = 0.4;
/** Noise of any colour stays under this ratio of the QRS level to the quiet level between peaks. */
const MIN_QRS_CONTRAST = 3.5;
const QUIET_LEVEL_STRIDE = 5;

// Heights relative to the local QRS level.
const CERTAIN_HEIGHT = 0.5;
const MIN_HEIGHT = 0.2;
const SEARCH_BACK_HEIGHT = 0.15;

const NOISE_MARGIN = 1.5;
const NOISE_CANDIDATE_RADIUS = 8;
const SEARCH_BACK_RR_RATIO = 1.5;
/** A weak peak this close to a beat is its T wave or its P wave. */
const WAVE_EXCLUSION_LENGTH = toSampleCount(360);

function listCandidates(energy: Float64Array): Candidate[] {
  const candidates: Candidate[] = [];
  const lastIndex = energy.length - 1;
  for (let index = 1; index < lastIndex; index++) {
    const value = energy[index];
    if (value < MIN_PEAK_ENERGY || value <= energy[index - 1] || value < energy[index + 1])
      continue;
    const candidate = { sampleIndex: index * ENERGY_DECIMATION, height: Math.sqrt(value) };
    const previous = candidates.at(-1);
    if (!previous || candidate.sampleIndex - previous.sampleIndex >= REFRACTORY_LENGTH) {
      candidates.push(candidate);
    } else if (candidate.height > previous.height) {
      candidates[candidates.length - 1] = candidate;
    }
  }
  return candidates;
}

function getWindowIndex({ sampleIndex }: Candidate): number {
  return Math.floor(sampleIndex / LEVEL_WINDOW_LENGTH);
}

/** Returns the QRS level per 2 s window: a median of nearby maxima, so no artefact can set it. */
function computeQrsLevels(candidates: Candidate[]): Float64Array {
  const maxima = new Float64Array(getWindowIndex(candidates[candidates.length - 1]) + 1);
  for (const candidate of candidates) {
    const windowIndex = getWindowIndex(candidate);
    maxima[windowIndex] = Math.max(maxima[windowIndex], candidate.height);
  }
  return maxima.map((maximum, index) => {
    if (maximum === 0) return 0;
    const nearbyMaxima = maxima.subarray(
      Math.max(0, index - LEVEL_WINDOW_RADIUS),
      index + LEVEL_WINDOW_RADIUS + 1,
    );
    return computeMedian(nearbyMaxima.filter((height) => height > 0));
  });
}

/** Returns the height at the lower quartile of the energy. */
function computeQuietLevel(energy: Float64Array): number {
  const sampledEnergy = new Float64Array(Math.ceil(energy.length / QUIET_LEVEL_STRIDE))
    .map((_, index) => energy[index * QUIET_LEVEL_STRIDE])
    .sort();
  return Math.sqrt(Math.max(0, sampledEnergy[sampledEnergy.length >> 2]));
}

/** In a quiet stretch the threshold falls, which finds wide ectopic beats with little QRS energy. */
function isAboveThreshold(heights: number[], index: number): boolean {
  const height = heights[index];
  if (height > CERTAIN_HEIGHT) return true;
  if (height < MIN_HEIGHT) return false;
  const noiseHeights = heights
    .slice(Math.max(0, index - NOISE_CANDIDATE_RADIUS), index + NOISE_CANDIDATE_RADIUS + 1)
    .filter((nearbyHeight) => nearbyHeight <= CERTAIN_HEIGHT);
  return height > MIN_HEIGHT + NOISE_MARGIN * computeMedian(noiseHeights);
}

/** Returns the weak beats in a long interval. `candidates` runs from one beat to the next. */
function searchBack(candidates: Candidate[], rrLength: number): Candidate[] {
  const startIndex = candidates[0].sampleIndex;
  const endIndex = candidates[candidates.length - 1].sampleIndex;
  if (endIndex - startIndex < SEARCH_BACK_RR_RATIO * rrLength) return [];

  const eligibleCandidates = candidates.filter(
    ({ sampleIndex, height }) =>
      height > SEARCH_BACK_HEIGHT &&
      Math.min(sampleIndex - startIndex, endIndex - sampleIndex) > WAVE_EXCLUSION_LENGTH,
  );
  const beat = greatest(eligibleCandidates, ({ height }) => height);
  if (!beat) return [];
  const beatIndex = candidates.indexOf(beat);
  return [
    ...searchBack(candidates.slice(0, beatIndex + 1), rrLength),
    beat,
    ...searchBack(candidates.slice(beatIndex), rrLength),
  ];
}

/**
 * Returns the sample index near the centre of each QRS complex, by thresholding the QRS energy with
 * a refractory period and search-back, after Pan and Tompkins (1985). Their running thresholds learn
 * from the first 2 s, where a watch has its start-up artefact, so these use medians over both
 * earlier and later peaks. Noise and a flat line give no complexes.
 */
export function detectQrsComplexes(filteredUv: Float64Array): number[] {
  const energy = computeQrsEnergy(filteredUv);
  const candidates = listCandidates(energy);
  if (candidates.length === 0) return [];

  const qrsLevels = computeQrsLevels(candidates);
  const overallLevel = computeMedian(qrsLevels.filter((level) => level > 0));
  if (overallLevel < MIN_QRS_CONTRAST * computeQuietLevel(energy)) return [];
  for (const candidate of candidates) {
    candidate.height /= Math.max(
      qrsLevels[getWindowIndex(candidate)],
      MIN_LEVEL_RATIO * overallLevel,
    );
  }

  const heights = candidates.map(({ height }) => height);
  const beatIndices = range(heights.length).filter((index) => isAboveThreshold(heights, index));
  const beats = beatIndices.map((index) => candidates[index]);
  const rrLength = computeMedian(pairs(beats, (beat, next) => next.sampleIndex - beat.sampleIndex));
  const weakBeats = pairs(beatIndices, (index, nextIndex) =>
    searchBack(candidates.slice(index, nextIndex + 1), rrLength),
  );
  return beats
    .concat(...weakBeats)
    .map(({ sampleIndex }) => sampleIndex)
    .sort((first, second) => first - second);
}
