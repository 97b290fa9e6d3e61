import { pairs } from 'd3-array';

import { computeMedian, computeMedianWaveforms } from './median';
import { SAMPLE_PERIOD_MS, toSampleCount } from './resample';
import { findMaxIndex, findMinIndex, fitWaveform, interpolateExtremumIndex } from './statistics';

export interface RPeak {
  /** From the start of the recording, interpolated between samples. */
  timeMs: number;
  hasDominantShape: boolean;
}

interface DominantShape {
  /** 1 when the largest deflection points up, -1 when it points down. */
  polarity: number;
  waveformUv: Float64Array;
}

const SEARCH_RADIUS = toSampleCount(80);
const SHAPE_RADIUS = toSampleCount(100);
const PADDING_LENGTH = SEARCH_RADIUS + SHAPE_RADIUS;

const MIN_SHAPE_CORRELATION = 0.8;
/** Above this the alignment is right, and no other peak is tried. */
const ALIGNED_CORRELATION = 0.95;
/** Breathing never doubles or halves a QRS complex. */
const MAX_GAIN = 2;
const PREMATURE_RR_RATIO = 0.95;
/** A real ectopic beat is followed by a pause, which puts its neighbours farther apart. */
const FALSE_PEAK_RR_RATIO = 1.3;

function getQrsWaveform(samplesUv: Float64Array, peakIndex: number): Float64Array {
  return samplesUv.subarray(peakIndex - SHAPE_RADIUS, peakIndex + SHAPE_RADIUS + 1);
}

function findDeflectionIndex(samplesUv: Float64Array, qrsIndex: number, polarity: number): number {
  const findIndex = polarity < 0 ? findMinIndex : findMaxIndex;
  return findIndex(samplesUv, qrsIndex - SEARCH_RADIUS, qrsIndex + SEARCH_RADIUS);
}

/** Returns the upward minus the downward deflection, from the level on either side of the complex. */
function computeNetDeflectionUv(samplesUv: Float64Array, qrsIndex: number): number {
  const maxUv = samplesUv[findDeflectionIndex(samplesUv, qrsIndex, 1)];
  const minUv = samplesUv[findDeflectionIndex(samplesUv, qrsIndex, -1)];
  return maxUv + minUv - samplesUv[qrsIndex - SEARCH_RADIUS] - samplesUv[qrsIndex + SEARCH_RADIUS];
}

/** Premature beats are left out, so that in bigeminy the sinus beats still define the shape. */
function findDominantShape(samplesUv: Float64Array, qrsIndices: number[]): DominantShape {
  const rrLengths = pairs(qrsIndices, (qrsIndex, nextIndex) => nextIndex - qrsIndex);
  const minRrLength = PREMATURE_RR_RATIO * computeMedian(rrLengths);
  const sinusIndices = qrsIndices.slice(1).filter((_, index) => rrLengths[index] >= minRrLength);
  const deflectionsUv = sinusIndices.map((qrsIndex) => computeNetDeflectionUv(samplesUv, qrsIndex));
  const polarity = computeMedian(deflectionsUv) < 0 ? -1 : 1;
  const waveformsUv = sinusIndices.map((qrsIndex) =>
    getQrsWaveform(samplesUv, findDeflectionIndex(samplesUv, qrsIndex, polarity)),
  );
  return { polarity, waveformUv: computeMedianWaveforms(waveformsUv).medianUv };
}

function listLocalExtrema(samplesUv: Float64Array, qrsIndex: number, polarity: number): number[] {
  const indices: number[] = [];
  for (let index = qrsIndex - SEARCH_RADIUS; index <= qrsIndex + SEARCH_RADIUS; index++) {
    const riseUv = polarity * (samplesUv[index] - samplesUv[index - 1]);
    const fallUv = polarity * (samplesUv[index] - samplesUv[index + 1]);
    if (riseUv > 0 && fallUv >= 0) indices.push(index);
  }
  return indices;
}

function locateRPeak(samplesUv: Float64Array, qrsIndex: number, shape: DominantShape): RPeak {
  let peakIndex = findDeflectionIndex(samplesUv, qrsIndex, shape.polarity);
  let fit = fitWaveform(getQrsWaveform(samplesUv, peakIndex), shape.waveformUv);
  // Either peak of a notched complex can be the higher one, so try each.
  if (fit.correlation < ALIGNED_CORRELATION) {
    for (const index of listLocalExtrema(samplesUv, qrsIndex, shape.polarity)) {
      const otherFit = fitWaveform(getQrsWaveform(samplesUv, index), shape.waveformUv);
      if (otherFit.correlation > fit.correlation) [peakIndex, fit] = [index, otherFit];
    }
  }

  const isCorrelated = fit.correlation >= MIN_SHAPE_CORRELATION;
  if (!isCorrelated) {
    peakIndex = findDeflectionIndex(
      samplesUv,
      qrsIndex,
      computeNetDeflectionUv(samplesUv, qrsIndex),
    );
  }
  return {
    timeMs: (interpolateExtremumIndex(samplesUv, peakIndex) - PADDING_LENGTH) * SAMPLE_PERIOD_MS,
    hasDominantShape: isCorrelated && fit.gain < MAX_GAIN && fit.gain > 1 / MAX_GAIN,
  };
}

/** A misshapen peak is an artefact when its neighbours are one ordinary RR interval apart. */
function removeFalsePeaks(peaks: RPeak[]): RPeak[] {
  const allPairs = pairs(peaks);
  const dominantPairs = allPairs.filter((pair) => pair.every((peak) => peak.hasDominantShape));
  const rrPairs = dominantPairs.length > 2 ? dominantPairs : allPairs;
  const rrMs = computeMedian(rrPairs.map((pair) => pair[1].timeMs - pair[0].timeMs));

  const keptPeaks: RPeak[] = [];
  peaks.forEach((peak, index) => {
    const spanMs = (peaks[index + 1]?.timeMs ?? Infinity) - (keptPeaks.at(-1)?.timeMs ?? -Infinity);
    if (peak.hasDominantShape || spanMs >= FALSE_PEAK_RR_RATIO * rrMs) keptPeaks.push(peak);
  });
  return keptPeaks;
}

/**
 * Moves each detection to its R peak and compares its shape with the median QRS complex. The R peak
 * is the deflection of the dominant polarity, so a negated recording gives the same peaks.
 */
export function locateRPeaks(filteredUv: Float64Array, qrsIndices: number[]): RPeak[] {
  if (qrsIndices.length < 2) return [];
  const paddedUv = new Float64Array(filteredUv.length + 2 * PADDING_LENGTH);
  paddedUv.set(filteredUv, PADDING_LENGTH);
  const paddedIndices = qrsIndices.map((qrsIndex) => qrsIndex + PADDING_LENGTH);

  const shape = findDominantShape(paddedUv, paddedIndices);
  const lastTimeMs = (filteredUv.length - 1) * SAMPLE_PERIOD_MS;
  const peaks = paddedIndices
    .map((qrsIndex) => locateRPeak(paddedUv, qrsIndex, shape))
    .filter(({ timeMs }) => timeMs > 0 && timeMs < lastTimeMs);
  return removeFalsePeaks(peaks);
}
