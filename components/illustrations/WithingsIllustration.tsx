import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Trace } from '@/components/charts/Trace';
import { DARK_COLORS } from '@/lib/theme/colors';
import { useThemeColors } from '@/lib/theme/useThemeColors';

import { IllustrationFrame } from './IllustrationFrame';
import { SmallBeat } from './SmallBeat';

const BEAT_SEGMENT = 'q5-9 10 0h7l3 4 5-48 6 58 4-14h8c7 0 8-14 13-14s5 14 12 14';
const TRACE_PATH = `M-315 126H20${BEAT_SEGMENT}H254${BEAT_SEGMENT}H655`;
const HOUR_ANGLES_DEG = range(0, 360, 30);

/** A round watch with hands, on a trace. */
export function WithingsIllustration(): ReactElement {
  const colors = useThemeColors();
  return (
    <IllustrationFrame>
      <Trace path={TRACE_PATH} color="accent" strokeWidth={2.5} />
      <G transform="translate(170 108)">
        <Path
          d="M-32-50l5-34q1-8 9-8h36q8 0 9 8l5 34v100l-5 34q-1 8-9 8h-36q-8 0-9-8l-5-34z"
          fill={colors.primary}
        />
        <Rect x={60} y={-9} width={11} height={18} rx={4} fill={colors.mutedForeground} />
        <Circle r={64} fill={DARK_COLORS.raised} />
        <Circle r={58} fill={colors.card} />
        {HOUR_ANGLES_DEG.map((angleDeg) => (
          <G key={angleDeg} transform={`rotate(${angleDeg})`}>
            <Trace path="M0-52v5" color="mutedForeground" />
          </G>
        ))}
        <Circle cy={-25} r={17} fill={DARK_COLORS.muted} />
        <SmallBeat x={-13} y={-22} scale={0.52} stroke={DARK_COLORS.foreground} />
        <Circle cy={26} r={14} fill={colors.accentTint} />
        <Trace path="M0 26l7 6" color="accent" />
        <Trace path="M-28-12 0 0l42-17" strokeWidth={3.5} />
        <Circle r={4.5} fill={colors.accent} />
      </G>
    </IllustrationFrame>
  );
}
