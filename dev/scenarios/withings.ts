import { importRecordings } from '@/lib/services/import/importRecordings';
import { connectWithings } from '@/lib/services/withings/connectWithings';
import { WithingsError } from '@/lib/services/withings/withingsError';
import type { ServiceDependencies } from '@/types/dependencies';
import type { WithingsApi, WithingsFailureReason } from '@/types/withings';

import { injectFault, stallRequest } from './faults';
import type { DevDependencies, Scenario } from './scenario';
import { completeFirstRun, seedWithoutCloud } from './seed';
import { createMemoryCloud } from '../standIns/cloud';
import { createFakeNetwork } from '../standIns/network';
import { createFakeAuthBrowser, createFakeWithingsApi } from '../standIns/withingsApi';

const RECORDING_COUNT = 14;

interface WithingsSeed {
  api: WithingsApi;
  services: ServiceDependencies;
}

async function seedDisconnected(dependencies: DevDependencies): Promise<WithingsSeed> {
  const api = createFakeWithingsApi(RECORDING_COUNT, dependencies.getNow());
  dependencies.cloud = { ...createMemoryCloud(), withings: api };
  dependencies.authBrowser = createFakeAuthBrowser();
  return { api, services: await completeFirstRun(dependencies) };
}

async function seedSynced(dependencies: DevDependencies): Promise<WithingsSeed> {
  const seed = await seedDisconnected(dependencies);
  await connectWithings(seed.services);
  await importRecordings(seed.services);
  return seed;
}

/** The sync at launch fails with `reason`. */
function createFailureScenario(reason: WithingsFailureReason): Scenario {
  return async (dependencies) => {
    const { api } = await seedSynced(dependencies);
    api.listHeaders = () => Promise.reject(new WithingsError(reason));
  };
}

export const WITHINGS_SCENARIOS: Record<string, Scenario> = {
  'withings-disconnected': seedDisconnected,
  'withings-connected': seedSynced,
  'withings-expired': createFailureScenario('linkExpired'),
  'withings-rate-limited': createFailureScenario('rateLimited'),
  'withings-not-permitted': createFailureScenario('notPermitted'),
  'withings-unreachable': createFailureScenario('unavailable'),

  'withings-unavailable': seedWithoutCloud,

  async 'withings-connecting'(dependencies) {
    await seedDisconnected(dependencies);
    dependencies.authBrowser.openAuthSession = stallRequest;
  },

  async 'withings-denied'(dependencies) {
    await seedDisconnected(dependencies);
    dependencies.authBrowser = createFakeAuthBrowser('error=denied');
  },

  /** The download stalls after its first page. */
  async 'withings-syncing'(dependencies) {
    const { api, services } = await seedDisconnected(dependencies);
    await connectWithings(services);
    api.downloadRecordings = injectFault(api.downloadRecordings, 1, stallRequest);
  },

  async 'withings-offline'(dependencies) {
    const network = createFakeNetwork();
    dependencies.network = network;
    await seedSynced(dependencies);
    network.setOnline(false);
  },
};
