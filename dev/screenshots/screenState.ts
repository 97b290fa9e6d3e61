import type { Page } from 'playwright-core';

export interface ScreenState {
  /** The start of the image's file name. */
  name: string;
  /** A key of `dev/scenarios`. */
  scenario: string;
  path?: string;
  /** Captures the skeleton instead of waiting for the content. */
  isLoading?: boolean;
  /** Operates the app until it shows the state. The first screen has appeared by then. */
  reachState?: (page: Page) => Promise<unknown>;
}
