import type { ResourceLanguage } from 'i18next';

export interface Language {
  /** BCP 47 tag, which is also the name of the file in `locales/`. */
  code: string;
  nativeName: string;
  isRtl?: boolean;
  /** Evaluates the translation file on first use. */
  loadMessages: () => ResourceLanguage;
}

export const ENGLISH: Language = {
  code: 'en',
  nativeName: 'English',
  loadMessages: () => require('@/locales/en.json'),
};

export const LANGUAGES: readonly Language[] = [ENGLISH];

export function findLanguage(code: string | null): Language | undefined {
  return LANGUAGES.find((language) => language.code === code);
}
