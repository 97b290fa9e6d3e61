import { openSettings, openURL } from 'expo-linking';

import type { SystemSettings } from '@/types/device';

/** The app's own settings page has no Health switches. Apple does not document this scheme. */
const HEALTH_APP_URL = 'x-apple-health://';

export const systemSettings: SystemSettings = {
  async openHealthSettings() {
    await openURL(HEALTH_APP_URL).catch(openSettings);
  },
  openAppSettings: openSettings,
};
