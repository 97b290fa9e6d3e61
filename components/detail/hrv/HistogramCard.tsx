import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { ChartText } from '@/components/charts/ChartText';
import { layoutHistogram } from '@/lib/charts/hrvCharts';
import { HISTOGRAM_BIN_WIDTH_MS } from '@/lib/ecg';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useThemeColors } from '@/lib/theme/useThemeColors';
import type { HistogramBin } from '@/types/analysis';

import { AxisLabels } from '../AxisLabels';
import { SquareChartCard } from './SquareChartCard';

/** Room for the count labels, above and to the left of the bars. */
const LABEL_MARGIN_PT = 15;

function Histogram({ bins, size }: { bins: HistogramBin[]; size: number }): ReactElement {
  const { formatNumber } = useLocalizer();
  const colors = useThemeColors();
  const plotSize = size - LABEL_MARGIN_PT;
  const plot = { x: LABEL_MARGIN_PT, y: LABEL_MARGIN_PT, width: plotSize, height: plotSize };
  const { bars, ticks } = layoutHistogram(bins, plot);
  return (
    <Svg width={size} height={size}>
      {ticks.map(({ count, y }) => (
        <Fragment key={count}>
          <Line x1={0} x2={size} y1={y} y2={y} stroke={colors.border} />
          <ChartText x={0} y={y - 4}>
            {formatNumber(count)}
          </ChartText>
        </Fragment>
      ))}
      {bars.map((bar) => (
        <Rect key={bar.x} {...bar} rx={Math.min(2, bar.width / 2)} fill={colors.accent} />
      ))}
    </Svg>
  );
}

export function HistogramCard({ bins }: { bins: HistogramBin[] }): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const from = formatNumber(bins[0].fromMs);
  const to = formatNumber(bins[bins.length - 1].fromMs + HISTOGRAM_BIN_WIDTH_MS);
  return (
    <SquareChartCard
      topic="histogram"
      subtitle={t('detail.hrv.bins', { width: formatNumber(HISTOGRAM_BIN_WIDTH_MS) })}
      summary={t('detail.hrv.histogramSummary', { from, to })}
    >
      {(size) => (
        <>
          <Histogram bins={bins} size={size} />
          <View style={{ paddingLeft: LABEL_MARGIN_PT }}>
            <AxisLabels labels={[from, t('detail.valueMs', { value: to })]} />
          </View>
        </>
      )}
    </SquareChartCard>
  );
}
