import type { Page } from 'playwright-core';

import type { ScreenState } from './screenState';

async function advanceFirstRun(page: Page, declinedStepCount: number): Promise<void> {
  await page.getByRole('button', { name: 'I understand and accept' }).click();
  for (let stepIndex = 0; stepIndex < declinedStepCount; stepIndex++) {
    await page.getByRole('button', { name: 'Not now' }).click();
  }
}

function openFilterSheet(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'All dates' }).click();
}

async function scrollList(page: Page, offsetPt: number): Promise<void> {
  await page.getByTestId('recording-row').nth(5).waitFor();
  await page.getByTestId('recording-list').hover();
  await page.mouse.wheel(0, offsetPt);
}

/** Each of these scenarios opens in the state that it is named after. */
const LAUNCH_SCENARIOS = [
  'access-declined',
  'denied',
  'empty',
  'unavailable',
  'offline',
  'latest-in-range',
  'latest-noisy',
  'latest-unreadable',
  'latest-without-qt',
];

export const RECORDINGS_STATES: ScreenState[] = [
  { name: 'welcome-disclaimer', scenario: 'fresh' },
  ...['health', 'withings', 'notifications'].map((step, declinedStepCount) => ({
    name: `welcome-${step}`,
    scenario: 'fresh',
    reachState: (page: Page) => advanceFirstRun(page, declinedStepCount),
  })),
  {
    name: 'recordings-list',
    scenario: 'history',
    reachState: (page) => page.getByTestId('recording-row').first().waitFor(),
  },
  { name: 'recordings-rows', scenario: 'history', reachState: (page) => scrollList(page, 520) },
  {
    name: 'recordings-no-source',
    scenario: 'no-source',
    reachState: (page) => page.getByText('No watch is connected').waitFor(),
  },
  { name: 'recordings-loading', scenario: 'loading', isLoading: true },
  ...LAUNCH_SCENARIOS.map((scenario) => ({ name: `recordings-${scenario}`, scenario })),
  {
    name: 'recordings-importing',
    scenario: 'importing',
    reachState: (page) => page.getByText('21 of 60').waitFor(),
  },
  {
    name: 'recordings-import-error',
    scenario: 'import-error',
    reachState: (page) => page.getByText('Import did not finish').waitFor(),
  },
  {
    name: 'recordings-1000',
    scenario: '1000-recordings',
    reachState: (page) => scrollList(page, 200),
  },
  {
    name: 'recordings-filter-sheet',
    scenario: 'history',
    async reachState(page) {
      await openFilterSheet(page);
      await page.getByRole('radio', { name: 'Custom' }).click();
    },
  },
  {
    name: 'recordings-no-match',
    scenario: 'history',
    async reachState(page) {
      await openFilterSheet(page);
      await page.getByRole('radio', { name: '7 days' }).click();
      await page.getByRole('radio', { name: 'Withings' }).click();
      await page.getByRole('button', { name: 'Apply' }).click();
      await page.getByRole('button', { name: 'Clear filters' }).scrollIntoViewIfNeeded();
    },
  },
];
