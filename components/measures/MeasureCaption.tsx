import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { MEASURES } from '@/lib/measures/measures';
import type { QtcFormula } from '@/types/analysis';
import type { MeasureKey } from '@/types/measures';

interface MeasureCaptionProps {
  measureKey: MeasureKey;
  qtcFormula: QtcFormula;
  remarks?: string[];
}

/** The line above the large value, such as "QTc Fridericia · Median". */
export function MeasureCaption({
  measureKey,
  qtcFormula,
  remarks = [],
}: MeasureCaptionProps): ReactElement {
  const { t } = useLocalizer();
  const formula = measureKey === 'QTc' ? ` ${t(`measures.formulas.${qtcFormula}`)}` : '';
  return (
    <Text className="max-w-full text-secondary text-muted-foreground">
      <Text className="font-semibold text-secondary">{t(MEASURES[measureKey].labelKey)}</Text>
      {[formula, ...remarks].join(' · ')}
    </Text>
  );
}
