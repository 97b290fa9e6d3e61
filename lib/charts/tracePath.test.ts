import { extent } from 'd3-array';
import fc from 'fast-check';

import { buildTracePath } from './tracePath';

/** One unit is 1 ms and 1 µV, and a column holds 10 samples. */
const OPTIONS = {
  sampleRateHz: 1000,
  fromS: 0,
  toS: 1,
  unitsPerSecond: 1000,
  unitsPerMv: 1000,
  baselineY: 0,
  columnWidth: 10,
  fractionDigits: 0,
};

/** Returns the absolute points of each subpath. */
function getSubpaths(samplesUv, options = {}) {
  const subpaths = buildTracePath({ ...OPTIONS, samplesUv, ...options })
    .split('M')
    .slice(1);
  return subpaths.map((subpath) => {
    let [x, y] = [0, 0];
    return [...subpath.matchAll(/(\d+) ?(-?\d+)/g)].map(([, deltaX, deltaY]) => ({
      x: (x += Number(deltaX)),
      y: (y += Number(deltaY)),
    }));
  });
}

test('the highest and lowest samples survive decimation', () => {
  const arbitrarySamples = fc.array(fc.integer({ min: 1, max: 5000 }), {
    minLength: 2,
    maxLength: 1000,
    size: 'max',
  });

  fc.assert(
    fc.property(arbitrarySamples, (samplesUv) => {
      expect(extent(getSubpaths(samplesUv)[0], ({ y }) => -y)).toEqual(extent(samplesUv));
    }),
    { seed: 1 },
  );
});

test('a one-sample spike keeps its time and amplitude', () => {
  const samplesUv = new Float32Array(1000).fill(900, 437, 438);

  expect(getSubpaths(samplesUv)[0]).toContainEqual({ x: 437, y: -900 });
});

test('noise takes at most two points a column', () => {
  const samplesUv = Array.from({ length: 1000 }, (_, index) => (index % 2) * 500);

  expect(getSubpaths(samplesUv)[0].length).toBeLessThanOrEqual(2 * 100 + 2);
});

test('missing samples leave a gap', () => {
  const [before, after] = getSubpaths(new Float32Array(1000).fill(NaN, 400, 600));

  expect(before.at(-1).x).toBeLessThan(400);
  expect(after[0].x).toBe(600);
});

test('adjacent windows meet in one sample', () => {
  const samplesUv = Array.from({ length: 2000 }, (_, index) => 300 * Math.sin(index / 37));

  const [first] = getSubpaths(samplesUv);
  const [second] = getSubpaths(samplesUv, { fromS: 1, toS: 2 });

  expect(first.at(-1)).toEqual({ x: 1000, y: second[0].y });
});

test('an artefact saturates at the bounds', () => {
  const [points] = getSubpaths([0, 5000, -5000, 0], { minY: -100, maxY: 200 });

  expect(extent(points, ({ y }) => y)).toEqual([-100, 200]);
});
