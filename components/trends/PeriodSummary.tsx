import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { MeasureCaption } from '@/components/measures/MeasureCaption';
import { Quantity } from '@/components/measures/Quantity';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { formatDateRange } from '@/lib/i18n/datePhrases';
import { MEASURES } from '@/lib/measures/measures';
import { RANGE_ARROWS } from '@/lib/measures/thresholds';
import { selectMainStatistic } from '@/lib/trends/statistics';

import { listRangeCounts } from './descriptions';
import type { MeasureTrend } from './measureTrend';

export const PeriodSummary = memo(function PeriodSummary({
  trend,
}: {
  trend: MeasureTrend;
}): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { statistic, value } = selectMainStatistic(trend);
  return (
    <View accessible>
      <MeasureCaption
        measureKey={trend.measureKey}
        qtcFormula={trend.qtcFormula}
        remarks={[t(`trends.statistics.${statistic}`)]}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Quantity size="hero" value={value} unit={t(MEASURES[trend.measureKey].unitKey)} />
        <View className="max-w-full items-end gap-1">
          {listRangeCounts(localizer, trend).map(({ side, text }) => (
            <Badge key={side} tone="destructive" label={`${RANGE_ARROWS[side]} ${text}`} />
          ))}
        </View>
      </View>
      <Text className="text-secondary text-muted-foreground">
        {formatDateRange(localizer, trend.timeRange)}
      </Text>
    </View>
  );
});
