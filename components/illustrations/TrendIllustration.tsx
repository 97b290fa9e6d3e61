import type { ReactElement } from 'react';

import { Trace } from '@/components/charts/Trace';
import { buildLinePath } from '@/lib/charts/geometry';

import { IllustrationFrame } from './IllustrationFrame';

const POINTS = [120, 88, 108, 72, 92, 56, 70].map((y, index) => ({ x: 32 + 46 * index, y }));
const DOTS_PATH = POINTS.map((point) => buildLinePath([point, point])).join('');

/** The drawing of an `EmptyState` on Trends. */
export function TrendIllustration(): ReactElement {
  return (
    <IllustrationFrame className="h-[122px] w-[212px] rounded-2xl">
      <Trace path={buildLinePath(POINTS)} color="accent" strokeWidth={4} opacity={0.45} />
      <Trace path={DOTS_PATH} color="accent" strokeWidth={13} />
    </IllustrationFrame>
  );
}
