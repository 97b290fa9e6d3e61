import type { EcgHeader } from '@/types/healthStore';

import type { FakeEcg } from '../standIns/healthStore';

/** One parsed CSV file. It survives JSON, which carries it from Node to the app. */
export interface CsvEcg {
  header: EcgHeader;
  samplesUv: number[];
}

export function createFakeEcg({ header, samplesUv }: CsvEcg): FakeEcg {
  return { header, generateSamples: () => Float32Array.from(samplesUv) };
}
