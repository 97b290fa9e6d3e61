import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';

import { ChartLabel } from '@/components/charts/ChartLabel';
import { ChartText } from '@/components/charts/ChartText';
import type { Rectangle } from '@/lib/charts/geometry';
import { formatNoteMarker } from '@/lib/charts/noteMarkers';
import type { TrendChartLayout } from '@/lib/charts/trendChart';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useThemeColors } from '@/lib/theme/useThemeColors';

import { NotePill } from './NotePill';
import { TrendSeries } from './TrendSeries';

interface TrendDrawingProps {
  layout: TrendChartLayout;
  plot: Rectangle;
  width: number;
  height: number;
}

const LABEL_BASELINE_OFFSET_PT = 4;
const TIME_LABEL_WIDTH_PT = 100;

/** Memoized, so that scrubbing does not draw the chart again. */
export const TrendDrawing = memo(function TrendDrawing({
  layout,
  plot,
  width,
  height,
}: TrendDrawingProps): ReactElement {
  const colors = useThemeColors();
  const { formatNumber, formatDate } = useLocalizer();
  return (
    <>
      <Svg width={width} height={height}>
        <TrendSeries layout={layout} plot={plot} colors={colors} />
        {layout.valueTicks.map(({ y, value, isLimit }) => (
          <ChartText
            key={value}
            x={width}
            y={y + LABEL_BASELINE_OFFSET_PT}
            textAnchor="end"
            color={isLimit ? 'accent' : 'mutedForeground'}
            weight={isLimit ? 'semibold' : 'normal'}
          >
            {formatNumber(value)}
          </ChartText>
        ))}
        {layout.noteMarkers.map((marker) => (
          <NotePill
            key={marker.firstNumber}
            centerX={marker.x}
            width={marker.width}
            label={formatNoteMarker(marker, formatNumber)}
          />
        ))}
      </Svg>
      {layout.timeTicks.map(({ x, timestamp, dateStyle }) => (
        <ChartLabel
          key={timestamp}
          className="bottom-0 text-center"
          style={{ left: x - TIME_LABEL_WIDTH_PT / 2, width: TIME_LABEL_WIDTH_PT }}
        >
          {formatDate(timestamp, dateStyle)}
        </ChartLabel>
      ))}
    </>
  );
});
