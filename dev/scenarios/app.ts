import type { Scenario } from './scenario';
import { completeFirstRun, seedHistory } from './seed';

export const APP_SCENARIOS: Record<string, Scenario> = {
  history: seedHistory,

  async locked(dependencies) {
    await completeFirstRun(dependencies);
    dependencies.keyStore.getItem = () => Promise.reject(new Error('errSecInteractionNotAllowed'));
  },

  async 'key-missing'(dependencies) {
    await completeFirstRun(dependencies);
    await dependencies.keyStore.removeItem('databaseKey');
  },
};
