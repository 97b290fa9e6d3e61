import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { buildSymbolPath } from '@/lib/charts/trendPoints';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useThemeColors } from '@/lib/theme/useThemeColors';

import { NotePill } from './NotePill';
import { PointSymbols } from './PointSymbols';
import { DAILY_MEDIAN_OPACITY } from './TrendSeries';

export const LEGEND_ENTRIES = [
  'reading',
  'band',
  'outOfRange',
  'noisy',
  'edited',
  'note',
  'gap',
  'dailyMedian',
] as const;

export type LegendEntry = (typeof LEGEND_ENTRIES)[number];

const SIZE_PT = 16;
const CENTER = { x: SIZE_PT / 2, y: SIZE_PT / 2 };
const POINT_RADIUS_PT = 3.5;

function SymbolShape({ entry }: { entry: LegendEntry }): ReactElement {
  const colors = useThemeColors();
  const { formatNumber } = useLocalizer();
  const dotPath = buildSymbolPath('reading', CENTER, POINT_RADIUS_PT);
  switch (entry) {
    case 'band':
      return (
        <>
          <Rect y={3} width={SIZE_PT} height={11} fill={colors.accentTint} />
          <Path d="M0,3h16" stroke={colors.accent} strokeDasharray="4 2" />
        </>
      );
    case 'gap':
      return <Path d="M0,8h16" stroke={colors.accent} strokeWidth={1.75} strokeDasharray="3 3.5" />;
    case 'note':
      return <NotePill centerX={CENTER.x} label={formatNumber(1)} />;
    case 'dailyMedian':
      return (
        <PointSymbols
          kind="reading"
          path={dotPath}
          colors={colors}
          opacity={DAILY_MEDIAN_OPACITY}
        />
      );
    default:
      return (
        <>
          {entry === 'edited' && <PointSymbols kind="reading" path={dotPath} colors={colors} />}
          <PointSymbols
            kind={entry}
            path={buildSymbolPath(entry, CENTER, POINT_RADIUS_PT)}
            colors={colors}
          />
        </>
      );
  }
}

export function LegendSymbol({ entry }: { entry: LegendEntry }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={SIZE_PT} height={SIZE_PT}>
        <SymbolShape entry={entry} />
      </Svg>
    </View>
  );
}
