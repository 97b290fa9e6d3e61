import { Mutex } from 'async-mutex';
import { bisectCenter, median } from 'd3-array';

import { selectIdsBelowVersion } from '@/lib/db/analyses';
import { selectRecordingDetail, upsertRecordingDetail } from '@/lib/db/recordingDetails';
import { ANALYSIS_VERSION, areMarkersValid, MARKER_NAMES } from '@/lib/ecg';
import type { Analysis } from '@/types/analysis';
import type { ServiceDependencies } from '@/types/dependencies';
import type { RecordingDetail } from '@/types/recording';

import { analyzeRecording, applyMarkers } from './analysis';
import { evaluateRecordings } from './evaluation';
import { loadSamples } from './samples';
import { yieldToUi } from './yieldToUi';

const reanalysisMutex = new Mutex();

/** Returns how much later the R peaks of `target` lie than `previousPeaksIdx`, in whole ms. */
function getPeakShiftMs(previousPeaksIdx: number[], target: RecordingDetail): number {
  const { rPeaksIdx } = target.analysis;
  const { sampleRateHz } = target.recording;
  if (sampleRateHz === null || rPeaksIdx.length === 0) return 0;
  const shifts = previousPeaksIdx.map((index) => rPeaksIdx[bisectCenter(rPeaksIdx, index)] - index);
  return Math.round((1000 * (median(shifts) ?? 0)) / sampleRateHz);
}

/**
 * Applies an edit that was made on another analysis of the same samples. Markers are relative to
 * the R peak, so they are shifted to stay on the same points of the wave if that peak has moved.
 * Markers that the user left alone come from `target`, unless the combination is invalid.
 */
export function transferMarkerEdit(edit: Analysis, target: RecordingDetail): Analysis {
  if (!edit.edited) return applyMarkers(target.analysis, null, edit.markersUpdatedAt);
  const shiftMs = getPeakShiftMs(edit.rPeaksIdx, target);
  const shiftedMarkers = { ...edit.markers };
  const combinedMarkers = { ...target.analysis.automaticMarkers };
  for (const name of MARKER_NAMES) {
    if (shiftedMarkers[name] !== null) shiftedMarkers[name] -= shiftMs;
    const isEdited = edit.markers[name] !== edit.automaticMarkers[name];
    if (isEdited) combinedMarkers[name] = shiftedMarkers[name];
  }
  const isValid = areMarkersValid({ ...target.analysis, markers: combinedMarkers });
  const markers = isValid ? combinedMarkers : shiftedMarkers;
  return applyMarkers(target.analysis, markers, edit.markersUpdatedAt);
}

/** A recording whose samples are damaged keeps its stored values. */
async function reanalyzeRecording(
  dependencies: ServiceDependencies,
  recordingId: string,
): Promise<void> {
  const samplesUv = await loadSamples(dependencies, recordingId);
  if (!samplesUv) return;
  await dependencies.database.runTransaction(async (sql) => {
    const previous = await selectRecordingDetail(sql, recordingId);
    if (!previous) return;
    const current = analyzeRecording(previous.recording, samplesUv);
    const analysis = transferMarkerEdit(previous.analysis, current);
    await upsertRecordingDetail(sql, { ...current, analysis });
    await evaluateRecordings(sql, { now: dependencies.getNow(), recordingId, isSilent: true });
  });
}

/** Recomputes every analysis below `ANALYSIS_VERSION`. It keeps edits and posts no notification. */
export function reanalyzeOutdatedRecordings(dependencies: ServiceDependencies): Promise<void> {
  return reanalysisMutex.runExclusive(async () => {
    const recordingIds = await dependencies.database.runQuery((sql) =>
      selectIdsBelowVersion(sql, ANALYSIS_VERSION),
    );
    for (const recordingId of recordingIds) {
      await reanalyzeRecording(dependencies, recordingId);
      await yieldToUi();
    }
  });
}
