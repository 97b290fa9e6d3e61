import type { EcgSignal } from '@/types/analysis';

import { designButterworth, filterZeroPhase } from './butterworth';

/** Returns the zero-phase 0.5–40 Hz signal at the input rate. Missing samples stay NaN. */
export function filterEcg({ samplesUv, sampleRateHz }: EcgSignal): Float32Array {
  let lastUv = samplesUv.find(Number.isFinite) ?? 0;
  const filledUv = samplesUv.map((value) => (Number.isFinite(value) ? (lastUv = value) : lastUv));
  return filterZeroPhase(filledUv, [
    ...designButterworth('highPass', 2, 0.5, sampleRateHz),
    ...designButterworth('lowPass', 4, Math.min(40, 0.4 * sampleRateHz), sampleRateHz),
  ]).map((value, index) => (Number.isFinite(samplesUv[index]) ? value : NaN));
}
