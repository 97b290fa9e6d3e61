import type { TFunction } from 'i18next';

import type { Localizer } from '@/lib/i18n/localizer';
import type { QtcFormula } from '@/types/analysis';
import type { MeasureKey } from '@/types/measures';
import type { RecordingSummary } from '@/types/recording';

import { getMeasureValue, MEASURES, type MeasureValues } from './measures';
import { getRangeSide } from './thresholds';

export type MeasuredRecording = Partial<MeasureValues> &
  Pick<RecordingSummary, 'qtcFormula' | 'outOfRange'>;

/** HealthKit's classifications, then the names of the Withings `afib` codes. */
const KNOWN_CLASSIFICATIONS = [
  'sinusRhythm',
  'atrialFibrillation',
  'inconclusiveLowHeartRate',
  'inconclusiveHighHeartRate',
  'inconclusivePoorReading',
  'inconclusiveOther',
  'afibNegative',
  'afibPositive',
  'afibInconclusive',
] as const;

/** Translates a known `deviceClassification`, and returns any other as the source gave it. */
export function getWatchLabel(t: TFunction, deviceClassification: string): string {
  const known = KNOWN_CLASSIFICATIONS.find((name) => name === deviceClassification);
  return known ? t(`measures.watchLabels.${known}`) : deviceClassification;
}

/** Returns a short phrase that says why the measure `key` has no value in a recording. */
export function getMissingValueReason(
  t: TFunction,
  recording: Pick<RecordingSummary, 'unreadableReason' | 'missingWaveReasons'>,
  key: MeasureKey,
): string {
  const { unreadableReason, missingWaveReasons: reasons } = recording;
  if (unreadableReason) return t(`measures.unreadableReasons.${unreadableReason}`);
  if (key === 'SDNN' || key === 'RMSSD') return t('measures.missingReasons.hrv');
  if (reasons.qrs) return t('measures.missingReasons.noQrs');
  if (key === 'P' || key === 'PR') {
    if (reasons.p && reasons.p !== 'noQrs') return t(`measures.missingReasons.p.${reasons.p}`);
  } else if (reasons.t && reasons.t !== 'noQrs') {
    return t(`measures.missingReasons.t.${reasons.t}`);
  }
  return t('measures.notMeasured');
}

/** Returns the measure's label. That of QTc names its formula. */
export function getMeasureLabel(t: TFunction, key: MeasureKey, qtcFormula: QtcFormula): string {
  const label = t(MEASURES[key].labelKey);
  return key === 'QTc' ? `${label} ${t(`measures.formulas.${qtcFormula}`)}` : label;
}

/** Returns text such as "452 ms". */
export function formatMeasureValue(
  { t, formatNumber }: Localizer,
  value: number,
  key: MeasureKey,
): string {
  return `${formatNumber(value)} ${t(MEASURES[key].unitKey)}`;
}

/** Returns text for screen readers, such as "QT, 452 ms, Above your range". */
export function describeMeasure(
  localizer: Localizer,
  values: MeasuredRecording,
  key: MeasureKey,
): string {
  const { t } = localizer;
  const value = getMeasureValue(values, key);
  const side = getRangeSide(values.outOfRange, key);
  const parts = [
    getMeasureLabel(t, key, values.qtcFormula),
    value === null ? t('measures.notMeasured') : formatMeasureValue(localizer, value, key),
  ];
  if (side) parts.push(t(`measures.rangeSides.${side}`));
  return parts.join(', ');
}
