import { CloudError } from '@/lib/backup/cloudError';
import { hasOtherKey } from '@/lib/backup/envelope';
import {
  createAccountKey,
  unwrapWithPassword,
  unwrapWithRecoveryCode,
  wrapWithPassword,
} from '@/lib/backup/keyWrapping';
import type { AccountKey } from '@/types/backup';
import type { PlatformDependencies } from '@/types/dependencies';

import { requireAccount, requireCloud } from './currentAccount';
import { deleteBackupDocuments } from './deleteBackupDocuments';
import { fetchKeyDocument, type KeyDocument, writeKeyDocument } from './keyDocument';
import { loadLocalKey, saveLocalKey } from './localKey';

export type UnlockResult = 'unlocked' | 'recoveryCodeRequired';

/** Stores `accountKey` on the server, wrapped with `password`, and then on this phone. */
async function publishKey(
  dependencies: PlatformDependencies,
  keyDocument: KeyDocument,
  accountKey: AccountKey,
  password: string,
): Promise<void> {
  const { uid, wrappedKeys } = keyDocument;
  const { keyId } = accountKey;
  const passwordWrap = await wrapWithPassword(dependencies.cipher, accountKey, password);
  const recoveryWrap = wrappedKeys?.keyId === keyId ? wrappedKeys.recoveryWrap : null;
  await writeKeyDocument(dependencies, keyDocument, { keyId, passwordWrap, recoveryWrap });
  await saveLocalKey(dependencies, uid, { ...accountKey, hasRecoveryCode: recoveryWrap !== null });
}

/** The key changes first, so that no phone can add to the old backup while it is deleted. */
async function createBackup(
  dependencies: PlatformDependencies,
  keyDocument: KeyDocument,
  password: string,
): Promise<void> {
  const accountKey = await createAccountKey(dependencies.cipher);
  await publishKey(dependencies, keyDocument, accountKey, password);
  await deleteBackupDocuments(requireCloud(dependencies).documents, keyDocument.uid, (fields) =>
    hasOtherKey(accountKey, fields),
  );
}

/** Gives this phone the account key. `password` must be one that the server has just accepted. */
export async function unlockWithPassword(
  dependencies: PlatformDependencies,
  keyDocument: KeyDocument,
  password: string,
): Promise<UnlockResult> {
  const { uid, wrappedKeys } = keyDocument;
  if (!wrappedKeys) {
    await createBackup(dependencies, keyDocument, password);
    return 'unlocked';
  }

  const accountKey = await unwrapWithPassword(dependencies.cipher, wrappedKeys, password);
  if (accountKey) {
    const hasRecoveryCode = wrappedKeys.recoveryWrap !== null;
    await saveLocalKey(dependencies, uid, { ...accountKey, hasRecoveryCode });
    return 'unlocked';
  }

  // The password has been reset since the key was wrapped.
  const localKey = await loadLocalKey(dependencies, uid);
  if (localKey?.keyId !== wrappedKeys.keyId) return 'recoveryCodeRequired';
  await publishKey(dependencies, keyDocument, localKey, password);
  return 'unlocked';
}

/** Follows a sign-in with `password` that resolved `recoveryCodeRequired`. */
export async function unlockWithRecoveryCode(
  dependencies: PlatformDependencies,
  { recoveryCode, password }: { recoveryCode: string; password: string },
): Promise<void> {
  const { uid } = await requireAccount(dependencies);
  const keyDocument = await fetchKeyDocument(dependencies, uid);
  const accountKey =
    keyDocument.wrappedKeys &&
    (await unwrapWithRecoveryCode(dependencies.cipher, keyDocument.wrappedKeys, recoveryCode));
  if (!accountKey) throw new CloudError('invalidRecoveryCode');
  await publishKey(dependencies, keyDocument, accountKey, password);
}

/** Deletes a backup that `password` cannot open, and starts an empty one. */
export async function startNewBackup(
  dependencies: PlatformDependencies,
  password: string,
): Promise<void> {
  const { uid } = await requireAccount(dependencies);
  const keyDocument = await fetchKeyDocument(dependencies, uid);
  // Another phone can have wrapped the key with this password in the meantime.
  if ((await unlockWithPassword(dependencies, keyDocument, password)) === 'unlocked') return;
  await createBackup(dependencies, keyDocument, password);
}
