import { selectSourceLink, updateLastSync, upsertSourceLink } from '@/lib/db/sourceLinks';
import type { ServiceDependencies } from '@/types/dependencies';
import type { Source, SourceLink } from '@/types/recording';

/** Returns `null` for a source that was never connected. */
export function getSourceLink(
  { database }: ServiceDependencies,
  source: Source,
): Promise<SourceLink | null> {
  return database.runQuery((sql) => selectSourceLink(sql, source));
}

/** Also clears `lastSyncAt`, so that the next import lists the whole history. */
export function setSourceStatus(
  { database }: ServiceDependencies,
  source: Source,
  status: SourceLink['status'],
): Promise<void> {
  return database.runTransaction((sql) =>
    upsertSourceLink(sql, { source, status, lastSyncAt: null }),
  );
}

export function recordCompletedSync(
  { database, getNow }: ServiceDependencies,
  source: Source,
): Promise<void> {
  return database.runTransaction((sql) => updateLastSync(sql, source, getNow()));
}
