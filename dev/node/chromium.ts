import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { type Browser, chromium } from 'playwright-core';

import type { Printer } from '@/types/files';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const POINTS_PER_INCH = 72;

function findExecutableOnPath(): string | undefined {
  const directories = (process.env.PATH ?? '').split(delimiter);
  return EXECUTABLE_NAMES.flatMap((name) => directories.map((path) => join(path, name))).find(
    existsSync,
  );
}

export function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? findExecutableOnPath();
  if (!executablePath) {
    throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}; set CHROMIUM_PATH`);
  }
  return chromium.launch({ executablePath, args: ['--font-render-hinting=none'] });
}

export function createChromiumPrinter(browser: Browser): Printer {
  return {
    async printPdf(html, { widthPt, heightPt }) {
      const page = await browser.newPage();
      try {
        await page.setContent(html, { timeout: 0 });
        await page.evaluate('document.fonts.ready');
        const pdf = await page.pdf({
          width: `${widthPt / POINTS_PER_INCH}in`,
          height: `${heightPt / POINTS_PER_INCH}in`,
          preferCSSPageSize: true,
          printBackground: true,
        });
        return new Uint8Array(pdf);
      } finally {
        await page.close();
      }
    },
  };
}
