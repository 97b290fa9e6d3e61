import type { ScreenState } from './screenState';

/** Opens the scenario `withings-<name>`, presses `buttonName` and waits for `expectedText`. */
function createState(name: string, expectedText: RegExp, buttonName?: string): ScreenState {
  return {
    name: `withings-${name}`,
    scenario: `withings-${name}`,
    path: '/settings/withings',
    async reachState(page) {
      if (buttonName) await page.getByRole('button', { name: buttonName }).click();
      await page.getByText(expectedText).filter({ visible: true }).last().waitFor();
    },
  };
}

const EXPIRED_STATE = createState('expired', /Reconnect Withings/);

export const WITHINGS_STATES: ScreenState[] = [
  createState('disconnected', /Connect Withings/),
  createState('connecting', /Connect Withings/, 'Connect Withings'),
  createState('denied', /did not allow/, 'Connect Withings'),
  createState('connected', /^14$/),
  createState('syncing', /10 of 14/),
  createState('offline', /^14$/),
  createState('rate-limited', /is busy/),
  createState('not-permitted', /does not share/),
  createState('unreachable', /Could not reach/),
  {
    ...createState('connected', /stop arriving/, 'Disconnect'),
    name: 'withings-disconnect-dialog',
  },
  EXPIRED_STATE,
  { ...EXPIRED_STATE, name: 'withings-expired-recordings', path: '/' },
  { ...EXPIRED_STATE, name: 'withings-expired-settings', path: '/settings' },
  createState('unavailable', /is unavailable/),
];
