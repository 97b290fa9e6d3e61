import { APP_STATES } from './app';
import { DETAIL_STATES } from './detail';
import { EXPORT_STATES } from './export';
import type { ScreenState } from './screenState';
import { TRENDS_STATES } from './trends';

export const SCREEN_STATES: ScreenState[] = [
  ...APP_STATES,
  ...EXPORT_STATES,
  ...TRENDS_STATES,
  ...DETAIL_STATES,
];
