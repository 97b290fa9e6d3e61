import type { ReactElement } from 'react';

import { Trace } from '@/components/charts/Trace';

import { IllustrationFrame } from './IllustrationFrame';

/** A stylized beat. Its baseline extends past the view box to the edges of a wide frame. */
export const BEAT_PATH =
  'M-315 137H28C38 137 42 126 52 126S66 137 76 137H96C100 137 101 141 104 141C110 141 114 37 118 37' +
  'S125 154 130 154C134 154 135 137 142 137H180C220 137 238 106 259 106S282 137 308 137H655';

/** The drawing of an `EmptyState`. */
export function EcgIllustration(): ReactElement {
  return (
    <IllustrationFrame className="h-[122px] w-[212px] rounded-2xl">
      <Trace path={BEAT_PATH} color="accent" strokeWidth={4} opacity={0.65} />
    </IllustrationFrame>
  );
}
