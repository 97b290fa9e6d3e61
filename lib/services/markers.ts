import { getEditTime } from '@/lib/backup/merge';
import { enqueueChange } from '@/lib/backup/queue';
import { selectAnalysis, upsertAnalysis } from '@/lib/db/analyses';
import { areMarkersValid, MARKER_NAMES } from '@/lib/ecg';
import type { Markers } from '@/types/analysis';
import type { ServiceDependencies } from '@/types/dependencies';

import { applyMarkers } from './analysis';
import { evaluateRecordings } from './evaluation';
import { notifyFlaggedRecordings } from './notifications';

interface MarkerChange {
  recordingId: string;
  /** `null` restores the automatic markers. */
  markers: Markers | null;
}

/** Stores the markers and recomputes the intervals, QTc and alerts of the recording. */
export async function saveMarkers(
  dependencies: ServiceDependencies,
  { recordingId, markers }: MarkerChange,
): Promise<void> {
  const now = dependencies.getNow();
  await dependencies.database.runTransaction(async (sql) => {
    const analysis = await selectAnalysis(sql, recordingId);
    if (!analysis) throw new Error(`No analysis exists for recordingId=${recordingId}`);
    if (markers && !areMarkersValid({ ...analysis, markers })) {
      throw new RangeError(
        `markers must be in order and inside the beat, got ${JSON.stringify(markers)}`,
      );
    }
    const newMarkers = markers ?? analysis.automaticMarkers;
    if (MARKER_NAMES.every((name) => newMarkers[name] === analysis.markers[name])) return;
    const updatedAt = getEditTime(now, analysis.markersUpdatedAt);
    await upsertAnalysis(sql, applyMarkers(analysis, markers, updatedAt));
    await evaluateRecordings(sql, { now, recordingId });
    await enqueueChange(dependencies.keyValueStore, recordingId);
  });
  await notifyFlaggedRecordings(dependencies);
}
