import { memo, type ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Quantity } from '@/components/measures/Quantity';
import { mergeClasses } from '@/components/ui/mergeClasses';
import { ROW_CLASSES } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { getMeasureLabel } from '@/lib/measures/labels';
import { MEASURES } from '@/lib/measures/measures';
import { RANGE_ARROWS } from '@/lib/measures/thresholds';
import type { Trend } from '@/lib/services/trends';
import { computeMeasureStatistics, selectMainStatistic } from '@/lib/trends/statistics';
import type { MeasureKey } from '@/types/measures';

import { listRangeCounts } from './descriptions';
import { Sparkline } from './Sparkline';

interface MeasureRowProps {
  trend: Trend;
  measureKey: MeasureKey;
  onSelect: (measureKey: MeasureKey) => void;
}

const SPARKLINE_WIDTH_RATIO = 0.26;

/** With large text the label becomes too wide to share a row with the sparkline. */
const MIN_LABEL_WIDTH_PT = 88;

/** Memoized, so that selecting a measure computes the statistics of one new row only. */
export const MeasureRow = memo(function MeasureRow({
  trend,
  measureKey,
  onSelect,
}: MeasureRowProps): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { width, fontScale } = useWindowDimensions();
  const statistics = computeMeasureStatistics(trend.recordings, measureKey);
  const { value } = selectMainStatistic(statistics);
  return (
    <Pressable
      role="button"
      onPress={() => onSelect(measureKey)}
      className={mergeClasses(
        ROW_CLASSES,
        'flex-wrap content-center justify-end gap-0 active:bg-muted',
      )}
    >
      <View className="max-w-full grow pe-1" style={{ width: MIN_LABEL_WIDTH_PT * fontScale }}>
        <Text className="font-medium">{getMeasureLabel(t, measureKey, trend.qtcFormula)}</Text>
        {listRangeCounts(localizer, statistics).map(({ side, text }) => (
          <Text key={side} className="font-medium text-caption text-destructive">
            {`${RANGE_ARROWS[side]} ${text}`}
          </Text>
        ))}
        {statistics.median === null && (
          <Text className="text-caption text-muted-foreground">
            {t(value === null ? 'measures.notMeasured' : 'trends.statistics.latestNoisy')}
          </Text>
        )}
      </View>
      <View className="flex-row items-center">
        <Sparkline
          readings={statistics.readings}
          timeRange={trend.timeRange}
          width={width * SPARKLINE_WIDTH_RATIO}
        />
        <View className="min-w-[68px] items-end ps-1">
          <Quantity size="title" value={value} unit={t(MEASURES[measureKey].unitKey)} />
        </View>
      </View>
    </Pressable>
  );
});
