// Hermes has no Intl.PluralRules, and i18next would apply the English rules without it.
import 'intl-pluralrules';

import { createInstance, type i18n, type TFunction } from 'i18next';

import type { DeviceLocale } from '@/types/device';

import { createFormatters, type Formatters } from './formatters';
import { ENGLISH, findLanguage } from './languages';

export interface Localizer extends Formatters {
  language: string;
  /** `language` with the phone's region, such as `en-GB`. */
  locale: string;
  isRtl: boolean;
  i18n: i18n;
  /** Returns plain text. Interpolated values are not escaped. */
  t: TFunction;
}

/** Appends `regionCode`, unless `languageCode` names a region itself, as `pt-BR` does. */
export function getLocale(languageCode: string, regionCode: string | null): string {
  const hasRegion = /-[A-Z]{2}$/.test(languageCode);
  return regionCode && !hasRegion ? `${languageCode}-${regionCode}` : languageCode;
}

/** Loads one language. An unsupported `languageCode` gives English. */
export function createLocalizer(
  languageCode: string,
  { regionCode, uses24HourClock }: Pick<DeviceLocale, 'regionCode' | 'uses24HourClock'>,
): Localizer {
  const { code, isRtl = false, loadMessages } = findLanguage(languageCode) ?? ENGLISH;
  const locale = getLocale(code, regionCode);
  const instance = createInstance();
  void instance.init({
    lng: code,
    fallbackLng: false,
    resources: { [code]: { translation: loadMessages() } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return {
    language: code,
    locale,
    isRtl,
    i18n: instance,
    t: instance.t,
    ...createFormatters(locale, uses24HourClock),
  };
}
