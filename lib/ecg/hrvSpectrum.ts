import type { BeatSeries } from '@/types/analysis';

import { listNnIntervalsMs } from './nnIntervals';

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
export const MIN_LF_DURATION_S = 60;

const STEP_HZ = 0.002;

/** Returns the Lomb–Scargle power density of the NN intervals from 0.04 to 0.40 Hz. */
export function computeHrvSpectrum(beats: BeatSeries, sampleRateHz: number): SpectrumPoint[] {
  const series = listNnIntervalsMs(beats).flatMap((nnMs, index) =>
    nnMs === null ? [] : [{ nnMs, timeS: beats.rPeaksIdx[index + 1] / sampleRateHz }],
  );
  if (series.length < 3) return [];
  const meanMs = series.reduce((sum, { nnMs }) => sum + nnMs, 0) / series.length;
  return Array.from({ length: 181 }, (_, index) => {
    const frequencyHz = (20 + index) / 500;
    let [yc, ys, cc, cs] = [0, 0, 0, 0];
    for (const { nnMs, timeS } of series) {
      const cosine = Math.cos(2 * Math.PI * frequencyHz * timeS);
      const sine = Math.sin(2 * Math.PI * frequencyHz * timeS);
      yc += (nnMs - meanMs) * cosine;
      ys += (nnMs - meanMs) * sine;
      cc += cosine * cosine;
      cs += cosine * sine;
    }
    const ss = series.length - cc;
    const power = (ss * yc * yc - 2 * cs * yc * ys + cc * ys * ys) / (cc * ss - cs * cs + 1e-9);
    return { frequencyHz, powerMs2PerHz: (power * meanMs) / 1000 };
  });
}

export function integrateBandMs2(spectrum: SpectrumPoint[], band: FrequencyBand): number {
  return spectrum
    .filter(({ frequencyHz }) => frequencyHz >= band.fromHz && frequencyHz < band.toHz)
    .reduce((sum, { powerMs2PerHz }) => sum + powerMs2PerHz * STEP_HZ, 0);
}
