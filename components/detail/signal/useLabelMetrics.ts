import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { estimateWidthPt } from '@/lib/reports/layout/textMetrics';
import { TEXT_SIZES } from '@/lib/theme/typography';

/** Larger labels would leave no room for a whole beat on a narrow screen. */
export const MAX_LABEL_FONT_SCALE = 1.4;

export const LANES_PADDING_PT = 8;

const LANE_HEIGHT_PT = 22;
const WIDEST_VALUE_MS = 888;

export interface LabelMetrics {
  fontSize: number;
  laneHeight: number;
  laneNameWidth: number;
  laneLabelWidth: number;
  rrLabelWidth: number;
}

/** SVG text neither follows the system text size nor reports its width, so both are computed. */
export function useLabelMetrics(): LabelMetrics {
  const { t, formatNumber } = useLocalizer();
  const scale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_FONT_SCALE);
  return useMemo(() => {
    const font = { fontSizePt: TEXT_SIZES.caption.fontSize * scale };
    const widestValue = { value: formatNumber(WIDEST_VALUE_MS) };
    return {
      fontSize: font.fontSizePt,
      laneHeight: Math.round(LANE_HEIGHT_PT * scale),
      laneNameWidth: estimateWidthPt(t('measures.labels.T'), { ...font, isBold: true }),
      laneLabelWidth: estimateWidthPt(t('detail.valueMs', widestValue), { ...font, isBold: true }),
      rrLabelWidth: estimateWidthPt(t('detail.signal.rr', widestValue), font),
    };
  }, [t, formatNumber, scale]);
}
