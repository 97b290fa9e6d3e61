import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListSection } from '@/components/ui/ListSection';
import { ROW_CLASSES, RowContent } from '@/components/ui/RowContent';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { getMeasureLabel } from '@/lib/measures/labels';

import { LEGEND_ENTRIES, LegendSymbol } from './LegendSymbol';
import type { MeasureTrend } from './measureTrend';

interface LegendSheetProps {
  trend: MeasureTrend;
  isOpen: boolean;
  onClose: () => void;
}

export function LegendSheet({ trend, isOpen, onClose }: LegendSheetProps): ReactElement {
  const { t } = useLocalizer();
  const { measureKey, qtcFormula } = trend;
  return (
    <Sheet title={t('trends.aboutChart')} isOpen={isOpen} onClose={onClose}>
      <Card accessible className="gap-1 p-3.5">
        <Text className="font-semibold">{getMeasureLabel(t, measureKey, qtcFormula)}</Text>
        <Text className="text-secondary text-muted-foreground">
          {t(`trends.definitions.${measureKey}`)}
        </Text>
      </Card>
      <ListSection>
        {LEGEND_ENTRIES.map((entry) => (
          <View key={entry} accessible className={ROW_CLASSES}>
            <LegendSymbol entry={entry} />
            <RowContent
              title={t(`trends.symbols.${entry}.name`)}
              subtitle={t(`trends.symbols.${entry}.meaning`)}
            />
          </View>
        ))}
      </ListSection>
    </Sheet>
  );
}
