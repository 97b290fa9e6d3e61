export interface EcgHeader {
  externalId: string;
  /** Epoch ms. */
  startedAt: number;
  sampleRateHz: number | null;
  leadLabel: string;
  deviceClassification: string | null;
}

export interface EcgSamples {
  samplesUv: Float32Array;
  /** Seconds from the start, per sample, in any order. Omitted when samples are evenly spaced. */
  timesS?: Float64Array;
}

export type HealthAccess = 'granted' | 'denied' | 'unknown' | 'unavailable';

export interface HealthStore {
  isAvailable(): boolean;
  /** Whether the system's authorization sheet has been shown before. */
  wasAuthorizationRequested(): Promise<boolean>;
  /** Resolves false when the store refuses. iOS also resolves true after a refused read permission. */
  requestAuthorization(): Promise<boolean>;
  /** Lists recordings that started at or after `since` (epoch ms), or all of them for `null`. */
  listEcg(since: number | null): Promise<EcgHeader[]>;
  loadSamples(externalId: string): Promise<EcgSamples>;
}
