import type { TrendPoint } from '@/lib/charts/trendPoints';
import { formatDateAndTime, formatDateRange } from '@/lib/i18n/datePhrases';
import type { Localizer } from '@/lib/i18n/localizer';
import { formatMeasureValue, getMeasureLabel } from '@/lib/measures/labels';
import { MEASURES } from '@/lib/measures/measures';
import { RANGE_SIDES } from '@/lib/measures/thresholds';
import type { MeasureStatistics } from '@/lib/trends/statistics';
import type { RangeSide } from '@/types/measures';

import type { MeasureTrend } from './measureTrend';

/** Returns text such as "2 of 27 above" for each side of the range that has readings. */
export function listRangeCounts(
  { t, formatNumber }: Localizer,
  { readings, aboveCount, belowCount }: MeasureStatistics,
): { side: RangeSide; text: string }[] {
  const counts = { above: aboveCount, below: belowCount };
  return RANGE_SIDES.filter((side) => counts[side] > 0).map((side) => ({
    side,
    text: t(`trends.rangeCounts.${side}`, {
      number: formatNumber(counts[side]),
      total: formatNumber(readings.length),
    }),
  }));
}

export function formatPointTime(localizer: Localizer, { timestamp, reading }: TrendPoint): string {
  return reading
    ? formatDateAndTime(localizer, timestamp)
    : localizer.formatDate(timestamp, 'weekdayDate');
}

export function listPointRemarks({ t }: Localizer, { reading }: TrendPoint): string[] {
  if (!reading) return [t('trends.symbols.dailyMedian.name')];
  return [
    ...(reading.recording.quality === 'noisy' ? [t('measures.quality.noisy')] : []),
    ...(reading.recording.edited ? [t('measures.edited')] : []),
  ];
}

/** Returns what a screen reader says for one point. */
export function describePoint(
  localizer: Localizer,
  trend: MeasureTrend,
  point: TrendPoint,
): string {
  const { t } = localizer;
  const side = point.reading?.rangeSide;
  return [
    formatMeasureValue(localizer, point.value, trend.measureKey),
    ...(side ? [t(`measures.rangeSides.${side}`)] : []),
    ...listPointRemarks(localizer, point),
    formatPointTime(localizer, point),
  ].join(', ');
}

/** Returns what a screen reader says instead of the drawing. */
export function describeChart(localizer: Localizer, trend: MeasureTrend): string {
  const { t, formatNumber } = localizer;
  return t('trends.chartSummary', {
    measure: getMeasureLabel(t, trend.measureKey, trend.qtcFormula),
    period: formatDateRange(localizer, trend.timeRange),
    number: formatNumber(trend.readings.length),
    lowest: formatNumber(trend.lowest?.value ?? null),
    highest: formatNumber(trend.highest?.value ?? null),
    latest: formatNumber(trend.latest?.value ?? null),
    unit: t(MEASURES[trend.measureKey].unitKey),
  });
}
