import { launchChromium } from '@/dev/node/chromium';
import { buildPreview, openPhonePage, servePreview } from '@/dev/node/preview';

const BUILD_TIMEOUT_MS = 900_000;
const STEP_TIMEOUT_MS = 180_000;

let browser;
let server;

beforeAll(async () => {
  buildPreview();
  server = await servePreview();
  browser = await launchChromium();
}, BUILD_TIMEOUT_MS);

afterAll(async () => {
  await browser?.close();
  server?.close();
});

/** Goes through the first run of a new install, and waits for its import. */
async function openNewInstall() {
  const page = await openPhonePage(browser);
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  await page.goto(server.origin);
  await page.getByRole('button', { name: 'I understand and accept' }).click();
  await page.getByRole('button', { name: 'Allow access' }).click();
  await page.getByText('Have a Withings watch?').waitFor();
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('button', { name: 'Allow notifications' }).click();
  await page.getByText('60 new ECGs imported').waitFor();
  return page;
}

test('a new user gets from the first run through Trends to the report', async () => {
  const page = await openNewInstall();

  await page.getByRole('tab', { name: 'Trends' }).click();
  await page.getByRole('button', { name: 'Export trend PDF' }).click();
  await page.getByRole('button', { name: 'Create and share PDF' }).click();

  const reportHtml = await page.locator('#print-frame').getAttribute('srcdoc');
  expect(reportHtml).toContain('The latest QTc (Fridericia) is');
});

test('a note survives a restart', async () => {
  const page = await openNewInstall();
  await page.getByTestId('recording-row').first().click();
  await page.getByRole('tab', { name: 'Notes' }).click();
  await page.getByRole('textbox').fill('Started the new tablets.');
  await page.getByText('· Saved').waitFor();

  await page.reload();

  expect(await page.getByRole('textbox').inputValue()).toBe('Started the new tablets.');
});
