import { pairs, range } from 'd3-array';

import { layoutSignalAnnotations, selectAnnotations } from './signalAnnotations';

const BEAT_COUNT = 12;
const OPTIONS = { sampleRateHz: 1000, pointsPerSecond: 150, laneLabelWidth: 46, rrLabelWidth: 64 };

function layoutBeats(hrBpm: number, excludedIndex = -1) {
  const rrMs = Math.round(60_000 / hrBpm);
  const beats = {
    rPeaksIdx: range(BEAT_COUNT).map((index) => 500 + index * rrMs),
    beatIncluded: range(BEAT_COUNT).map((index) => index !== excludedIndex),
    rrMs: range(BEAT_COUNT - 1).map(() => rrMs),
    markers: { pOn: -120, pOff: -60, qrsOn: -40, qrsOff: 40, tEnd: 200 },
  };
  return layoutSignalAnnotations(beats, OPTIONS);
}

function listQtLabels({ laneLabels }: ReturnType<typeof layoutBeats>) {
  return laneLabels.filter(({ lane }) => lane === 'QT');
}

describe.each([40, 75, 110, 135, 180])('at %d bpm', (hrBpm) => {
  test('each QT label ends before the next bar starts', () => {
    const bars = listQtLabels(layoutBeats(hrBpm)).map(({ interval }) => interval);
    const gaps = pairs(bars, (bar, nextBar) => nextBar.x - bar.x - bar.width);

    expect(bars.length).toBeGreaterThanOrEqual(BEAT_COUNT / 2);
    expect(Math.min(...gaps)).toBeGreaterThan(OPTIONS.laneLabelWidth);
  });

  test('RR labels do not overlap', () => {
    const centers = layoutBeats(hrBpm).rrLabels.map(({ x, width }) => x + width / 2);
    const distances = pairs(centers, (center, nextCenter) => nextCenter - center);

    expect(centers.length).toBeGreaterThanOrEqual(BEAT_COUNT / 2);
    expect(Math.min(...distances)).toBeGreaterThan(OPTIONS.rrLabelWidth);
  });
});

test('an excluded beat is dimmed and has no shading and no labels', () => {
  const aroundThirdPeak = { x: 370, width: 10 };

  expect(selectAnnotations(layoutBeats(60, 2), aroundThirdPeak)).toEqual({
    excludedBeats: [expect.anything()],
    waves: [],
    laneLabels: [],
    rrLabels: [],
  });
});

test('a label across a tile edge belongs to both tiles', () => {
  const annotations = layoutBeats(60);

  const leftTile = selectAnnotations(annotations, { x: 0, width: 300 });
  const rightTile = selectAnnotations(annotations, { x: 300, width: 300 });

  expect(leftTile.rrLabels.at(-1)).toBe(annotations.rrLabels[1]);
  expect(rightTile.rrLabels[0]).toBe(annotations.rrLabels[1]);
});
