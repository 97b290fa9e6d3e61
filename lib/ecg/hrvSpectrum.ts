import { pairs, sum } from 'd3-array';

import type { BeatSeries, Hrv } from '@/types/analysis';

import { listNnIntervalsMs } from './beatSeries';
import { computeLombScargle, type TimedValue } from './lombScargle';

export interface FrequencyBand {
  fromHz: number;
  toHz: number;
}

export interface SpectrumPoint {
  frequencyHz: number;
  powerMs2PerHz: number;
}

export const LF_BAND: FrequencyBand = { fromHz: 0.04, toHz: 0.15 };
export const HF_BAND: FrequencyBand = { fromHz: 0.15, toHz: 0.4 };
/** A shorter recording holds too few LF cycles, so it has no `lfMs2` and no `lfHf`. */
const MIN_LF_DURATION_S = 60;

/** A band needs this much time in NN intervals, in cycles of its lowest frequency. */
const MIN_CYCLE_COUNT = 1;
/** Grid points per 1 / duration, which is the width of a spectral peak. */
const INTEGRATION_OVERSAMPLING = 2;
const MAX_CHART_STEP_HZ = 0.002;

interface Tachogram {
  /** Each NN interval minus the mean, in ms, at the time of the beat that ends it. */
  series: TimedValue[];
  totalNnS: number;
}

function buildTachogram(beats: BeatSeries, sampleRateHz: number): Tachogram {
  const series: TimedValue[] = [];
  listNnIntervalsMs(beats).forEach((nnMs, index) => {
    if (nnMs !== null)
      series.push({ timeS: beats.rPeaksIdx[index + 1] / sampleRateHz, value: nnMs });
  });
  const totalNnMs = sum(series, ({ value }) => value);
  for (const point of series) point.value -= totalNnMs / series.length;
  return { series, totalNnS: totalNnMs / 1000 };
}

function canResolveBand({ totalNnS }: Tachogram, band: FrequencyBand): boolean {
  return totalNnS * band.fromHz >= MIN_CYCLE_COUNT;
}

/** Scales the periodogram to a density in which a sinusoid of amplitude A ms integrates to A²/2. */
function computeDensity(
  { series, totalNnS }: Tachogram,
  { fromHz, toHz }: FrequencyBand,
  maxStepHz = Infinity,
): SpectrumPoint[] {
  const durationS = series[series.length - 1].timeS - series[0].timeS;
  const stepsPerHz = Math.max(INTEGRATION_OVERSAMPLING * durationS, 1 / maxStepHz);
  const stepCount = Math.floor((toHz - fromHz) * stepsPerHz) + 1;
  const stepHz = (toHz - fromHz) / stepCount;
  return computeLombScargle(series, fromHz, stepHz, stepCount + 1).map((power, index) => ({
    frequencyHz: Math.min(toHz, fromHz + index * stepHz),
    powerMs2PerHz: (2 * power * totalNnS) / series.length,
  }));
}

/** Integrates the density by the trapezoidal rule. */
function computeBandPowerMs2(tachogram: Tachogram, band: FrequencyBand): number | null {
  if (!canResolveBand(tachogram, band)) return null;
  const areasMs2 = pairs(
    computeDensity(tachogram, band),
    (left, right) =>
      ((left.powerMs2PerHz + right.powerMs2PerHz) / 2) * (right.frequencyHz - left.frequencyHz),
  );
  return sum(areasMs2);
}

/**
 * Computes LF and HF from the Lomb–Scargle periodogram. Unlike an FFT it needs no resampling, so an
 * excluded beat leaves a hole and no interpolated interval.
 */
export function computeBandPowers(
  beats: BeatSeries,
  sampleRateHz: number,
  sampleCount: number,
): Pick<Hrv, 'lfMs2' | 'hfMs2' | 'lfHf'> {
  const tachogram = buildTachogram(beats, sampleRateHz);
  const isLongEnoughForLf = sampleCount >= Math.floor(MIN_LF_DURATION_S * sampleRateHz);
  const lfMs2 = isLongEnoughForLf ? computeBandPowerMs2(tachogram, LF_BAND) : null;
  const hfMs2 = computeBandPowerMs2(tachogram, HF_BAND);
  return { lfMs2, hfMs2, lfHf: lfMs2 !== null && hfMs2 ? lfMs2 / hfMs2 : null };
}

/**
 * Returns the power density over both bands, for a chart, with a point at each band edge. It is
 * empty when there are too few NN intervals.
 */
export function computeHrvSpectrum(beats: BeatSeries, sampleRateHz: number): SpectrumPoint[] {
  const tachogram = buildTachogram(beats, sampleRateHz);
  if (!canResolveBand(tachogram, HF_BAND)) return [];
  return [
    ...computeDensity(tachogram, LF_BAND, MAX_CHART_STEP_HZ).slice(0, -1),
    ...computeDensity(tachogram, HF_BAND, MAX_CHART_STEP_HZ),
  ];
}
