import { createDailySummaries } from '@/tests/support/reports/recordings';

import { computeMeasureStatistics } from './statistics';

function computeQtcStatistics(items, filters?) {
  return computeMeasureStatistics(createDailySummaries(items), 'QTc', filters);
}

test('the baseline is the median of the first three good recordings', () => {
  const { baseline } = computeQtcStatistics([{ qtMs: 520, quality: 'noisy' }, 430, 400, 410, 450]);

  expect(baseline.value).toBe(410);
});

test('the change is the latest value minus the baseline', () => {
  expect(computeQtcStatistics([400, 410, 420, 395]).change).toBe(-15);
});

test('three good recordings give no baseline and no change', () => {
  const statistics = computeQtcStatistics([400, 410, 420, { quality: 'noisy' }]);

  expect(statistics).toMatchObject({ baseline: null, change: null });
});

test('the out-of-range filter leaves out the baseline and the change', () => {
  const statistics = computeQtcStatistics([470, 471, 472, 473], { outOfRangeOnly: true });

  expect(statistics).toMatchObject({ baseline: null, change: null });
});

test('a noisy recording can be the latest and the highest', () => {
  const { latest, highest } = computeQtcStatistics([400, { qtMs: 520, quality: 'noisy' }]);

  expect([latest.value, highest.value]).toEqual([520, 520]);
});

test('a noisy recording is left out of the median', () => {
  expect(computeQtcStatistics([400, 404, { qtMs: 520, quality: 'noisy' }]).median).toBe(402);
});

test('a good recording wins a tie for the highest value', () => {
  const { highest } = computeQtcStatistics([440, { qtMs: 440, quality: 'noisy' }]);

  expect(highest.recording.quality).toBe('good');
});

test('out-of-range values are counted among the recordings that have a value', () => {
  const statistics = computeQtcStatistics([
    349,
    350,
    460,
    461,
    500,
    { tAmplitudeUv: 0 },
    { quality: 'unreadable' },
  ]);

  expect(statistics).toMatchObject({ belowCount: 1, aboveCount: 2, readings: { length: 5 } });
});

test('a measure without any value has no statistics', () => {
  const statistics = computeQtcStatistics([{ tAmplitudeUv: 0 }]);

  expect(statistics).toMatchObject({ latest: null, lowest: null, highest: null, median: null });
});

test('the order of the recordings does not matter', () => {
  const recordings = createDailySummaries([400, 410, 420, 450]);

  expect(computeMeasureStatistics([...recordings].reverse(), 'QT')).toEqual(
    computeMeasureStatistics(recordings, 'QT'),
  );
});
