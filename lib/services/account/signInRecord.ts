import type { PlatformDependencies } from '@/types/dependencies';

const STORAGE_KEY = 'signInRecord';

/** The latest sign-in. It outlives a session that Firebase ends, but not one that the user ends. */
interface SignInRecord {
  email: string;
  /** False until the password has been checked against the wrapped account key. */
  isComplete: boolean;
}

export async function loadSignInRecord({
  keyValueStore,
}: PlatformDependencies): Promise<SignInRecord | null> {
  return JSON.parse((await keyValueStore.getItem(STORAGE_KEY)) ?? 'null');
}

export function saveSignInRecord(
  { keyValueStore }: PlatformDependencies,
  record: SignInRecord,
): Promise<void> {
  return keyValueStore.setItem(STORAGE_KEY, JSON.stringify(record));
}

export function removeSignInRecord({ keyValueStore }: PlatformDependencies): Promise<void> {
  return keyValueStore.removeItem(STORAGE_KEY);
}
