import { buildEcgGridPaths } from './ecgGrid';

test('every fifth millimetre is a major line', () => {
  expect(buildEcgGridPaths({ widthMm: 5, heightMm: 1, unitsPerMm: 6 })).toEqual({
    majorPath: 'M0,0V6M30,0V6M0,0H30',
    minorPath: 'M6,0V6M12,0V6M18,0V6M24,0V6M0,6H30',
  });
});
