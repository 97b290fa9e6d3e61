import type { TrendModel } from './model';
import { markup, type Markup } from '../layout/markup';
import { CELL_PADDING_PT, type TableColumn } from '../layout/table';
import { measureTextPt, TEXT_STYLES } from '../layout/text';

export interface DateColumn extends TableColumn {
  textHeightPt: number;
}

/** Returns a column for the date and the time, side by side or on two lines. */
export function createDateColumn(model: TrendModel, lineCount: 1 | 2 = 1): DateColumn {
  const datePt = model.measureDatePt(model.dateStyle);
  const timePt = model.measureDatePt('time');
  const textWidthPt =
    lineCount === 1 ? datePt + measureTextPt(' ', 'cell') + timePt : Math.max(datePt, timePt);
  return {
    heading: model.localizer.t('report.columns.date'),
    widthPt: textWidthPt + 2 * CELL_PADDING_PT,
    textHeightPt: lineCount * TEXT_STYLES.cell.lineHeightPt,
  };
}

export function renderDateCell(
  { localizer: { formatDate }, dateStyle }: TrendModel,
  timestamp: number,
): Markup {
  const [date, time] = [formatDate(timestamp, dateStyle), formatDate(timestamp, 'time')];
  return markup`<td><p class="date">${date} <span class="muted">${time}</span></p></td>`;
}
