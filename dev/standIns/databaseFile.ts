import type { DatabaseFile, SqlConnection } from '@/types/storage';

/** Keeps one in-memory database, so that a second `open` finds the data of the first. */
export function createMemoryDatabaseFile(
  openConnection: () => Promise<SqlConnection>,
): DatabaseFile {
  let connection: SqlConnection | null = null;
  return {
    exists: async () => connection !== null,
    async open() {
      connection ??= { ...(await openConnection()), close: async () => undefined };
      return connection;
    },
    async archive() {
      connection = null;
    },
  };
}
