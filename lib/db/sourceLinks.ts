import type { Source, SourceLink } from '@/types/recording';
import type { SqlExecutor } from '@/types/storage';

import { selectRow, upsertRow } from './rows';

export function selectSourceLink(sql: SqlExecutor, source: Source): Promise<SourceLink | null> {
  return selectRow<SourceLink>(sql, 'SELECT * FROM sourceLinks WHERE source = ?', [source]);
}

export function upsertSourceLink(sql: SqlExecutor, link: SourceLink): Promise<void> {
  return upsertRow(sql, 'sourceLinks', link);
}

/** Leaves `status` alone, which the user can change while a sync runs. */
export function updateLastSync(
  sql: SqlExecutor,
  source: Source,
  lastSyncAt: number,
): Promise<void> {
  return sql.runStatement('UPDATE sourceLinks SET lastSyncAt = ? WHERE source = ?', [
    lastSyncAt,
    source,
  ]);
}
