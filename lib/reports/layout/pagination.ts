import { sum } from 'd3-array';

import { markup, type Markup } from './markup';

/** Content with a known upper bound on its height. Counting pages never calls `render`. */
export interface Block {
  heightPt: number;
  render: () => Markup;
}

export interface Row extends Block {
  /** Returns a first part that fits in `availablePt` and the rest, or `null` to stay whole. */
  split?: (availablePt: number) => [Row, Row] | null;
}

/** Rows that may continue over pages, inside a frame (heading, table head) that repeats. */
export interface Section {
  rows: Row[];
  frameHeightPt: number;
  renderFrame: (rows: Markup[]) => Markup;
  /** The section starts a new page unless this much height is left for its rows. */
  minStartHeightPt: number;
}

export const SECTION_GAP_PT = 10.5;

export function createBlockSection(block: Block): Section {
  return {
    rows: [block],
    frameHeightPt: 0,
    renderFrame: (rows) => markup`${rows}`,
    minStartHeightPt: block.heightPt,
  };
}

export function sumHeightsPt(blocks: readonly Block[]): number {
  return sum(blocks, ({ heightPt }) => heightPt);
}

/** Moves `section` whole to the next page rather than split it, if one page can hold it. */
export function keepOnOnePage(section: Section, pageHeightPt: number): Section {
  const rowsHeightPt = sumHeightsPt(section.rows);
  const fitsOnePage = section.frameHeightPt + rowsHeightPt <= pageHeightPt;
  return fitsOnePage ? { ...section, minStartHeightPt: rowsHeightPt } : section;
}

function canStartIn(row: Row, availablePt: number): boolean {
  return row.heightPt <= availablePt || Boolean(row.split?.(availablePt));
}

/** Removes from `pendingRows`, a stack, the rows that fit in `availablePt`; at least one. */
function takeRows(pendingRows: Row[], availablePt: number): Row[] {
  const rows: Row[] = [];
  let remainingPt = availablePt;
  for (let row = pendingRows.pop(); row; row = pendingRows.pop()) {
    if (row.heightPt > remainingPt) {
      const parts = row.split?.(remainingPt);
      if (parts) {
        pendingRows.push(parts[1]);
        return [...rows, parts[0]];
      }
      if (rows.length > 0) {
        pendingRows.push(row);
        return rows;
      }
    }
    rows.push(row);
    remainingPt -= row.heightPt;
  }
  return rows;
}

/**
 * Returns the blocks of each page. WebKit neither repeats table heads nor keeps rows whole, so
 * page breaks are not left to the print engine.
 */
export function paginateSections(
  sections: Section[],
  pageHeightPt: number,
  firstPageHeightPt = pageHeightPt,
): Block[][] {
  const pages: Block[][] = [];
  let remainingPt = -Infinity;
  for (const { rows, frameHeightPt, renderFrame, minStartHeightPt } of sections) {
    if (rows.length === 0) continue;
    const pendingRows = [...rows].reverse();
    const availablePt = remainingPt - frameHeightPt;
    let needsNewPage = availablePt < minStartHeightPt || !canStartIn(rows[0], availablePt);
    while (pendingRows.length > 0) {
      if (needsNewPage) {
        remainingPt = pages.length === 0 ? firstPageHeightPt : pageHeightPt;
        pages.push([]);
      }
      const pageRows = takeRows(pendingRows, remainingPt - frameHeightPt);
      const heightPt = frameHeightPt + sumHeightsPt(pageRows);
      pages[pages.length - 1].push({
        heightPt,
        render: () => renderFrame(pageRows.map((row) => row.render())),
      });
      remainingPt -= heightPt + SECTION_GAP_PT;
      needsNewPage = true;
    }
  }
  return pages;
}
