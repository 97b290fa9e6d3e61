import { Mutex } from 'async-mutex';

import type { Database, SqlConnection, SqlExecutor } from '@/types/storage';

import { migrateDatabase } from './migrations';

/** Configures `connection`, migrates it and serializes all access to it. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  const mutex = new Mutex();

  async function runAtomically<Result>(
    callback: (sql: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    await connection.executeScript('BEGIN');
    try {
      const result = await callback(connection);
      await connection.executeScript('COMMIT');
      return result;
    } catch (error) {
      // After SQLITE_FULL, SQLite has rolled back already and ROLLBACK would hide that error.
      await connection.executeScript('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  const database: Database = {
    runQuery: (callback) => mutex.runExclusive(() => callback(connection)),
    runTransaction: (callback) => mutex.runExclusive(() => runAtomically(callback)),
  };
  await connection.executeScript(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;',
  );
  await migrateDatabase(database);
  return database;
}
