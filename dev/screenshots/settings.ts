import type { Page } from 'playwright-core';

import type { ScreenState } from './screenState';

/** The iOS number pad with its toolbar. */
const KEYBOARD_HEIGHT_PT = 260;

async function enterReversedLimits(page: Page): Promise<void> {
  await page.getByLabel('QTc Fridericia, minimum').fill('500');
  await page.getByLabel('QTc Fridericia, maximum').fill('400');
  await page.getByRole('alert').waitFor();
}

async function reserveKeyboardSpace(page: Page): Promise<void> {
  const viewport = page.viewportSize();
  if (viewport)
    await page.setViewportSize({ ...viewport, height: viewport.height - KEYBOARD_HEIGHT_PT });
}

function scrollToText(text: RegExp): ScreenState['reachState'] {
  return (page) => page.getByText(text).scrollIntoViewIfNeeded();
}

const MAIN = { scenario: 'settings', path: '/settings' };
const THRESHOLDS = { scenario: 'settings', path: '/settings/thresholds' };
const METHOD = { scenario: 'settings-empty', path: '/settings/method' };
const PRIVACY = { scenario: 'settings-empty', path: '/settings/privacy' };

export const SETTINGS_STATES: ScreenState[] = [
  { name: 'settings-main', ...MAIN },
  { name: 'settings-main-end', ...MAIN, reachState: scrollToText(/^Version/) },
  { name: 'settings-thresholds', ...THRESHOLDS },
  { name: 'settings-thresholds-error', ...THRESHOLDS, reachState: enterReversedLimits },
  {
    name: 'settings-thresholds-keyboard',
    ...THRESHOLDS,
    async reachState(page) {
      await enterReversedLimits(page);
      await reserveKeyboardSpace(page);
    },
  },
  {
    name: 'settings-thresholds-unsaved',
    ...THRESHOLDS,
    async reachState(page) {
      await page.getByRole('switch', { name: 'Alerts for P wave' }).click();
      await page.getByRole('button', { name: 'Back', exact: true }).click();
    },
  },
  {
    name: 'settings-thresholds-notifications',
    ...THRESHOLDS,
    scenario: 'settings-notifications-denied',
  },
  { name: 'settings-formula', scenario: 'settings-empty', path: '/settings/formula' },
  { name: 'settings-profile', scenario: 'settings', path: '/settings/profile' },
  { name: 'settings-profile-empty', scenario: 'settings-empty', path: '/settings/profile' },
  { name: 'settings-language', scenario: 'settings-empty', path: '/settings/language' },
  { name: 'settings-health', scenario: 'settings', path: '/settings/health' },
  {
    name: 'settings-health-confirm',
    scenario: 'settings',
    path: '/settings/health',
    reachState: (page) => page.getByRole('button', { name: 'Disconnect' }).click(),
  },
  { name: 'settings-health-disconnected', scenario: 'settings-empty', path: '/settings/health' },
  { name: 'settings-health-hidden', scenario: 'empty', path: '/settings/health' },
  { name: 'settings-health-refused', scenario: 'denied', path: '/settings/health' },
  { name: 'settings-health-unavailable', scenario: 'unavailable', path: '/settings/health' },
  { name: 'settings-deleted', scenario: 'settings', path: '/settings/deleted' },
  { name: 'settings-deleted-empty', scenario: 'settings-empty', path: '/settings/deleted' },
  { name: 'settings-method', ...METHOD },
  { name: 'settings-method-end', ...METHOD, reachState: scrollToText(/^A value inside/) },
  { name: 'settings-privacy', ...PRIVACY },
  { name: 'settings-privacy-end', ...PRIVACY, reachState: scrollToText(/^A file you share/) },
  { name: 'alerts-list', scenario: 'settings', path: '/alerts' },
  { name: 'alerts-empty', scenario: 'settings-empty', path: '/alerts' },
];
