import { File, Paths } from 'expo-file-system';

import type { DatabaseFile } from '@/types/storage';

import { openSqlConnection } from './sqlConnection';

/** The database file is last, so an interrupted archive never leaves its log to a new database. */
const FILE_SUFFIXES = ['-wal', '-shm', ''];

/** expo-sqlite keeps its files in `SQLite` under the documents directory on both platforms. */
function locateFile(fileName: string): File {
  return new File(Paths.document, 'SQLite', fileName);
}

/** Returns the SQLCipher database `<namespace>.db`. */
export function createDatabaseFile(namespace: string): DatabaseFile {
  const fileName = `${namespace}.db`;
  return {
    exists: async () => locateFile(fileName).exists,

    async open(keyHex) {
      const connection = await openSqlConnection(fileName);
      // The x'…' form passes a raw key, which skips SQLCipher's key derivation.
      await connection.executeScript(`PRAGMA key = "x'${keyHex}'"`);
      // Plain SQLite ignores `PRAGMA key` and would store the data unencrypted.
      const cipherVersions = await connection.selectRows('PRAGMA cipher_version');
      if (cipherVersions.length === 0) {
        await connection.close();
        throw new Error('PRAGMA cipher_version returned no row; build with useSQLCipher=true');
      }
      return connection;
    },

    async archive() {
      const archiveName = `${namespace}-locked-${Date.now()}.db`;
      for (const suffix of FILE_SUFFIXES) {
        const file = locateFile(fileName + suffix);
        if (file.exists) file.rename(archiveName + suffix);
      }
    },
  };
}
