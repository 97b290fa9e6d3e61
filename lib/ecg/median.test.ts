import { median } from 'd3-array';
import fc from 'fast-check';

import { computeMedianWaveforms } from './median';

test('merges the two sorted halves into the exact median', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(50), { minLength: 1, maxLength: 40, size: 'max' }), (values) => {
      const { medianUv } = computeMedianWaveforms(values.map((value) => Float64Array.of(value)));

      expect(medianUv[0]).toBe(median(values));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
