import { APP_STATES } from './app';
import { DETAIL_STATES } from './detail';
import type { ScreenState } from './screenState';

export const SCREEN_STATES: ScreenState[] = [...APP_STATES, ...DETAIL_STATES];
