import type { Browser, Page } from 'playwright-core';

import { createChromiumPrinter, launchChromium } from '@/dev/node/chromium';
import { loadReportFonts } from '@/dev/node/reportFonts';
import type { ReportFonts } from '@/types/files';

import type { ReportCase } from './cases';
import { findLayoutFaults } from './layoutFaults';
import { readPdf } from './readPdf';
import type { renderTrend, ReportOptions } from './render';

type Renderer = typeof renderTrend;

export const PAPERS = ['a4', 'letter'] as const;

/** Keeps one Chromium open for the tests of the calling file. */
export function setUpReportPrinting() {
  let browser: Browser;
  let page: Page;
  let fonts: ReportFonts;

  beforeAll(async () => {
    [browser, fonts] = await Promise.all([launchChromium(), loadReportFonts()]);
    page = await browser.newPage();
  });
  afterAll(() => browser.close());

  function renderCase(render: Renderer, reportCase: ReportCase, options?: ReportOptions) {
    return render(reportCase.createRecordings(), { fonts, ...reportCase.options, ...options });
  }

  return {
    async printCase(...input: Parameters<typeof renderCase>) {
      const report = renderCase(...input);
      const bytes = await createChromiumPrinter(browser).printPdf(report.html, report.pageSize);
      return { ...report, ...readPdf(bytes), bytes };
    },
    listLayoutFaults: (...input: Parameters<typeof renderCase>) =>
      findLayoutFaults(page, renderCase(...input).html),
    /** Returns the browser page with the report loaded. */
    async openCase(...input: Parameters<typeof renderCase>) {
      await page.setContent(renderCase(...input).html);
      return page;
    },
  };
}
