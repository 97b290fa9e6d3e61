import { DEFAULT_PROFILE } from '@/lib/db/profile';
import { analyzeEcg, computeIntervals, createUnreadableResult, MARKER_NAMES } from '@/lib/ecg';
import type { Analysis, Markers } from '@/types/analysis';
import type { Recording, RecordingDetail } from '@/types/recording';

/** Analyzes the samples. `evaluateRecordings` fills in QTc and `outOfRange` once it is stored. */
export function analyzeRecording(recording: Recording, samplesUv: Float32Array): RecordingDetail {
  const { id: recordingId, sampleRateHz } = recording;
  const { hrv, ...result } =
    sampleRateHz === null
      ? createUnreadableResult('missingSampleRate')
      : analyzeEcg({ samplesUv, sampleRateHz });
  const analysis: Analysis = {
    ...result,
    recordingId,
    automaticMarkers: result.markers,
    automaticMissingWaveReasons: result.missingWaveReasons,
    edited: false,
    markersUpdatedAt: null,
    qtcMs: null,
    qtcFormula: DEFAULT_PROFILE.qtcFormula,
    outOfRange: [],
  };
  return { recording, analysis, hrv };
}

/** Returns `analysis` with the user's `markers`, or with the automatic markers for `null`. */
export function applyMarkers(
  analysis: Analysis,
  editedMarkers: Markers | null,
  markersUpdatedAt: number | null,
): Analysis {
  const { automaticMarkers, automaticMissingWaveReasons: automaticReasons } = analysis;
  const markers = editedMarkers ?? automaticMarkers;
  const edited = MARKER_NAMES.some((name) => markers[name] !== automaticMarkers[name]);
  // A later analysis version can find an edited recording unreadable. The edit is kept unused.
  if (analysis.quality === 'unreadable') return { ...analysis, markers, edited, markersUpdatedAt };
  return {
    ...analysis,
    ...computeIntervals(markers),
    markers,
    edited,
    markersUpdatedAt,
    missingWaveReasons: {
      p: markers.pOn === null ? (automaticReasons.p ?? 'removed') : null,
      qrs: markers.qrsOn === null || markers.qrsOff === null ? automaticReasons.qrs : null,
      t: markers.tEnd === null ? automaticReasons.t : null,
    },
  };
}
