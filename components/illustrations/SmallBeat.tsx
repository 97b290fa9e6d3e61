import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

const SMALL_BEAT_PATH = 'M0 0h5q3-5 6 0h4l1.5 2 3-21 3.5 25 2-6h5c4 0 5-7 8-7s3 7 7 7h5';

interface SmallBeatProps {
  /** The start of the baseline. */
  x: number;
  y: number;
  scale: number;
  stroke: string;
}

/** A stylized beat that is 50 units wide at `scale` 1. */
export function SmallBeat({ x, y, scale, stroke }: SmallBeatProps): ReactElement {
  return (
    <Path
      d={SMALL_BEAT_PATH}
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill="none"
      stroke={stroke}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
