import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { Trace } from '@/components/charts/Trace';
import { buildSparklinePaths } from '@/lib/charts/sparkline';
import type { Reading } from '@/lib/trends/readings';
import type { TimeRange } from '@/types/recording';

interface SparklineProps {
  readings: Reading[];
  timeRange: TimeRange;
  width: number;
}

const HEIGHT_PT = 32;
/** Keeps the round ends of the line inside the drawing. */
const INSET_PT = 3;

export function Sparkline({ readings, timeRange, width }: SparklineProps): ReactElement {
  const frame = {
    x: INSET_PT,
    y: INSET_PT,
    width: width - 2 * INSET_PT,
    height: HEIGHT_PT - 2 * INSET_PT,
  };
  const { linePath, endPath } = buildSparklinePaths(readings, timeRange, frame);
  return (
    <Svg width={width} height={HEIGHT_PT}>
      <Trace path={linePath} color="accent" strokeWidth={1.5} />
      <Trace path={endPath} color="accent" strokeWidth={5} />
    </Svg>
  );
}
