import type { ScreenState } from './screenState';

export const APP_STATES: ScreenState[] = [
  { name: 'app-locked', scenario: 'locked' },
  { name: 'app-key-missing', scenario: 'key-missing' },
  {
    name: 'app-start-again',
    scenario: 'key-missing',
    reachState: (page) => page.getByRole('button', { name: 'Start again' }).click(),
  },
  {
    name: 'app-crash',
    scenario: 'crash',
    reachState: (page) => page.getByText('Something went wrong').waitFor(),
  },
  { name: 'app-unknown-route', scenario: 'empty', path: '/unknown' },
];
