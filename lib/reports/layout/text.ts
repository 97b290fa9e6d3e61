import { max } from 'd3-array';
import type { ParseKeys, TFunction } from 'i18next';

import { joinMarkup, markup, type Markup } from './markup';
import type { Block } from './pagination';
import { estimateWidthPt, type Font, wrapText } from './textMetrics';

export interface TextStyle extends Font {
  lineHeightPt: number;
}

/** Each key is a CSS class. Line heights are whole pixels (0.75 pt), which no engine rounds. */
export const TEXT_STYLES = {
  title: { fontSizePt: 18, lineHeightPt: 22.5, isBold: true },
  subtitle: { fontSizePt: 9.5, lineHeightPt: 13.5 },
  heading: { fontSizePt: 10, lineHeightPt: 13.5, isBold: true },
  figure: { fontSizePt: 14, lineHeightPt: 16.5, isBold: true },
  label: { fontSizePt: 8.25, lineHeightPt: 11.25, isBold: true },
  body: { fontSizePt: 8.5, lineHeightPt: 12.75 },
  compact: { fontSizePt: 7.75, lineHeightPt: 10.5 },
  cell: { fontSizePt: 7.25, lineHeightPt: 9 },
  column: { fontSizePt: 6.75, lineHeightPt: 9, isBold: true },
  caption: { fontSizePt: 7, lineHeightPt: 9.75 },
} satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof TEXT_STYLES;

/** Inline markup, with the plain text from which its size is estimated. */
export interface RichText {
  plainText: string;
  content: Markup;
}

export type Text = string | RichText;

const PHRASE_SEPARATOR = ' · ';

const RIGHT_TO_LEFT_LETTER = /[\u05d0-\u05ea\u0621-\u064a]/;

const MIN_FONT_SCALE = 0.75;
/** Spaces, and Thai and CJK characters, between which a line may break. */
const WORD_BOUNDARY = /[\s\u0e00-\u0e7f\u3000-\u9fff]+/;
const EMPHASIS_TAG = /<\/?b>/;
const PLACEHOLDER = /{{(\w+)}}/;

function ensureRichText(text: Text): RichText {
  return typeof text === 'string' ? { plainText: text, content: markup`${text}` } : text;
}

export function styleText(text: Text, className: string): RichText {
  const { plainText, content } = ensureRichText(text);
  return { plainText, content: markup`<span class="${className}">${content}</span>` };
}

export function emphasizeText(text: Text): RichText {
  const { plainText, content } = ensureRichText(text);
  return { plainText, content: markup`<b>${content}</b>` };
}

/** Keeps text of unknown direction, such as a name, from reordering the text around it. */
export function isolateText(text: string): RichText {
  return { plainText: text, content: markup`<bdi>${text}</bdi>` };
}

/** Joins the items that are not empty. */
export function joinText(items: (Text | false | null)[], separator: string): RichText {
  const parts = items
    .flatMap((item) => (item ? ensureRichText(item) : []))
    .filter(({ plainText }) => plainText);
  return {
    plainText: parts.map(({ plainText }) => plainText).join(separator),
    content: joinMarkup(
      parts.map(({ content }) => content),
      separator,
    ),
  };
}

/** No space follows the full stop of Chinese and Japanese, whose glyph includes one. */
export function joinSentences(sentences: (RichText | false)[]): RichText {
  const hasWideFullStop = sentences.some(
    (sentence) => sentence && sentence.plainText.endsWith('。'),
  );
  return joinText(sentences, hasWideFullStop ? '' : ' ');
}

/** Separates phrases by dots. On a right-to-left page, a Latin one such as "25 mm/s" stays whole. */
export function joinPhrases(phrases: (Text | false | null)[]): RichText {
  const isolatedPhrases = phrases.map((phrase) => {
    const { plainText, content } = ensureRichText(phrase || '');
    const className = RIGHT_TO_LEFT_LETTER.test(plainText) ? 'phrase' : 'phrase ltr';
    return styleText({ plainText, content }, className);
  });
  return joinText(isolatedPhrases, PHRASE_SEPARATOR);
}

/**
 * Translates a message that may hold `<b>` emphasis. The tags are parsed before `values` are
 * inserted, so a string cannot add emphasis or a placeholder. `count` selects the plural form.
 */
export function translateRichText(
  t: TFunction,
  key: ParseKeys,
  values: Record<string, Text> = {},
  count?: number,
): RichText {
  const message = t(key, { count, skipInterpolation: true });
  // Both splits alternate: the odd items are the emphasized runs, and the placeholder names.
  const runs = message.split(EMPHASIS_TAG).map((run, runIndex) => {
    const parts = run
      .split(PLACEHOLDER)
      .map((part, index) => (index % 2 === 1 ? values[part] : part));
    return runIndex % 2 === 1 ? emphasizeText(joinText(parts, '')) : joinText(parts, '');
  });
  return joinText(runs, '');
}

export function measureTextPt(text: Text, styleName: TextStyleName): number {
  return estimateWidthPt(ensureRichText(text).plainText, TEXT_STYLES[styleName]);
}

/** Wraps `text` in `widthPt`. The font shrinks a little where that keeps a long word whole. */
export function layoutText(text: Text, styleName: TextStyleName, widthPt: number): Block {
  const { plainText, content } = ensureRichText(text);
  const style: TextStyle = TEXT_STYLES[styleName];
  const longestWordPt = max(plainText.split(WORD_BOUNDARY), (word) => estimateWidthPt(word, style));
  const fontScale = widthPt / (longestWordPt || widthPt);
  const isShrunk = fontScale < 1 && fontScale >= MIN_FONT_SCALE;
  const font = isShrunk ? { ...style, fontSizePt: style.fontSizePt * fontScale } : style;
  const sizeAttribute = isShrunk && markup` style="font-size:${font.fontSizePt}pt"`;
  const lineCount = plainText === '' ? 0 : wrapText(plainText, font, widthPt).length;
  // In an unexpectedly wide system font, a single line runs into the gap beside it and stays single.
  const className = lineCount === 1 ? `${styleName} nowrap` : styleName;
  const element = markup`<p class="${className}"${sizeAttribute}>${content}</p>`;
  return { heightPt: lineCount * style.lineHeightPt, render: () => element };
}

/** Returns a section title followed by a lighter remark. */
export function formatHeading(title: string, remark: string): RichText {
  return joinText([title, styleText(remark, 'remark')], ' ');
}
