import type { ScreenState } from './screenState';

type Control = [role: 'button' | 'checkbox' | 'radio' | 'switch', name: string];

const CREATE: Control = ['button', 'Create and share'];
const ECG_PDF: Control = ['radio', 'ECG PDF'];
const ALL: Control = ['radio', 'All ('];
const SINGLE: Control = ['radio', 'Single'];
const PERSONAL_DETAILS: Control = ['switch', 'Personal details'];

/** Opens Export as Trends does, then presses each of `controls`. */
function createState(name: string, scenario: string, ...controls: Control[]): ScreenState {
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
  createState('filtered', 'history'),
  createState('all', 'history', ALL, PERSONAL_DETAILS, ['switch', 'Notes']),
  createState('single', 'history', SINGLE, ECG_PDF),
  createState('picker', 'history', SINGLE, ['button', 'QTc']),
  createState('zip', 'history', ALL, ECG_PDF),
  createState('json', 'history', ['checkbox', 'Out of range'], ['radio', 'JSON']),
  createState('language', 'history', ['button', 'Report language']),
  createState('no-match', 'history-old'),
  createState('no-recordings', 'history-empty'),
  createState('empty-profile', 'export-empty-profile', PERSONAL_DETAILS),
  createState('progress', 'export-stalled', CREATE),
  createState('failure', 'export-failing', CREATE),
  createState('disk-full', 'export-disk-full', CREATE),
  createState('damaged', 'export-damaged', ECG_PDF, CREATE),
];
