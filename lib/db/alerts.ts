import { getRangeSide } from '@/lib/measures/thresholds';
import type { Alert, AlertListItem } from '@/types/measures';
import type { SqlExecutor } from '@/types/storage';

import type { Row } from './rows';

const VISIBLE_ALERTS = `alerts
  JOIN recordings ON recordings.id = alerts.recordingId AND deletedAt IS NULL`;

/**
 * Makes `alerts` the only alerts of `recordingIds`. An alert that exists already takes the new
 * `valueMs` and keeps its `createdAt` and `read`.
 */
export async function replaceAlerts(
  sql: SqlExecutor,
  recordingIds: string[],
  alerts: Alert[],
): Promise<void> {
  await sql.runStatement(
    `DELETE FROM alerts WHERE recordingId IN (SELECT value FROM json_each(?))
     AND id NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(recordingIds), JSON.stringify(alerts.map((alert) => alert.id))],
  );
  // `WHERE true` keeps SQLite from parsing ON CONFLICT as a join constraint.
  await sql.runStatement(
    `INSERT INTO alerts (id, recordingId, measure, valueMs, createdAt, read)
     SELECT value ->> 'id', value ->> 'recordingId', value ->> 'measure', value ->> 'valueMs',
       value ->> 'createdAt', value ->> 'read'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET valueMs = excluded.valueMs`,
    [JSON.stringify(alerts)],
  );
}

/** Returns the alerts of recordings that are not deleted, newest recording first. */
export async function selectAlerts(sql: SqlExecutor): Promise<AlertListItem[]> {
  const rows = await sql.selectRows<Row<Omit<AlertListItem, 'side'>> & { outOfRange: string }>(
    `SELECT alerts.*, startedAt AS recordingStartedAt, edited, outOfRange
     FROM ${VISIBLE_ALERTS} JOIN analyses USING (recordingId)
     ORDER BY startedAt DESC, alerts.id DESC`,
  );
  return rows.flatMap(({ outOfRange, ...row }) => {
    const side = getRangeSide(JSON.parse(outOfRange), row.measure);
    return side ? [{ ...row, read: row.read === 1, edited: row.edited === 1, side }] : [];
  });
}

export async function selectUnreadAlertCount(sql: SqlExecutor): Promise<number> {
  const [{ rowCount }] = await sql.selectRows<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM ${VISIBLE_ALERTS} WHERE read = 0`,
  );
  return rowCount;
}

/** Marks one recording's alerts as read, or all alerts when `recordingId` is `null`. */
export function updateAlertsAsRead(sql: SqlExecutor, recordingId: string | null): Promise<void> {
  return sql.runStatement(
    'UPDATE alerts SET read = 1 WHERE read = 0 AND recordingId = coalesce(?, recordingId)',
    [recordingId],
  );
}
