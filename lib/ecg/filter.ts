import type { EcgSignal } from '@/types/analysis';

import { designButterworth, filterZeroPhase } from './butterworth';
import { fillGaps } from './gaps';

const HIGH_PASS_HZ = 0.5;
const LOW_PASS_HZ = 40;

/**
 * Applies a 0.5–40 Hz Butterworth band-pass forward and backward, because a forward-only high-pass
 * distorts the ST segment and moves T end. The low-pass is of fourth order, since second order
 * leaves a quarter of 50 Hz mains hum. It is skipped when `sampleRateHz` holds nothing above 40 Hz.
 */
export function applyBandPass(samplesUv: Float64Array, sampleRateHz: number): Float64Array {
  const sections = designButterworth('highPass', 2, HIGH_PASS_HZ, sampleRateHz);
  if (sampleRateHz > 2 * LOW_PASS_HZ) {
    sections.push(...designButterworth('lowPass', 4, LOW_PASS_HZ, sampleRateHz));
  }
  return filterZeroPhase(samplesUv, sections);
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
