import { CloudError } from '@/lib/backup/cloudError';
import { WithingsError } from '@/lib/services/withings/withingsError';
import type { DocumentFields } from '@/types/backup';
import type { CloudServices } from '@/types/cloud';
import type { Network } from '@/types/device';
import type { WithingsApi } from '@/types/withings';

import { createMemoryAuthClient, type MemoryAccounts } from './authClient';
import { createMemoryDocumentStore } from './documentStore';
import { createFakeNetwork } from './network';

/** The server's state. Phones that share it share their accounts and backups. */
export interface MemoryBackend {
  accounts: MemoryAccounts;
  documentsByPath: Map<string, DocumentFields>;
}

export function createMemoryBackend(): MemoryBackend {
  return { accounts: new Map(), documentsByPath: new Map() };
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new WithingsError('unavailable'));
}

const UNLINKED_WITHINGS: WithingsApi = {
  startAuthorization: rejectAsUnavailable,
  finishAuthorization: rejectAsUnavailable,
  listHeaders: rejectAsUnavailable,
  downloadRecordings: rejectAsUnavailable,
  claimLink: async () => 'revoked',
  disconnect: async () => undefined,
};

/** Returns one phone's Firebase services, signed out. They fail while `network` is offline. */
export function createMemoryCloud(
  backend = createMemoryBackend(),
  network: Network = createFakeNetwork(),
): CloudServices {
  async function requireOnline(): Promise<void> {
    if (!(await network.isOnline())) throw new CloudError('offline');
  }
  return {
    auth: createMemoryAuthClient(backend.accounts, requireOnline),
    documents: createMemoryDocumentStore(backend.documentsByPath, requireOnline),
    withings: { ...UNLINKED_WITHINGS },
  };
}
