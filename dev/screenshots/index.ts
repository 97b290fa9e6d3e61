import { APP_STATES } from './app';
import type { ScreenState } from './screenState';

export const SCREEN_STATES: ScreenState[] = [...APP_STATES];
