import type { Page } from 'playwright-core';

import type { ScreenState } from './screenState';

function createState(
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
  createState('30-days', 'history', (page) => page.getByRole('slider').waitFor()),
  createState('7-days', 'history', (page) => selectPeriod(page, '7 days')),
  createState('all-time', 'history', (page) => selectPeriod(page, 'All time')),
  createState('scrubbing', 'history', (page) => scrubChart(page, 0.76)),
  createState('measures', 'history', (page) =>
    page.getByText('Values are medians').scrollIntoViewIfNeeded(),
  ),
  createState('heart-rate', 'history', (page) =>
    page.getByRole('button', { name: 'Heart rate' }).click(),
  ),
  createState('legend', 'history', (page) =>
    page.getByRole('button', { name: 'About this chart' }).click(),
  ),
  createState('no-data', 'history-empty'),
  createState('empty-period', 'history-old'),
  createState('one-point', 'history-one'),
  createState('not-measured', 'history-flat-t'),
  createState('1063-points', 'history-1063', async (page) => {
    await selectPeriod(page, 'All time');
    await scrubChart(page, 0.4);
  }),
];
