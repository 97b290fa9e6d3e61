import type { SqlExecutor } from '@/types/storage';

/** Returns the recordings that have an alert, are not deleted and have had no notification. */
export async function selectUnnotifiedIds(sql: SqlExecutor): Promise<string[]> {
  const rows = await sql.selectRows<{ id: string }>(
    `SELECT id FROM recordings WHERE deletedAt IS NULL
     AND id IN (SELECT recordingId FROM alerts EXCEPT SELECT recordingId FROM notifications)`,
  );
  return rows.map((row) => row.id);
}

export function insertNotifications(
  sql: SqlExecutor,
  recordingIds: string[],
  notifiedAt: number,
): Promise<void> {
  return sql.runStatement(
    'INSERT OR IGNORE INTO notifications (recordingId, notifiedAt) SELECT value, ? FROM json_each(?)',
    [notifiedAt, JSON.stringify(recordingIds)],
  );
}

export function deleteNotifications(sql: SqlExecutor, recordingIds: string[]): Promise<void> {
  return sql.runStatement(
    'DELETE FROM notifications WHERE recordingId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(recordingIds)],
  );
}
