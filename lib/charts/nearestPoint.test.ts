import { findNearestPointIndex } from './nearestPoint';

test('the nearest point along x wins, however far it is along y', () => {
  const points = [
    { x: 10, y: 100 },
    { x: 20, y: 0 },
  ];

  expect(findNearestPointIndex(points, { x: 19, y: 100 }, 2)).toBe(1);
});

test('y decides among the points within toleranceX', () => {
  const points = [
    { x: 19, y: 100 },
    { x: 20, y: 0 },
  ];

  expect(findNearestPointIndex(points, { x: 40, y: 90 }, 2)).toBe(0);
});

test('no points give -1', () => {
  expect(findNearestPointIndex([], { x: 0, y: 0 }, 2)).toBe(-1);
});
