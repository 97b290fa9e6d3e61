import { max, sum } from 'd3-array';

import { MISSING_VALUE } from '@/lib/i18n/formatters';
import { getMissingValueReason, getWatchLabel } from '@/lib/measures/labels';
import type { RecordingSummary } from '@/types/recording';

import { createDateColumn, renderDateCell } from './dateColumn';
import { indexMissingReasons, type MissingReasonIndex } from './missingReasons';
import { CONTENT_WIDTH_PT, type Series, type TrendModel } from './model';
import { allocateWidthsPt } from '../layout/blocks';
import { markup, type Markup } from '../layout/markup';
import type { Block, Row, Section } from '../layout/pagination';
import {
  CELL_PADDING_PT,
  createTableSection,
  layoutCell,
  renderNumericCell,
  ROW_HEIGHT_PT,
  ROW_PADDING_PT,
  type TableColumn,
} from '../layout/table';
import { formatHeading, joinPhrases, measureTextPt, PHRASE_SEPARATOR } from '../layout/text';
import { formatFlaggedValue, formatList } from '../parts/phrases';

type ByRecording<Result> = (recording: RecordingSummary) => Result;

type TextName = 'source' | 'watchLabel' | 'remarks';

const MAX_VALUE_HEADING_WIDTH_PT = 32;
/** Separates the right-aligned values from the text after them. */
const GUTTER_COLUMN: TableColumn = { heading: '', widthPt: CELL_PADDING_PT };

/** Rows repeat few distinct cells, and translating, formatting and measuring them is slow. */
function memoize<Result>(
  getKey: ByRecording<unknown>,
  compute: ByRecording<Result>,
): ByRecording<Result> {
  const results = new Map<unknown, Result>();
  return (recording) => {
    const key = getKey(recording);
    if (!results.has(key)) results.set(key, compute(recording));
    return results.get(key) as Result;
  };
}

function createTextGetters({
  localizer,
  notes,
}: TrendModel): Record<TextName | 'unreadable', ByRecording<string>> {
  const { t, formatNumber } = localizer;
  const noteNumbers = new Map(notes.map(({ number, recording }) => [recording.id, number]));

  function writeRemarks({ id, quality, edited }: RecordingSummary): string {
    const noteNumber = noteNumbers.get(id);
    return formatList(localizer, [
      ...(quality === 'noisy' ? [t('measures.quality.noisy')] : []),
      ...(edited ? [t('measures.edited')] : []),
      ...(noteNumber ? [t('report.recordings.note', { number: formatNumber(noteNumber) })] : []),
    ]);
  }

  function describeUnreadable(recording: RecordingSummary): string {
    return (
      t('measures.quality.unreadable') +
      PHRASE_SEPARATOR +
      getMissingValueReason(t, recording, 'HR')
    );
  }

  return {
    source: memoize(
      ({ source }) => source,
      ({ source }) => t(`report.recordings.sources.${source}`),
    ),
    watchLabel: memoize(
      ({ deviceClassification }) => deviceClassification,
      ({ deviceClassification }) => getWatchLabel(t, deviceClassification ?? ''),
    ),
    remarks: memoize(
      ({ id, quality, edited }) => `${quality} ${edited} ${noteNumbers.get(id)}`,
      writeRemarks,
    ),
    unreadable: memoize(({ unreadableReason }) => unreadableReason, describeUnreadable),
  };
}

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

/** Dates and values never wrap. The text columns share the width that they leave. */
function createColumns(
  model: TrendModel,
  textGetters: Record<TextName, ByRecording<string>>,
): Record<TextName | 'date', TableColumn> & { values: TableColumn[] } {
  const date = createDateColumn(model);
  const names: TextName[] = ['source', 'watchLabel', 'remarks'];
  const headings = names.map((name) => model.localizer.t(`report.columns.${name}`));
  const textWidthsPt = names.map((name, index) => {
    const cellWidthPt = max(new Set(model.recordings.map(textGetters[name])), (text) =>
      measureTextPt(text, 'cell'),
    );
    return Math.max(cellWidthPt ?? 0, measureTextPt(headings[index], 'column')) + CELL_PADDING_PT;
  });
  const valueWidthsPt = model.series.map((series) => measureValueColumnPt(model, series));
  const availablePt = CONTENT_WIDTH_PT - date.widthPt - GUTTER_COLUMN.widthPt;
  const naturalWidthsPt = [...valueWidthsPt, ...textWidthsPt];
  const extraPt = Math.max(0, availablePt - sum(naturalWidthsPt)) / naturalWidthsPt.length;
  const values = model.series.map(({ shortLabel: heading, unit }, index) => ({
    heading,
    unit,
    isNumeric: true,
    widthPt: valueWidthsPt[index] + extraPt,
  }));
  const [source, watchLabel, remarks] = allocateWidthsPt(
    textWidthsPt,
    availablePt - sum(values, ({ widthPt }) => widthPt),
  ).map((widthPt, index) => ({ heading: headings[index], widthPt }));
  return { date, source, values, watchLabel, remarks };
}

