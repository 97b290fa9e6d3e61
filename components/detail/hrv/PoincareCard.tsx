import type { ReactElement } from 'react';
import Svg, { Circle, Ellipse, Line, Rect } from 'react-native-svg';

import { layoutPoincarePlot } from '@/lib/charts/hrvCharts';
import { listPoincarePoints } from '@/lib/ecg';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useThemeColors } from '@/lib/theme/useThemeColors';
import type { BeatSeries, Hrv } from '@/types/analysis';

import { AxisLabels } from '../AxisLabels';
import { SquareChartCard } from './SquareChartCard';

interface PoincareCardProps {
  beats: BeatSeries;
  hrv: Hrv;
}

function PoincarePlot({ beats, hrv, size }: PoincareCardProps & { size: number }): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const colors = useThemeColors();
  const { fromMs, toMs, points, ellipse } = layoutPoincarePlot(
    listPoincarePoints(beats),
    hrv,
    size,
  );
  return (
    <>
      <Svg width={size} height={size}>
        <Rect width={size} height={size} rx={8} fill={colors.muted} fillOpacity={0.6} />
        <Line x1={0} y1={size} x2={size} y2={0} stroke={colors.switchTrack} strokeDasharray="3 3" />
        <Ellipse
          transform={`translate(${ellipse.x} ${ellipse.y}) rotate(-45)`}
          rx={ellipse.sd2Radius}
          ry={ellipse.sd1Radius}
          fill={colors.accent}
          fillOpacity={0.12}
          stroke={colors.accent}
        />
        {points.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={2.5} fill={colors.accent} fillOpacity={0.8} />
        ))}
      </Svg>
      <AxisLabels
        labels={[formatNumber(fromMs), t('detail.valueMs', { value: formatNumber(toMs) })]}
      />
    </>
  );
}

export function PoincareCard({ beats, hrv }: PoincareCardProps): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const values = { sd1: formatNumber(hrv.sd1Ms), sd2: formatNumber(hrv.sd2Ms) };
  return (
    <SquareChartCard topic="poincare" subtitle={t('detail.hrv.poincareValues', values)}>
      {(size) => <PoincarePlot beats={beats} hrv={hrv} size={size} />}
    </SquareChartCard>
  );
}
