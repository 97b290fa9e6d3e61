import { hex } from '@scure/base';

import { openDatabase } from '@/lib/db/database';
import type { PlatformDependencies, UnlockedStorage } from '@/types/dependencies';

const KEY_BYTE_COUNT = 32;

/** SQLCipher reports a wrong key as SQLITE_NOTADB, with this message. */
const WRONG_KEY_MESSAGE = 'file is not a database';

type LockReason = 'keyStoreUnavailable' | 'keyMissing';

/** `keyStoreUnavailable` can pass on a retry. `keyMissing` needs `archiveStorage`. */
export class StorageLockedError extends Error {
  readonly reason: LockReason;

  constructor(reason: LockReason, cause?: unknown) {
    super(`Storage is locked: reason=${reason}`, { cause });
    this.reason = reason;
  }
}

/** Creates the key only when no database exists, since a new key cannot open an old database. */
async function loadKeyHex(
  { keyStore, cipher }: PlatformDependencies,
  keyName: string,
  databaseExists: boolean,
): Promise<string | null> {
  try {
    const storedKeyHex = await keyStore.getItem(keyName);
    if (storedKeyHex !== null || databaseExists) return storedKeyHex;
    const newKeyHex = hex.encode(await cipher.getRandomBytes(KEY_BYTE_COUNT));
    await keyStore.setItem(keyName, newKeyHex);
    return newKeyHex;
  } catch (error) {
    throw new StorageLockedError('keyStoreUnavailable', error);
  }
}

/** Opens and migrates the database. Rejects with `StorageLockedError` when it lacks the keys. */
export async function openStorage(dependencies: PlatformDependencies): Promise<UnlockedStorage> {
  const databaseExists = await dependencies.databaseFile.exists();
  const databaseKeyHex = await loadKeyHex(dependencies, 'databaseKey', databaseExists);
  const deviceKeyHex = await loadKeyHex(dependencies, 'deviceKey', databaseExists);
  if (databaseKeyHex === null || deviceKeyHex === null) throw new StorageLockedError('keyMissing');

  const connection = await dependencies.databaseFile.open(databaseKeyHex);
  try {
    return { database: await openDatabase(connection), deviceKey: hex.decode(deviceKeyHex) };
  } catch (error) {
    await connection.close();
    if (String(error).includes(WRONG_KEY_MESSAGE))
      throw new StorageLockedError('keyMissing', error);
    throw error;
  }
}

/** Keeps the locked file under another name, so that `openStorage` starts an empty database. */
export function archiveStorage({ databaseFile }: PlatformDependencies): Promise<void> {
  return databaseFile.archive();
}
