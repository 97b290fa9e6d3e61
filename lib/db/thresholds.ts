import { DEFAULT_THRESHOLDS } from '@/lib/measures/thresholds';
import type { Threshold, Thresholds } from '@/types/measures';
import type { SqlExecutor } from '@/types/storage';

import { type Row, upsertRow } from './rows';

/** A threshold that the user has changed. An unchanged threshold has no row. */
export interface ThresholdEntry extends Threshold {
  updatedAt: number;
}

export async function selectThresholdEntries(sql: SqlExecutor): Promise<ThresholdEntry[]> {
  const rows = await sql.selectRows<Row<ThresholdEntry>>('SELECT * FROM thresholds');
  return rows.map((row) => ({ ...row, enabled: row.enabled === 1 }));
}

export async function selectThresholds(sql: SqlExecutor): Promise<Thresholds> {
  const thresholds = { ...DEFAULT_THRESHOLDS };
  for (const { measure, minMs, maxMs, enabled } of await selectThresholdEntries(sql)) {
    thresholds[measure] = { measure, minMs, maxMs, enabled };
  }
  return thresholds;
}

export function upsertThresholdEntry(sql: SqlExecutor, entry: ThresholdEntry): Promise<void> {
  return upsertRow(sql, 'thresholds', entry);
}
