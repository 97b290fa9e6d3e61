import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthBrowser } from '@/types/device';

export const AUTH_RETURN_PATH = 'withings-callback';

export function createAuthBrowser(): AuthBrowser {
  const returnUrl = createURL(AUTH_RETURN_PATH);
  return {
    returnUrl,
    async openAuthSession(url) {
      const result = await openAuthSessionAsync(url, returnUrl);
      return result.type === 'success' ? result.url : null;
    },
  };
}
