import { countPendingEntries, readQueueHeader } from '@/lib/backup/queue';
import { selectRestoreState } from '@/lib/db/restores';
import { NO_FILTERS } from '@/lib/trends/periods';
import type { AccountStatus, ActiveAccountStatus } from '@/types/account';
import type { ServiceDependencies } from '@/types/dependencies';

import { countRecordings } from '../recordingQueries';
import { getAccount } from './currentAccount';
import { isConsentRequired } from './isConsentRequired';
import { loadLocalKey } from './localKey';
import { loadSignInRecord } from './signInRecord';

/** Reads only the phone, so it works offline. */
export async function getAccountStatus(dependencies: ServiceDependencies): Promise<AccountStatus> {
  const { cloud, database, keyValueStore } = dependencies;
  if (!cloud) return { state: 'unavailable' };
  const account = await getAccount(dependencies);
  const signInRecord = await loadSignInRecord(dependencies);
  if (!account) {
    return signInRecord ? { state: 'locked', email: signInRecord.email } : { state: 'signedOut' };
  }

  const { uid, email } = account;
  const localKey = await loadLocalKey(dependencies, uid);
  if (!localKey || signInRecord?.isComplete === false) return { state: 'locked', email };
  if (await isConsentRequired(dependencies, uid)) return { state: 'consentRequired', email };

  const header = await readQueueHeader(keyValueStore);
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
