/** Arabic-Indic, Persian, Devanagari, Bengali, Thai and full-width digits, each from 0 to 9. */
const NATIVE_DIGITS = [
  '٠١٢٣٤٥٦٧٨٩',
  '۰۱۲۳۴۵۶۷۸۹',
  '०१२३४५६७८९',
  '০১২৩৪৫৬৭৮৯',
  '๐๑๒๓๔๕๖๗๘๙',
  '０１２３４５６７８９',
].join('');
const NATIVE_DIGIT = new RegExp(`[${NATIVE_DIGITS}]`, 'g');

/** Direction marks and zero-width characters, which pasted text carries invisibly. */
const FORMAT_CHARACTERS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Returns `text` with ASCII digits. */
export function replaceNativeDigits(text: string): string {
  return text.replace(NATIVE_DIGIT, (digit) => String(NATIVE_DIGITS.indexOf(digit) % 10));
}

/** Returns `text` with ASCII digits, without format characters or surrounding whitespace. */
export function normalizeDigits(text: string): string {
  return replaceNativeDigits(text.replace(FORMAT_CHARACTERS, '').trim());
}
