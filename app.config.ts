import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';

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
    ...config,
    locales: Object.fromEntries(
      languageCodes.map((code) => [code, { ios: readPermissionTexts(code) }]),
    ),
    plugins: [
      ...(config.plugins ?? []),
      ['@kingstinct/react-native-healthkit', { ...readPermissionTexts('en'), background: false }],
      ['expo-localization', { supportedLocales: languageCodes }],
    ],
  };
}
