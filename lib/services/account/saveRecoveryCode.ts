import { wrapWithRecoveryCode } from '@/lib/backup/keyWrapping';
import type { PlatformDependencies } from '@/types/dependencies';

import { requireAccount } from './currentAccount';
import { writeKeyDocument } from './keyDocument';
import { saveLocalKey } from './localKey';
import { verifyLocalKey } from './verifyLocalKey';

/**
 * Makes `recoveryCode` the only code that opens the backup. Call it after the user has stored the
 * code, so that the valid code is never one that the user has not seen.
 */
export async function saveRecoveryCode(
  dependencies: PlatformDependencies,
  recoveryCode: string,
): Promise<void> {
  const { uid } = await requireAccount(dependencies);
  const { localKey, keyDocument, wrappedKeys } = await verifyLocalKey(dependencies, uid);
  const recoveryWrap = await wrapWithRecoveryCode(dependencies.cipher, localKey, recoveryCode);
  await writeKeyDocument(dependencies, keyDocument, { ...wrappedKeys, recoveryWrap });
  await saveLocalKey(dependencies, uid, { ...localKey, hasRecoveryCode: true });
}
