/** Hebrew, Arabic, Indic, Thai, Chinese, Japanese and Korean letters. */
const FIXED_SPACING_LETTER = /[\u0590-\u0e7f\u3000-\ud7af]/;

/** Letter spacing breaks the joins of Arabic and Devanagari, and crowds other dense scripts. */
export function allowsLetterSpacing(text: string): boolean {
  return !FIXED_SPACING_LETTER.test(text);
}
