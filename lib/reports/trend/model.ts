import { range } from 'd3-array';
import { isSameYear } from 'date-fns/isSameYear';

import { hasWeeklyLine, isDensePeriod } from '@/lib/charts/trendChart';
import type { DateStyle } from '@/lib/i18n/formatters';
import { type NumberedNote, numberNotes } from '@/lib/trends/notes';
import { type Reading, sortOldestFirst } from '@/lib/trends/readings';
import { type MeasureStatistics, summarizeReadings } from '@/lib/trends/statistics';
import { getTrendTimeRange } from '@/lib/trends/timeRange';
import type { RecordingFilters, RecordingSummary, TimeRange } from '@/types/recording';

import { measureTextPt } from '../layout/text';
import { listParameters, type Parameter } from '../parts/parameters';
import type { RenderSettings, TrendSelection } from '../types';

/** The same on A4 and Letter, so that both break their lines alike. */
export const CONTENT_WIDTH_PT = 525;

export type Series = Parameter & MeasureStatistics;

/** What every section of the trend report reads. */
export interface TrendModel extends RenderSettings {
  /** Oldest first. */
  recordings: RecordingSummary[];
  filters: RecordingFilters;
  notes: NumberedNote[];
  series: Series[];
  qtc: Series;
  heartRate: Series;
  /** The days that the recordings cover, which the charts fill. */
  timeRange: TimeRange;
  /** Includes the year unless every recording is from the year of the report. */
  dateStyle: DateStyle;
  /** Returns the width that any date in a style needs in a table cell. */
  measureDatePt: (dateStyle: DateStyle) => number;
  /** False with fewer than two readable recordings, which leave nothing to chart. */
  hasTrend: boolean;
  isDense: boolean;
  hasWeeklyLine: boolean;
}

function createSeries(
  parameter: Parameter,
  recordings: RecordingSummary[],
  filters: RecordingFilters,
): Series {
  const readings: Reading[] = [];
  for (const recording of recordings) {
    const value = parameter.getValue(recording);
    if (value === null) continue;
    readings.push({ recording, value, rangeSide: parameter.getRangeSide(recording.outOfRange) });
  }
  return { ...parameter, ...summarizeReadings(readings, filters) };
}

function createDateMeasurer({ localizer }: RenderSettings): TrendModel['measureDatePt'] {
  // Every month name, a two-digit day and hour, and both halves of the day.
  const sampleDates = range(12).map((month) => new Date(2028, month, 28, month % 2 ? 10 : 22, 58));
  const widthsPt: Partial<Record<DateStyle, number>> = {};
  return (dateStyle) =>
    (widthsPt[dateStyle] ??= Math.max(
      ...sampleDates.map((date) =>
        measureTextPt(localizer.formatDate(date.getTime(), dateStyle), 'cell'),
      ),
    ));
}

export function createTrendModel(selection: TrendSelection, settings: RenderSettings): TrendModel {
  const { filters } = selection;
  const recordings = sortOldestFirst(selection.recordings);
  const series = listParameters(settings).map((parameter) =>
    createSeries(parameter, recordings, filters),
  );
  const [qtc] = series.filter(({ isPrimary }) => isPrimary);
  const [heartRate] = series.filter(({ key }) => key === 'HR');
  const timeRange = getTrendTimeRange(recordings, 'all', settings.createdAt);
  const isCurrentYear = [timeRange.from, timeRange.to].every((time) =>
    isSameYear(time, settings.createdAt),
  );
  const isDense = isDensePeriod(heartRate.readings);
  return {
    ...settings,
    recordings,
    filters,
    notes: numberNotes(recordings),
    series,
    qtc,
    heartRate,
    timeRange,
    dateStyle: isCurrentYear ? 'dayMonth' : 'date',
    measureDatePt: createDateMeasurer(settings),
    hasTrend: heartRate.readings.length > 1,
    isDense,
    hasWeeklyLine: isDense && hasWeeklyLine(timeRange),
  };
}
