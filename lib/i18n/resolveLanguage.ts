import { ENGLISH, findLanguage } from './languages';

/** Android still reports the withdrawn ISO 639 codes `in` and `iw`. */
const LANGUAGE_ALIASES: Record<string, string> = { no: 'nb', nn: 'nb', in: 'id', iw: 'he' };
const TRADITIONAL_CHINESE_SUBTAGS = ['Hant', 'TW', 'HK', 'MO'];

function getLanguageCode(languageTag: string): string {
  const [language, ...subtags] = languageTag.split('-');
  if (language === 'zh') {
    return TRADITIONAL_CHINESE_SUBTAGS.includes(subtags[0]) ? 'zh-Hant' : 'zh-Hans';
  }
  if (language === 'pt') return subtags.length === 0 || subtags.includes('BR') ? 'pt-BR' : 'pt-PT';
  return LANGUAGE_ALIASES[language] ?? language;
}

/** Returns `selectedCode`, else the first supported entry of `deviceLanguageTags`, else English. */
export function resolveLanguage(selectedCode: string | null, deviceLanguageTags: string[]): string {
  const candidates = [selectedCode, ...deviceLanguageTags.map(getLanguageCode)];
  return candidates.find(findLanguage) ?? ENGLISH.code;
}
