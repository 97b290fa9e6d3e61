import { alignSamples } from './alignSamples';

function alignAt100Hz(samplesUv, timesS) {
  return [
    ...alignSamples(
      { samplesUv: Float32Array.from(samplesUv), timesS: Float64Array.from(timesS) },
      100,
    ),
  ];
}

test('sorts samples by time', () => {
  expect(alignAt100Hz([3, 1, 2], [0.02, 0, 0.01])).toEqual([1, 2, 3]);
});

test('fills a gap with NaN', () => {
  expect(alignAt100Hz([1, 2, 3], [0, 0.01, 0.04])).toEqual([1, 2, NaN, NaN, 3]);
});

test('drops a repeated time', () => {
  expect(alignAt100Hz([1, 1, 2], [0, 0, 0.01])).toEqual([1, 2]);
});

test('adds no gap when the true rate is slightly below the stated rate', () => {
  const timesS = Array.from({ length: 3000 }, (_, index) => index / 99.8);

  expect(alignAt100Hz(timesS, timesS)).toHaveLength(3000);
});

test('bounds the gap of a corrupt time', () => {
  expect(alignAt100Hz([1, 2], [0, 1e12]).length).toBeLessThan(2_000_000);
});
