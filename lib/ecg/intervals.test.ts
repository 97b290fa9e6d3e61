import { computeIntervals, computeQtcMs } from './intervals';

test.each([
  ['bazett', 447.21],
  ['fridericia', 430.89],
])('corrects a QT of 400 ms at an RR of 800 ms by %s to %d ms', (formula, expectedMs) => {
  expect(computeQtcMs(400, 800, formula)).toBeCloseTo(expectedMs);
});

test('measures each interval between its two markers', () => {
  const markers = { pOn: -200, pOff: -100, qrsOn: -40, qrsOff: 50, tEnd: 360 };

  expect(computeIntervals(markers)).toEqual({
    pMs: 100,
    prMs: 160,
    qrsMs: 90,
    tMs: 310,
    qtMs: 400,
  });
});
