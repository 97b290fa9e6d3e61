import { max, sum } from 'd3-array';

import { createDateColumn, type DateColumn } from './dateColumn';
import { CONTENT_WIDTH_PT, type Series, type TrendModel } from './model';
import type { TextColumnName, TextGetters } from './recordingTexts';
import { allocateWidthsPt } from '../layout/blocks';
import { CELL_PADDING_PT, type TableColumn } from '../layout/table';
import { measureTextPt } from '../layout/text';
import { formatFlaggedValue } from '../parts/phrases';

interface RecordingColumns extends Record<TextColumnName, TableColumn> {
  date: DateColumn;
  values: TableColumn[];
}

/** Separates the right-aligned values from the text after them. */
export const GUTTER_COLUMN: TableColumn = { heading: '', widthPt: CELL_PADDING_PT };

const TEXT_COLUMN_NAMES: TextColumnName[] = ['source', 'watchLabel', 'remarks'];
const MAX_VALUE_HEADING_WIDTH_PT = 32;
/** When the text columns would get less than this, the time moves under the date. */
const MIN_TEXT_COLUMNS_WIDTH_PT = 150;

function measureValueColumnPt({ localizer }: TrendModel, series: Series): number {
  const { highest, aboveCount, belowCount, shortLabel, unit } = series;
  const widestValue = formatFlaggedValue(
    localizer,
    highest?.value ?? null,
    aboveCount + belowCount > 0 ? 'above' : null,
  );
  const headingPt = Math.max(measureTextPt(shortLabel, 'column'), measureTextPt(unit, 'column'));
  return (
    Math.max(
      measureTextPt(widestValue, 'compact'),
      Math.min(headingPt, MAX_VALUE_HEADING_WIDTH_PT),
    ) + CELL_PADDING_PT
  );
}

/** Values never wrap. The text columns share the width that they and the date leave. */
export function createRecordingColumns(
  model: TrendModel,
  textGetters: TextGetters,
): RecordingColumns {
  const headings = TEXT_COLUMN_NAMES.map((name) => model.localizer.t(`report.columns.${name}`));
  const textWidthsPt = TEXT_COLUMN_NAMES.map((name, index) => {
    const texts = new Set(model.recordings.map(textGetters[name]));
    // Measured one size up, which covers the labels that are printed in bold.
    const cellWidthPt = max(texts, (text) => measureTextPt(text, 'compact')) ?? 0;
    return Math.max(cellWidthPt, measureTextPt(headings[index], 'column')) + CELL_PADDING_PT;
  });
  const valueWidthsPt = model.series.map((series) => measureValueColumnPt(model, series));
  const getTextSpacePt = (date: DateColumn): number =>
    CONTENT_WIDTH_PT - GUTTER_COLUMN.widthPt - sum(valueWidthsPt) - date.widthPt;
  const wideDate = createDateColumn(model);
  const needsTwoLineDate =
    getTextSpacePt(wideDate) < Math.min(MIN_TEXT_COLUMNS_WIDTH_PT, sum(textWidthsPt));
  const date = needsTwoLineDate ? createDateColumn(model, 2) : wideDate;

  const sparePt = Math.max(0, getTextSpacePt(date) - sum(textWidthsPt));
  const extraPt = sparePt / (valueWidthsPt.length + textWidthsPt.length);
  const values = model.series.map(({ shortLabel: heading, unit }, index) => ({
    heading,
    unit,
    isNumeric: true,
    widthPt: valueWidthsPt[index] + extraPt,
  }));
  const [source, watchLabel, remarks] = allocateWidthsPt(
    textWidthsPt,
    getTextSpacePt(date) - extraPt * values.length,
  ).map((widthPt, index) => ({ heading: headings[index], widthPt }));
  return { date, source, values, watchLabel, remarks };
}
