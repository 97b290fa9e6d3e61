import { createFormatters } from '@/lib/i18n/formatters';
import { ENGLISH } from '@/lib/i18n/languages';
import { createLocalizer, type Localizer } from '@/lib/i18n/localizer';

interface PseudoLanguage {
  locale: string;
  /** Each run of letters grows to this multiple of its length. */
  lengthRatio: number;
  /** Replaces a to z. */
  alphabet: string;
  isRtl?: boolean;
  hasSpaces?: boolean;
}

export const PSEUDO_LANGUAGES: Record<string, PseudoLanguage> = {
  latin: { locale: 'pt-BR', lengthRatio: 1.6, alphabet: 'äbçdéfghíjklmñöpqrštüvwxyž' },
  cyrillic: { locale: 'ru', lengthRatio: 1.4, alphabet: 'абцдефгхийклмнопярстувшжыз' },
  arabic: {
    locale: 'ar-EG',
    lengthRatio: 1.2,
    alphabet: 'ابثديفغهلجكحمنوصقرستعخشضذز',
    isRtl: true,
  },
  hebrew: { locale: 'he', lengthRatio: 1, alphabet: 'אבצדהפגחיזכלמנועקרסטשתםןךץ', isRtl: true },
  devanagari: { locale: 'hi', lengthRatio: 1.2, alphabet: 'अबचदएफगहइजकलमनटपखरसतउवशषयझ' },
  thai: { locale: 'th', lengthRatio: 1.2, alphabet: 'าบชดเฟกหิจคลมนอพขรสตุวงษยซ', hasSpaces: false },
  japanese: {
    locale: 'ja',
    lengthRatio: 0.6,
    alphabet: '心電図記録測定値範囲基準最新中央間隔のはをにでとがす',
    hasSpaces: false,
  },
};

const PLACEHOLDER_TAG_OR_WORD = /{{\w+}}|<\/?b>|[A-Za-z]+ ?/g;
/** Placeholders, tags, and the abbreviations that translations keep. */
const UNTRANSLATED = /^([{<]|(QTc[FB]?|[A-Z]+|ms|mm|mV|s|Hz) ?$)/;

function translateMessage(
  message: string,
  { lengthRatio, alphabet, hasSpaces = true }: PseudoLanguage,
) {
  return message.replace(PLACEHOLDER_TAG_OR_WORD, (match) => {
    if (UNTRANSLATED.test(match)) return match;
    const word = match.trim().toLowerCase();
    const letters = [...word.repeat(2).slice(0, Math.ceil(word.length * lengthRatio))];
    const space = hasSpaces && match.endsWith(' ') ? ' ' : '';
    return letters.map((letter) => alphabet[letter.charCodeAt(0) - 97]).join('') + space;
  });
}

/** Returns the English messages lengthened and written in another script. */
export function createPseudoLocalizer(name: string): Localizer {
  const language = PSEUDO_LANGUAGES[name];
  const { locale, isRtl = false } = language;
  const messages = JSON.parse(JSON.stringify(ENGLISH.loadMessages()), (_, value) =>
    typeof value === 'string' ? translateMessage(value, language) : value,
  );
  // A regional English keeps the English plural forms and leaves the real messages untouched.
  const { i18n } = createLocalizer('en', { regionCode: null, uses24HourClock: null });
  i18n.addResourceBundle('en-XA', 'translation', messages);
  return {
    language: locale,
    locale,
    isRtl,
    i18n,
    t: i18n.getFixedT('en-XA'),
    ...createFormatters(locale, false),
  };
}
