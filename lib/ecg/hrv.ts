import { deviation, range, sum } from 'd3-array';

import type { BeatSeries, HistogramBin, Hrv } from '@/types/analysis';

import {
  computeHrvSpectrum,
  HF_BAND,
  integrateBandMs2,
  LF_BAND,
  MIN_LF_DURATION_S,
} from './hrvSpectrum';
import { listNnIntervalsMs } from './nnIntervals';

export const HISTOGRAM_BIN_WIDTH_MS = 8;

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

export function computeHrv(beats: BeatSeries, sampleRateHz: number, durationS: number): Hrv | null {
  const points = listPoincarePoints(beats);
  if (points.length < 2) return null;
  const nnMs = listNnIntervalsMs(beats).filter((intervalMs) => intervalMs !== null);
  const differencesMs = points.map((point) => point.nextNnMs - point.nnMs);
  const spectrum = computeHrvSpectrum(beats, sampleRateHz);
  const lfMs2 = durationS >= MIN_LF_DURATION_S ? integrateBandMs2(spectrum, LF_BAND) : null;
  const hfMs2 = integrateBandMs2(spectrum, HF_BAND);
  return {
    meanNnMs: sum(nnMs) / nnMs.length,
    sdnnMs: deviation(nnMs) ?? 0,
    rmssdMs: Math.sqrt(sum(differencesMs, (value) => value * value) / points.length),
    pnn50Pct: (100 * differencesMs.filter((value) => Math.abs(value) > 50).length) / points.length,
    lfMs2,
    hfMs2,
    lfHf: lfMs2 !== null && hfMs2 > 0 ? lfMs2 / hfMs2 : null,
    sd1Ms: (deviation(differencesMs) ?? 0) / Math.SQRT2,
    sd2Ms: (deviation(points, (point) => point.nnMs + point.nextNnMs) ?? 0) / Math.SQRT2,
    histogramBins: computeHistogramBins(nnMs),
  };
}
