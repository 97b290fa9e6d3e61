import type { EcgSignal } from '@/types/analysis';

/** A run of missing samples. */
export interface Gap {
  startMs: number;
  endMs: number;
}

const MISSING_VALUES = [NaN, Infinity, -Infinity];

/** Bridges each run of missing samples with a straight line, so that the filters see no step. */
export function fillGaps(signal: EcgSignal): { signal: EcgSignal; gaps: Gap[] } {
  if (!MISSING_VALUES.some((value) => signal.samplesUv.includes(value)))
    return { signal, gaps: [] };

  const { sampleRateHz } = signal;
  const samplesUv = signal.samplesUv.slice();
  const gaps: Gap[] = [];
  for (let startIndex = 0; startIndex < samplesUv.length; startIndex++) {
    if (Number.isFinite(samplesUv[startIndex])) continue;
    let endIndex = startIndex + 1;
    while (endIndex < samplesUv.length && !Number.isFinite(samplesUv[endIndex])) endIndex++;

    const previousUv = samplesUv[startIndex - 1] ?? samplesUv[endIndex] ?? 0;
    const nextUv = samplesUv[endIndex] ?? previousUv;
    const stepUv = (nextUv - previousUv) / (endIndex - startIndex + 1);
    for (let index = startIndex; index < endIndex; index++) {
      samplesUv[index] = previousUv + stepUv * (index - startIndex + 1);
    }
    gaps.push({
      startMs: (1000 * startIndex) / sampleRateHz,
      endMs: (1000 * endIndex) / sampleRateHz,
    });
  }
  return { signal: { samplesUv, sampleRateHz }, gaps };
}
