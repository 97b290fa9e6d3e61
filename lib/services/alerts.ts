import { selectAlerts, selectUnreadAlertCount, updateAlertsAsRead } from '@/lib/db/alerts';
import type { ServiceDependencies } from '@/types/dependencies';
import type { AlertListItem } from '@/types/measures';

export function listAlerts({ database }: ServiceDependencies): Promise<AlertListItem[]> {
  return database.runQuery(selectAlerts);
}

export function countUnreadAlerts({ database }: ServiceDependencies): Promise<number> {
  return database.runQuery(selectUnreadAlertCount);
}

/** Marks one recording's alerts as read, or all alerts when `recordingId` is `null`. */
export function markAlertsRead(
  { database }: ServiceDependencies,
  recordingId: string | null,
): Promise<void> {
  return database.runTransaction((sql) => updateAlertsAsRead(sql, recordingId));
}
