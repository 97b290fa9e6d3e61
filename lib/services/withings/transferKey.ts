import { hex } from '@scure/base';

import type { ServiceDependencies } from '@/types/dependencies';

// Signing in discards the anonymous user. The transfer key proves to the server that this
// phone created that user's link. It exists only while an anonymous user may own a link.

const KEY_NAME = 'withingsTransferKey';
const KEY_BYTE_COUNT = 32;

export function getTransferKey({ keyStore }: ServiceDependencies): Promise<string | null> {
  return keyStore.getItem(KEY_NAME);
}

export async function ensureTransferKey(dependencies: ServiceDependencies): Promise<string> {
  const storedKey = await getTransferKey(dependencies);
  if (storedKey) return storedKey;
  const newKey = hex.encode(await dependencies.cipher.getRandomBytes(KEY_BYTE_COUNT));
  await dependencies.keyStore.setItem(KEY_NAME, newKey);
  return newKey;
}

export function removeTransferKey({ keyStore }: ServiceDependencies): Promise<void> {
  return keyStore.removeItem(KEY_NAME);
}
