import { computeQtcMs } from '@/lib/ecg';
import type { QtcFormula } from '@/types/analysis';
import type { MeasureKey } from '@/types/measures';
import type { RecordingSummary } from '@/types/recording';

type MeasureField =
  'hrBpm' | 'pMs' | 'prMs' | 'qrsMs' | 'tMs' | 'qtMs' | 'qtcMs' | 'sdnnMs' | 'rmssdMs';

export type MeasureValues = Pick<RecordingSummary, MeasureField>;

export interface Measure {
  key: MeasureKey;
  field: MeasureField;
  labelKey: `measures.labels.${MeasureKey}`;
  unitKey: 'measures.units.ms' | 'measures.units.bpm';
}

function defineMeasure(key: MeasureKey, field: MeasureField, unit: 'ms' | 'bpm'): Measure {
  return { key, field, labelKey: `measures.labels.${key}`, unitKey: `measures.units.${unit}` };
}

/** Every tracked measure, in display order. */
export const MEASURES: Record<MeasureKey, Measure> = {
  HR: defineMeasure('HR', 'hrBpm', 'bpm'),
  P: defineMeasure('P', 'pMs', 'ms'),
  PR: defineMeasure('PR', 'prMs', 'ms'),
  QRS: defineMeasure('QRS', 'qrsMs', 'ms'),
  T: defineMeasure('T', 'tMs', 'ms'),
  QT: defineMeasure('QT', 'qtMs', 'ms'),
  QTc: defineMeasure('QTc', 'qtcMs', 'ms'),
  SDNN: defineMeasure('SDNN', 'sdnnMs', 'ms'),
  RMSSD: defineMeasure('RMSSD', 'rmssdMs', 'ms'),
};

/** Returns the value as users see it: rounded to a whole number. */
export function getMeasureValue(values: Partial<MeasureValues>, key: MeasureKey): number | null {
  const value = values[MEASURES[key].field] ?? null;
  return value === null ? null : Math.round(value);
}

/** Returns QTc in whole ms, or `null` when `qtMs` or `medianRrMs` is missing. */
export function computeRoundedQtcMs(
  { qtMs, medianRrMs }: Pick<RecordingSummary, 'qtMs' | 'medianRrMs'>,
  formula: QtcFormula,
): number | null {
  if (qtMs === null || medianRrMs === null) return null;
  return Math.round(computeQtcMs(qtMs, medianRrMs, formula));
}
