import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

/** expo-notifications always adds the push entitlement, but the app's notifications are local. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

/** Adds the settings that come from `locales/` to those of app.json. */
export default function createConfig({ config, projectRoot }: ConfigContext): Partial<ExpoConfig> {
  const localesDirectory = join(projectRoot, 'locales');
  const languageCodes = readdirSync(localesDirectory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => basename(fileName, '.json'));

  function readPermissionTexts(code: string): Record<string, string> {
    return JSON.parse(readFileSync(join(localesDirectory, `${code}.json`), 'utf8')).iosPermissions;
  }

  return {
    ...removePushEntitlement(config as ExpoConfig),
    locales: Object.fromEntries(
      languageCodes.map((code) => [code, { ios: readPermissionTexts(code) }]),
    ),
    plugins: [
      ...(config.plugins ?? []),
      ['@kingstinct/react-native-healthkit', { ...readPermissionTexts('en'), background: false }],
      // `LanguageDirection` mirrors the layout. React Native's own RTL mode follows the phone's
      // language instead, and would reverse the scroll offsets of the left-to-right Signal list.
      ['expo-localization', { supportedLocales: languageCodes, supportsRTL: false }],
    ],
  };
}
