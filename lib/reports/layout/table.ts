import { sum } from 'd3-array';

import { createSpacer, getMaxHeightPt, stackBlocks } from './blocks';
import { markup, type Markup, type MarkupValue } from './markup';
import { type Block, type Row, type Section, sumHeightsPt } from './pagination';
import { layoutText, styleText, type Text, type TextStyleName } from './text';

export interface TableColumn {
  heading: string;
  unit?: string;
  isNumeric?: boolean;
  widthPt: number;
}

interface TableOptions {
  title: Text;
  columns: TableColumn[];
  rows: Row[];
  footnote?: Text;
}

/** The padding of a cell, both sides together. */
export const CELL_PADDING_PT = 4.5;
/** The vertical padding and the border of a row. */
export const ROW_PADDING_PT = 2.25;
export const ROW_HEIGHT_PT = 15;

const HEAD_PADDING_PT = 7.5;
const FOOTNOTE_GAP_PT = 3;
/** A table starts on a new page rather than leave less than this on the previous one. */
const MIN_START_HEIGHT_PT = 5 * ROW_HEIGHT_PT;

export function layoutCell(text: Text, styleName: TextStyleName, columnWidthPt: number): Block {
  return layoutText(text, styleName, columnWidthPt - CELL_PADDING_PT);
}

export function renderNumericCell(content: MarkupValue, className = ''): Markup {
  return markup`<td class="numeric ${className}">${content}</td>`;
}

function layoutTableHead(columns: TableColumn[]): Block {
  const headings = columns.map(({ heading, unit = '', widthPt }) =>
    stackBlocks([
      layoutCell(heading, 'column', widthPt),
      layoutCell(styleText(unit, 'regular'), 'column', widthPt),
    ]),
  );
  const cells = columns.map(
    ({ widthPt, isNumeric }, index) => markup`
      <th class="${isNumeric ? 'right' : ''}" style="width:${widthPt}pt">
        ${headings[index].render()}
      </th>`,
  );
  return {
    heightPt: getMaxHeightPt(headings) + HEAD_PADDING_PT,
    render: () => markup`<thead><tr>${cells}</tr></thead>`,
  };
}

/** Returns a table whose title, head and footnote repeat on each of its pages. */
export function createTableSection({ title, columns, rows, footnote = '' }: TableOptions): Section {
  const widthPt = sum(columns, (column) => column.widthPt);
  const heading = layoutText(title, 'heading', widthPt);
  const head = layoutTableHead(columns);
  const footnoteText = layoutText(footnote, 'caption', widthPt);
  const foot = stackBlocks(
    footnoteText.heightPt > 0 ? [createSpacer(FOOTNOTE_GAP_PT), footnoteText] : [],
  );
  return {
    rows,
    frameHeightPt: sumHeightsPt([heading, head, foot]),
    renderFrame: (pageRows) => markup`
      ${heading.render()}<table>${head.render()}<tbody>${pageRows}</tbody></table>${foot.render()}`,
    minStartHeightPt: Math.min(MIN_START_HEIGHT_PT, sumHeightsPt(rows)),
  };
}
