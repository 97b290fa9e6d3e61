import { allocateWidthsPt, arrangeColumns, createSpacer, stackBlocks } from '../layout/blocks';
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
const OWN_ROW_WIDTH_RATIO = 0.5;

function measureFactPt({ label, value }: Fact): number {
  return Math.max(measureTextPt(label, 'caption'), measureTextPt(value, 'label'));
}

function layoutFactRow(facts: Fact[], widthPt: number): Block {
  const naturalWidthsPt = facts.map(measureFactPt);
  const allocatedWidthsPt = allocateWidthsPt(
    naturalWidthsPt,
    widthPt - (facts.length - 1) * COLUMN_GAP_PT,
  );
  return arrangeColumns(
    facts.map(({ label, value }, index) => {
      const columnWidthPt = Math.min(allocatedWidthsPt[index], naturalWidthsPt[index]);
      const lines = [
        layoutText(label, 'caption', columnWidthPt),
        layoutText(value, 'label', columnWidthPt),
      ];
      return { widthPt: columnWidthPt, block: stackBlocks(lines) };
    }),
  );
}

/** Returns a tinted strip of labelled values. A very long first value gets a row of its own. */
export function layoutFacts(facts: Fact[], widthPt: number): Block {
  const rowWidthPt = widthPt - 2 * PADDING_X_PT;
  const [first, ...others] = facts;
  const content =
    measureFactPt(first) > rowWidthPt * OWN_ROW_WIDTH_RATIO
      ? stackBlocks([
          layoutFactRow([first], rowWidthPt),
          createSpacer(3),
          layoutFactRow(others, rowWidthPt),
        ])
      : layoutFactRow(facts, rowWidthPt);
  return {
    heightPt: content.heightPt + 2 * PADDING_Y_PT,
    render: () => markup`
      <div class="facts" style="padding:${PADDING_Y_PT}pt ${PADDING_X_PT}pt">
        ${content.render()}
      </div>`,
  };
}
