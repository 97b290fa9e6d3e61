import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Trace } from '@/components/charts/Trace';
import { DARK_COLORS } from '@/lib/theme/colors';
import { useThemeColors } from '@/lib/theme/useThemeColors';

import { IllustrationFrame } from './IllustrationFrame';
import { SmallBeat } from './SmallBeat';

const PHONE_ROW_OFFSETS = [32, 76, 120];

/** Its display is dark in both colour schemes. */
function SquareWatch(): ReactElement {
  const colors = useThemeColors();
  return (
    <G transform="translate(34 56)">
      <Path d="M12 6q7-10 8-30 0-8 8-8h32q8 0 8 8 1 20 8 30z" fill={colors.primary} />
      <Path d="M12 98q7 10 8 30 0 8 8 8h32q8 0 8-8 1-20 8-30z" fill={colors.primary} />
      <Rect x={85} y={26} width={10} height={20} rx={4} fill={colors.mutedForeground} />
      <Rect width={88} height={104} rx={26} fill={DARK_COLORS.raised} />
      <Rect x={4} y={4} width={80} height={96} rx={22} fill={DARK_COLORS.background} />
      <SmallBeat x={13} y={60} scale={1.24} stroke={DARK_COLORS.foreground} />
    </G>
  );
}

function Phone(): ReactElement {
  const colors = useThemeColors();
  return (
    <G transform="translate(206 20)">
      <Rect width={102} height={176} rx={20} fill={DARK_COLORS.raised} />
      <Rect x={4} y={4} width={94} height={168} rx={16} fill={colors.card} />
      <Rect x={37} y={11} width={28} height={8} rx={4} fill={DARK_COLORS.raised} />
      {PHONE_ROW_OFFSETS.map((offsetY) => (
        <G key={offsetY} transform={`translate(11 ${offsetY})`}>
          <Rect width={80} height={38} rx={9} fill={colors.accentTint} />
          <SmallBeat x={6} y={24} scale={0.7} stroke={colors.accent} />
          <Trace path="M50 15h21" color="accent" strokeWidth={5} />
          <Trace path="M50 24h12" color="accent" strokeWidth={5} opacity={0.35} />
        </G>
      ))}
    </G>
  );
}

/** A watch that passes its recordings to a phone. */
export function HealthIllustration(): ReactElement {
  const colors = useThemeColors();
  return (
    <IllustrationFrame>
      <SquareWatch />
      <Circle cx={167} cy={108} r={18} fill={colors.primary} />
      <Trace path="M159 108h16m-6-6 6 6-6 6" color="primaryForeground" strokeWidth={2.5} />
      <Phone />
    </IllustrationFrame>
  );
}
