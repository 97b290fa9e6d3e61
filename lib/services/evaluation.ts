import { replaceAlerts } from '@/lib/db/alerts';
import {
  type EvaluatedIntervals,
  selectEvaluatedIntervals,
  updateEvaluations,
} from '@/lib/db/analyses';
import { insertNotifications } from '@/lib/db/notifications';
import { selectProfile } from '@/lib/db/profile';
import { selectThresholds } from '@/lib/db/thresholds';
import { computeRoundedQtcMs, getMeasureValue } from '@/lib/measures/measures';
import { findOutOfRange, getRangeSide, THRESHOLD_MEASURES } from '@/lib/measures/thresholds';
import type { QtcFormula } from '@/types/analysis';
import type { Alert, Thresholds } from '@/types/measures';
import type { SqlExecutor } from '@/types/storage';

interface EvaluationOptions {
  now: number;
  /** Omit to evaluate every recording. */
  recordingId?: string;
  /** Counts newly flagged recordings as notified, so that no notification is posted for them. */
  isSilent?: boolean;
}

function evaluateIntervals(
  stored: EvaluatedIntervals,
  qtcFormula: QtcFormula,
  thresholds: Thresholds,
): EvaluatedIntervals {
  const intervals = { ...stored, qtcMs: computeRoundedQtcMs(stored, qtcFormula), qtcFormula };
  return { ...intervals, outOfRange: findOutOfRange(intervals, thresholds) };
}

function createAlerts(intervals: EvaluatedIntervals, createdAt: number): Alert[] {
  const { recordingId, outOfRange } = intervals;
  return THRESHOLD_MEASURES.flatMap((measure) => {
    const valueMs = getMeasureValue(intervals, measure);
    if (valueMs === null || !getRangeSide(outOfRange, measure)) return [];
    return {
      id: `${recordingId}:${measure}`,
      recordingId,
      measure,
      valueMs,
      createdAt,
      read: false,
    };
  });
}

function isFlagged({ outOfRange }: EvaluatedIntervals): boolean {
  return outOfRange.length > 0;
}

function getRecordingId({ recordingId }: EvaluatedIntervals): string {
  return recordingId;
}

/**
 * Recomputes QTc, `outOfRange` and the alerts from the stored intervals, formula and thresholds.
 * Call it inside the transaction that changes any of them, so that they can never disagree.
 */
export async function evaluateRecordings(
  sql: SqlExecutor,
  { now, recordingId, isSilent = false }: EvaluationOptions,
): Promise<void> {
  const { qtcFormula } = await selectProfile(sql);
  const thresholds = await selectThresholds(sql);
  const previous = await selectEvaluatedIntervals(sql, recordingId);
  const current = previous.map((stored) => evaluateIntervals(stored, qtcFormula, thresholds));
  const alerts = current.filter(isFlagged).flatMap((intervals) => createAlerts(intervals, now));

  await updateEvaluations(sql, current);
  await replaceAlerts(sql, current.map(getRecordingId), alerts);
  if (isSilent) {
    const newlyFlagged = current.filter(
      (intervals, index) => isFlagged(intervals) && !isFlagged(previous[index]),
    );
    await insertNotifications(sql, newlyFlagged.map(getRecordingId), now);
  }
}
