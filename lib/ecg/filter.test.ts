import { maxIndex } from 'd3-array';

import { addSinusoid, mapSignal } from '@/dev/ecg/transformSignal';

import { filterEcg } from './filter';

const FLAT_LINE = { samplesUv: new Float32Array(15_000), sampleRateHz: 500 };

test.each([
  [0.1, 0],
  [0.5, 0.5],
  [10, 1],
  [40, 0.5],
  [100, 0],
])('passes %d Hz with a gain of %d', (frequencyHz, expectedGain) => {
  const filteredUv = filterEcg(addSinusoid(FLAT_LINE, frequencyHz, 1));

  expect(Math.max(...filteredUv.subarray(5000, 10_000))).toBeCloseTo(expectedGain);
});

test('does not move a peak in time', () => {
  const signal = mapSignal(FLAT_LINE, (_, timeS) => (timeS === 10 ? 1000 : 0));

  expect(maxIndex(filterEcg(signal))).toBe(5000);
});

test('removes an offset from the first sample on', () => {
  const filteredUv = filterEcg(mapSignal(FLAT_LINE, () => 5000));

  expect(Math.max(...filteredUv.map(Math.abs))).toBeCloseTo(0);
});

test('keeps exactly the missing samples NaN', () => {
  const samplesUv = Float32Array.of(NaN, 1, 2, NaN, NaN, 5, NaN);

  const filteredUv = filterEcg({ samplesUv, sampleRateHz: 512.6 });

  expect(Array.from(filteredUv, Number.isNaN)).toEqual(Array.from(samplesUv, Number.isNaN));
});
