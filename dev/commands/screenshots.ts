import { join } from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser, Page } from 'playwright-core';
import { z } from 'zod';

import { TEXT_SIZES } from '@/lib/theme/typography';

import { launchChromium } from '../node/chromium';
import {
  buildPreview,
  emulatePhone,
  openPhonePage,
  OUTPUT_DIRECTORY,
  servePreview,
} from '../node/preview';
import { SCREEN_STATES } from '../screenshots';
import type { ScreenState } from '../screenshots/screenState';

const SCREENSHOT_DIRECTORY = join(OUTPUT_DIRECTORY, 'screenshots');
const LAUNCH_TIMEOUT_MS = 120_000;
const ACTION_TIMEOUT_MS = 25_000;
const ANIMATION_DURATION_MS = 700;

const optionsSchema = z.object({
  filter: z.string().default(''),
  width: z.array(z.coerce.number().pipe(z.literal([320, 390, 430]))).default([390, 320]),
  locale: z.string().optional(),
  'text-scale': z.coerce.number().optional(),
  'skip-build': z.boolean().default(false),
});

type Options = z.infer<typeof optionsSchema>;

function parseOptions(): Options {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({
    options: {
      filter: text,
      width: { ...text, multiple: true },
      locale: text,
      'text-scale': text,
      'skip-build': { type: 'boolean' },
    },
  });
  return optionsSchema.parse(values);
}

/** Approximates the phone's text size setting. It ignores `maxFontSizeMultiplier`. */
function createTextScaleCss(scale: number): string {
  return Object.entries(TEXT_SIZES)
    .map(
      ([name, { fontSize, lineHeight }]) =>
        `body .text-${name} { font-size: ${fontSize * scale}px; line-height: ${lineHeight * scale}px }`,
    )
    .join('\n');
}

async function captureColorSchemes(page: Page, baseName: string): Promise<void> {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: join(SCREENSHOT_DIRECTORY, `${baseName}-${colorScheme}.png`) });
  }
}

async function captureState(
  browser: Browser,
  origin: string,
  state: ScreenState,
  options: Options,
): Promise<void> {
  const { width: widths, locale, 'text-scale': textScale } = options;
  const page = await openPhonePage(browser, { width: widths[0], locale });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => console.error(`${state.name}: ${error.stack}`));
  page.on('console', (message) => {
    if (message.type() === 'error') console.error(`${state.name}: ${message.text()}`);
  });
  try {
    const url = new URL(state.path ?? '/', origin);
    url.searchParams.set('scenario', state.scenario);
    await page.goto(url.href);
    if (textScale) await page.addStyleTag({ content: createTextScaleCss(textScale) });
    await page.getByRole('heading').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
    await state.reachState?.(page);
    if (!state.isLoading) {
      const skeletons = page.getByTestId('skeleton').filter({ visible: true });
      await skeletons.first().waitFor({ state: 'detached' });
    }
    for (const width of widths) {
      await emulatePhone(page, width);
      const nameParts = [state.name, width, locale, textScale && `x${textScale}`];
      await captureColorSchemes(page, nameParts.filter(Boolean).join('-'));
    }
  } finally {
    await page.close();
  }
}

async function captureScreenshots(options: Options): Promise<void> {
  if (!options['skip-build']) buildPreview();
  const { origin, close } = await servePreview();
  const browser = await launchChromium();
  const states = SCREEN_STATES.filter(({ name }) => new RegExp(options.filter).test(name));
  for (const state of states) {
    await captureState(browser, origin, state, options).catch((error: Error) => {
      console.error(`${state.name} failed: ${error.message}`);
      process.exitCode = 1;
    });
  }
  await browser.close();
  close();
  console.log(`Screenshots of ${states.length} states are in ${SCREENSHOT_DIRECTORY}`);
}

void captureScreenshots(parseOptions());
