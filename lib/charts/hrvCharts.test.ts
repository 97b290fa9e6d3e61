import { HF_BAND } from '@/lib/ecg';

import { layoutHistogram, layoutPoincarePlot, layoutSpectrum } from './hrvCharts';

const PLOT = { x: 0, y: 0, width: 100, height: 100 };

test('a constant rhythm lies in the centre of the Poincaré plot', () => {
  const hrv = { meanNnMs: 1000, sd1Ms: 0, sd2Ms: 0 };

  const { points } = layoutPoincarePlot([{ nnMs: 1000, nextNnMs: 1000 }], hrv, 100);

  expect(points).toEqual([{ x: 50, y: 50 }]);
});

test('the radii of the ellipse are SD1 and SD2 on the scale of the axes', () => {
  const hrv = { meanNnMs: 900, sd1Ms: 20, sd2Ms: 40 };

  const { ellipse, fromMs, toMs } = layoutPoincarePlot([{ nnMs: 830, nextNnMs: 960 }], hrv, 100);

  expect(ellipse.sd1Radius).toBeCloseTo((100 * 20) / (toMs - fromMs));
  expect(ellipse.sd2Radius).toBeCloseTo((100 * 40) / (toMs - fromMs));
});

test('the histogram has ticks only at whole counts', () => {
  expect(layoutHistogram([{ fromMs: 800, count: 1 }], PLOT).ticks).toEqual([{ count: 1, y: 0 }]);
});

test('LF power does not flatten a spectrum that shows only HF', () => {
  const spectrum = [
    { frequencyHz: 0.1, powerMs2PerHz: 9000 },
    { frequencyHz: 0.15, powerMs2PerHz: 0 },
    { frequencyHz: 0.4, powerMs2PerHz: 10 },
  ];

  expect(layoutSpectrum(spectrum, [HF_BAND], PLOT)[0].linePath).toBe('M0,100L100,0');
});
