import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MeasureCaption } from '@/components/measures/MeasureCaption';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { getMissingValueReason } from '@/lib/measures/labels';

import type { MeasureTrend } from './measureTrend';

/** Replaces the chart when no recording of the period has a value for the measure. */
export function NotMeasured({ trend }: { trend: MeasureTrend }): ReactElement {
  const { t } = useLocalizer();
  const { recordings, measureKey, qtcFormula } = trend;
  const reason = getMissingValueReason(t, recordings[recordings.length - 1], measureKey);
  return (
    <Card accessible>
      <MeasureCaption measureKey={measureKey} qtcFormula={qtcFormula} />
      <View className="gap-1 py-12">
        <Text className="text-center font-semibold text-title">
          {t('trends.notMeasured.title')}
        </Text>
        <Text className="text-center text-secondary text-muted-foreground">
          {t('trends.notMeasured.body', { reason })}
        </Text>
      </View>
    </Card>
  );
}
