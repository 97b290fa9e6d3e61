/** Arabic-Indic, Persian, Devanagari, Bengali, Thai and full-width digits, each from 0 to 9. */
const NATIVE_DIGITS = [
  '٠١٢٣٤٥٦٧٨٩',
  '۰۱۲۳۴۵۶۷۸۹',
  '०१२३४५६७८९',
  '০১২৩৪৫৬৭৮৯',
  '๐๑๒๓๔๕๖๗๘๙',
  '０１２３４５６７８９',
].join('');

/** Direction marks and zero-width characters, which pasted text carries invisibly. */
const FORMAT_CHARACTERS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

function convertDigit(character: string): string {
  const index = NATIVE_DIGITS.indexOf(character);
  return index === -1 ? character : String(index % 10);
}

/** Returns `text` with ASCII digits, without format characters or surrounding whitespace. */
export function normalizeDigits(text: string): string {
  return Array.from(text.replace(FORMAT_CHARACTERS, '').trim(), convertDigit).join('');
}
