import type { RecordingPayload } from '@/types/backup';
import type { SqlExecutor } from '@/types/storage';

import { selectRecordingDetail, upsertRecordingDetail } from './recordingDetails';
import { replaceWithTombstone, selectTombstone } from './tombstones';

/** Includes deleted and purged recordings. */
export async function selectAllRecordingIds(sql: SqlExecutor): Promise<string[]> {
  const rows = await sql.selectRows<{ id: string }>(
    'SELECT id FROM recordings UNION ALL SELECT id FROM tombstones',
  );
  return rows.map((row) => row.id);
}

/** True when the database holds anything that a backup would upload. */
export async function selectHasUserData(sql: SqlExecutor): Promise<boolean> {
  const rows = await sql.selectRows(
    `SELECT 1 FROM recordings UNION ALL SELECT 1 FROM tombstones
     UNION ALL SELECT 1 FROM profile UNION ALL SELECT 1 FROM thresholds LIMIT 1`,
  );
  return rows.length > 0;
}

export async function selectRecordingPayload(
  sql: SqlExecutor,
  recordingId: string,
): Promise<RecordingPayload | null> {
  const tombstone = await selectTombstone(sql, recordingId);
  return tombstone ? { tombstone } : selectRecordingDetail(sql, recordingId);
}

export async function upsertRecordingPayload(
  sql: SqlExecutor,
  payload: RecordingPayload,
): Promise<void> {
  if ('tombstone' in payload) return replaceWithTombstone(sql, payload.tombstone);
  await sql.runStatement('DELETE FROM tombstones WHERE id = ?', [payload.recording.id]);
  await upsertRecordingDetail(sql, payload);
}
