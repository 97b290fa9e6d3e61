import { computeIntervals } from '@/lib/ecg';
import type { Localizer } from '@/lib/i18n/localizer';
import { computeRoundedQtcMs } from '@/lib/measures/measures';
import type { Analysis, MarkerName, Markers, QtcFormula } from '@/types/analysis';

import type { ParameterValues } from './parameters';
import { keepLeftToRight } from './phrases';

/** Returns `values` as they were before the markers were edited. */
export function getAutomaticValues(
  values: ParameterValues,
  automaticMarkers: Markers,
  formula: QtcFormula,
): ParameterValues {
  const automaticValues = { ...values, ...computeIntervals(automaticMarkers) };
  return { ...automaticValues, qtcMs: computeRoundedQtcMs(automaticValues, formula) };
}

/** Returns "+6 ms", "added" or "removed", or `null` for a marker that was left alone. */
export function describeMarkerChange(
  localizer: Localizer,
  { markers, automaticMarkers }: Pick<Analysis, 'markers' | 'automaticMarkers'>,
  markerName: MarkerName,
): string | null {
  const { t, formatChange } = localizer;
  const [editedMs, automaticMs] = [markers[markerName], automaticMarkers[markerName]];
  if (editedMs === automaticMs) return null;
  if (editedMs === null) return t('report.edits.removed');
  if (automaticMs === null) return t('report.edits.added');
  return t('report.edits.moved', {
    change: keepLeftToRight(localizer, formatChange(editedMs - automaticMs)),
  });
}
