import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import type { Browser, Page } from 'playwright-core';
import createStaticHandler from 'sirv';

import { LOOPBACK_HOST } from '@/dev/backend/address';

import { prepareDevEnvironment } from './devEnvironment';

export const OUTPUT_DIRECTORY = join(__dirname, '..', '..', 'output');

const PREVIEW_DIRECTORY = join(OUTPUT_DIRECTORY, 'preview');

/** iPhone SE (first generation), iPhone 14 and iPhone 15 Pro Max, keyed by width in points. */
const PHONES = {
  320: { height: 568, insets: { top: 20, bottom: 0 } },
  390: { height: 844, insets: { top: 47, bottom: 34 } },
  430: { height: 932, insets: { top: 59, bottom: 34 } },
};

export interface PhoneOptions {
  width?: keyof typeof PHONES;
  locale?: string;
}

/** Exports the dev entry for the browser. A development bundle inlines no cached variables. */
export function buildPreview(mode: 'development' | 'production' = 'development'): void {
  const modeFlags = mode === 'development' ? ['--dev'] : [];
  execFileSync(
    'npx',
    ['expo', 'export', ...modeFlags, '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY, 'dev'],
    {
      env: {
        ...process.env,
        ...prepareDevEnvironment(),
        NODE_ENV: mode,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

export async function servePreview(): Promise<{ origin: string; close: () => void }> {
  const server = createServer(createStaticHandler(PREVIEW_DIRECTORY, { single: true, dev: true }));
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const { port } = server.address() as AddressInfo;
  return { origin: `http://${LOOPBACK_HOST}:${port}`, close: () => server.close() };
}

/** Gives `page` the size and safe areas of the phone that is `width` points wide. */
export async function emulatePhone(page: Page, width: keyof typeof PHONES): Promise<void> {
  const { height, insets } = PHONES[width];
  await page.setViewportSize({ width, height });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Opens a page with a phone's size, touch screen and safe areas. */
export async function openPhonePage(
  browser: Browser,
  { width = 390, locale = 'en-GB' }: PhoneOptions = {},
): Promise<Page> {
  const page = await browser.newPage({ deviceScaleFactor: 2, hasTouch: true, locale });
  // A development bundle connects to Metro, which a static preview does not have.
  await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
  await emulatePhone(page, width);
  return page;
}
