import { base64 } from '@scure/base';

import { openSqlConnection } from '@/lib/platform/sqlConnection';
import type { SqlConnection, SqlValue } from '@/types/storage';

function encodeBlob(value: SqlValue): SqlValue {
  return value instanceof Uint8Array ? base64.encode(value) : value;
}

function decodeBlob(row: Record<string, SqlValue>): Record<string, SqlValue> {
  const { sealedSamples } = row;
  if (typeof sealedSamples !== 'string') return row;
  return { ...row, sealedSamples: base64.decode(sealedSamples) };
}

/**
 * Stores `sealedSamples`, the only blob column, as text. In a browser, expo-sqlite posts a blob as
 * a view of its WebAssembly memory, so reading one recording would copy all of that memory.
 */
export async function openBrowserSqlConnection(fileName: string): Promise<SqlConnection> {
  const connection = await openSqlConnection(fileName);
  return {
    ...connection,
    runStatement: (sql, parameters) => connection.runStatement(sql, parameters?.map(encodeBlob)),
    async selectRows<Row>(sql: string, parameters?: SqlValue[]) {
      const rows = await connection.selectRows<Record<string, SqlValue>>(sql, parameters);
      return rows.map(decodeBlob) as Row[];
    },
  };
}
