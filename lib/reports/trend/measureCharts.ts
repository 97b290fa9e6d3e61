import { range, sort } from 'd3-array';

import type { MeasureKey } from '@/types/measures';

import { layoutChart } from './chart';
import { layoutChartHeading } from './legend';
import { CONTENT_WIDTH_PT, type Series, type TrendModel } from './model';
import { arrangeColumns, type Column, createSpacer, stackBlocks } from '../layout/blocks';
import { markup } from '../layout/markup';
import type { Section } from '../layout/pagination';
import { formatHeading, layoutText } from '../layout/text';

/** In pairs: repolarization, its components, atrial conduction, then HRV. */
const CHART_ORDER: MeasureKey[] = ['QT', 'QTc', 'QRS', 'T', 'P', 'PR', 'SDNN', 'RMSSD'];
const COLUMN_GAP_PT = 24;
const CHART_WIDTH_PT = (CONTENT_WIDTH_PT - COLUMN_GAP_PT) / 2;
const CHART_HEIGHT_PT = 84;

function layoutChartColumn(model: TrendModel, series: Series): Column {
  const { t, formatNumber } = model.localizer;
  const { label, median, unit } = series;
  const remark =
    median === null ? unit : t('report.charts.median', { value: formatNumber(median), unit });
  const block = stackBlocks([
    createSpacer(9),
    layoutText(formatHeading(label, remark), 'label', CHART_WIDTH_PT),
    createSpacer(2.25),
    layoutChart(model, series, {
      widthPt: CHART_WIDTH_PT,
      heightPt: CHART_HEIGHT_PT,
      pointRadiusPt: 1.5,
      hasTimeLabels: true,
      hasNotes: false,
    }),
  ]);
  return { widthPt: CHART_WIDTH_PT, block };
}

/** Returns a chart for each measure that page 1 does not plot. */
export function createMeasureChartsSection(model: TrendModel): Section {
  const series = sort(
    model.series.filter((candidate) => candidate !== model.qtc && candidate !== model.heartRate),
    ({ key }) => CHART_ORDER.indexOf(key),
  );
  const columns = model.hasTrend ? series.map((measure) => layoutChartColumn(model, measure)) : [];
  const title = model.localizer.t('report.charts.title');
  const heading = layoutChartHeading(model, { title, series, hasNotes: false });
  return {
    rows: range(0, columns.length, 2).map((index) =>
      arrangeColumns(columns.slice(index, index + 2), 'bottom'),
    ),
    frameHeightPt: heading.heightPt,
    renderFrame: (rows) => markup`${heading.render()}${rows}`,
    minStartHeightPt: 2 * CHART_HEIGHT_PT,
  };
}
