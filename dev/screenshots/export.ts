import type { ScreenState } from './screenState';

type Control = [role: 'button' | 'checkbox' | 'radio' | 'switch', name: string];

const CREATE: Control = ['button', 'Create and share'];
const ECG_PDF: Control = ['radio', 'ECG PDF'];
const ALL: Control = ['radio', 'All ('];
const SINGLE: Control = ['radio', 'Single'];
const PERSONAL_DETAILS: Control = ['switch', 'Personal details'];

/** Opens Export as Trends does, then presses each of `controls`. */
function defineState(name: string, scenario: string, ...controls: Control[]): ScreenState {
  return {
    name: `export-${name}`,
    scenario,
    path: '/export?period=30d',
    async reachState(page) {
      for (const [role, label] of controls) await page.getByRole(role, { name: label }).click();
      await page.waitForTimeout(1000);
    },
  };
}

export const EXPORT_STATES: ScreenState[] = [
  defineState('filtered', 'history'),
  defineState('all', 'history', ALL, PERSONAL_DETAILS, ['switch', 'Notes']),
  defineState('single', 'history', SINGLE, ECG_PDF),
  defineState('picker', 'history', SINGLE, ['button', 'QTc']),
  defineState('zip', 'history', ALL, ECG_PDF),
  defineState('json', 'history', ['checkbox', 'Out of range'], ['radio', 'JSON']),
  defineState('language', 'history', ['button', 'Report language']),
  defineState('no-match', 'history-old'),
  defineState('no-recordings', 'history-empty'),
  defineState('empty-profile', 'export-empty-profile', PERSONAL_DETAILS),
  defineState('progress', 'export-stalled', CREATE),
  defineState('failure', 'export-failing', CREATE),
  defineState('disk-full', 'export-disk-full', CREATE),
  defineState('damaged', 'export-damaged', ECG_PDF, CREATE),
];
