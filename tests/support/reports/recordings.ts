import { millisecondsInDay } from 'date-fns/constants';

import { renderBeatUv } from '@/dev/ecg/beatShape';
import { DEFAULT_ECG_OPTIONS, type EcgOptions, generateEcg } from '@/dev/ecg/generateEcg';
import { createRandom } from '@/dev/ecg/random';
import { computeIntervals, computeQtcMs, createUnreadableResult } from '@/lib/ecg';
import { DEFAULT_THRESHOLDS, findOutOfRange } from '@/lib/measures/thresholds';
import type { EcgReportItem } from '@/lib/reports';
import type { Analysis, Hrv, Markers, Quality } from '@/types/analysis';
import type { Thresholds } from '@/types/measures';
import type { Recording, RecordingSummary } from '@/types/recording';

export const NOW = new Date(2027, 0, 8, 17, 30).getTime();

export interface RecordingOptions extends Partial<EcgOptions> {
  recording?: Partial<Recording>;
  daysAgo?: number;
  quality?: Quality;
  notes?: string;
  /** Moves markers by the given ms, or removes them with `null`. */
  edits?: Partial<Markers>;
  thresholds?: Thresholds;
}

/** A recording whose markers are exactly the generator's, so that tests can assert exact values. */
export type TestRecording = Omit<EcgReportItem, 'samplesUv'> & {
  summary: RecordingSummary;
  generateSamples: () => Float32Array;
};

function createAnalysis(recordingId: string, ecg: EcgOptions, options: RecordingOptions): Analysis {
  const { quality = 'good', edits, thresholds = DEFAULT_THRESHOLDS } = options;
  const unreadable = createUnreadableResult('tooFewBeats');
  const common = {
    recordingId,
    edited: !!edits,
    markersUpdatedAt: null,
    qtcFormula: 'fridericia' as const,
  };
  if (quality === 'unreadable') {
    return {
      ...unreadable,
      ...common,
      automaticMarkers: unreadable.markers,
      qtcMs: null,
      outOfRange: [],
    };
  }

  const qrsOn = -Math.round(0.45 * ecg.qrsMs);
  const pOn = qrsOn - ecg.prMs;
  const automaticMarkers = {
    pOn: ecg.pAmplitudeUv ? pOn : null,
    pOff: ecg.pAmplitudeUv ? pOn + ecg.pMs : null,
    qrsOn,
    qrsOff: qrsOn + ecg.qrsMs,
    tEnd: ecg.tAmplitudeUv ? qrsOn + ecg.qtMs : null,
  };
  const markers = { ...automaticMarkers };
  for (const [name, shiftMs] of Object.entries(edits ?? {})) {
    markers[name] = shiftMs === null ? null : markers[name] + shiftMs;
  }
  const intervals = computeIntervals(markers);
  const medianRrMs = 60_000 / ecg.hrBpm;
  const qtcMs = intervals.qtMs && computeQtcMs(intervals.qtMs, medianRrMs, 'fridericia');
  const beatUv = renderBeatUv(ecg);
  return {
    ...unreadable,
    ...common,
    ...intervals,
    quality,
    unreadableReason: null,
    beatIncluded: Array(Math.round((ecg.durationS * ecg.hrBpm) / 60)).fill(true),
    hrBpm: ecg.hrBpm,
    medianRrMs,
    templateStartMs: -440,
    templateSampleRateHz: 250,
    templateUv: Array.from({ length: 301 }, (_, index) =>
      Math.round((ecg.inverted ? -1 : 1) * (beatUv[4 * index - 440 - pOn] ?? 0)),
    ),
    markers,
    automaticMarkers,
    missingWaveReasons: {
      p: markers.pOn === null ? 'notFound' : null,
      qrs: null,
      t: markers.tEnd === null ? 'flat' : null,
    },
    qtcMs,
    outOfRange: findOutOfRange({ ...intervals, qtcMs }, thresholds),
  };
}

/** The default is 60 bpm, at which QTc equals `qtMs` by both formulas. */
export function createRecording(options: RecordingOptions = {}): TestRecording {
  const ecg = { ...DEFAULT_ECG_OPTIONS, hrBpm: 60, ...options };
  const startedAt = Math.round(NOW - (options.daysAgo ?? 0) * millisecondsInDay);
  const recording: Recording = {
    id: `recording-${startedAt}`,
    source: 'healthstore',
    externalId: `external-${startedAt}`,
    startedAt,
    sampleRateHz: ecg.sampleRateHz,
    durationS: ecg.durationS,
    leadLabel: 'I',
    deviceClassification: 'sinusRhythm',
    importedAt: NOW,
    notes: options.notes ?? '',
    notesUpdatedAt: options.notes ? NOW : null,
    deletedAt: null,
    undeletedAt: null,
    ...options.recording,
  };
  const analysis = createAnalysis(recording.id, ecg, options);
  const hrvValues = { sdnnMs: 30 + ((ecg.seed * 7) % 17), rmssdMs: 22 + ((ecg.seed * 11) % 19) };
  const hrv = analysis.quality === 'unreadable' ? null : (hrvValues as Hrv);
  return {
    recording,
    analysis,
    hrv,
    summary: { ...recording, ...analysis, sdnnMs: null, rmssdMs: null, ...hrv },
    generateSamples: () => generateEcg(ecg).samplesUv,
  };
}

/** Returns one recording a day, oldest first. A number stands for `{ qtMs }`. */
export function createDailyRecordings(items: (number | RecordingOptions)[]): TestRecording[] {
  return items.map((item, index) =>
    createRecording({
      daysAgo: items.length - 1 - index,
      ...(typeof item === 'number' ? { qtMs: item } : item),
    }),
  );
}

export function createDailySummaries(items: (number | RecordingOptions)[]): RecordingSummary[] {
  return createDailyRecordings(items).map(({ summary }) => summary);
}

/** Returns `count` varied recordings with a rising QTc. Index 0 is the newest. */
export function createHistory(
  count: number,
  spanDays: number,
  getOverrides: (index: number) => RecordingOptions | undefined = () => ({}),
): TestRecording[] {
  const random = createRandom(count);
  const drawInteger = (mean: number, deviation: number) =>
    Math.round(mean + deviation * random.drawNormal());
  const variants: Record<number, RecordingOptions> = {
    8: {
      quality: 'noisy',
      pAmplitudeUv: 0,
      recording: { deviceClassification: 'inconclusiveOther' },
    },
    17: { quality: 'unreadable', recording: { deviceClassification: 'inconclusivePoorReading' } },
    21: {
      quality: 'noisy',
      pAmplitudeUv: 0,
      recording: { deviceClassification: 'atrialFibrillation' },
    },
    33: { tAmplitudeUv: 0 },
  };
  return Array.from({ length: count }, (_, index) => {
    const hrBpm = drawInteger(68, 4);
    const qtcMs = drawInteger(420 + 44 * Math.max(0, 1 - (1.8 * index) / count), 5);
    return createRecording({
      seed: drawInteger(1000, 100),
      daysAgo: (index * spanDays) / count + random.drawUniform(0, 0.01),
      hrBpm,
      qtMs: Math.round(qtcMs * Math.cbrt(60 / hrBpm)),
      pMs: drawInteger(102, 3),
      prMs: drawInteger(160, 3),
      qrsMs: drawInteger(92, 1.5),
      recording:
        index % 6 === 2 ? { source: 'withings', deviceClassification: 'afibNegative' } : {},
      ...variants[index % 40],
      ...getOverrides(index),
    });
  });
}
