import { sum } from 'd3-array';

import { MISSING_VALUE } from '@/lib/i18n/formatters';
import type { RecordingSummary } from '@/types/recording';

import { renderDateCell } from './dateColumn';
import { indexMissingReasons, type MissingReasonIndex } from './missingReasons';
import type { Series, TrendModel } from './model';
import { createRecordingColumns, GUTTER_COLUMN } from './recordingColumns';
import { type ByRecording, createTextGetters, memoizeByKey } from './recordingTexts';
import { markup, type Markup } from '../layout/markup';
import type { Block, Row, Section } from '../layout/pagination';
import {
  createTableSection,
  layoutCell,
  renderNumericCell,
  ROW_HEIGHT_PT,
  ROW_PADDING_PT,
} from '../layout/table';
import { formatHeading, joinPhrases, type Text } from '../layout/text';
import { formatFlaggedValue } from '../parts/phrases';

function createValueCellRenderer(
  { localizer }: TrendModel,
  series: Series,
  { getLetter }: MissingReasonIndex,
): ByRecording<Markup> {
  const renderValue = memoizeByKey(series.getValue, (recording) => {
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
  const { date, source, values, watchLabel, remarks } = createRecordingColumns(model, textGetters);
  const missingReasons = indexMissingReasons(model);
  const valueRenderers = model.series.map((series) =>
    createValueCellRenderer(model, series, missingReasons),
  );
  const createCellLayout = (getText: ByRecording<Text>, widthPt: number): ByRecording<Block> =>
    memoizeByKey(getText, (recording) => layoutCell(getText(recording), 'cell', widthPt));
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
    const textHeightPt = Math.max(
      date.textHeightPt,
      unreadable?.heightPt ?? 0,
      ...texts.map((text) => text.heightPt),
    );
    const heightPt = Math.max(ROW_HEIGHT_PT, textHeightPt + 2 * ROW_PADDING_PT);
    const renderRow = (): Markup => {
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
    return { heightPt, render: renderRow };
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
