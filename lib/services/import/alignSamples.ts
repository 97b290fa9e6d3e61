import { range } from 'd3-array';

import type { EcgSamples } from '@/types/healthStore';

/** Bounds memory for a corrupt time. It exceeds the 10-minute limit at the highest sample rate. */
const MAX_FILLED_LENGTH = 1_300_000;

function isEvenlySpaced(timesS: Float64Array, sampleRateHz: number): boolean {
  for (let index = 1; index < timesS.length; index++) {
    const stepCount = (timesS[index] - timesS[index - 1]) * sampleRateHz;
    if (stepCount <= 0 || stepCount >= 1.5) return false;
  }
  return true;
}

/**
 * Sorts timed samples, drops repeated times and fills each gap with NaN. Gaps are measured between
 * neighbours, so a rounded `sampleRateHz` cannot accumulate into a false gap.
 */
export function alignSamples(
  { samplesUv, timesS }: EcgSamples,
  sampleRateHz: number,
): Float32Array {
  if (!timesS || isEvenlySpaced(timesS, sampleRateHz)) return samplesUv;

  const [firstIndex, ...laterIndices] = range(timesS.length).sort(
    (left, right) => timesS[left] - timesS[right],
  );
  const alignedUv = [samplesUv[firstIndex]];
  let previousTimeS = timesS[firstIndex];
  for (const index of laterIndices) {
    if (timesS[index] === previousTimeS) continue;
    const missingCount = Math.round((timesS[index] - previousTimeS) * sampleRateHz) - 1;
    const filledLength = Math.min(alignedUv.length + missingCount, MAX_FILLED_LENGTH);
    while (alignedUv.length < filledLength) alignedUv.push(NaN);
    alignedUv.push(samplesUv[index]);
    previousTimeS = timesS[index];
  }
  return Float32Array.from(alignedUv);
}
