import { max, sort, sum } from 'd3-array';

import { markup } from './markup';
import { type Block, sumHeightsPt } from './pagination';

export interface Column {
  widthPt: number;
  block: Block;
}

/** `heightPt` should be a multiple of 0.75, which is one CSS pixel, so that no engine rounds it. */
export function createSpacer(heightPt: number): Block {
  return { heightPt, render: () => markup`<div style="height:${heightPt}pt"></div>` };
}

export function getMaxHeightPt(blocks: Block[]): number {
  return max(blocks, ({ heightPt }) => heightPt) ?? 0;
}

export function stackBlocks(blocks: Block[]): Block {
  return {
    heightPt: sumHeightsPt(blocks),
    render: () => markup`${blocks.map((block) => block.render())}`,
  };
}

/** Sets `columns` side by side in reading order, with the spare width between them. */
export function arrangeColumns(columns: Column[], alignment: 'top' | 'bottom' = 'top'): Block {
  return {
    heightPt: getMaxHeightPt(columns.map(({ block }) => block)),
    render: () => {
      const cells = columns.map(
        ({ widthPt, block }) => markup`<div style="width:${widthPt}pt">${block.render()}</div>`,
      );
      return markup`<div class="columns ${alignment}">${cells}</div>`;
    },
  };
}

/** Fills `totalPt`. Spare width is shared equally, and a shortage narrows only the widest. */
export function allocateWidthsPt(naturalWidthsPt: number[], totalPt: number): number[] {
  const sparePt = totalPt - sum(naturalWidthsPt);
  if (sparePt >= 0) {
    return naturalWidthsPt.map((widthPt) => widthPt + sparePt / naturalWidthsPt.length);
  }
  let remainingPt = totalPt;
  let remainingCount = naturalWidthsPt.length;
  for (const widthPt of sort(naturalWidthsPt)) {
    if (widthPt > remainingPt / remainingCount) break;
    remainingPt -= widthPt;
    remainingCount--;
  }
  return naturalWidthsPt.map((widthPt) => Math.min(widthPt, remainingPt / remainingCount));
}
