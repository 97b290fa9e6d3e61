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

/** In Unicode collation order of `nativeName`, which groups the names by script. */
export const LANGUAGES: readonly Language[] = [
  { code: 'id', nativeName: 'Bahasa Indonesia', loadMessages: () => require('@/locales/id.json') },
  { code: 'ms', nativeName: 'Bahasa Melayu', loadMessages: () => require('@/locales/ms.json') },
  { code: 'ca', nativeName: 'Català', loadMessages: () => require('@/locales/ca.json') },
  { code: 'cs', nativeName: 'Čeština', loadMessages: () => require('@/locales/cs.json') },
  { code: 'da', nativeName: 'Dansk', loadMessages: () => require('@/locales/da.json') },
  { code: 'de', nativeName: 'Deutsch', loadMessages: () => require('@/locales/de.json') },
  ENGLISH,
  { code: 'es', nativeName: 'Español', loadMessages: () => require('@/locales/es.json') },
  { code: 'fr', nativeName: 'Français', loadMessages: () => require('@/locales/fr.json') },
  { code: 'hr', nativeName: 'Hrvatski', loadMessages: () => require('@/locales/hr.json') },
  { code: 'it', nativeName: 'Italiano', loadMessages: () => require('@/locales/it.json') },
  { code: 'hu', nativeName: 'Magyar', loadMessages: () => require('@/locales/hu.json') },
  { code: 'nl', nativeName: 'Nederlands', loadMessages: () => require('@/locales/nl.json') },
  { code: 'nb', nativeName: 'Norsk bokmål', loadMessages: () => require('@/locales/nb.json') },
  { code: 'pl', nativeName: 'Polski', loadMessages: () => require('@/locales/pl.json') },
  {
    code: 'pt-BR',
    nativeName: 'Português (Brasil)',
    loadMessages: () => require('@/locales/pt-BR.json'),
  },
  {
    code: 'pt-PT',
    nativeName: 'Português (Portugal)',
    loadMessages: () => require('@/locales/pt-PT.json'),
  },
  { code: 'ro', nativeName: 'Română', loadMessages: () => require('@/locales/ro.json') },
  { code: 'sk', nativeName: 'Slovenčina', loadMessages: () => require('@/locales/sk.json') },
  { code: 'fi', nativeName: 'Suomi', loadMessages: () => require('@/locales/fi.json') },
  { code: 'sv', nativeName: 'Svenska', loadMessages: () => require('@/locales/sv.json') },
  { code: 'vi', nativeName: 'Tiếng Việt', loadMessages: () => require('@/locales/vi.json') },
  { code: 'tr', nativeName: 'Türkçe', loadMessages: () => require('@/locales/tr.json') },
  { code: 'el', nativeName: 'Ελληνικά', loadMessages: () => require('@/locales/el.json') },
  { code: 'ru', nativeName: 'Русский', loadMessages: () => require('@/locales/ru.json') },
  { code: 'uk', nativeName: 'Українська', loadMessages: () => require('@/locales/uk.json') },
  {
    code: 'he',
    nativeName: 'עברית',
    isRtl: true,
    loadMessages: () => require('@/locales/he.json'),
  },
  {
    code: 'ar',
    nativeName: 'العربية',
    isRtl: true,
    loadMessages: () => require('@/locales/ar.json'),
  },
  { code: 'hi', nativeName: 'हिन्दी', loadMessages: () => require('@/locales/hi.json') },
  { code: 'th', nativeName: 'ไทย', loadMessages: () => require('@/locales/th.json') },
  { code: 'ko', nativeName: '한국어', loadMessages: () => require('@/locales/ko.json') },
  { code: 'ja', nativeName: '日本語', loadMessages: () => require('@/locales/ja.json') },
  {
    code: 'zh-Hans',
    nativeName: '简体中文',
    loadMessages: () => require('@/locales/zh-Hans.json'),
  },
  {
    code: 'zh-Hant',
    nativeName: '繁體中文',
    loadMessages: () => require('@/locales/zh-Hant.json'),
  },
];

export function findLanguage(code: string | null): Language | undefined {
  return LANGUAGES.find((language) => language.code === code);
}
