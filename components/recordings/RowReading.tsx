import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Quantity } from '@/components/measures/Quantity';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { getMissingValueReason } from '@/lib/measures/labels';
import { getMeasureValue, MEASURES } from '@/lib/measures/measures';
import { getRangeSide, RANGE_SIDES, THRESHOLD_MEASURES } from '@/lib/measures/thresholds';
import type { RecordingSummary } from '@/types/recording';

import { RangeBadge } from './RangeBadge';

/** The end of a list row: the QTc or why it is missing, and the out-of-range measures. */
export function RowReading({ recording }: { recording: RecordingSummary }): ReactElement {
  const { t } = useLocalizer();
  const qtcMs = getMeasureValue(recording, 'QTc');
  return (
    <View className="ms-auto max-w-full items-end gap-0.5">
      <View className="flex-row items-baseline gap-1">
        <Text className="text-caption text-muted-foreground">{t(MEASURES.QTc.labelKey)}</Text>
        <Quantity value={qtcMs} unit={t(MEASURES.QTc.unitKey)} size="title" />
      </View>
      {qtcMs === null && (
        <Text className="text-right text-caption text-muted-foreground">
          {getMissingValueReason(t, recording, 'QTc')}
        </Text>
      )}
      {RANGE_SIDES.map((side) => {
        const labels = THRESHOLD_MEASURES.filter(
          (measure) => getRangeSide(recording.outOfRange, measure) === side,
        ).map((measure) => t(MEASURES[measure].labelKey));
        return labels.length > 0 && <RangeBadge key={side} side={side} label={labels.join(', ')} />;
      })}
    </View>
  );
}
