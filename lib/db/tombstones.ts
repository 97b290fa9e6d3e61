import type { Tombstone } from '@/types/recording';
import type { SqlExecutor } from '@/types/storage';

import { selectRow, upsertRow } from './rows';

export function selectTombstone(sql: SqlExecutor, id: string): Promise<Tombstone | null> {
  return selectRow<Tombstone>(sql, 'SELECT * FROM tombstones WHERE id = ?', [id]);
}

/** Returns a tombstone for each stored recording that was deleted at or before `cutoff`. */
export function selectDueTombstones(sql: SqlExecutor, cutoff: number): Promise<Tombstone[]> {
  return sql.selectRows<Tombstone>(
    'SELECT id, source, externalId, deletedAt FROM recordings WHERE deletedAt <= ?',
    [cutoff],
  );
}

/** Removes the recording with all its dependent rows and stores `tombstone` instead. */
export async function replaceWithTombstone(sql: SqlExecutor, tombstone: Tombstone): Promise<void> {
  await upsertRow(sql, 'tombstones', tombstone);
  await sql.runStatement('DELETE FROM recordings WHERE id = ?', [tombstone.id]);
}
