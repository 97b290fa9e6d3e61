import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import type { Rectangle } from '@/lib/charts/geometry';
import type { TrendChartLayout } from '@/lib/charts/trendChart';
import type { ThemeColors } from '@/lib/theme/colors';

import { PointSymbols, type SymbolKind } from './PointSymbols';

interface TrendSeriesProps {
  layout: TrendChartLayout;
  plot: Rectangle;
  colors: ThemeColors;
}

/** Drawn over the line, in this order. */
const MARKED_KINDS: SymbolKind[] = ['noisy', 'outOfRange', 'noisyOutOfRange', 'edited'];
export const DAILY_MEDIAN_OPACITY = 0.4;

/** The band, grid, line and points of a trend chart, inside an `Svg`. */
export function TrendSeries({ layout, plot, colors }: TrendSeriesProps): ReactElement {
  const { band, valueTicks, noteGuidePath, linePath, gapPath, pointPaths, isDense } = layout;
  return (
    <G fill="none">
      {band && <Rect {...band} fill={colors.accentTint} />}
      {valueTicks.map(({ y, value, isLimit }) => (
        <Path
          key={value}
          d={`M${plot.x},${y}h${plot.width}`}
          stroke={isLimit ? colors.accent : colors.mutedForeground}
          strokeOpacity={isLimit ? 0.55 : 0.14}
          strokeDasharray={isLimit ? '4 3' : undefined}
        />
      ))}
      <Path d={noteGuidePath} stroke={colors.mutedForeground} strokeDasharray="1 3" />
      <PointSymbols
        kind="reading"
        path={pointPaths.reading}
        colors={colors}
        opacity={isDense ? DAILY_MEDIAN_OPACITY : 1}
      />
      <G stroke={colors.accent} strokeWidth={1.75} strokeLinecap="round" strokeLinejoin="round">
        <Path d={gapPath} strokeDasharray="2 5" strokeOpacity={0.5} />
        <Path d={linePath} strokeOpacity={isDense ? 1 : 0.65} />
      </G>
      {MARKED_KINDS.map((kind) => (
        <PointSymbols key={kind} kind={kind} path={pointPaths[kind]} colors={colors} />
      ))}
    </G>
  );
}
