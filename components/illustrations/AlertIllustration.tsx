import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Trace } from '@/components/charts/Trace';
import { LogoMark } from '@/components/ui/LogoMark';
import { buildLinePath } from '@/lib/charts/geometry';
import { WAVE_SHADING_OPACITY } from '@/lib/theme/colors';
import { useThemeColors } from '@/lib/theme/useThemeColors';

import { IllustrationFrame } from './IllustrationFrame';

const IN_RANGE_POINTS = [178, 168, 174, 160, 166, 150, 142].map((y, index) => ({
  x: 32 + 37 * index,
  y,
}));
const OUT_OF_RANGE_POINT = { x: 291, y: 104 };

function NotificationCard(): ReactElement {
  const colors = useThemeColors();
  return (
    <G transform="translate(50 20)">
      <Rect y={4} width={240} height={56} rx={18} fill={colors.scrim} fillOpacity={0.07} />
      <Rect width={240} height={56} rx={18} fill={colors.raised} stroke={colors.gridMajor} />
      <LogoMark transform="translate(12 12)" />
      <Trace path="M60 21h132" strokeWidth={7} opacity={0.85} />
      <Trace path="M60 36h88" color="mutedForeground" strokeWidth={7} opacity={0.35} />
      <Circle cx={220} cy={21} r={5} fill={colors.destructive} />
    </G>
  );
}

/** A trend that leaves its threshold band, below the notification that this causes. */
export function AlertIllustration(): ReactElement {
  const colors = useThemeColors();
  return (
    <IllustrationFrame>
      <Path d="M-315 126H655V198H-315z" fill={colors.accent} fillOpacity={WAVE_SHADING_OPACITY} />
      <Path d="M-315 126H655" stroke={colors.accent} strokeWidth={1.5} strokeDasharray="5 5" />
      <Trace
        path={buildLinePath([...IN_RANGE_POINTS, OUT_OF_RANGE_POINT])}
        color="accent"
        strokeWidth={2.5}
      />
      <G stroke={colors.card} strokeWidth={2}>
        {IN_RANGE_POINTS.map(({ x, y }) => (
          <Circle key={x} cx={x} cy={y} r={5.5} fill={colors.accent} />
        ))}
        <G transform={`translate(${OUT_OF_RANGE_POINT.x} ${OUT_OF_RANGE_POINT.y})`}>
          <Circle r={18} fill={colors.destructive} fillOpacity={0.16} stroke="none" />
          <Path d="M0-10 10 0 0 10-10 0z" fill={colors.destructive} />
        </G>
      </G>
      <NotificationCard />
    </IllustrationFrame>
  );
}
