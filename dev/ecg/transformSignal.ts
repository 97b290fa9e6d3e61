import type { EcgSignal } from '@/types/analysis';

/** Returns a copy of `signal` with `getValueUv` applied to each sample. */
export function mapSignal(
  { samplesUv, sampleRateHz }: EcgSignal,
  getValueUv: (valueUv: number, timeS: number) => number,
): EcgSignal {
  return {
    samplesUv: samplesUv.map((valueUv, index) => getValueUv(valueUv, index / sampleRateHz)),
    sampleRateHz,
  };
}

export function negateSignal(signal: EcgSignal): EcgSignal {
  return mapSignal(signal, (valueUv) => -valueUv);
}

export function addSinusoid(
  signal: EcgSignal,
  frequencyHz: number,
  amplitudeUv: number,
): EcgSignal {
  return mapSignal(
    signal,
    (valueUv, timeS) => valueUv + amplitudeUv * Math.sin(2 * Math.PI * frequencyHz * timeS),
  );
}
