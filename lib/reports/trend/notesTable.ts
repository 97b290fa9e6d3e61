import { createDateColumn, renderDateCell } from './dateColumn';
import { CONTENT_WIDTH_PT, type TrendModel } from './model';
import { markup } from '../layout/markup';
import type { Section } from '../layout/pagination';
import { CELL_PADDING_PT, createTableSection } from '../layout/table';
import { formatHeading, measureTextPt } from '../layout/text';
import { createNoteRow } from '../parts/noteRow';

/** The vertical padding and the border of `.note-row`. */
const NOTE_ROW_PADDING_PT = 5.25;

export function createNotesTable(model: TrendModel): Section {
  const { t, formatNumber } = model.localizer;
  const numberWidthPt =
    measureTextPt(formatNumber(model.notes.length), 'label') + 2 * CELL_PADDING_PT;
  const dateColumn = createDateColumn(model);
  const textWidthPt = CONTENT_WIDTH_PT - numberWidthPt - dateColumn.widthPt;
  return createTableSection({
    title: formatHeading(t('report.notes.title'), t('report.notes.remark')),
    columns: [
      { heading: '#', widthPt: numberWidthPt },
      dateColumn,
      { heading: t('report.columns.note'), widthPt: textWidthPt },
    ],
    rows: model.notes.map(({ number, recording }) =>
      createNoteRow(recording.notes, {
        widthPt: textWidthPt - CELL_PADDING_PT,
        paddingPt: NOTE_ROW_PADDING_PT,
        renderPart: (text) => markup`
          <tr class="note-row">
            <td class="strong">${formatNumber(number)}</td>
            ${renderDateCell(model, recording.startedAt)}
            <td>${text}</td>
          </tr>`,
      }),
    ),
  });
}
