import { allocateWidthsPt, arrangeColumns, stackBlocks } from '../layout/blocks';
import { markup } from '../layout/markup';
import type { Block } from '../layout/pagination';
import { layoutText, measureTextPt, type Text } from '../layout/text';

export interface Fact {
  label: string;
  value: Text;
}

const PADDING_X_PT = 10.5;
const PADDING_Y_PT = 6.75;
const COLUMN_GAP_PT = 12;

/** Returns a tinted strip of labelled values. */
export function layoutFacts(facts: Fact[], widthPt: number): Block {
  const naturalWidthsPt = facts.map(({ label, value }) =>
    Math.max(measureTextPt(label, 'caption'), measureTextPt(value, 'label')),
  );
  const availablePt = widthPt - 2 * PADDING_X_PT - (facts.length - 1) * COLUMN_GAP_PT;
  const allocatedWidthsPt = allocateWidthsPt(naturalWidthsPt, availablePt);
  const columns = arrangeColumns(
    facts.map(({ label, value }, index) => {
      const columnWidthPt = Math.min(allocatedWidthsPt[index], naturalWidthsPt[index] + 1);
      const lines = [
        layoutText(label, 'caption', columnWidthPt),
        layoutText(value, 'label', columnWidthPt),
      ];
      return { widthPt: columnWidthPt, block: stackBlocks(lines) };
    }),
  );
  return {
    heightPt: columns.heightPt + 2 * PADDING_Y_PT,
    render: () => markup`
      <div class="facts" style="padding:${PADDING_Y_PT}pt ${PADDING_X_PT}pt">
        ${columns.render()}
      </div>`,
  };
}
