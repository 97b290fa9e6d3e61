import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '@/types/storage';

/** Opens an empty in-memory SQLite database. */
export async function openSqlJsConnection(): Promise<SqlConnection> {
  const { Database } = await initSqlJs();
  const database = new Database();
  return {
    async executeScript(sql) {
      database.exec(sql);
    },
    async runStatement(sql, parameters = []) {
      database.run(sql, parameters);
    },
    async selectRows<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    close: async () => database.close(),
  };
}
