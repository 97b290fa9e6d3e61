import type { DatabaseFile } from '@/types/storage';

import { openBrowserSqlConnection } from './sqlConnection';

/** expo-sqlite has no SQLCipher in the browser, so this database is not encrypted. */
export function createBrowserDatabaseFile(namespace: string): DatabaseFile {
  const fileNameKey = `${namespace}.databaseFileName`;
  return {
    exists: async () => localStorage.getItem(fileNameKey) !== null,
    open() {
      const fileName = localStorage.getItem(fileNameKey) ?? `${namespace}-${Date.now()}.db`;
      localStorage.setItem(fileNameKey, fileName);
      return openBrowserSqlConnection(fileName);
    },
    archive: async () => localStorage.removeItem(fileNameKey),
  };
}
