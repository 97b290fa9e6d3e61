import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { MEASURES } from '@/lib/measures/measures';

import type { MeasureTrend } from './measureTrend';

interface MeasureCaptionProps {
  trend: MeasureTrend;
  remarks: string[];
}

/** The line above the large value, such as "QTc Fridericia · Median". */
export function MeasureCaption({ trend, remarks }: MeasureCaptionProps): ReactElement {
  const { t } = useLocalizer();
  const { measureKey, qtcFormula } = trend;
  const formula = measureKey === 'QTc' ? ` ${t(`measures.formulas.${qtcFormula}`)}` : '';
  return (
    <Text className="max-w-full text-secondary text-muted-foreground">
      <Text className="font-semibold text-secondary">{t(MEASURES[measureKey].labelKey)}</Text>
      {[formula, ...remarks].join(' · ')}
    </Text>
  );
}
