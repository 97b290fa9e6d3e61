import type { Page } from 'playwright-core';

import type { ScreenState } from './screenState';

function defineState(
  name: string,
  scenario: string,
  reachState?: ScreenState['reachState'],
): ScreenState {
  return { name: `trends-${name}`, scenario, path: '/trends', reachState };
}

async function selectPeriod(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name }).click();
  await page.waitForTimeout(1000);
}

/** Drags from the chart's left edge to `ratio` of its width. */
async function scrubChart(page: Page, ratio: number): Promise<void> {
  const chart = page.getByRole('slider');
  const width = await chart.evaluate((element) => element.clientWidth);
  await chart.dragTo(chart, {
    sourcePosition: { x: 5, y: 60 },
    targetPosition: { x: width * ratio, y: 60 },
    steps: 12,
  });
}

export const TRENDS_STATES: ScreenState[] = [
  defineState('30-days', 'history', (page) => page.getByRole('slider').waitFor()),
  defineState('7-days', 'history', (page) => selectPeriod(page, '7 days')),
  defineState('all-time', 'history', (page) => selectPeriod(page, 'All time')),
  defineState('scrubbing', 'history', (page) => scrubChart(page, 0.76)),
  defineState('measures', 'history', (page) =>
    page.getByText('Values are medians').scrollIntoViewIfNeeded(),
  ),
  defineState('heart-rate', 'history', (page) =>
    page.getByRole('button', { name: 'Heart rate' }).click(),
  ),
  defineState('legend', 'history', (page) =>
    page.getByRole('button', { name: 'About this chart' }).click(),
  ),
  defineState('no-data', 'history-empty'),
  defineState('empty-period', 'history-old'),
  defineState('one-point', 'history-one'),
  defineState('not-measured', 'history-flat-t'),
  defineState('1063-points', 'history-1063', async (page) => {
    await selectPeriod(page, 'All time');
    await scrubChart(page, 0.4);
  }),
];
