import { hex } from '@scure/base';

import type { AccountKey } from '@/types/backup';
import type { PlatformDependencies } from '@/types/dependencies';

/** It outlives a sign-out, so that this phone can wrap the key again after a password reset. */
export interface LocalKey extends AccountKey {
  hasRecoveryCode: boolean;
}

function getItemName(uid: string): string {
  return `accountKey.${uid}`;
}

export async function loadLocalKey(
  { keyStore }: PlatformDependencies,
  uid: string,
): Promise<LocalKey | null> {
  const storedJson = await keyStore.getItem(getItemName(uid));
  if (storedJson === null) return null;
  const { keyHex, ...fields } = JSON.parse(storedJson);
  return { ...fields, key: hex.decode(keyHex) };
}

export function saveLocalKey(
  { keyStore }: PlatformDependencies,
  uid: string,
  { key, keyId, hasRecoveryCode }: LocalKey,
): Promise<void> {
  const item = { keyHex: hex.encode(key), keyId, hasRecoveryCode };
  return keyStore.setItem(getItemName(uid), JSON.stringify(item));
}

export function removeLocalKey({ keyStore }: PlatformDependencies, uid: string): Promise<void> {
  return keyStore.removeItem(getItemName(uid));
}
