import { max, pairs, rollup } from 'd3-array';

import { analyzeEcg, computeQtcMs } from '@/lib/ecg';

import { createSyntheticHistory } from './syntheticHistory';

const NOON = new Date(2026, 5, 15, 12).getTime();
const BEFORE_DAWN = new Date(2026, 5, 15, 3).getTime();

function analyzeRecording({ header, generateSamples }) {
  return analyzeEcg({ samplesUv: generateSamples(), sampleRateHz: header.sampleRateHz });
}

test.each([NOON, BEFORE_DAWN])('lists recordings newest first and none after now = %d', (now) => {
  const startTimes = createSyntheticHistory({ now, count: 1063 }).map(
    ({ header }) => header.startedAt,
  );

  expect(pairs([now, ...startTimes]).filter(([later, earlier]) => earlier >= later)).toEqual([]);
});

test('has up to 30 recordings a day in a history of 1,063', () => {
  const history = createSyntheticHistory({ now: NOON, count: 1063 });

  const countByDay = rollup(
    history,
    (group) => group.length,
    ({ header }) => new Date(header.startedAt).toDateString(),
  );

  expect(max(countByDay.values())).toBe(30);
});

test('ends with a QTc just above 460 ms', () => {
  const { qtMs, medianRrMs } = analyzeRecording(createSyntheticHistory({ now: NOON })[0]);

  expect(Math.abs(computeQtcMs(qtMs, medianRrMs, 'fridericia') - 465)).toBeLessThan(4);
});

test('has a few noisy and a few unreadable recordings', () => {
  const results = createSyntheticHistory({ now: NOON }).map(analyzeRecording);

  const countByQuality = rollup(
    results,
    (group) => group.length,
    ({ quality }) => quality,
  );

  expect(Object.fromEntries(countByQuality)).toEqual({ good: 56, noisy: 2, unreadable: 2 });
});
