import type { ScreenState } from './screenState';

/** Shows the Withings screen in the scenario `withings-<name>`, after a press on `buttonName`. */
function createState(name: string, buttonName?: string): ScreenState {
  return {
    name: `withings-${name}`,
    scenario: `withings-${name}`,
    path: '/settings/withings',
    async reachState(page) {
      if (buttonName) await page.getByRole('button', { name: buttonName }).click();
    },
  };
}

export const WITHINGS_STATES: ScreenState[] = [
  createState('disconnected'),
  createState('connecting', 'Connect Withings'),
  createState('denied', 'Connect Withings'),
  createState('connected'),
  { ...createState('syncing'), reachState: (page) => page.getByText('10 of 14').last().waitFor() },
  createState('offline'),
  createState('rate-limited'),
  createState('not-permitted'),
  createState('unreachable'),
  { ...createState('connected', 'Disconnect'), name: 'withings-disconnect-dialog' },
  createState('expired'),
  { ...createState('expired'), name: 'withings-expired-recordings', path: '/' },
  { ...createState('expired'), name: 'withings-expired-settings', path: '/settings' },
  createState('unavailable'),
];
