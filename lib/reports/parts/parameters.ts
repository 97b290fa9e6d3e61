import {
  computeRoundedQtcMs,
  getMeasureValue,
  MEASURES,
  type Measure,
  type MeasureValues,
} from '@/lib/measures/measures';
import { getEnabledThreshold, getRangeSide } from '@/lib/measures/thresholds';
import type { QtcFormula } from '@/types/analysis';
import type { MeasureKey, OutOfRangeCode, RangeSide, Threshold } from '@/types/measures';

import type { RenderSettings } from '../types';

export type ParameterValues = MeasureValues & { medianRrMs: number | null };

/** A measure as the PDFs print it. QTc gives two parameters, one per formula. */
export interface Parameter {
  key: MeasureKey;
  /** True for QTc by the selected formula. */
  isPrimary: boolean;
  label: string;
  shortLabel: string;
  unit: string;
  threshold: Threshold | null;
  getValue: (values: ParameterValues) => number | null;
  getRangeSide: (outOfRange: OutOfRangeCode[]) => RangeSide | null;
}

function createParameter(
  { localizer: { t }, thresholds }: RenderSettings,
  { key, labelKey, unitKey }: Measure,
): Parameter {
  return {
    key,
    isPrimary: false,
    label: key === 'P' ? t('report.parameters.pDuration') : t(labelKey),
    shortLabel: key === 'HR' ? t('report.parameters.short.HR') : t(labelKey),
    unit: t(unitKey),
    threshold: getEnabledThreshold(thresholds, key),
    getValue: (values) => getMeasureValue(values, key),
    getRangeSide: (outOfRange) => getRangeSide(outOfRange, key),
  };
}

/** The threshold applies to the selected formula only, as it does in the app. */
function createQtcParameters(settings: RenderSettings): Parameter[] {
  const { t } = settings.localizer;
  const qtc = createParameter(settings, MEASURES.QTc);
  const otherFormula = settings.qtcFormula === 'bazett' ? 'fridericia' : 'bazett';
  const getLabels = (formula: QtcFormula): Pick<Parameter, 'label' | 'shortLabel'> => ({
    label: t('report.parameters.qtc', { formula: t(`measures.formulas.${formula}`) }),
    shortLabel: t(`report.parameters.short.${formula}`),
  });
  return [
    { ...qtc, ...getLabels(settings.qtcFormula), isPrimary: true },
    {
      ...qtc,
      ...getLabels(otherFormula),
      threshold: null,
      getValue: (values) => computeRoundedQtcMs(values, otherFormula),
      getRangeSide: () => null,
    },
  ];
}

export function listParameters(settings: RenderSettings): Parameter[] {
  return Object.values(MEASURES).flatMap((measure) =>
    measure.key === 'QTc' ? createQtcParameters(settings) : createParameter(settings, measure),
  );
}

/** Heart rate and HRV come from the R peaks, so no edit of the markers changes them. */
export function dependsOnMarkers({ key }: Parameter): boolean {
  return key !== 'HR' && key !== 'SDNN' && key !== 'RMSSD';
}
