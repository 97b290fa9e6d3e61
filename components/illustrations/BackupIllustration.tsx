import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Trace } from '@/components/charts/Trace';
import { DARK_COLORS } from '@/lib/theme/colors';
import { useThemeColors } from '@/lib/theme/useThemeColors';

import { IllustrationFrame } from './IllustrationFrame';
import { SmallBeat } from './SmallBeat';

const CLOUD_PATH = 'M136 140a25 25 0 0 1-4-49.7 37 37 0 0 1 71-7.2A28.5 28.5 0 0 1 203 140z';
const PHONE_OFFSETS = [18, 262];
const ROW_OFFSETS = [20, 48, 76];

/** Two phones with the same recordings, joined through a locked cloud. */
export function BackupIllustration(): ReactElement {
  const colors = useThemeColors();
  return (
    <IllustrationFrame className="h-52">
      <Path
        d="M86 112H256"
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray="0.1 7"
      />
      {PHONE_OFFSETS.map((offsetX) => (
        <G key={offsetX} transform={`translate(${offsetX} 53)`}>
          <Rect width={60} height={110} rx={14} fill={DARK_COLORS.raised} />
          <Rect x={3} y={3} width={54} height={104} rx={11} fill={colors.card} />
          <Rect x={21} y={8} width={18} height={5} rx={2.5} fill={DARK_COLORS.raised} />
          {ROW_OFFSETS.map((offsetY) => (
            <G key={offsetY} transform={`translate(8 ${offsetY})`}>
              <Rect width={44} height={24} rx={6} fill={colors.accentTint} />
              <SmallBeat x={7} y={17} scale={0.6} stroke={colors.accent} />
            </G>
          ))}
        </G>
      ))}
      <Path d={CLOUD_PATH} fill={colors.primary} />
      <Trace path="M160 100v-7a9 9 0 0 1 18 0v7" color="primaryForeground" strokeWidth={4} />
      <Rect x={153} y={99} width={32} height={25} rx={6} fill={colors.primaryForeground} />
      <Circle cx={169} cy={111.5} r={3.5} fill={colors.primary} />
    </IllustrationFrame>
  );
}
