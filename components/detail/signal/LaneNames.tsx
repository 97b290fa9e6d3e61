import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { INTERVAL_LANES, type IntervalLane, LABEL_GAP_PT } from '@/lib/charts/signalAnnotations';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { MISSING_VALUE } from '@/lib/i18n/formatters';
import { describeMeasure, getMissingValueReason } from '@/lib/measures/labels';
import { getMeasureValue } from '@/lib/measures/measures';
import type { Analysis } from '@/types/analysis';

import { type LabelMetrics, LANES_PADDING_PT, MAX_LABEL_FONT_SCALE } from './useLabelMetrics';

interface LaneNamesProps {
  analysis: Analysis;
  metrics: LabelMetrics;
}

const GUTTER_PT = 16;

function getColumnWidth({ laneNameWidth }: LabelMetrics): number {
  return Math.ceil(GUTTER_PT + laneNameWidth + LABEL_GAP_PT);
}

function LaneName({
  lane,
  analysis,
  metrics,
}: LaneNamesProps & { lane: IntervalLane }): ReactElement {
  const localizer = useLocalizer();
  const description = describeMeasure(localizer, analysis, lane);
  const missingReason =
    getMeasureValue(analysis, lane) === null && getMissingValueReason(localizer.t, analysis, lane);
  return (
    <View
      accessible
      aria-label={missingReason ? `${description}, ${missingReason}` : description}
      className="flex-row"
      style={{ height: metrics.laneHeight }}
    >
      <View
        className="justify-center"
        style={{ paddingLeft: GUTTER_PT, minWidth: getColumnWidth(metrics) }}
      >
        <Text
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          className="font-medium text-[12px] text-muted-foreground"
        >
          {localizer.t(`measures.labels.${lane}`)}
        </Text>
      </View>
      {missingReason && (
        <Text
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          className="flex-1 self-center px-2.5 text-[12px] text-muted-foreground"
        >
          {`${MISSING_VALUE}  ${missingReason}`}
        </Text>
      )}
    </View>
  );
}

/** Stays in place over the scrolling lanes, and gives screen readers their values. */
export function LaneNames(props: LaneNamesProps): ReactElement {
  return (
    <View
      className="pointer-events-none absolute inset-x-0 bottom-0 border-t border-border"
      style={{ paddingVertical: LANES_PADDING_PT }}
    >
      <View
        className="absolute inset-y-0 border-r border-border bg-card"
        style={{ width: getColumnWidth(props.metrics) }}
      />
      {INTERVAL_LANES.map((lane) => (
        <LaneName key={lane} lane={lane} {...props} />
      ))}
    </View>
  );
}
