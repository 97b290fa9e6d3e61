import type { Recording, Source } from '@/types/recording';
import type { SqlExecutor } from '@/types/storage';

import { selectRow, upsertRow } from './rows';

export function upsertRecording(sql: SqlExecutor, recording: Recording): Promise<void> {
  return upsertRow(sql, 'recordings', recording);
}

/** Also returns a soft-deleted recording. */
export function selectRecording(sql: SqlExecutor, id: string): Promise<Recording | null> {
  return selectRow<Recording>(sql, 'SELECT * FROM recordings WHERE id = ?', [id]);
}

/** Returns the recordings oldest first. One JSON parameter avoids SQLite's parameter limit. */
export function selectRecordingsByIds(sql: SqlExecutor, ids: string[]): Promise<Recording[]> {
  return sql.selectRows<Recording>(
    'SELECT * FROM recordings WHERE id IN (SELECT value FROM json_each(?)) ORDER BY startedAt, id',
    [JSON.stringify(ids)],
  );
}

/** Includes deleted and purged recordings. */
export async function selectKnownExternalIds(sql: SqlExecutor, source: Source): Promise<string[]> {
  const rows = await sql.selectRows<{ externalId: string }>(
    `SELECT externalId FROM recordings WHERE source = ?
     UNION ALL SELECT externalId FROM tombstones WHERE source = ?`,
    [source, source],
  );
  return rows.map((row) => row.externalId);
}
