import { resolveTimeRange } from '@/lib/trends/periods';
import type { MedianBeat } from '@/types/analysis';
import type {
  DeletedRecordingSummary,
  RecordingFilters,
  RecordingListItem,
  RecordingSummary,
} from '@/types/recording';
import type { SqlExecutor, SqlValue } from '@/types/storage';

import type { Row } from './rows';

/** `now` anchors a period such as the last 7 days. */
export interface RecordingSelection extends RecordingFilters {
  now: number;
  recordingId?: string;
  /** Selects the recordings that follow this one, newest first. */
  after?: Pick<RecordingSummary, 'startedAt' | 'id'>;
}

const SUMMARY_COLUMNS = `id, source, startedAt, deviceClassification, notes, quality,
  unreadableReason, missingWaveReasons, edited, hrBpm, medianRrMs, pMs, prMs, qrsMs, tMs, qtMs,
  qtcMs, qtcFormula, outOfRange, sdnnMs, rmssdMs`;

const SUMMARY_TABLES = `recordings
  JOIN analyses ON analyses.recordingId = id
  LEFT JOIN hrv ON hrv.recordingId = id`;

function buildCondition(selection: RecordingSelection): {
  condition: string;
  parameters: SqlValue[];
} {
  const clauses = ['deletedAt IS NULL'];
  const parameters: SqlValue[] = [];
  function addClause(clause: string, ...values: SqlValue[]): void {
    clauses.push(clause);
    parameters.push(...values);
  }

  const { dates, now, source, outOfRangeOnly, recordingId, after } = selection;
  const timeRange = resolveTimeRange(dates, now);
  if (timeRange) addClause('startedAt BETWEEN ? AND ?', timeRange.from, timeRange.to);
  if (source) addClause('source = ?', source);
  if (outOfRangeOnly) addClause("outOfRange != '[]'");
  if (recordingId !== undefined) addClause('id = ?', recordingId);
  if (after) addClause('(startedAt, id) < (?, ?)', after.startedAt, after.id);
  return { condition: clauses.join(' AND '), parameters };
}

function decodeSummary(row: Row<RecordingSummary>): RecordingSummary {
  return {
    ...row,
    edited: row.edited === 1,
    missingWaveReasons: JSON.parse(row.missingWaveReasons),
    outOfRange: JSON.parse(row.outOfRange),
  };
}

/** Returns the summaries oldest first. */
export async function selectSummaries(
  sql: SqlExecutor,
  selection: RecordingSelection,
): Promise<RecordingSummary[]> {
  const { condition, parameters } = buildCondition(selection);
  const rows = await sql.selectRows<Row<RecordingSummary>>(
    `SELECT ${SUMMARY_COLUMNS} FROM ${SUMMARY_TABLES} WHERE ${condition} ORDER BY startedAt, id`,
    parameters,
  );
  return rows.map(decodeSummary);
}

/** Returns at most `limit` list items, newest first. */
export async function selectListItems(
  sql: SqlExecutor,
  selection: RecordingSelection,
  limit: number,
): Promise<RecordingListItem[]> {
  const { condition, parameters } = buildCondition(selection);
  const rows = await sql.selectRows<Row<RecordingSummary & MedianBeat>>(
    `SELECT ${SUMMARY_COLUMNS}, templateUv, templateStartMs, templateSampleRateHz, markers
     FROM ${SUMMARY_TABLES} JOIN waveforms ON waveforms.recordingId = id
     WHERE ${condition} ORDER BY startedAt DESC, id DESC LIMIT ?`,
    [...parameters, limit],
  );
  return rows.map(({ templateUv, templateStartMs, templateSampleRateHz, markers, ...row }) => ({
    ...decodeSummary(row),
    medianBeat: {
      templateUv: JSON.parse(templateUv),
      templateStartMs,
      templateSampleRateHz,
      markers: JSON.parse(markers),
    },
  }));
}

export async function selectRecordingCount(
  sql: SqlExecutor,
  selection: RecordingSelection,
): Promise<number> {
  const { condition, parameters } = buildCondition(selection);
  const [{ rowCount }] = await sql.selectRows<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM ${SUMMARY_TABLES} WHERE ${condition}`,
    parameters,
  );
  return rowCount;
}

/** Returns the soft-deleted recordings, most recently deleted first. */
export async function selectDeletedSummaries(sql: SqlExecutor): Promise<DeletedRecordingSummary[]> {
  const rows = await sql.selectRows<Row<DeletedRecordingSummary>>(
    `SELECT ${SUMMARY_COLUMNS}, deletedAt FROM ${SUMMARY_TABLES}
     WHERE deletedAt IS NOT NULL ORDER BY deletedAt DESC`,
  );
  return rows.map((row) => ({ ...decodeSummary(row), deletedAt: row.deletedAt }));
}
