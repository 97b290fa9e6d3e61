import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { LANGUAGES } from './languages';

const LOCALES_DIRECTORY = join(__dirname, '../../locales');

test('lists the 34 files of locales/', () => {
  const fileNames = LANGUAGES.map(({ code }) => `${code}.json`);

  expect(fileNames).toHaveLength(34);
  expect(fileNames.sort()).toEqual(readdirSync(LOCALES_DIRECTORY).sort());
});

test.each(LANGUAGES)('$code loads its own file', ({ code, loadMessages }) => {
  expect(loadMessages()).toBe(jest.requireActual(join(LOCALES_DIRECTORY, `${code}.json`)));
});

test('is sorted by native name', () => {
  const nativeNames = LANGUAGES.map(({ nativeName }) => nativeName);

  expect(nativeNames).toEqual([...nativeNames].sort(new Intl.Collator('en').compare));
});

test('only Hebrew and Arabic run from right to left', () => {
  expect(LANGUAGES.filter(({ isRtl }) => isRtl).map(({ code }) => code)).toEqual(['he', 'ar']);
});
