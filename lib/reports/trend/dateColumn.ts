import { measureDatePt, type TrendModel } from './model';
import { markup, type Markup } from '../layout/markup';
import { CELL_PADDING_PT, type TableColumn } from '../layout/table';
import { measureTextPt } from '../layout/text';

export function createDateColumn(model: TrendModel): TableColumn {
  const textWidthPt =
    measureDatePt(model, model.dateStyle, 'cell') +
    measureTextPt(' ', 'cell') +
    measureDatePt(model, 'time', 'cell');
  return {
    heading: model.localizer.t('report.columns.date'),
    widthPt: textWidthPt + 2 * CELL_PADDING_PT,
  };
}

export function renderDateCell(
  { localizer: { formatDate }, dateStyle }: TrendModel,
  timestamp: number,
): Markup {
  const [date, time] = [formatDate(timestamp, dateStyle), formatDate(timestamp, 'time')];
  return markup`<td><p class="date">${date} <span class="muted">${time}</span></p></td>`;
}
