import type { Hrv } from '@/types/analysis';
import type { SqlExecutor } from '@/types/storage';

import { type Row, selectRow, upsertRow } from './rows';

export function replaceHrv(sql: SqlExecutor, recordingId: string, hrv: Hrv | null): Promise<void> {
  return hrv
    ? upsertRow(sql, 'hrv', { recordingId, ...hrv })
    : sql.runStatement('DELETE FROM hrv WHERE recordingId = ?', [recordingId]);
}

export async function selectHrv(sql: SqlExecutor, recordingId: string): Promise<Hrv | null> {
  const row = await selectRow<Row<Hrv>>(
    sql,
    `SELECT meanNnMs, sdnnMs, rmssdMs, pnn50Pct, lfMs2, hfMs2, lfHf, sd1Ms, sd2Ms, histogramBins
     FROM hrv WHERE recordingId = ?`,
    [recordingId],
  );
  return row && { ...row, histogramBins: JSON.parse(row.histogramBins) };
}
