import type { Scenario } from './scenario';
import { completeFirstRun, seedHistory } from './seed';

export const APP_SCENARIOS: Record<string, Scenario> = {
  history: seedHistory,

  /** `startedAt` is past the range of `Date`, so formatting it throws during a render. */
  async crash(dependencies) {
    const { recordings } = dependencies.healthStore;
    recordings.splice(1);
    recordings[0].header.startedAt = Number.MAX_SAFE_INTEGER;
    await seedHistory(dependencies);
  },

  async locked(dependencies) {
    await completeFirstRun(dependencies);
    dependencies.keyStore.getItem = () => Promise.reject(new Error('errSecInteractionNotAllowed'));
  },

  async 'key-missing'(dependencies) {
    await completeFirstRun(dependencies);
    await dependencies.keyStore.removeItem('databaseKey');
  },
};
