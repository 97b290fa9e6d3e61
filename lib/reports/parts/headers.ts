import { LIGHT_COLORS } from '@/lib/theme/colors';
import { LOGO } from '@/lib/theme/logo';

import { arrangeColumns, createSpacer, stackBlocks } from '../layout/blocks';
import { markup } from '../layout/markup';
import type { Block } from '../layout/pagination';
import { joinPhrases, layoutText, styleText, type Text } from '../layout/text';

const LOGO_SIZE_PT = 16.5;
const BRAND_WIDTH_PT = 84;

export const HORIZONTAL_RULE: Block = {
  heightPt: 0.75,
  render: () => markup`<div class="rule"></div>`,
};

const BRAND: Block = {
  heightPt: LOGO_SIZE_PT,
  render: () => markup`
    <div class="brand">
      <svg width="${LOGO_SIZE_PT}pt" height="${LOGO_SIZE_PT}pt" viewBox="${LOGO.viewBox}">
        <rect width="100%" height="100%" rx="${LOGO.cornerRadius}" fill="${LIGHT_COLORS.primary}"/>
        <g fill="none" stroke-linecap="round">
          <path d="${LOGO.tracePath}" stroke="${LIGHT_COLORS.primaryForeground}" stroke-width="2"/>
          <path d="${LOGO.spanPath}" stroke="${LOGO.spanColor}" stroke-width="1.5"/>
        </g>
      </svg>
      Beatspan
    </div>`,
};

function addBrand(widthPt: number, layoutContent: (contentWidthPt: number) => Block[]): Block {
  const contentWidthPt = widthPt - BRAND_WIDTH_PT;
  return arrangeColumns([
    { widthPt: contentWidthPt, block: stackBlocks(layoutContent(contentWidthPt)) },
    { widthPt: BRAND_WIDTH_PT, block: BRAND },
  ]);
}

export function layoutTitleHeader(title: string, subtitle: Text, widthPt: number): Block {
  return addBrand(widthPt, (textWidthPt) => [
    layoutText(title, 'title', textWidthPt),
    layoutText(subtitle, 'subtitle', textWidthPt),
    createSpacer(7.5),
  ]);
}

/** Identifies a later page that has been separated from the first. */
export function layoutRunningHeader(title: string, subtitle: Text, widthPt: number): Block {
  const text = joinPhrases([styleText(title, 'strong'), subtitle]);
  const line = addBrand(widthPt, (textWidthPt) => [
    createSpacer(2.25),
    layoutText(styleText(text, 'muted'), 'body', textWidthPt),
  ]);
  return stackBlocks([line, createSpacer(6), HORIZONTAL_RULE, createSpacer(10.5)]);
}