function createValueCellRenderer(
  { localizer }: TrendModel,
  series: Series,
  { getLetter }: MissingReasonIndex,
): ByRecording<Markup> {
  const renderValue = memoize(series.getValue, (recording) => {
    const rangeSide = series.getRangeSide(recording.outOfRange);
    const emphasis = series.isPrimary ? 'strong' : '';
    const text = formatFlaggedValue(localizer, series.getValue(recording), rangeSide);
    return renderNumericCell(text, rangeSide ? 'flagged' : emphasis);
  });
  return (recording) =>
    series.getValue(recording) === null
      ? renderNumericCell(markup`${MISSING_VALUE}<sup>${getLetter(recording, series.key)}</sup>`)
      : renderValue(recording);
}

export function createRecordingsTable(model: TrendModel): Section {
  const { t } = model.localizer;
  const textGetters = createTextGetters(model);
  const { date, source, values, watchLabel, remarks } = createColumns(model, textGetters);
  const missingReasons = indexMissingReasons(model);
  const valueRenderers = model.series.map((series) =>
    createValueCellRenderer(model, series, missingReasons),
  );
  const createCellLayout = (getText: ByRecording<string>, widthPt: number): ByRecording<Block> =>
    memoize(getText, (recording) => layoutCell(getText(recording), 'cell', widthPt));
  const layoutSource = createCellLayout(textGetters.source, source.widthPt);
  const layoutWatchLabel = createCellLayout(textGetters.watchLabel, watchLabel.widthPt);
  const layoutRemarks = createCellLayout(textGetters.remarks, remarks.widthPt);
  const layoutUnreadable = createCellLayout(
    textGetters.unreadable,
    sum(values, ({ widthPt }) => widthPt),
  );

  function createRow(recording: RecordingSummary): Row {
    const texts = [layoutSource(recording), layoutWatchLabel(recording), layoutRemarks(recording)];
    const unreadable = recording.quality === 'unreadable' ? layoutUnreadable(recording) : null;
    const textHeightPt = Math.max(unreadable?.heightPt ?? 0, ...texts.map((text) => text.heightPt));
    const heightPt = Math.max(ROW_HEIGHT_PT, textHeightPt + 2 * ROW_PADDING_PT);
    const render = (): Markup => {
      const [sourceCell, ...lastCells] = texts.map(
        (text) => markup`<td class="muted">${text.render()}</td>`,
      );
      const valueCells = unreadable
        ? markup`<td class="muted center" colspan="${values.length}">${unreadable.render()}</td>`
        : valueRenderers.map((renderValue) => renderValue(recording));
      const rowClass = recording.outOfRange.length > 0 && 'flagged-row';
      return markup`
        <tr class="${rowClass}" style="height:${heightPt}pt">
          ${renderDateCell(model, recording.startedAt)}${sourceCell}${valueCells}
          <td></td>${lastCells}
        </tr>`;
    };
    return { heightPt, render };
  }

  const hasFlags = model.recordings.some(({ outOfRange }) => outOfRange.length > 0);
  return createTableSection({
    title: formatHeading(t('report.recordings.title'), t('report.recordings.remark')),
    columns: [date, source, ...values, GUTTER_COLUMN, watchLabel, remarks],
    rows: model.recordings.map(createRow).reverse(),
    footnote: joinPhrases([
      t('report.recordings.formulas'),
      hasFlags && t('report.recordings.arrows'),
      ...missingReasons.footnotes,
    ]),
  });
}
