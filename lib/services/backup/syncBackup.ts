import { Mutex } from 'async-mutex';

import { CloudError } from '@/lib/backup/cloudError';
import { SETTINGS_IDS } from '@/lib/backup/format';
import { isQueueUsable, replaceQueue } from '@/lib/backup/queue';
import { selectAllRecordingIds } from '@/lib/db/recordingPayloads';
import { deleteCompletedRestores } from '@/lib/db/restores';
import type { SyncProgress } from '@/types/backup';
import type { ServiceDependencies } from '@/types/dependencies';
import type { Database } from '@/types/storage';

import type { SyncDependencies } from './mergeStoredRecording';
import { resumeRestore } from './restore';
import { uploadQueue } from './upload';
import { getAccountStatus } from '../account/accountStatus';
import { requireAccount, requireCloud } from '../account/currentAccount';
import { loadLocalKey } from '../account/localKey';
import { verifyLocalKey } from '../account/verifyLocalKey';

export interface SyncOptions {
  /** Reads the whole backup again, which brings in the changes of other phones. */
  repeatsRestore?: boolean;
  onProgress?: (progress: SyncProgress) => void;
}

const mutexesByDatabase = new WeakMap<Database, Mutex>();

/** Two uploads at once would confirm each other's queue entries. */
function getSyncMutex({ database }: ServiceDependencies): Mutex {
  const mutex = mutexesByDatabase.get(database) ?? new Mutex();
  mutexesByDatabase.set(database, mutex);
  return mutex;
}

/** Gives the queue to the current account. A new queue starts with everything. */
async function openSession(dependencies: ServiceDependencies): Promise<SyncDependencies> {
  const { database, keyValueStore } = dependencies;
  const { uid } = await requireAccount(dependencies);
  const localKey = await loadLocalKey(dependencies, uid);
  if (!localKey) throw new CloudError('signInRequired');

  const { keyId, key } = localKey;
  if (!(await isQueueUsable(keyValueStore, keyId))) {
    // The transaction keeps a change from falling between the list and the new queue.
    await database.runTransaction(async (sql) => {
      await deleteCompletedRestores(sql);
      const recordingIds = await selectAllRecordingIds(sql);
      await replaceQueue(keyValueStore, { uid, keyId }, [...SETTINGS_IDS, ...recordingIds]);
    });
  }
  return { ...dependencies, documents: requireCloud(dependencies).documents, uid, keyId, key };
}

/** Ends the `consentRequired` state: the local data may be uploaded to the current account. */
export function grantUploadConsent(dependencies: ServiceDependencies): Promise<void> {
  return getSyncMutex(dependencies).runExclusive(async () => {
    await openSession(dependencies);
  });
}

/**
 * Completes any unfinished restore and uploads the queue. It does nothing unless the account is
 * `active`. After a failure, the next call continues where this one ended.
 */
export function syncBackup(
  dependencies: ServiceDependencies,
  { repeatsRestore, onProgress }: SyncOptions = {},
): Promise<void> {
  return getSyncMutex(dependencies).runExclusive(async () => {
    if ((await getAccountStatus(dependencies)).state !== 'active') return;
    const session = await openSession(dependencies);
    if (repeatsRestore) await dependencies.database.runTransaction(deleteCompletedRestores);
    if (!(await dependencies.network.isOnline())) throw new CloudError('offline');
    await verifyLocalKey(dependencies, session.uid);
    await resumeRestore(session, onProgress);
    await uploadQueue(session, onProgress);
  });
}
