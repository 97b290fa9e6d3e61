import { ACCOUNT_STATES } from './account';
import { APP_STATES } from './app';
import { DETAIL_STATES } from './detail';
import { EXPORT_STATES } from './export';
import { RECORDINGS_STATES } from './recordings';
import type { ScreenState } from './screenState';
import { SETTINGS_STATES } from './settings';
import { TRENDS_STATES } from './trends';
import { WITHINGS_STATES } from './withings';

export const SCREEN_STATES: ScreenState[] = [
  ...ACCOUNT_STATES,
  ...APP_STATES,
  ...RECORDINGS_STATES,
  ...SETTINGS_STATES,
  ...EXPORT_STATES,
  ...TRENDS_STATES,
  ...DETAIL_STATES,
  ...WITHINGS_STATES,
];
