import type { RestoreState } from '@/types/backup';
import type { SqlExecutor } from '@/types/storage';

import { selectRow, upsertRow } from './rows';

/** A new database has no row, so its restore starts from the first document. */
export async function selectRestoreState(sql: SqlExecutor, keyId: string): Promise<RestoreState> {
  const row = await selectRow<RestoreState>(sql, 'SELECT * FROM restores WHERE keyId = ?', [keyId]);
  return row ?? { keyId, lastId: null, readCount: 0, damagedCount: 0, completedAt: null };
}

export function upsertRestoreState(sql: SqlExecutor, state: RestoreState): Promise<void> {
  return upsertRow(sql, 'restores', state);
}

export function deleteCompletedRestores(sql: SqlExecutor): Promise<void> {
  return sql.runStatement('DELETE FROM restores WHERE completedAt IS NOT NULL');
}
