import { selectRecordingDetail } from '@/lib/db/recordingDetails';
import {
  type RecordingSelection,
  selectListItems,
  selectRecordingCount,
  selectSummaries,
} from '@/lib/db/recordingSummaries';
import type { ServiceDependencies } from '@/types/dependencies';
import type {
  RecordingDetail,
  RecordingFilters,
  RecordingListItem,
  RecordingSummary,
} from '@/types/recording';

import { reanalyzeOutdatedRecordings } from './reanalysis';

export type PageCursor = RecordingSelection['after'];

/** Returns `null` for an unknown or deleted recording. */
export async function getRecordingDetail(
  { database }: ServiceDependencies,
  recordingId: string,
): Promise<RecordingDetail | null> {
  const detail = await database.runQuery((sql) => selectRecordingDetail(sql, recordingId));
  return detail?.recording.deletedAt === null ? detail : null;
}

/** Returns up to `limit` recordings that follow `after`, newest first. */
export function listRecordingPage(
  { database, getNow }: ServiceDependencies,
  filters: RecordingFilters,
  { limit, after }: { limit: number; after?: PageCursor },
): Promise<RecordingListItem[]> {
  return database.runQuery((sql) =>
    selectListItems(sql, { ...filters, now: getNow(), after }, limit),
  );
}

/**
 * Returns the matching recordings oldest first. It waits for outdated analyses to be recomputed,
 * so that a trend or a report does not mix analysis versions.
 */
export async function listRecordingSummaries(
  dependencies: ServiceDependencies,
  filters: RecordingFilters & { recordingId?: string },
): Promise<RecordingSummary[]> {
  const { database, getNow } = dependencies;
  await reanalyzeOutdatedRecordings(dependencies);
  return database.runQuery((sql) => selectSummaries(sql, { ...filters, now: getNow() }));
}

export function countRecordings(
  { database, getNow }: ServiceDependencies,
  filters: RecordingFilters,
): Promise<number> {
  return database.runQuery((sql) => selectRecordingCount(sql, { ...filters, now: getNow() }));
}
