import type { EcgSignal } from '@/types/analysis';

/** Every stage runs at this rate, so results and cost do not depend on the input rate. */
export const ANALYSIS_RATE_HZ = 250;
export const SAMPLE_PERIOD_MS = 1000 / ANALYSIS_RATE_HZ;

/** Returns the nearest whole number of samples at `ANALYSIS_RATE_HZ`. */
export function toSampleCount(durationMs: number): number {
  return Math.round(durationMs / SAMPLE_PERIOD_MS);
}

/**
 * Resamples to `ANALYSIS_RATE_HZ` by area averaging: each output sample is the mean of the input
 * over the period centred on it. That has a null at every frequency that would alias to 0 Hz, and
 * works at fractional rates.
 */
export function resampleEcg({ samplesUv, sampleRateHz }: EcgSignal): Float64Array {
  const step = sampleRateHz / ANALYSIS_RATE_HZ;
  const outputLength = Math.max(0, Math.floor((samplesUv.length - 0.5) / step));
  const outputUv = new Float64Array(outputLength);
  let inputIndex = 0;
  // The first period starts before the recording does, so the first sample is extended over it.
  let area = (samplesUv[0] * (step - 1)) / 2;
  const firstPeriodEnd = (step + 1) / 2;
  for (let outputIndex = 0; outputIndex < outputLength; outputIndex++) {
    const periodEnd = firstPeriodEnd + outputIndex * step;
    // Without a JIT, `| 0` truncates several times faster than a call to Math.floor.
    const partialIndex = periodEnd | 0;
    while (inputIndex < partialIndex) area += samplesUv[inputIndex++];
    const partialArea = (periodEnd - partialIndex) * samplesUv[partialIndex];
    outputUv[outputIndex] = (area + partialArea) / step;
    area = -partialArea;
  }
  return outputUv;
}
