import type { Analysis } from '@/types/analysis';
import type { SqlExecutor } from '@/types/storage';

import { type Row, selectRow, upsertRow } from './rows';

/** The fields that depend on the QTc formula and the thresholds. */
export type Evaluation = Pick<Analysis, 'recordingId' | 'qtcMs' | 'qtcFormula' | 'outOfRange'>;

export type EvaluatedIntervals = Evaluation &
  Pick<Analysis, 'pMs' | 'qrsMs' | 'qtMs' | 'medianRrMs'>;

/** Writes the `analyses` and `waveforms` rows. */
export async function upsertAnalysis(sql: SqlExecutor, analysis: Analysis): Promise<void> {
  const { templateUv, templateStartMs, templateSampleRateHz, ...withoutTemplate } = analysis;
  const { rPeaksIdx, beatIncluded, rrMs, ...scalarFields } = withoutTemplate;
  await upsertRow(sql, 'analyses', scalarFields);
  await upsertRow(sql, 'waveforms', {
    recordingId: analysis.recordingId,
    templateUv,
    templateStartMs,
    templateSampleRateHz,
    rPeaksIdx,
    beatIncluded,
    rrMs,
  });
}

export async function selectAnalysis(
  sql: SqlExecutor,
  recordingId: string,
): Promise<Analysis | null> {
  const row = await selectRow<Row<Analysis>>(
    sql,
    'SELECT * FROM analyses JOIN waveforms USING (recordingId) WHERE recordingId = ?',
    [recordingId],
  );
  if (!row) return null;
  return {
    ...row,
    edited: row.edited === 1,
    markers: JSON.parse(row.markers),
    automaticMarkers: JSON.parse(row.automaticMarkers),
    missingWaveReasons: JSON.parse(row.missingWaveReasons),
    automaticMissingWaveReasons: JSON.parse(row.automaticMissingWaveReasons),
    outOfRange: JSON.parse(row.outOfRange),
    templateUv: JSON.parse(row.templateUv),
    rPeaksIdx: JSON.parse(row.rPeaksIdx),
    beatIncluded: JSON.parse(row.beatIncluded),
    rrMs: JSON.parse(row.rrMs),
  };
}

export async function selectIdsBelowVersion(sql: SqlExecutor, version: number): Promise<string[]> {
  const rows = await sql.selectRows<{ recordingId: string }>(
    'SELECT recordingId FROM analyses WHERE version < ?',
    [version],
  );
  return rows.map((row) => row.recordingId);
}

/** Returns one recording's values, or those of all recordings when `recordingId` is omitted. */
export async function selectEvaluatedIntervals(
  sql: SqlExecutor,
  recordingId?: string,
): Promise<EvaluatedIntervals[]> {
  const rows = await sql.selectRows<Row<EvaluatedIntervals>>(
    `SELECT recordingId, pMs, qrsMs, qtMs, medianRrMs, qtcMs, qtcFormula, outOfRange
     FROM analyses ${recordingId ? 'WHERE recordingId = ?' : ''}`,
    recordingId ? [recordingId] : [],
  );
  return rows.map((row) => ({ ...row, outOfRange: JSON.parse(row.outOfRange) }));
}

/** Updates all rows in one statement, because each statement is a call into native code. */
export function updateEvaluations(sql: SqlExecutor, evaluations: Evaluation[]): Promise<void> {
  return sql.runStatement(
    `UPDATE analyses
     SET qtcMs = value ->> 'qtcMs',
         qtcFormula = value ->> 'qtcFormula',
         outOfRange = value ->> 'outOfRange'
     FROM json_each(?) WHERE recordingId = value ->> 'recordingId'`,
    [JSON.stringify(evaluations)],
  );
}
