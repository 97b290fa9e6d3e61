import type { Analysis, Hrv } from '@/types/analysis';

import { type PrivacyOptions, redactRecording } from '../privacy';
import type { EcgReportItem } from '../types';
import { shortenSamples } from './samples';

// Every field is named here, so that a change to the data model cannot change the released format.

export function formatTimestamp(timestamp: number): string {
  return new Date(timestamp).toISOString();
}

function encodeAnalysis(analysis: Analysis): object {
  return {
    version: analysis.version,
    quality: analysis.quality,
    unreadableReason: analysis.unreadableReason,
    hrBpm: analysis.hrBpm,
    medianRrMs: analysis.medianRrMs,
    pMs: analysis.pMs,
    prMs: analysis.prMs,
    qrsMs: analysis.qrsMs,
    tMs: analysis.tMs,
    qtMs: analysis.qtMs,
    qtcMs: analysis.qtcMs,
    qtcFormula: analysis.qtcFormula,
    outOfRange: analysis.outOfRange,
    missingWaveReasons: analysis.missingWaveReasons,
    edited: analysis.edited,
    markersMs: analysis.markers,
    automaticMarkersMs: analysis.automaticMarkers,
    rPeaksIdx: analysis.rPeaksIdx,
    beatIncluded: analysis.beatIncluded,
    rrMs: analysis.rrMs,
    templateStartMs: analysis.templateStartMs,
    templateSampleRateHz: analysis.templateSampleRateHz,
    templateUv: analysis.templateUv,
  };
}

function encodeHrv(hrv: Hrv): object {
  return {
    meanNnMs: hrv.meanNnMs,
    sdnnMs: hrv.sdnnMs,
    rmssdMs: hrv.rmssdMs,
    pnn50Pct: hrv.pnn50Pct,
    lfMs2: hrv.lfMs2,
    hfMs2: hrv.hfMs2,
    lfHf: hrv.lfHf,
    sd1Ms: hrv.sd1Ms,
    sd2Ms: hrv.sd2Ms,
    histogramBins: hrv.histogramBins,
  };
}

export function encodeRecording(item: EcgReportItem, privacy: PrivacyOptions): object {
  const recording = redactRecording(item.recording, privacy);
  return {
    id: recording.id,
    source: recording.source,
    externalId: recording.externalId,
    startedAt: formatTimestamp(recording.startedAt),
    sampleRateHz: recording.sampleRateHz,
    durationS: recording.durationS,
    leadLabel: recording.leadLabel,
    deviceClassification: recording.deviceClassification,
    importedAt: formatTimestamp(recording.importedAt),
    notes: recording.notes,
    analysis: encodeAnalysis(item.analysis),
    hrv: item.hrv && encodeHrv(item.hrv),
    samplesDamaged: item.samplesUv === null,
    samplesUv: item.samplesUv && shortenSamples(item.samplesUv),
  };
}
