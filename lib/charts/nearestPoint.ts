import type { Point } from './geometry';

/**
 * Returns the index of the point nearest to `target` along x, or -1 without points. Among points
 * within `toleranceX` of that distance the nearest in the plane wins, so that each of several
 * readings on one day can be reached.
 */
export function findNearestPointIndex(points: Point[], target: Point, toleranceX: number): number {
  'worklet';
  let minDistanceX = Infinity;
  for (const { x } of points) minDistanceX = Math.min(minDistanceX, Math.abs(x - target.x));

  let nearestIndex = -1;
  let minDistance = Infinity;
  for (let index = 0; index < points.length; index++) {
    const distanceX = Math.abs(points[index].x - target.x);
    if (distanceX > minDistanceX + toleranceX) continue;
    const distance = Math.hypot(distanceX, points[index].y - target.y);
    if (distance <= minDistance) {
      minDistance = distance;
      nearestIndex = index;
    }
  }
  return nearestIndex;
}
