import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/types/device';

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    regionCode: locales[0].regionCode,
    timeZone: calendar.timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
    uses24HourClock: calendar.uses24hourClock,
  };
}
