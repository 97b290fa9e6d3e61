import { createLocalizer, type Localizer } from '@/lib/i18n/localizer';
import { resolveLanguage } from '@/lib/i18n/resolveLanguage';
import type { PlatformDependencies } from '@/types/dependencies';
import type { Preferences } from '@/types/profile';

const STORAGE_KEY = 'preferences';

const DEFAULT_PREFERENCES: Preferences = {
  language: null,
  disclaimerAcceptedAt: null,
  firstRunCompletedAt: null,
};

export async function getPreferences({
  keyValueStore,
}: PlatformDependencies): Promise<Preferences> {
  const storedJson = await keyValueStore.getItem(STORAGE_KEY);
  return { ...DEFAULT_PREFERENCES, ...JSON.parse(storedJson ?? '{}') };
}

export async function updatePreferences(
  dependencies: PlatformDependencies,
  changes: Partial<Preferences>,
): Promise<void> {
  const preferences = { ...(await getPreferences(dependencies)), ...changes };
  await dependencies.keyValueStore.setItem(STORAGE_KEY, JSON.stringify(preferences));
}

/** Returns a localizer for `language`, or for the phone's language when it is `null`. */
export function createDeviceLocalizer(
  dependencies: PlatformDependencies,
  language: string | null,
): Localizer {
  const deviceLocale = dependencies.getDeviceLocale();
  return createLocalizer(resolveLanguage(language, deviceLocale.languageTags), deviceLocale);
}
