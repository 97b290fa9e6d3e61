import { listCautions } from './cautions';

const RESTING_VALUES = { hrBpm: 64, qrsMs: 92, qtcMs: 420 };

test.each([
  [{ qtcMs: 499.4 }, []],
  [{ qtcMs: 499.5 }, ['veryLongQtc']],
  [{ qrsMs: 119 }, []],
  [{ qrsMs: 120 }, ['wideQrs']],
  [{ hrBpm: 49.4 }, ['lowHeartRate']],
  [{ hrBpm: 49.5 }, []],
  [{ hrBpm: 100.4 }, []],
  [{ hrBpm: 100.5 }, ['highHeartRate']],
])('%j gives %j', (values, expected) => {
  expect(listCautions({ ...RESTING_VALUES, ...values })).toEqual(expected);
});

test('a missing value gives no caution', () => {
  expect(listCautions({ hrBpm: null, qrsMs: null, qtcMs: null })).toEqual([]);
});
