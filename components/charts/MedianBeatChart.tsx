import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { layoutBeatThumbnail } from '@/lib/charts/beatThumbnail';
import type { TimedBeat } from '@/lib/charts/beatWindow';

import { Trace } from './Trace';
import { WaveShading } from './WaveShading';

interface MedianBeatChartProps {
  beat: TimedBeat;
  width: number;
  height: number;
}

/** One uncalibrated cycle of the median beat, with its P wave, QRS complex and T wave shaded. */
export function MedianBeatChart({ beat, width, height }: MedianBeatChartProps): ReactElement {
  const { path, waveSpans } = layoutBeatThumbnail(beat, width, height);
  return (
    <Svg width={width} height={height}>
      <WaveShading spans={waveSpans} y={0} height={height} cornerRadius={3} />
      <Trace path={path} />
    </Svg>
  );
}
