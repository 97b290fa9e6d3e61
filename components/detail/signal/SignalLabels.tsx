import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { ChartText } from '@/components/charts/ChartText';
import { WAVE_COLORS } from '@/components/charts/WaveShading';
import {
  INTERVAL_LANES,
  type IntervalLabel,
  type IntervalLane,
  LABEL_GAP_PT,
  type LaneLabel,
} from '@/lib/charts/signalAnnotations';
import { RR_LANE_HEIGHT_PT } from '@/lib/charts/signalPaper';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { ColorToken } from '@/lib/theme/colors';
import { useThemeColors } from '@/lib/theme/useThemeColors';

import { type LabelMetrics, LANES_PADDING_PT } from './useLabelMetrics';

const LANE_COLORS: Record<IntervalLane, ColorToken> = {
  P: WAVE_COLORS.P.text,
  PR: 'mutedForeground',
  QRS: WAVE_COLORS.QRS.text,
  T: WAVE_COLORS.T.text,
  QT: 'foreground',
};

const BAR_HEIGHT_PT = 5;
const BRACKET_HEIGHT_PT = 6;

/** From the vertical centre of a digit to its baseline, as a share of the font size. */
const BASELINE_RATIO = 0.36;

/** An RR value over a bracket that joins its two R peaks. */
export function RrBracket({
  label: { interval, durationMs },
  metrics,
}: {
  label: IntervalLabel;
  metrics: LabelMetrics;
}): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const colors = useThemeColors();
  const bracketY = RR_LANE_HEIGHT_PT - BRACKET_HEIGHT_PT;
  return (
    <>
      <Path
        d={`M${interval.x},${RR_LANE_HEIGHT_PT}V${bracketY}h${interval.width}V${RR_LANE_HEIGHT_PT}`}
        fill="none"
        stroke={colors.mutedForeground}
        strokeOpacity={0.45}
      />
      <ChartText
        x={interval.x + interval.width / 2}
        y={bracketY - LABEL_GAP_PT}
        textAnchor="middle"
        weight="medium"
        fontSize={metrics.fontSize}
      >
        {t('detail.signal.rr', { value: formatNumber(durationMs) })}
      </ChartText>
    </>
  );
}

/** A bar as long as its interval, followed by the duration. */
export function LaneBar({
  label: { lane, interval, durationMs },
  lanesY,
  metrics: { laneHeight, fontSize },
}: {
  label: LaneLabel;
  lanesY: number;
  metrics: LabelMetrics;
}): ReactElement {
  const { t, formatNumber } = useLocalizer();
  const colors = useThemeColors();
  const centerY = lanesY + LANES_PADDING_PT + (INTERVAL_LANES.indexOf(lane) + 0.5) * laneHeight;
  return (
    <>
      <Rect
        {...interval}
        y={centerY - BAR_HEIGHT_PT / 2}
        height={BAR_HEIGHT_PT}
        rx={BAR_HEIGHT_PT / 2}
        fill={colors[LANE_COLORS[lane]]}
      />
      <ChartText
        x={interval.x + interval.width + LABEL_GAP_PT}
        y={centerY + BASELINE_RATIO * fontSize}
        color={LANE_COLORS[lane]}
        weight="semibold"
        fontSize={fontSize}
      >
        {t('detail.valueMs', { value: formatNumber(durationMs) })}
      </ChartText>
    </>
  );
}
