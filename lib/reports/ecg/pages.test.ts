import { ECG_CASES, LONG_NOTE } from '@/tests/support/reports/cases';
import { createRecording } from '@/tests/support/reports/recordings';
import { createReportContext, getReportText, renderEcg } from '@/tests/support/reports/render';

import { countEcgReportPages } from '..';

function getText(options) {
  return getReportText(renderEcg([createRecording({ durationS: 10, ...options })]));
}

function countTraces({ html }) {
  return html.split('class="trace"').length - 1;
}

test.each([
  ['30 s', { durationS: 30 }, 1],
  ['30.02 s', { durationS: 30.02 }, 1],
  ['31 s', { durationS: 31 }, 2],
  ['a short note', { notes: 'Dizzy' }, 1],
  ['a long note', { notes: LONG_NOTE }, 2],
  ['no sample rate', { quality: 'unreadable', recording: { sampleRateHz: null } }, 1],
  ['more than 10 minutes', { quality: 'unreadable', durationS: 700, sampleRateHz: 100 }, 20],
])('counts and renders the same pages for %s', (_, options, expectedCount) => {
  const item = createRecording(options);

  expect(countEcgReportPages([item.recording], createReportContext())).toEqual([expectedCount]);
  expect(renderEcg([item]).pageCount).toBe(expectedCount);
});

test.each(Object.keys(ECG_CASES))('no page is larger than 40 KB: %s', (caseName) => {
  const { createRecordings, options } = ECG_CASES[caseName];

  const pages = renderEcg(createRecordings(), options).html.split('class="page"').slice(1);

  expect(Math.max(...pages.map((page) => Buffer.byteLength(page)))).toBeLessThan(40_000);
});

test('prints both QTc formulas', () => {
  expect(getText({ qtMs: 440, hrBpm: 75 })).toMatch(
    /QTc Fridericia QTc Bazett.* 440 ms ↑ 474 ms 492 ms/,
  );
});

test('attributes the label to the watch', () => {
  expect(getText({ recording: { deviceClassification: 'atrialFibrillation' } })).toContain(
    'Label given by the watch Atrial Fibrillation',
  );
});

test('gives the reason for each missing value', () => {
  expect(getText({ pAmplitudeUv: 0, tAmplitudeUv: 0 })).toContain(
    'P, PR not measured: No P wave found. T (JT), QT, QTc not measured: T wave too flat.',
  );
});

test('gives the automatic values of an edited recording', () => {
  expect(getText({ edits: { qrsOff: 10 } })).toContain(
    'Markers edited by hand: QRS end +10 ms. Automatic values: QRS 92 ms, T (JT) 308 ms.',
  );
});

test('gives the automatic QT when an edit changes no value', () => {
  const edits = { pOn: 2, pOff: 2, qrsOn: 2, qrsOff: 2, tEnd: 2 };

  expect(getText({ edits })).toContain('Automatic values: QT 400 ms.');
});

test('marks an excluded beat at its time', () => {
  const item = createRecording({ sampleRateHz: 500 });
  const analysis = { ...item.analysis, rPeaksIdx: [500, 1000], beatIncluded: [true, false] };

  const { html } = renderEcg([{ ...item, analysis }]);

  // The cross is 1.4 mm wide and centred 10 mm + 2 s × 25 mm/s from the left edge.
  expect(html).toMatch(/class="excluded" d="M59.3,[^M]*"/);
});

test('an unreadable recording has its trace and no measurements', () => {
  const report = renderEcg([createRecording({ quality: 'unreadable' })]);

  expect(countTraces(report)).toBe(3);
  expect(getReportText(report)).not.toMatch(/QTc|Median beat/);
});

test('damaged samples leave the measurements and a remark', () => {
  const report = renderEcg([
    { ...createRecording({ durationS: 60 }), generateSamples: () => null },
  ]);

  expect(countTraces(report)).toBe(0);
  expect(getReportText(report)).toMatch(/QTc Fridericia.*The stored trace is damaged.*Page 1 of 1/);
});

test('a missing second splits the trace and prints no NaN', () => {
  const item = createRecording({ durationS: 10 });

  const { html } = renderEcg([
    { ...item, generateSamples: () => item.generateSamples().fill(NaN, 1000, 1512) },
  ]);

  expect(html).toMatch(/class="trace"[^>]* d="M[^M"]+M[^M"]+"/);
  expect(html).not.toContain('NaN');
});
