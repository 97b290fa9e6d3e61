import { groups } from 'd3-array';

import { MARKER_NAMES } from '@/lib/ecg';
import { getMissingValueReason } from '@/lib/measures/labels';
import type { RecordingDetail } from '@/types/recording';

import { joinSentences, type RichText, translateRichText } from '../layout/text';
import { describeMarkerChange, getAutomaticValues } from '../parts/edits';
import { listParameters, type Parameter } from '../parts/parameters';
import { formatList } from '../parts/phrases';
import type { EcgReportItem, RenderSettings } from '../types';
import { getParameterValues } from './measurements';

function describeMissingValues(
  { localizer }: RenderSettings,
  detail: RecordingDetail,
  parameters: Parameter[],
): RichText[] {
  const { t } = localizer;
  const values = getParameterValues(detail);
  const missing = parameters.filter(({ getValue }) => getValue(values) === null);
  return groups(missing, ({ key }) => getMissingValueReason(t, detail.analysis, key)).map(
    ([reason, group]) => {
      const labels = new Set(group.map(({ key }) => t(`measures.labels.${key}`)));
      return translateRichText(t, 'ecgReport.remarks.missing', {
        measures: formatList(localizer, [...labels]),
        reason,
      });
    },
  );
}

function describeEdit(
  { localizer, qtcFormula }: RenderSettings,
  detail: RecordingDetail,
  parameters: Parameter[],
): RichText {
  const { t, formatNumber } = localizer;
  const values = getParameterValues(detail);
  const automaticValues = getAutomaticValues(values, detail.analysis.automaticMarkers, qtcFormula);
  const changes = MARKER_NAMES.flatMap((name) => {
    const change = describeMarkerChange(localizer, detail.analysis, name);
    return change
      ? t('ecgReport.remarks.markerChange', { marker: t(`measures.markers.${name}`), change })
      : [];
  });
  const changedParameters = parameters.filter(
    ({ getValue }) => getValue(values) !== getValue(automaticValues),
  );
  // Moving every marker by the same amount changes no value, and the sentence needs at least one.
  const listedParameters =
    changedParameters.length > 0 ? changedParameters : parameters.filter(({ key }) => key === 'QT');
  const valueTexts = listedParameters.map(({ label: measure, getValue }) => {
    const value = getValue(automaticValues);
    return value === null
      ? t('ecgReport.remarks.noAutomaticValue', { measure })
      : t('ecgReport.remarks.automaticValue', { measure, value: formatNumber(value) });
  });
  return translateRichText(t, 'ecgReport.remarks.edited', {
    changes: formatList(localizer, changes),
    values: formatList(localizer, valueTexts),
  });
}

function describeAnalysis(settings: RenderSettings, detail: RecordingDetail): RichText {
  const { t } = settings.localizer;
  const { analysis } = detail;
  if (analysis.quality === 'unreadable') {
    return translateRichText(t, 'ecgReport.remarks.unreadable', {
      reason: getMissingValueReason(t, analysis, 'HR'),
    });
  }
  const parameters = listParameters(settings);
  const sentences = [
    analysis.quality === 'noisy' && translateRichText(t, 'ecgReport.remarks.noisy'),
    ...describeMissingValues(settings, detail, parameters),
    analysis.edited && describeEdit(settings, detail, parameters),
  ];
  return joinSentences(sentences);
}

/** Returns the remarks on signal quality, missing values, edits and damaged samples. */
export function writeRemarks(settings: RenderSettings, item: EcgReportItem): RichText {
  const damage =
    !item.samplesUv && translateRichText(settings.localizer.t, 'ecgReport.remarks.damaged');
  return joinSentences([describeAnalysis(settings, item), damage]);
}
