import { resolveLanguage } from './resolveLanguage';

test.each([
  ['de-AT', 'de'],
  ['es-419', 'es'],
  ['ar-SA-u-nu-latn', 'ar'],
  ['no-NO', 'nb'],
  ['nn-NO', 'nb'],
  ['iw-IL', 'he'],
  ['in-ID', 'id'],
  ['pt', 'pt-BR'],
  ['pt-BR', 'pt-BR'],
  ['pt-PT', 'pt-PT'],
  ['pt-AO', 'pt-PT'],
  ['zh', 'zh-Hans'],
  ['zh-CN', 'zh-Hans'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-Hant-CN', 'zh-Hant'],
  ['zh-TW', 'zh-Hant'],
  ['zh-HK', 'zh-Hant'],
])('a phone set to %s gets %s', (languageTag, expectedCode) => {
  expect(resolveLanguage(null, [languageTag])).toBe(expectedCode);
});

test("takes the first supported one of the phone's languages", () => {
  expect(resolveLanguage(null, ['eu-ES', 'es-ES', 'en-GB'])).toBe('es');
});

test("falls back to English when none of the phone's languages is supported", () => {
  expect(resolveLanguage(null, ['is-IS'])).toBe('en');
});

test("prefers the selected language to the phone's", () => {
  expect(resolveLanguage('fi', ['de-DE'])).toBe('fi');
});

test('ignores a selected language that is not supported', () => {
  expect(resolveLanguage('is', ['de-DE'])).toBe('de');
});
