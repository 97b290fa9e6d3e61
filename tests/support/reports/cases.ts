import { DEFAULT_THRESHOLDS } from '@/lib/measures/thresholds';
import type { Thresholds } from '@/types/measures';

import {
  createHistory,
  createRecording,
  type RecordingOptions,
  type TestRecording,
} from './recordings';
import type { ReportOptions } from './render';

/** An input that stresses the layout. */
export interface ReportCase {
  createRecordings: () => TestRecording[];
  options?: ReportOptions;
}

export const DISABLED_THRESHOLDS = Object.fromEntries(
  Object.entries(DEFAULT_THRESHOLDS).map(([key, threshold]) => [
    key,
    { ...threshold, enabled: false },
  ]),
) as Thresholds;

export const LONG_NOTE = 'Felt dizzy on the stairs, sat down for ten minutes and recorded again. '
  .repeat(29)
  .slice(0, 2000);

const AWKWARD_NOTES = [
  LONG_NOTE,
  'W'.repeat(2000),
  'dose\n'.repeat(150),
  '今朝から新しい薬を飲み始めました。「少しめまい」がします、'.repeat(70),
  'بدأت الدواء الجديد هذا الصباح وشعرت بدوار خفيف. '.repeat(40),
  'เริ่มทานยาใหม่เมื่อเช้านี้และรู้สึกเวียนศีรษะเล็กน้อย'.repeat(35),
  'आज सुबह नई दवा शुरू की और हल्का चक्कर आया। '.repeat(45),
  `Tablets\t5 mg 💊${'\r\n'.repeat(400)}${'💓'.repeat(200)}`,
];

const LONG_HEADER_OPTIONS: ReportOptions = {
  personalDetails: {
    name: 'Maximiliane Wilhelmina Alexandra von Hohenzollern-Sigmaringen y Fernández de Córdoba <b>A&B</b>',
    dateOfBirth: '1931-09-28',
    sex: 'female',
  },
  privacy: { includePersonalDetails: true, includeNotes: true },
  timeZone: 'America/Argentina/Buenos_Aires',
};

const ALL_MARKERS_MOVED = { pOn: -12, pOff: 14, qrsOn: -8, qrsOff: 30, tEnd: 104 };

const TYPICAL_EVENTS: Record<number, RecordingOptions> = {
  4: { edits: { tEnd: 22 }, notes: 'Felt dizzy after the stairs.' },
  13: { notes: 'Started the new tablets this morning.' },
};

/** Triggers the longest form of each summary sentence and every footnote. */
const CROWDED_EVENTS: Record<number, RecordingOptions> = {
  ...TYPICAL_EVENTS,
  0: { tAmplitudeUv: 0 },
  1: { quality: 'noisy', edits: { pOn: null, pOff: null }, notes: 'Second dose.' },
  3: { quality: 'noisy', edits: ALL_MARKERS_MOVED },
  10: { qtMs: 270, hrBpm: 124, recording: { deviceClassification: 'inconclusiveHighHeartRate' } },
};

export const TREND_CASES: Record<string, ReportCase> = {
  '1 recording': { createRecordings: () => createHistory(1, 1) },
  '2 recordings': { createRecordings: () => createHistory(2, 6) },
  '27 recordings': {
    createRecordings: () => createHistory(27, 29, (index) => TYPICAL_EVENTS[index]),
  },
  '40 recordings': { createRecordings: () => createHistory(40, 300) },
  '1063 recordings': {
    createRecordings: () =>
      createHistory(1063, 700, (index) =>
        index < 90 ? { daysAgo: index / 30 } : { daysAgo: 3 + (index - 90) * 0.7 },
      ),
  },
  '30 in one day': { createRecordings: () => createHistory(30, 0.4) },
  'long gaps': {
    createRecordings: () =>
      createHistory(12, 1, (index) => ({ daysAgo: 6 * index + 900 * Math.floor(index / 4) })),
  },
  'all noisy': { createRecordings: () => createHistory(9, 20, () => ({ quality: 'noisy' })) },
  'all unreadable': {
    createRecordings: () => createHistory(3, 3, () => ({ quality: 'unreadable' })),
  },
  'no QT measured': { createRecordings: () => createHistory(7, 7, () => ({ tAmplitudeUv: 0 })) },
  'disabled thresholds': {
    createRecordings: () => createHistory(14, 60, () => ({ thresholds: DISABLED_THRESHOLDS })),
    options: {
      thresholds: DISABLED_THRESHOLDS,
      personalDetails: { name: null, dateOfBirth: null, sex: null },
    },
  },
  'a 2.5 mV beat': {
    createRecordings: () => createHistory(6, 6, () => ({ rAmplitudeUv: 2500, sAmplitudeUv: -600 })),
  },
  'an inverted beat': {
    createRecordings: () => createHistory(6, 6, (index) => ({ inverted: index === 0 })),
  },
  'a QT of 650 ms': {
    createRecordings: () =>
      createHistory(8, 8, (index) => (index === 1 ? { qtMs: 650, prMs: 280, hrBpm: 48 } : {})),
  },
  'a long name and awkward notes': {
    createRecordings: () => createHistory(10, 10, (index) => ({ notes: AWKWARD_NOTES[9 - index] })),
    options: LONG_HEADER_OPTIONS,
  },
  '300 notes and edits': {
    createRecordings: () =>
      createHistory(300, 400, (index) => ({
        quality: 'good',
        tAmplitudeUv: 230,
        notes: `Dose ${index}`,
        edits: { tEnd: 1 + (index % 9) },
      })),
  },
  'a crowded first page': {
    createRecordings: () => createHistory(40, 300, (index) => CROWDED_EVENTS[index]),
    options: { ...LONG_HEADER_OPTIONS, filters: { dates: '1y' } },
  },
};

function createEcgCase(items: RecordingOptions[], options?: ReportOptions): ReportCase {
  return {
    createRecordings: () => items.map((item, daysAgo) => createRecording({ daysAgo, ...item })),
    options,
  };
}

export const ECG_CASES: Record<string, ReportCase> = {
  '30 s': createEcgCase([{ hrBpm: 66, qtMs: 452 }]),
  '75 s': createEcgCase([{ durationS: 75 }]),
  'extreme beats': createEcgCase([
    { rAmplitudeUv: 2500, sAmplitudeUv: -600 },
    { inverted: true, startupArtifactUv: 5000 },
    { qtMs: 650, hrBpm: 48 },
    { quality: 'noisy', pAmplitudeUv: 0, tAmplitudeUv: 0, hrBpm: 135, rrIrregularity: 0.4 },
  ]),
  unreadable: createEcgCase([
    { quality: 'unreadable', muscleNoiseUv: 900 },
    { quality: 'unreadable', recording: { sampleRateHz: null, durationS: 0 } },
  ]),
  'awkward notes': createEcgCase(AWKWARD_NOTES.map((notes) => ({ notes, durationS: 10 }))),
  'crowded pages': createEcgCase(
    [
      { quality: 'noisy', hrBpm: 104, edits: ALL_MARKERS_MOVED, notes: LONG_NOTE.slice(0, 420) },
      { pAmplitudeUv: 0, tAmplitudeUv: 0, durationS: 10, notes: LONG_NOTE },
      { quality: 'unreadable', durationS: 10 },
    ],
    LONG_HEADER_OPTIONS,
  ),
};
