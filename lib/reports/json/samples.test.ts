import fc from 'fast-check';

import { shortenSamples } from './samples';

function formatSamples(values: number[]) {
  return JSON.stringify(shortenSamples(Float32Array.from(values)));
}

test('every finite float32 reads back as the same value', () => {
  const property = fc.property(fc.float({ noNaN: true, noDefaultInfinity: true }), (value) => {
    const [parsed] = JSON.parse(formatSamples([value]));
    return Math.fround(parsed) === value;
  });

  fc.assert(property, { seed: 1, numRuns: 20_000 });
});

test('a sample keeps the decimals that the watch gave it', () => {
  expect(formatSamples([12.345, -980.1, 7])).toBe('[12.345,-980.1,7]');
});

test('a missing sample is null', () => {
  expect(formatSamples([1, NaN, 2])).toBe('[1,null,2]');
});
