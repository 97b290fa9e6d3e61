import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/types/storage';

export async function openSqlConnection(fileName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(fileName, { useNewConnection: true });
  return {
    executeScript: (sql) => database.execAsync(sql),
    runStatement: async (sql, parameters = []) => {
      await database.runAsync(sql, parameters);
    },
    selectRows: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
