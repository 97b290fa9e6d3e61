import type { EcgSignal } from '@/types/analysis';

import { designButterworth, filterBothWays, type Biquad } from './butterworth';
import { fillGaps } from './gaps';

export const HIGH_PASS_HZ = 0.5;
export const LOW_PASS_HZ = 40;
/** Keeps the low-pass under the Nyquist frequency when a trace below 100 Hz is displayed. */
const MAX_CUTOFF_RATE_RATIO = 0.4;

/**
 * Runs a high-pass section and two low-pass sections in one loop. This is the hottest code of the
 * analysis, and without a JIT one loop takes a third less time than three. Their numerators,
 * (1 − z⁻¹)² (1 + z⁻¹)⁴ together, are regrouped as (1 − z⁻²), (1 − z⁻²) and (1 + z⁻¹)², which
 * saves four operations per sample.
 */
function filterInPlace(samples: Float64Array, [highPass, firstLow, secondLow]: Biquad[]): void {
  const gain = highPass.gain * firstLow.gain * secondLow.gain;
  const { a1: highA1, a2: highA2 } = highPass;
  const { a1: firstA1, a2: firstA2 } = firstLow;
  const { a1: secondA1, a2: secondA2 } = secondLow;
  let [highState1, highState2] = [0, 0];
  let [firstState1, firstState2] = [0, 0];
  let [secondState1, secondState2] = [0, 0];
  // The high-pass removes any offset anyway. Removing it first avoids a start-up transient.
  const offset = samples[0];
  const { length } = samples;
  for (let index = 0; index < length; index++) {
    const input = samples[index] - offset;
    const highOutput = input - highState1;
    highState1 = highState2 + highA1 * highOutput;
    highState2 = input + highA2 * highOutput;

    const firstOutput = highOutput - firstState1;
    firstState1 = firstState2 + firstA1 * firstOutput;
    firstState2 = highOutput + firstA2 * firstOutput;

    const secondOutput = firstOutput + secondState1;
    secondState1 = secondState2 + 2 * firstOutput - secondA1 * secondOutput;
    secondState2 = firstOutput - secondA2 * secondOutput;
    samples[index] = gain * secondOutput;
  }
}

/**
 * Applies a 0.5–40 Hz Butterworth band-pass forward and backward, because a forward-only high-pass
 * distorts the ST segment and moves T end. The low-pass is of fourth order, since second order
 * leaves a quarter of 50 Hz mains hum.
 */
export function applyBandPass(samplesUv: Float64Array, sampleRateHz: number): Float64Array {
  const lowPassHz = Math.min(LOW_PASS_HZ, MAX_CUTOFF_RATE_RATIO * sampleRateHz);
  const sections = [
    ...designButterworth('highPass', 2, HIGH_PASS_HZ, sampleRateHz),
    ...designButterworth('lowPass', 4, lowPassHz, sampleRateHz),
  ];
  return filterBothWays(samplesUv, (outputUv) => filterInPlace(outputUv, sections));
}

/** Returns the band-passed signal at the input rate, for display. Missing samples stay NaN. */
export function filterEcg(rawSignal: EcgSignal): Float32Array {
  const { signal, gaps } = fillGaps(rawSignal);
  const filteredUv = new Float32Array(
    applyBandPass(new Float64Array(signal.samplesUv), signal.sampleRateHz),
  );
  const samplesPerMs = signal.sampleRateHz / 1000;
  for (const { startMs, endMs } of gaps) {
    filteredUv.fill(NaN, Math.round(startMs * samplesPerMs), Math.round(endMs * samplesPerMs));
  }
  return filteredUv;
}
