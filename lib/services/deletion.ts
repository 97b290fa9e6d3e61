import { millisecondsInDay } from 'date-fns/constants';

import { getEditTime } from '@/lib/backup/merge';
import { enqueueChange } from '@/lib/backup/queue';
import { selectDeletedSummaries } from '@/lib/db/recordingSummaries';
import { replaceWithTombstone, selectDueTombstones } from '@/lib/db/tombstones';
import type { ServiceDependencies } from '@/types/dependencies';
import type { DeletedRecordingSummary } from '@/types/recording';

import { updateRecording } from './updateRecording';

export const PURGE_DELAY_MS = 30 * millisecondsInDay;

export function deleteRecording(
  dependencies: ServiceDependencies,
  recordingId: string,
): Promise<void> {
  return updateRecording(dependencies, recordingId, ({ undeletedAt }) => ({
    deletedAt: getEditTime(dependencies.getNow(), undeletedAt),
  }));
}

export function undeleteRecording(
  dependencies: ServiceDependencies,
  recordingId: string,
): Promise<void> {
  return updateRecording(dependencies, recordingId, ({ deletedAt, undeletedAt }) => ({
    deletedAt: null,
    undeletedAt: getEditTime(dependencies.getNow(), deletedAt ?? undeletedAt),
  }));
}

export function listDeletedRecordings({
  database,
}: ServiceDependencies): Promise<DeletedRecordingSummary[]> {
  return database.runQuery(selectDeletedSummaries);
}

/** Replaces each recording that was deleted at least `PURGE_DELAY_MS` ago with its tombstone. */
export function purgeDeletedRecordings(dependencies: ServiceDependencies): Promise<void> {
  const cutoff = dependencies.getNow() - PURGE_DELAY_MS;
  return dependencies.database.runTransaction(async (sql) => {
    for (const tombstone of await selectDueTombstones(sql, cutoff)) {
      await replaceWithTombstone(sql, tombstone);
      await enqueueChange(dependencies.keyValueStore, tombstone.id);
    }
  });
}

/** Returns at least 1, because an overdue recording can be restored until the next purge. */
export function countDaysUntilPurge(deletedAt: number, now: number): number {
  return Math.max(1, Math.ceil((deletedAt + PURGE_DELAY_MS - now) / millisecondsInDay));
}
