import type { SqlExecutor } from '@/types/storage';

import { selectRow, upsertRow } from './rows';

export function upsertSealedSamples(
  sql: SqlExecutor,
  recordingId: string,
  sealedSamples: Uint8Array,
): Promise<void> {
  return upsertRow(sql, 'samples', { recordingId, sealedSamples });
}

export async function selectSealedSamples(
  sql: SqlExecutor,
  recordingId: string,
): Promise<Uint8Array | null> {
  const row = await selectRow<{ sealedSamples: Uint8Array }>(
    sql,
    'SELECT sealedSamples FROM samples WHERE recordingId = ?',
    [recordingId],
  );
  return row?.sealedSamples ?? null;
}
