import { connectHealthStore, disconnectHealthStore } from '@/lib/services/healthAccess';
import { setSourceStatus } from '@/lib/services/sourceLinks';

import { injectFault, stallRequest } from './faults';
import type { DevDependencies, Scenario } from './scenario';
import { completeFirstRun, seedHistory } from './seed';
import { createSyntheticHistory } from '../ecg/syntheticHistory';
import type { FakeHealthPermission } from '../standIns/healthStore';
import { createFakeNetwork } from '../standIns/network';

/** Ends the first run with the health store's answer `permission`. The app itself then imports. */
async function requestAccess(
  dependencies: DevDependencies,
  permission: FakeHealthPermission,
): Promise<void> {
  dependencies.healthStore.permission = permission;
  await connectHealthStore(await completeFirstRun(dependencies));
}

/** Returns a scenario whose latest recording is the one at `index` of the default history. */
function createLatestScenario(index: number): Scenario {
  return (dependencies) => {
    const { healthStore } = dependencies;
    healthStore.recordings = healthStore.recordings.slice(index, index + 8);
    return seedHistory(dependencies);
  };
}

export const RECORDINGS_SCENARIOS: Record<string, Scenario> = {
  fresh: () => Promise.resolve(),
  'access-declined': completeFirstRun,
  denied: (dependencies) => requestAccess(dependencies, 'refused'),
  empty: (dependencies) => requestAccess(dependencies, 'hidden'),
  'latest-in-range': createLatestScenario(26),
  'latest-noisy': createLatestScenario(3),
  'latest-unreadable': createLatestScenario(5),
  'latest-without-qt': createLatestScenario(12),

  async unavailable(dependencies) {
    dependencies.healthStore.permission = 'unavailable';
    await completeFirstRun(dependencies);
  },

  async loading(dependencies) {
    dependencies.healthStore.listEcg = stallRequest;
    await requestAccess(dependencies, 'granted');
  },

  async importing(dependencies) {
    const { healthStore } = dependencies;
    healthStore.loadSamples = injectFault(healthStore.loadSamples, 21, stallRequest);
    await requestAccess(dependencies, 'granted');
  },

  async 'import-error'(dependencies) {
    const { healthStore } = dependencies;
    healthStore.recordings.splice(8);
    healthStore.loadSamples = injectFault(healthStore.loadSamples, 6, () =>
      Promise.reject(new Error('HKErrorDatabaseInaccessible')),
    );
    await requestAccess(dependencies, 'granted');
  },

  async 'no-source'(dependencies) {
    const { services } = await seedHistory(dependencies);
    await disconnectHealthStore(services);
  },

  async offline(dependencies) {
    const network = createFakeNetwork();
    network.setOnline(false);
    dependencies.network = network;
    const { services } = await seedHistory(dependencies);
    await setSourceStatus(services, 'withings', 'connected');
  },

  async '1000-recordings'(dependencies) {
    const now = dependencies.getNow();
    dependencies.healthStore.recordings = createSyntheticHistory({ now, count: 1000 });
    await requestAccess(dependencies, 'granted');
  },
};
