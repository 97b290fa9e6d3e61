import type { ReactElement } from 'react';

import { Quantity } from '@/components/measures/Quantity';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { Hrv } from '@/types/analysis';

import { ExplanationButton } from './ExplanationButton';

const STATISTICS = [
  { topic: 'rmssd', field: 'rmssdMs', titleKey: 'measures.labels.RMSSD' },
  { topic: 'sdnn', field: 'sdnnMs', titleKey: 'measures.labels.SDNN' },
  { topic: 'pnn50', field: 'pnn50Pct', titleKey: 'detail.hrv.titles.pnn50' },
  { topic: 'meanNn', field: 'meanNnMs', titleKey: 'detail.hrv.titles.meanNn' },
] as const;

export function TimeDomainCard({ hrv }: { hrv: Hrv | null }): ReactElement {
  const { t, formatNumber } = useLocalizer();
  return (
    <Card className="flex-row flex-wrap justify-between gap-x-2 px-4 py-1">
      {STATISTICS.map(({ topic, field, titleKey }) => {
        const value = hrv?.[field] ?? null;
        const unit = field === 'pnn50Pct' ? '%' : t('measures.units.ms');
        return (
          <ExplanationButton
            key={topic}
            topic={topic}
            title={t(titleKey)}
            summary={value === null ? t('measures.notMeasured') : `${formatNumber(value)} ${unit}`}
            className="min-w-11 py-2"
          >
            <Text className="text-caption text-muted-foreground">{t(titleKey)}</Text>
            <Quantity value={value} unit={unit} />
          </ExplanationButton>
        );
      })}
    </Card>
  );
}
