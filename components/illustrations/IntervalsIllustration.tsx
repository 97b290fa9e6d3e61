import type { ReactElement } from 'react';

import { ChartText } from '@/components/charts/ChartText';
import { Trace } from '@/components/charts/Trace';
import { WAVE_COLORS, WaveShading } from '@/components/charts/WaveShading';
import type { ColorToken } from '@/lib/theme/colors';

import { BEAT_PATH } from './EcgIllustration';
import { IllustrationFrame } from './IllustrationFrame';
import { WAVE_SPANS } from './WavesIllustration';

const [P_SPAN, QRS_SPAN, T_SPAN] = WAVE_SPANS;

const INTERVALS = [
  { name: 'PR', startX: P_SPAN.x, endX: QRS_SPAN.x },
  { name: 'QT', startX: QRS_SPAN.x, endX: T_SPAN.x + T_SPAN.width },
];

const BRACKETS_PATH = INTERVALS.map(
  ({ startX, endX }) => `M${startX} 172v12m0-6H${endX}m0-6v12`,
).join('');

const LABELS: { text: string; x: number; y: number; color: ColorToken }[] = [
  ...WAVE_SPANS.map(({ wave, x, width }) => ({
    text: wave,
    x: x + width / 2,
    y: 29,
    color: WAVE_COLORS[wave].text,
  })),
  ...INTERVALS.map(({ name, startX, endX }) => ({
    text: name,
    x: (startX + endX) / 2,
    y: 199,
    color: 'foreground' as const,
  })),
];

/** One beat with its waves named above it, and the PR and QT intervals below it. */
export function IntervalsIllustration(): ReactElement {
  return (
    <IllustrationFrame className="aspect-[1.57] w-full rounded-xl">
      <WaveShading spans={WAVE_SPANS} y={12} height={152} cornerRadius={5} />
      <Trace path={BEAT_PATH} strokeWidth={3} />
      <Trace path={BRACKETS_PATH} color="mutedForeground" strokeWidth={1.5} />
      {LABELS.map(({ text, ...props }) => (
        <ChartText key={text} textAnchor="middle" fontSize={13} weight="bold" {...props}>
          {text}
        </ChartText>
      ))}
    </IllustrationFrame>
  );
}
