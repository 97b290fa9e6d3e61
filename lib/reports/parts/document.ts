import type { PageSize, ReportFonts } from '@/types/files';

import { allocateWidthsPt, arrangeColumns, createSpacer, stackBlocks } from '../layout/blocks';
import { markup, type Markup, renderStyleElement } from '../layout/markup';
import { type Block, SECTION_GAP_PT } from '../layout/pagination';
import {
  buildStyleSheet,
  PAGE_HEIGHT_ALLOWANCE_PT,
  PAGE_MARGIN_BOTTOM_PT,
  PAGE_MARGIN_TOP_PT,
} from '../layout/styles';
import { layoutText, measureTextPt, styleText } from '../layout/text';
import type { RenderedReport, RenderSettings } from '../types';
import { HORIZONTAL_RULE } from './headers';

export interface Page {
  header: Block;
  blocks: Block[];
}

export interface PageFrame {
  pageSize: PageSize;
  contentWidthPt: number;
}

export interface ReportLayout extends PageFrame {
  /** Becomes PDF metadata, so it never names the person. */
  title: string;
  pages: Page[];
}

const FOOTER_GAP_PT = 5.25;
const FOOTER_COLUMN_GAP_PT = 16;
/** Stands for the page count while the pages are still being laid out. */
const WIDEST_PAGE_NUMBER = 8888;

function layoutFooter(
  settings: RenderSettings,
  widthPt: number,
  pageNumber: number,
  pageCount: number,
): Block {
  const { t, formatDate, formatNumber } = settings.localizer;
  const created = t('report.footer.created', {
    date: formatDate(settings.createdAt, 'date'),
    timeZone: settings.timeZone,
  });
  const page = t('report.footer.page', {
    page: formatNumber(pageNumber),
    total: formatNumber(pageCount),
  });
  const columnLines = [
    [t('report.footer.origin'), t('common.disclaimer')],
    [styleText(created, 'end'), styleText(page, 'end')],
  ];
  const widthsPt = allocateWidthsPt(
    columnLines.map((lines) => Math.max(...lines.map((line) => measureTextPt(line, 'caption')))),
    widthPt - FOOTER_COLUMN_GAP_PT,
  );
  const columns = columnLines.map((lines, index) => ({
    widthPt: widthsPt[index],
    block: stackBlocks(lines.map((line) => layoutText(line, 'caption', widthsPt[index]))),
  }));
  return stackBlocks([
    createSpacer(SECTION_GAP_PT),
    HORIZONTAL_RULE,
    createSpacer(FOOTER_GAP_PT),
    arrangeColumns(columns),
  ]);
}

/** Returns the height that a page's header and blocks share. */
export function getContentHeightPt(settings: RenderSettings, frame: PageFrame): number {
  const footer = layoutFooter(
    settings,
    frame.contentWidthPt,
    WIDEST_PAGE_NUMBER,
    WIDEST_PAGE_NUMBER,
  );
  const marginsPt = PAGE_MARGIN_TOP_PT + PAGE_MARGIN_BOTTOM_PT + PAGE_HEIGHT_ALLOWANCE_PT;
  return frame.pageSize.heightPt - marginsPt - footer.heightPt;
}

/** `max-height` holds each block to the height that pagination reserved for it. */
function renderPage({ header, blocks }: Page, contentHeightPt: number, footer: Block): Markup {
  const sections = blocks.map(
    (block) => markup`<section style="max-height:${block.heightPt}pt">${block.render()}</section>`,
  );
  return markup`
    <div class="page"><div>
      <main style="height:${contentHeightPt}pt"><header>${header.render()}</header>${sections}</main>
      <footer>${footer.render()}</footer>
    </div></div>`;
}

export function renderDocument(
  settings: RenderSettings,
  layout: ReportLayout,
  fonts: ReportFonts,
): RenderedReport {
  const { title, pages, pageSize, contentWidthPt } = layout;
  const { language, isRtl } = settings.localizer;
  const contentHeightPt = getContentHeightPt(settings, layout);
  const body = pages.map((page, index) =>
    renderPage(
      page,
      contentHeightPt,
      layoutFooter(settings, contentWidthPt, index + 1, pages.length),
    ),
  );
  const root = markup`
    <!DOCTYPE html>
    <html lang="${language}" dir="${isRtl ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8">
        <meta name="format-detection" content="telephone=no, date=no, address=no">
        <title>${title}</title>
        ${renderStyleElement(buildStyleSheet(fonts, pageSize, contentWidthPt))}
      </head>
      <body>${body}</body>
    </html>`;
  return { html: root.toString(), pageCount: pages.length, pageSize };
}
