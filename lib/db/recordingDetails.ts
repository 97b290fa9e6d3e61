import type { RecordingDetail } from '@/types/recording';
import type { SqlExecutor } from '@/types/storage';

import { selectAnalysis, upsertAnalysis } from './analyses';
import { replaceHrv, selectHrv } from './hrv';
import { selectRecording, upsertRecording } from './recordings';

/** Also returns a soft-deleted recording. */
export async function selectRecordingDetail(
  sql: SqlExecutor,
  recordingId: string,
): Promise<RecordingDetail | null> {
  const recording = await selectRecording(sql, recordingId);
  const analysis = await selectAnalysis(sql, recordingId);
  if (!recording || !analysis) return null;
  return { recording, analysis, hrv: await selectHrv(sql, recordingId) };
}

export async function upsertRecordingDetail(
  sql: SqlExecutor,
  { recording, analysis, hrv }: RecordingDetail,
): Promise<void> {
  await upsertRecording(sql, recording);
  await upsertAnalysis(sql, analysis);
  await replaceHrv(sql, recording.id, hrv);
}
