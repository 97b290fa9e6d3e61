import { Fragment, type ReactElement } from 'react';
import Svg, { Line, Path } from 'react-native-svg';

import { ChartFrame } from '@/components/charts/ChartFrame';
import { ChartText } from '@/components/charts/ChartText';
import { Trace } from '@/components/charts/Trace';
import { layoutSpectrum } from '@/lib/charts/hrvCharts';
import { type FrequencyBand, HF_BAND, type SpectrumPoint } from '@/lib/ecg';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { ColorToken } from '@/lib/theme/colors';
import { useThemeColors } from '@/lib/theme/useThemeColors';

export interface SpectrumBand extends FrequencyBand {
  name: 'lf' | 'hf';
  color: ColorToken;
}

interface SpectrumChartProps {
  spectrum: SpectrumPoint[];
  bands: SpectrumBand[];
}

const CHART_HEIGHT_PT = 110;
const PLOT_TOP_PT = 18;
const PLOT_BOTTOM_PT = 90;
const NAME_BASELINE_PT = 11;
const AXIS_BASELINE_PT = 106;

function Spectrum({
  spectrum,
  bands,
  width,
}: SpectrumChartProps & { width: number }): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const colors = useThemeColors();
  const plot = { x: 0, y: PLOT_TOP_PT, width, height: PLOT_BOTTOM_PT - PLOT_TOP_PT };
  return (
    <Svg width={width} height={CHART_HEIGHT_PT}>
      <Line x1={0} x2={width} y1={PLOT_BOTTOM_PT} y2={PLOT_BOTTOM_PT} stroke={colors.border} />
      {layoutSpectrum(spectrum, bands, plot).map(({ fromX, toX, linePath, areaPath }, index) => {
        const { name, color, fromHz } = bands[index];
        return (
          <Fragment key={name}>
            <Path d={areaPath} fill={colors[color]} fillOpacity={0.15} />
            <Trace path={linePath} color={color} strokeWidth={1.5} />
            <ChartText
              x={(fromX + toX) / 2}
              y={NAME_BASELINE_PT}
              textAnchor="middle"
              weight="semibold"
              color={color}
            >
              {t(`detail.hrv.${name}`)}
            </ChartText>
            <ChartText x={fromX} y={AXIS_BASELINE_PT} textAnchor={index === 0 ? 'start' : 'middle'}>
              {formatNumber(fromHz, 2)}
            </ChartText>
          </Fragment>
        );
      })}
      <ChartText x={width} y={AXIS_BASELINE_PT} textAnchor="end">
        {t('detail.hrv.hertz', { value: formatNumber(HF_BAND.toHz, 2) })}
      </ChartText>
    </Svg>
  );
}

export function SpectrumChart(props: SpectrumChartProps): ReactElement {
  return (
    <ChartFrame height={CHART_HEIGHT_PT}>
      {(width) => <Spectrum {...props} width={width} />}
    </ChartFrame>
  );
}
