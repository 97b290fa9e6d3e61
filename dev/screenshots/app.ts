import type { ScreenState } from './screenState';

export const APP_STATES: ScreenState[] = [
  { name: 'app-locked', scenario: 'locked' },
  { name: 'app-key-missing', scenario: 'key-missing' },
  {
    name: 'app-start-again',
    scenario: 'key-missing',
    reachState: (page) => page.getByRole('button', { name: 'Start again' }).click(),
  },
  { name: 'app-tabs', scenario: 'history' },
];
