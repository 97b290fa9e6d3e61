import { markup, type Markup } from '../layout/markup';
import type { Row } from '../layout/pagination';
import { TEXT_STYLES } from '../layout/text';
import { wrapText } from '../layout/textMetrics';

interface NoteRowOptions {
  widthPt: number;
  paddingPt: number;
  /** Wraps the text of the note, or of the part of it that is on one page. */
  renderPart: (text: Markup) => Markup;
}

/** The fewest lines that a page break leaves on either side. */
const MIN_PART_LINE_COUNT = 2;

/** Keeps line breaks and paragraphs, but not runs of empty lines, which could fill a page. */
function normalizeWhiteSpace(notes: string): string {
  return notes
    .split(/\r\n|[\n\r\v\f\u0085\u2028\u2029]/)
    .map((line) => line.replace(/\t/g, ' ').trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

function createPart(lines: string[], options: NoteRowOptions): Row {
  const { lineHeightPt } = TEXT_STYLES.compact;
  return {
    heightPt: lines.length * lineHeightPt + options.paddingPt,
    render: () =>
      options.renderPart(markup`<p class="compact note" dir="auto">${lines.join('').trim()}</p>`),
    split: (availablePt) => {
      const fittingCount = Math.floor((availablePt - options.paddingPt) / lineHeightPt);
      const lineCount = Math.min(fittingCount, lines.length - MIN_PART_LINE_COUNT);
      if (lineCount < MIN_PART_LINE_COUNT) return null;
      return [
        createPart(lines.slice(0, lineCount), options),
        createPart(lines.slice(lineCount), options),
      ];
    },
  };
}

/** Returns a note in full, as a row that can continue on the next page. */
export function createNoteRow(notes: string, options: NoteRowOptions): Row {
  const lines = wrapText(normalizeWhiteSpace(notes), TEXT_STYLES.compact, options.widthPt);
  return createPart(lines, options);
}
