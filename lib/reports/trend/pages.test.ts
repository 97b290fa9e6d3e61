import { NO_FILTERS } from '@/lib/trends/periods';
import { TREND_CASES } from '@/tests/support/reports/cases';
import { createDailyRecordings, createRecording } from '@/tests/support/reports/recordings';
import { createReportContext, getReportText, renderTrend } from '@/tests/support/reports/render';

import { countTrendReportPages, getTrendDetailIds } from '..';

function getText(items, options?) {
  return getReportText(renderTrend(createDailyRecordings(items), options));
}

function selectRecordings(recordings, filters?) {
  return {
    recordings: recordings.map(({ summary }) => summary),
    filters: { ...NO_FILTERS, ...filters },
  };
}

test.each(Object.keys(TREND_CASES))(
  'counts the pages of a report with %s without any details',
  (caseName) => {
    const { createRecordings, options } = TREND_CASES[caseName];
    const recordings = createRecordings();

    const pageCount = countTrendReportPages(
      selectRecordings(recordings, options?.filters),
      createReportContext(options),
    );

    expect(renderTrend(recordings, options).html.match(/class="page"/g)).toHaveLength(pageCount);
  },
);

test('needs the details of the baseline, highest, latest and edited recordings only', () => {
  const recordings = createDailyRecordings([400, 410, 420, 470, { edits: { tEnd: 6 } }, 430, 440]);

  expect(getTrendDetailIds(selectRecordings(recordings))).toEqual(
    [1, 3, 6, 4].map((index) => recordings[index].recording.id),
  );
});

test('names the active filters', () => {
  const text = getText([470], {
    filters: { dates: '30d', source: 'withings', outOfRangeOnly: true },
  });

  expect(text).toContain(
    '10 Dec 2026 – 8 Jan 2027 · Filters: last 30 days, Withings only, out of range only',
  );
});

test('names the time zone', () => {
  expect(getText([400])).toContain('times in Europe/Berlin');
});

test.each([
  [2, '6 Jan 17:30 Apple'],
  [20, '19 Dec 2026 17:30 Apple'],
])('a recording from %d days ago is dated "%s"', (daysAgo, expectedText) => {
  expect(getReportText(renderTrend([createRecording({ daysAgo })]))).toContain(expectedText);
});

test('every date has its year when the period crosses one', () => {
  const recordings = [20, 10, 0].map((daysAgo) => createRecording({ daysAgo }));

  expect(getReportText(renderTrend(recordings))).not.toMatch(/\d (Dec|Jan) (?!202[67])/);
});

test('the small charts of one year have a tick every quarter', () => {
  const recordings = [360, 0].map((daysAgo) => createRecording({ daysAgo }));

  expect(getReportText(renderTrend(recordings))).toContain('Apr 2026 Jul 2026 Oct 2026');
});

test('a row has both QTc formulas and flags only the selected one', () => {
  expect(getText([{ qtMs: 440, hrBpm: 75 }])).toContain('Apple 75 104 158 92 348 440 ↑ 474 492');
});

test('a missing value refers to its reason', () => {
  const text = getText([{ pAmplitudeUv: 0, tAmplitudeUv: 0 }]);

  expect(text).toContain('Apple 60 –a –a 92 –b –b –b –b');
  expect(text).toContain('a No P wave found · b T wave too flat');
});

test('an unreadable row gives its cause', () => {
  expect(getText([{ quality: 'unreadable' }])).toContain(
    'Unreadable recording · Fewer than 8 clear beats',
  );
});

test('the parameter table marks an extreme from a noisy recording', () => {
  const text = getText([{ qtMs: 520, quality: 'noisy' }, 400]);

  expect(text).toContain('400 – 520*');
  expect(text).toContain('* From a noisy recording');
});

test('the parameter table marks a latest value that the newest recording lacks', () => {
  expect(getText([400, { pAmplitudeUv: 0 }])).toContain('P duration ms 104‡');
});

test('an edit lists the marker changes and the automatic values', () => {
  const text = getText([{ edits: { pOn: null, pOff: null, tEnd: 6 } }]);

  expect(text).toContain('removed removed +6 ms – (104) – (158) 92 406 (400) 406 (400)');
});

test('a note that spans pages loses no word', () => {
  const words = Array.from({ length: 200 }, (_, index) => `word${index}`);

  expect(getText([{ notes: words.join('\r\n') }]).match(/word\d+/g)).toEqual(words);
});

test('text from a note or a watch stays text', () => {
  const text = '<script>alert(1)</script>';
  const recordings = createDailyRecordings([
    400,
    { notes: text, recording: { deviceClassification: text } },
  ]);

  const { html } = renderTrend(recordings);

  expect(html).toContain('&lt;script&gt;');
  expect(html).not.toContain('<script');
});

test.each([
  [{}, '50 mm/s · 20 mm/mV'],
  [{ qtMs: 650, hrBpm: 48 }, '50 mm/s · 20 mm/mV'],
  [{ inverted: true }, '50 mm/s · 10 mm/mV'],
  [{ rAmplitudeUv: 2500 }, '50 mm/s · 5 mm/mV'],
])('with a latest beat of %j, the three beats are drawn at %s', (latest, expectedScale) => {
  expect(getText([400, 410, 420, latest])).toContain(`median beat · ${expectedScale}`);
});
