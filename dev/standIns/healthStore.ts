import type { EcgHeader, EcgSamples, HealthStore } from '@/types/healthStore';

export interface FakeEcg {
  header: EcgHeader;
  generateSamples: () => Float32Array;
  timesS?: EcgSamples['timesS'];
}

/** `hidden` behaves as iOS does after a refused read permission: it succeeds and lists nothing. */
export type FakeHealthPermission = 'granted' | 'hidden' | 'refused' | 'unavailable';

export interface FakeHealthStore extends HealthStore {
  recordings: FakeEcg[];
  permission: FakeHealthPermission;
  wasRequested: boolean;
}

export function createFakeHealthStore(recordings: FakeEcg[] = []): FakeHealthStore {
  const store: FakeHealthStore = {
    recordings,
    permission: 'granted',
    wasRequested: false,
    isAvailable: () => store.permission !== 'unavailable',
    wasAuthorizationRequested: async () => store.wasRequested,

    async requestAuthorization() {
      store.wasRequested = true;
      return store.permission !== 'refused';
    },

    async listEcg(since) {
      if (store.permission !== 'granted') return [];
      const headers = store.recordings.map(({ header }) => header);
      return headers.filter(({ startedAt }) => since === null || startedAt >= since);
    },

    async loadSamples(externalId) {
      const ecg = store.recordings.find(({ header }) => header.externalId === externalId);
      if (!ecg) throw new Error(`No recording exists for externalId=${externalId}`);
      return { samplesUv: ecg.generateSamples(), timesS: ecg.timesS };
    },
  };
  return store;
}
