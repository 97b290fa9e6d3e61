import { readFileSync } from 'node:fs';

import { analyzeEcg } from '@/lib/ecg';
import { NO_FILTERS } from '@/lib/trends/periods';
import { createRecording } from '@/tests/support/reports/recordings';
import { createReportContext } from '@/tests/support/reports/render';

import { JSON_END, renderJsonRecording, renderJsonStart } from '.';
import { DEFAULT_PRIVACY_OPTIONS } from '../privacy';

const ALL_DETAILS = { includePersonalDetails: true, includeNotes: true };
const MARKER_FIELDS = 'pOn pOff qrsOn qrsOff tEnd';

/** Other software reads these fields. Removing or renaming one needs a new `formatVersion`. */
const VERSION_1_FIELDS = {
  '': `formatVersion application exportedAt timeZone disclaimer includesPersonalDetails
    includesNotes person filters thresholds recordingCount recordings`,
  person: 'name dateOfBirth ageBand sex',
  'person.ageBand': 'fromYears toYears',
  filters: 'from to source outOfRangeOnly',
  'thresholds.0': 'measure minMs maxMs enabled',
  'recordings.0': `id source externalId startedAt sampleRateHz durationS leadLabel
    deviceClassification importedAt notes analysis hrv samplesDamaged samplesUv`,
  'recordings.0.analysis': `version quality unreadableReason hrBpm medianRrMs pMs prMs qrsMs tMs
    qtMs qtcMs qtcFormula outOfRange missingWaveReasons edited markersMs automaticMarkersMs
    rPeaksIdx beatIncluded rrMs templateStartMs templateSampleRateHz templateUv`,
  'recordings.0.analysis.missingWaveReasons': 'p qrs t',
  'recordings.0.analysis.markersMs': MARKER_FIELDS,
  'recordings.0.analysis.automaticMarkersMs': MARKER_FIELDS,
  'recordings.0.hrv': 'meanNnMs sdnnMs rmssdMs pnn50Pct lfMs2 hfMs2 lfHf sd1Ms sd2Ms histogramBins',
  'recordings.0.hrv.histogramBins.0': 'fromMs count',
};

function renderDocument(
  privacy = ALL_DETAILS,
  options: Parameters<typeof createRecording>[0] = {},
) {
  const { summary, recording, analysis, generateSamples } = createRecording(options);
  const samplesUv = generateSamples();
  const { hrv } = analyzeEcg({ samplesUv, sampleRateHz: recording.sampleRateHz! });
  const item = { recording, analysis, hrv, samplesUv };
  const start = renderJsonStart(
    { recordings: [summary], filters: NO_FILTERS },
    createReportContext({ privacy }),
  );
  return JSON.parse(start + renderJsonRecording(item, 0, privacy) + JSON_END);
}

test('formatVersion is 1', () => {
  expect(renderDocument().formatVersion).toBe(1);
});

test.each(Object.entries(VERSION_1_FIELDS))(
  'the object at "%s" has the fields of version 1',
  (path, fields) => {
    const object = path
      .split('.')
      .filter(Boolean)
      .reduce((parent, key) => parent[key], renderDocument());

    expect(Object.keys(object).sort()).toEqual(fields.split(/\s+/).sort());
  },
);

test('the manual names every field', () => {
  const manual = readFileSync(`${__dirname}/../../../docs/json-export.md`, 'utf8');
  const fields = Object.values(VERSION_1_FIELDS).join(' ').split(/\s+/);

  expect(fields.filter((field) => !manual.includes(`\`${field}\``))).toEqual([]);
});

test('times are ISO 8601 in UTC', () => {
  expect(renderDocument()).toMatchObject({
    exportedAt: '2027-01-08T16:30:00.000Z',
    recordings: [{ startedAt: '2027-01-08T16:30:00.000Z' }],
  });
});

test('an edited recording holds both the edited and the automatic markers', () => {
  const { analysis } = renderDocument(ALL_DETAILS, { qtMs: 400, edits: { tEnd: 12 } })
    .recordings[0];

  expect(analysis).toMatchObject({ edited: true, qtMs: 412 });
  expect(analysis.markersMs.tEnd - analysis.automaticMarkersMs.tEnd).toBe(12);
});

test('without personal details, person holds only the age band and sex', () => {
  expect(renderDocument(DEFAULT_PRIVACY_OPTIONS).person).toEqual({
    name: null,
    dateOfBirth: null,
    ageBand: { fromYears: 50, toYears: 59 },
    sex: 'female',
  });
});

test('without personal details, a recording has no externalId', () => {
  expect(renderDocument(DEFAULT_PRIVACY_OPTIONS).recordings[0]).not.toHaveProperty('externalId');
});

test('a note with JSON syntax reads back as typed', () => {
  const notes = '"]},\n\\ 😀';

  expect(renderDocument(ALL_DETAILS, { notes }).recordings[0].notes).toBe(notes);
});
