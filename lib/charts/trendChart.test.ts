import { pairs, range } from 'd3-array';
import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';

import { DEFAULT_THRESHOLDS } from '@/lib/measures/thresholds';
import { getTrendTimeRange } from '@/lib/trends/timeRange';

import { layoutTrendChart } from './trendChart';

const PLOT = { x: 10, y: 20, width: 300, height: 150 };
const START = new Date(2026, 0, 5, 8).getTime();

function createReading(day, value, { rangeSide = null, ...recording } = {}) {
  return {
    value,
    rangeSide,
    recording: {
      startedAt: START + day * millisecondsInDay,
      quality: 'good',
      edited: false,
      ...recording,
    },
  };
}

function layoutReadings(readings, options = {}) {
  const timeRange = getTrendTimeRange(
    readings.map(({ recording }) => recording),
    'all',
    START,
  );
  return layoutTrendChart({
    readings,
    timeRange,
    plot: PLOT,
    threshold: DEFAULT_THRESHOLDS.QTc,
    ...options,
  });
}

/** Three readings a day: 400, 410 and 430. */
function createDenseReadings(dayCount) {
  return range(dayCount).flatMap((day) =>
    [400, 410, 430].map((value, index) => createReading(day + index / 10, value)),
  );
}

const arbitraryReadings = fc
  .array(
    fc.tuple(fc.double({ min: 0, max: 3000, noNaN: true }), fc.integer({ min: 0, max: 1400 })),
    { minLength: 1, maxLength: 150, size: 'max' },
  )
  .map((items) =>
    items
      .sort(([first], [second]) => first - second)
      .map(([day, value]) => createReading(day, value)),
  );

function assertForAnyReadings(assertion) {
  fc.assert(fc.property(arbitraryReadings, assertion), { seed: 1 });
}

test('distances along the axis are proportional to time', () => {
  const [first, second, third] = layoutReadings(
    [0, 1, 10].map((day) => createReading(day, 400)),
  ).points;

  expect((third.x - first.x) / (second.x - first.x)).toBeCloseTo(10);
});

test('every point lies inside the plot', () => {
  assertForAnyReadings((readings) => {
    const { points, pointRadius } = layoutReadings(readings);
    const margins = points.flatMap(({ x, y }) => [
      x - PLOT.x,
      PLOT.x + PLOT.width - x,
      y - PLOT.y,
      PLOT.y + PLOT.height - y,
    ]);

    expect(Math.min(...margins)).toBeGreaterThan(pointRadius);
  });
});

test('the value axis has at least two ticks', () => {
  assertForAnyReadings((readings) => {
    expect(layoutReadings(readings).valueTicks.length).toBeGreaterThanOrEqual(2);
  });
});

describe('with a note on every reading', () => {
  function getNoteMarkers(readings) {
    const notes = readings.map(({ recording }, index) => ({ number: index + 1, recording }));
    return layoutReadings(readings, { notes }).noteMarkers;
  }

  test('the note markers never overlap', () => {
    assertForAnyReadings((readings) => {
      const overlappingPairs = pairs(getNoteMarkers(readings)).filter(
        ([left, right]) => left.x + left.width / 2 > right.x - right.width / 2,
      );

      expect(overlappingPairs).toEqual([]);
    });
  });

  test('the note markers number every note once', () => {
    assertForAnyReadings((readings) => {
      const numbers = getNoteMarkers(readings).flatMap(({ firstNumber, lastNumber }) =>
        range(firstNumber, lastNumber + 1),
      );

      expect(numbers).toEqual(range(1, readings.length + 1));
    });
  });
});

test('the nearer limit is shown even when every value is far from it', () => {
  const { valueTicks, band, getY } = layoutReadings([createReading(0, 560), createReading(1, 580)]);

  expect(valueTicks.filter(({ isLimit }) => isLimit)).toEqual([
    { value: 460, y: getY(460), isLimit: true },
  ]);
  expect(band.y).toBe(getY(460));
});

test('ticks within an hour fall on round minutes', () => {
  const { timeTicks } = layoutReadings([createReading(0, 400), createReading(1 / 24, 400)]);

  expect(timeTicks.map(({ timestamp }) => new Date(timestamp).getMinutes())).toEqual([15, 30, 45]);
});

test('the line passes over a noisy reading', () => {
  const { linePath, points } = layoutReadings([
    createReading(0, 400),
    createReading(1, 450, { quality: 'noisy' }),
    createReading(2, 400),
  ]);

  expect(points.map(({ kind }) => kind)).toEqual(['reading', 'noisy', 'reading']);
  expect(linePath.match(/[ML]/g)).toEqual(['M', 'L']);
});

test('a long gap is a separate path', () => {
  const { linePath, gapPath } = layoutReadings(
    [0, 1, 200, 201].map((day) => createReading(day, 400)),
  );

  expect(linePath.match(/[ML]/g)).toEqual(['M', 'L', 'M', 'L']);
  expect(gapPath.match(/[ML]/g)).toEqual(['M', 'L']);
});

test('no readings give an empty chart without NaN', () => {
  const layout = layoutReadings([], { threshold: null });

  expect(layout).toMatchObject({ points: [], linePath: '', pointPaths: { reading: '' } });
  expect(layout.valueTicks.map(({ y }) => y)).not.toContainEqual(NaN);
});

describe('a dense period', () => {
  test('draws one median a day', () => {
    const { points } = layoutReadings(createDenseReadings(50));

    expect(points.filter(({ reading }) => !reading).map(({ value }) => value)).toEqual(
      Array(50).fill(410),
    );
  });

  test.each([
    ['an out-of-range', 420, { rangeSide: 'above' }],
    ['a noisy', 420, { quality: 'noisy' }],
    ['an edited', 420, { edited: true }],
    ['the lowest', 360, {}],
  ])('keeps %s reading', (_, value, options) => {
    const reading = createReading(49.5, value, options);

    const { points } = layoutReadings([...createDenseReadings(50), reading]);

    expect(points.map((point) => point.reading)).toContain(reading);
  });

  test('of 20 weeks joins weekly medians', () => {
    expect(layoutReadings(createDenseReadings(140)).linePath.match(/[ML]/g)).toHaveLength(20);
  });
});
