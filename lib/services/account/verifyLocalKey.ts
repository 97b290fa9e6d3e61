import { CloudError } from '@/lib/backup/cloudError';
import type { WrappedKeys } from '@/lib/backup/keyWrapping';
import type { PlatformDependencies } from '@/types/dependencies';

import { fetchKeyDocument, type KeyDocument } from './keyDocument';
import { loadLocalKey, type LocalKey, removeLocalKey } from './localKey';

interface VerifiedKey {
  localKey: LocalKey;
  keyDocument: KeyDocument;
  wrappedKeys: WrappedKeys;
}

/** Locks the account and rejects if another phone has replaced or deleted the backup. */
export async function verifyLocalKey(
  dependencies: PlatformDependencies,
  uid: string,
): Promise<VerifiedKey> {
  const localKey = await loadLocalKey(dependencies, uid);
  if (!localKey) throw new CloudError('signInRequired');
  const keyDocument = await fetchKeyDocument(dependencies, uid);
  const { wrappedKeys } = keyDocument;
  if (wrappedKeys?.keyId !== localKey.keyId) {
    await removeLocalKey(dependencies, uid);
    throw new CloudError('signInRequired');
  }
  return { localKey, keyDocument, wrappedKeys };
}
