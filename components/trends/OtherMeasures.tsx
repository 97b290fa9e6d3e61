import { type ReactElement, useDeferredValue } from 'react';

import { ListSection } from '@/components/ui/ListSection';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { MEASURES } from '@/lib/measures/measures';
import type { Trend } from '@/lib/services/trends';
import type { MeasureKey } from '@/types/measures';

import { MeasureRow } from './MeasureRow';

interface OtherMeasuresProps {
  trend: Trend;
  selectedKey: MeasureKey;
  onSelect: (measureKey: MeasureKey) => void;
}

export function OtherMeasures({
  trend,
  selectedKey,
  onSelect,
}: OtherMeasuresProps): ReactElement | null {
  const { t } = useLocalizer();
  // The large chart appears first, and React yields to touches between these rows.
  const deferredTrend = useDeferredValue<Trend | null>(trend, null);
  if (!deferredTrend) return null;
  return (
    <ListSection title={t('trends.otherMeasures.title')} footer={t('trends.otherMeasures.footer')}>
      {Object.values(MEASURES)
        .filter(({ key }) => key !== selectedKey)
        .map(({ key }) => (
          <MeasureRow key={key} trend={deferredTrend} measureKey={key} onSelect={onSelect} />
        ))}
    </ListSection>
  );
}
