import type { TFunction } from 'i18next';

import { getMeasureLabel } from '@/lib/measures/labels';
import type { QtcFormula } from '@/types/analysis';
import type { ThresholdMeasure } from '@/types/measures';

/** Returns the measure's label as a title, where "P" alone would be unclear. */
export function getThresholdLabel(
  t: TFunction,
  measure: ThresholdMeasure,
  qtcFormula: QtcFormula,
): string {
  return measure === 'P' ? t('settings.thresholds.pWave') : getMeasureLabel(t, measure, qtcFormula);
}
