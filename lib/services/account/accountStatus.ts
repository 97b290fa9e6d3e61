import { countPendingEntries, readQueueHeader } from '@/lib/backup/queue';
import { selectHasUserData } from '@/lib/db/recordingPayloads';
import { selectRestoreState } from '@/lib/db/restores';
import { NO_FILTERS } from '@/lib/trends/periods';
import type { AccountStatus, ActiveAccountStatus } from '@/types/account';
import type { ServiceDependencies } from '@/types/dependencies';

import { countRecordings } from '../recordingQueries';
import { getAccount } from './currentAccount';
import { loadLocalKey } from './localKey';

/** Reads only the phone, so it works offline. */
export async function getAccountStatus(dependencies: ServiceDependencies): Promise<AccountStatus> {
  const { cloud, database, keyValueStore } = dependencies;
  if (!cloud) return { state: 'unavailable' };
  const account = await getAccount(dependencies);
  if (!account) return { state: 'signedOut' };

  const { uid, email } = account;
  const localKey = await loadLocalKey(dependencies, uid);
  if (!localKey) return { state: 'locked', email };
  const header = await readQueueHeader(keyValueStore);
  if (header && header.uid !== uid && (await database.runQuery(selectHasUserData))) {
    return { state: 'consentRequired', email };
  }

  const ownHeader = header?.keyId === localKey.keyId ? header : null;
  return {
    state: 'active',
    email,
    hasRecoveryCode: localKey.hasRecoveryCode,
    recordingCount: await countRecordings(dependencies, NO_FILTERS),
    pendingCount: countPendingEntries(ownHeader),
    backedUpAt: ownHeader?.backedUpAt ?? null,
    restore: await database.runQuery((sql) => selectRestoreState(sql, localKey.keyId)),
  };
}

export function isSyncDue({ pendingCount, backedUpAt, restore }: ActiveAccountStatus): boolean {
  return pendingCount > 0 || backedUpAt === null || restore.completedAt === null;
}
