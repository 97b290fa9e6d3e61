import type {
  MeasureKey,
  OutOfRangeCode,
  RangeSide,
  Threshold,
  ThresholdMeasure,
  Thresholds,
} from '@/types/measures';

import { getMeasureValue, type MeasureValues } from './measures';

export const THRESHOLD_MEASURES: readonly ThresholdMeasure[] = ['P', 'QRS', 'QT', 'QTc'];

export const DEFAULT_THRESHOLDS: Thresholds = {
  P: { measure: 'P', minMs: 80, maxMs: 120, enabled: true },
  QRS: { measure: 'QRS', minMs: 70, maxMs: 120, enabled: true },
  QT: { measure: 'QT', minMs: 350, maxMs: 450, enabled: true },
  QTc: { measure: 'QTc', minMs: 350, maxMs: 460, enabled: true },
};

export const RANGE_SIDES: readonly RangeSide[] = ['above', 'below'];

export const RANGE_ARROWS: Record<RangeSide, string> = { above: '↑', below: '↓' };

/** Returns `null` when the measure has no threshold or its threshold is disabled. */
export function getEnabledThreshold(thresholds: Thresholds, key: MeasureKey): Threshold | null {
  return (
    Object.values(thresholds).find(({ measure, enabled }) => enabled && measure === key) ?? null
  );
}

/** Compares each rounded value with its inclusive limits. A missing value yields no code. */
export function findOutOfRange(
  values: Pick<MeasureValues, 'pMs' | 'qrsMs' | 'qtMs' | 'qtcMs'>,
  thresholds: Thresholds,
): OutOfRangeCode[] {
  const codes: OutOfRangeCode[] = [];
  for (const measure of THRESHOLD_MEASURES) {
    const { minMs, maxMs, enabled } = thresholds[measure];
    const valueMs = getMeasureValue(values, measure);
    if (!enabled || valueMs === null) continue;
    if (valueMs > maxMs) codes.push(`${measure}:above`);
    if (valueMs < minMs) codes.push(`${measure}:below`);
  }
  return codes;
}

export function getRangeSide(outOfRange: readonly string[], key: MeasureKey): RangeSide | null {
  if (outOfRange.includes(`${key}:above`)) return 'above';
  if (outOfRange.includes(`${key}:below`)) return 'below';
  return null;
}
