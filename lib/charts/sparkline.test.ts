import { millisecondsInDay } from 'date-fns/constants';

import { getReadings } from '@/lib/trends/readings';
import { createDailySummaries, NOW } from '@/tests/support/reports/recordings';

import { buildSparklinePaths } from './sparkline';

function buildPaths(readingCount: number) {
  const readings = getReadings(createDailySummaries(Array(readingCount).fill(400)), 'QT');
  const timeRange = { from: NOW - 200 * millisecondsInDay, to: NOW };
  return buildSparklinePaths(readings, timeRange, { x: 0, y: 0, width: 100, height: 30 });
}

test('200 readings are reduced to 40 points', () => {
  expect(buildPaths(200).linePath.match(/[ML]/g)).toHaveLength(40);
});

test('one reading is a dot without a line', () => {
  expect(buildPaths(1)).toEqual({ linePath: '', endPath: 'M100,15L100,15' });
});

test('no readings draw nothing', () => {
  expect(buildPaths(0)).toEqual({ linePath: '', endPath: '' });
});
