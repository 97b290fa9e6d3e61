import {
  deleteNotifications,
  insertNotifications,
  selectUnnotifiedIds,
} from '@/lib/db/notifications';
import type { ServiceDependencies } from '@/types/dependencies';

import { createDeviceLocalizer, getPreferences } from './preferences';

/** The text holds no measured value, because a notification shows on the lock screen. */
async function postNotification(
  dependencies: ServiceDependencies,
  recordingIds: string[],
): Promise<void> {
  const { notifier } = dependencies;
  if ((await notifier.getPermission()) !== 'granted') return;
  const { language } = await getPreferences(dependencies);
  const { t } = createDeviceLocalizer(dependencies, language);
  await notifier.postNotification({
    title: t('common.notification.title', { count: recordingIds.length }),
    body: t('common.notification.body'),
    recordingId: recordingIds.length === 1 ? recordingIds[0] : null,
  });
}

/** Commits `notifiedAt` before posting, so that a killed app cannot notify a recording twice. */
async function claimAndPostNotification(dependencies: ServiceDependencies): Promise<void> {
  const { database, getNow } = dependencies;
  const recordingIds = await database.runTransaction(async (sql) => {
    const unnotifiedIds = await selectUnnotifiedIds(sql);
    await insertNotifications(sql, unnotifiedIds, getNow());
    return unnotifiedIds;
  });
  if (recordingIds.length === 0) return;
  try {
    await postNotification(dependencies, recordingIds);
  } catch {
    await database.runTransaction((sql) => deleteNotifications(sql, recordingIds));
  }
}

/**
 * Posts one notification for all flagged recordings that have had none. It never rejects, because
 * the change that precedes it is committed. After a failure, the next call posts the notification.
 */
export async function notifyFlaggedRecordings(dependencies: ServiceDependencies): Promise<void> {
  await claimAndPostNotification(dependencies).catch(() => undefined);
}
