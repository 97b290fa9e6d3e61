import { deviation, range, sum } from 'd3-array';

import type { BeatSeries, HistogramBin, Hrv } from '@/types/analysis';

import { listNnIntervalsMs } from './beatSeries';
import { computeBandPowers } from './hrvSpectrum';

export const HISTOGRAM_BIN_WIDTH_MS = 8;
const NN50_THRESHOLD_MS = 50;
/** A standard deviation needs two values. */
const MIN_POINCARE_POINT_COUNT = 2;

export interface PoincarePoint {
  nnMs: number;
  nextNnMs: number;
}

/** Lists each pair of adjacent NN intervals. No pair bridges an excluded beat or a gap. */
export function listPoincarePoints(beats: BeatSeries): PoincarePoint[] {
  const intervalsMs = listNnIntervalsMs(beats);
  return intervalsMs.slice(1).flatMap((nextNnMs, index) => {
    const nnMs = intervalsMs[index];
    return nnMs === null || nextNnMs === null ? [] : [{ nnMs, nextNnMs }];
  });
}

/** Returns every bin from the shortest interval to the longest, empty ones included. */
function computeHistogramBins(nnMs: number[]): HistogramBin[] {
  const binIndices = nnMs.map((intervalMs) => Math.floor(intervalMs / HISTOGRAM_BIN_WIDTH_MS));
  const firstBinIndex = Math.min(...binIndices);
  const bins = range(firstBinIndex, Math.max(...binIndices) + 1).map((binIndex) => ({
    fromMs: binIndex * HISTOGRAM_BIN_WIDTH_MS,
    count: 0,
  }));
  for (const binIndex of binIndices) bins[binIndex - firstBinIndex].count++;
  return bins;
}

/**
 * Computes HRV from the NN intervals, with pNN50 as a share of all of them. Successive differences
 * come only from adjacent intervals, so an excluded beat cannot inflate them.
 */
export function computeHrv(
  beats: BeatSeries,
  sampleRateHz: number,
  sampleCount: number,
): Hrv | null {
  const points = listPoincarePoints(beats);
  if (points.length < MIN_POINCARE_POINT_COUNT) return null;

  const nnMs = listNnIntervalsMs(beats).filter((intervalMs) => intervalMs !== null);
  const differencesMs = points.map((point) => point.nextNnMs - point.nnMs);
  const nn50Count = differencesMs.filter(
    (differenceMs) => Math.abs(differenceMs) > NN50_THRESHOLD_MS,
  ).length;
  return {
    meanNnMs: sum(nnMs) / nnMs.length,
    sdnnMs: deviation(nnMs) ?? 0,
    rmssdMs: Math.sqrt(sum(differencesMs, (differenceMs) => differenceMs ** 2) / points.length),
    pnn50Pct: (100 * nn50Count) / nnMs.length,
    ...computeBandPowers(beats, sampleRateHz, sampleCount),
    sd1Ms: (deviation(differencesMs) ?? 0) / Math.SQRT2,
    sd2Ms: (deviation(points, (point) => point.nnMs + point.nextNnMs) ?? 0) / Math.SQRT2,
    histogramBins: computeHistogramBins(nnMs),
  };
}
