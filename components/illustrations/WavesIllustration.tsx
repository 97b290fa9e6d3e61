import type { ReactElement } from 'react';

import { ChartText } from '@/components/charts/ChartText';
import { Trace } from '@/components/charts/Trace';
import { WAVE_COLORS, WaveShading } from '@/components/charts/WaveShading';

import { BEAT_PATH } from './EcgIllustration';
import { IllustrationFrame } from './IllustrationFrame';

export const WAVE_SPANS = [
  { wave: 'P', x: 30, width: 44 },
  { wave: 'QRS', x: 98, width: 41 },
  { wave: 'T', x: 139, width: 157 },
] as const;

/** One beat with its three waves shaded and named. */
export function WavesIllustration(): ReactElement {
  return (
    <IllustrationFrame>
      <WaveShading spans={WAVE_SPANS} y={22} height={152} cornerRadius={5} />
      <Trace path={BEAT_PATH} strokeWidth={3} />
      {WAVE_SPANS.map(({ wave, x, width }) => (
        <ChartText
          key={wave}
          x={x + width / 2}
          y={195}
          textAnchor="middle"
          fontSize={14}
          weight="bold"
          color={WAVE_COLORS[wave].text}
        >
          {wave}
        </ChartText>
      ))}
    </IllustrationFrame>
  );
}
