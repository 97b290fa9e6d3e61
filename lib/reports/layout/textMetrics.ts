// Pagination runs before a print engine has shaped any text, so widths are estimated from above.

export interface Font {
  fontSizePt: number;
  isBold?: boolean;
}

/** Widths in em, rounded up from Inter and Noto Sans, of characters unlike the rest of their range. */
const CHARACTER_WIDTHS_EM: [number, string][] = [
  [0.29, " \u00a0\u202fijlI.,:;!'·ìíîïıίι"],
  [0.4, 'ftr()[]/'],
  [0.55, 'ksxz–гзткхτεκ'],
  [0.6, 'acehnouvyFJLàáâãäåçèéêëñòóôõöøùúûüавсуьэябеийлнопцч'],
  [0.78, 'ABCDGHKNOQUVXY'],
  [0.9, 'mw↑↓…жшщюњψω'],
  [1.03, 'MW@%—ÆæŒœΜΦΨМФЫЖШЩЮДЪљ'],
  [0.78, 'мыфφ'],
  [0.42, 'اآأإויןזנเใะโไािीॉोौ'],
  [0.55, 'بتثنيىئل'],
  [1.05, 'سشصضطظฌญฒณआऑओऔख'],
];

/** The last code point of each range, and its width in em. Scripts Inter lacks use a system font. */
const RANGE_WIDTHS_EM: [number, number][] = [
  [0x007f, 0.65], // ASCII
  [0x02ff, 0.78], // Accented Latin
  [0x03ab, 0.78], // Greek capitals
  [0x03ff, 0.68], // Greek
  [0x042f, 0.78], // Cyrillic capitals
  [0x058f, 0.65], // Cyrillic
  [0x08ff, 0.68], // Hebrew and Arabic
  [0x097f, 0.76], // Devanagari
  [0x0dff, 1.1], // Other Indic scripts
  [0x0e7f, 0.7], // Thai
  [0x1dff, 1.1],
  [0x1fff, 0.78], // Vietnamese and polytonic Greek
  [0x205f, 0.6], // Punctuation
  [0x206f, 0], // Directional isolates
  [0x2bff, 1.4], // Symbols, many of which print as emoji
  [0xffff, 1.03], // CJK
];

/** The Latin, Hebrew, Arabic, Devanagari and Thai marks that sit above or below a letter. */
const NONSPACING_MARK =
  /[\u0300-\u036f\u05b0-\u05bd\u064b-\u0652\u0901\u0902\u093c\u0941-\u0948\u094d\u0e31\u0e34-\u0e3a\u0e47-\u0e4e]/;
const EMOJI_WIDTH_EM = 1.4;
const BOLD_WIDTH_RATIO = 1.06;
/** Absorbs rounding when text is laid out in exactly its estimated width. */
const TOLERANCE_PT = 0.01;

const widthsEm = new Map(
  CHARACTER_WIDTHS_EM.flatMap(([widthEm, characters]) =>
    [...characters].map((character) => [character, widthEm] as const),
  ),
);

function getCharacterWidthEm(character: string): number {
  let widthEm = widthsEm.get(character);
  if (widthEm === undefined) {
    const codePoint = character.codePointAt(0) as number;
    const rangeWidthEm = RANGE_WIDTHS_EM.find(([last]) => codePoint <= last)?.[1];
    widthEm = NONSPACING_MARK.test(character) ? 0 : (rangeWidthEm ?? EMOJI_WIDTH_EM);
    widthsEm.set(character, widthEm);
  }
  return widthEm;
}

export function estimateWidthPt(text: string, { fontSizePt, isBold }: Font): number {
  let widthEm = 0;
  for (const character of text) widthEm += getCharacterWidthEm(character);
  return widthEm * fontSizePt * (isBold ? BOLD_WIDTH_RATIO : 1);
}

/**
 * Breaks `text` as `white-space: pre-wrap; overflow-wrap: break-word` would if it could break only
 * at spaces. The lines keep their trailing white space, so joining them restores `text`.
 */
export function wrapText(text: string, font: Font, maxWidthPt: number): string[] {
  const lines = [''];
  let lineWidthPt = 0;

  function appendPiece(piece: string): void {
    const line = lines[lines.length - 1];
    const visibleWidthPt = estimateWidthPt(piece.replace(/[ \n]+$/, ''), font);
    const isFull = visibleWidthPt > 0 && lineWidthPt + visibleWidthPt > maxWidthPt + TOLERANCE_PT;
    if (line.endsWith('\n') || (isFull && line !== '')) {
      lines.push('');
      lineWidthPt = 0;
    }
    if (visibleWidthPt > maxWidthPt + TOLERANCE_PT && [...piece].length > 1) {
      [...piece].forEach(appendPiece);
      return;
    }
    lines[lines.length - 1] += piece;
    lineWidthPt += estimateWidthPt(piece, font);
  }

  text.match(/[^ \n]+ *\n?| +\n?|\n/g)?.forEach(appendPiece);
  return lines;
}
