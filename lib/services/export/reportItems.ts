import type { EcgReportItem } from '@/lib/reports';
import type { ServiceDependencies } from '@/types/dependencies';
import type { RecordingDetail } from '@/types/recording';

import { getRecordingDetail } from '../recordingQueries';
import { loadSamples } from '../samples';

/** Rejects when a restore has deleted the recording since it was selected. */
export async function requireRecordingDetail(
  dependencies: ServiceDependencies,
  recordingId: string,
): Promise<RecordingDetail> {
  const detail = await getRecordingDetail(dependencies, recordingId);
  if (!detail) throw new Error(`recordingId=${recordingId} was deleted during the export`);
  return detail;
}

export async function loadReportItem(
  dependencies: ServiceDependencies,
  recordingId: string,
): Promise<EcgReportItem> {
  return {
    ...(await requireRecordingDetail(dependencies, recordingId)),
    samplesUv: await loadSamples(dependencies, recordingId),
  };
}
