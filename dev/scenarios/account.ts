import { createRecoveryCode } from '@/lib/backup/recoveryCode';
import { signOut, signUp } from '@/lib/services/account/authentication';
import { saveRecoveryCode } from '@/lib/services/account/saveRecoveryCode';
import { syncBackup } from '@/lib/services/backup/syncBackup';
import { saveNotes } from '@/lib/services/notes';
import type { CloudServices } from '@/types/cloud';
import type { ServiceDependencies } from '@/types/dependencies';

import { injectFault, stallRequest } from './faults';
import type { DevDependencies, Scenario } from './scenario';
import { completeFirstRun, seedHistory, seedWithoutCloud } from './seed';
import { TEST_LOGINS } from '../account/testLogins';
import { createMemoryBackend, createMemoryCloud, type MemoryBackend } from '../standIns/cloud';
import { createMemoryKeyValueStore } from '../standIns/keyValueStore';
import { createFakeNetwork, type FakeNetwork } from '../standIns/network';

const [LOGIN, OTHER_LOGIN] = TEST_LOGINS;

interface InstalledCloud {
  backend: MemoryBackend;
  cloud: CloudServices;
  network: FakeNetwork;
}

interface SeededAccount extends InstalledCloud {
  services: ServiceDependencies;
  recordingIds: string[];
}

/** These scenarios need no emulators. */
function installMemoryCloud(dependencies: DevDependencies): InstalledCloud {
  const backend = createMemoryBackend();
  const network = createFakeNetwork();
  const cloud = createMemoryCloud(backend, network);
  Object.assign(dependencies, { cloud, network });
  return { backend, cloud, network };
}

async function seedAccount(dependencies: DevDependencies): Promise<SeededAccount> {
  const installedCloud = installMemoryCloud(dependencies);
  const history = await seedHistory(dependencies);
  await signUp(dependencies, LOGIN);
  await saveRecoveryCode(dependencies, await createRecoveryCode(dependencies.cipher));
  return { ...installedCloud, ...history };
}

async function seedBackup(dependencies: DevDependencies): Promise<SeededAccount> {
  const account = await seedAccount(dependencies);
  await syncBackup(account.services);
  return account;
}

/** Leaves a backup on the server and an empty, signed-out phone. */
async function seedNewPhone(dependencies: DevDependencies): Promise<InstalledCloud> {
  const account = await seedBackup(dependencies);
  await signOut(dependencies);
  await dependencies.databaseFile.archive();
  dependencies.keyStore = createMemoryKeyValueStore();
  dependencies.keyValueStore = createMemoryKeyValueStore();
  dependencies.healthStore.recordings = [];
  await completeFirstRun(dependencies);
  return account;
}

export const ACCOUNT_SCENARIOS: Record<string, Scenario> = {
  'account-backed-up': seedBackup,
  'account-new-phone': seedNewPhone,

  'account-unavailable': seedWithoutCloud,

  async 'account-signed-out'(dependencies) {
    const { cloud } = installMemoryCloud(dependencies);
    await completeFirstRun(dependencies);
    await cloud.auth.signUp(LOGIN);
    await cloud.auth.signOut();
  },

  async 'account-slow-server'(dependencies) {
    const { auth } = installMemoryCloud(dependencies).cloud;
    await completeFirstRun(dependencies);
    auth.signIn = stallRequest;
  },

  async 'account-locked'(dependencies) {
    await installMemoryCloud(dependencies).cloud.auth.signUp(LOGIN);
    await completeFirstRun(dependencies);
  },

  async 'account-password-reset'(dependencies) {
    const { backend } = await seedNewPhone(dependencies);
    for (const account of backend.accounts.values()) account.password = OTHER_LOGIN.password;
  },

  async 'account-other-user'(dependencies) {
    await seedBackup(dependencies);
    await signOut(dependencies);
    await signUp(dependencies, OTHER_LOGIN);
  },

  async 'account-backing-up'(dependencies) {
    const { documents } = (await seedAccount(dependencies)).cloud;
    documents.commitWrites = injectFault(documents.commitWrites, 2, stallRequest);
  },

  async 'account-slow-restore'(dependencies) {
    const { documents } = (await seedNewPhone(dependencies)).cloud;
    documents.listDocuments = injectFault(documents.listDocuments, 3, stallRequest);
  },

  async 'account-queued'(dependencies) {
    const { services, recordingIds, network } = await seedBackup(dependencies);
    network.setOnline(false);
    for (const recordingId of recordingIds.slice(0, 3)) {
      await saveNotes(services, { recordingId, notes: 'On the plane.' });
    }
  },

  async 'account-damaged'(dependencies) {
    const { backend } = await seedNewPhone(dependencies);
    for (const fields of [...backend.documentsByPath.values()].slice(-2)) fields.payload = '';
  },
};
