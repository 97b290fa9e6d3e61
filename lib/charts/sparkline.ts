import { scaleLinear } from 'd3-scale';

import type { Reading } from '@/lib/trends/readings';
import type { TimeRange } from '@/types/recording';

import { buildLinePath, type Rectangle } from './geometry';
import { getMedians } from './trendPoints';
import { layoutValueAxis } from './valueAxis';

interface SparklinePaths {
  linePath: string;
  /** A zero-length line at the newest point, which a round cap draws as a dot. */
  endPath: string;
}

const BUCKET_COUNT = 40;

/** Joins the median of the good readings in each of `BUCKET_COUNT` equal parts of `timeRange`. */
export function buildSparklinePaths(
  readings: Reading[],
  { from, to }: TimeRange,
  frame: Rectangle,
): SparklinePaths {
  const bucketMs = (to - from) / BUCKET_COUNT;
  const medians = getMedians(
    readings,
    (timestamp) => from + Math.ceil((timestamp - from) / bucketMs) * bucketMs,
  );
  const getX = scaleLinear([from, to], [frame.x, frame.x + frame.width]);
  const { getY } = layoutValueAxis({
    values: medians.map(({ value }) => value),
    threshold: null,
    top: frame.y,
    bottom: frame.y + frame.height,
    minTickSpacing: 1,
  });
  const points = medians.map(({ timestamp, value }) => ({ x: getX(timestamp), y: getY(value) }));
  const end = points.at(-1);
  return { linePath: buildLinePath(points), endPath: end ? buildLinePath([end, end]) : '' };
}
