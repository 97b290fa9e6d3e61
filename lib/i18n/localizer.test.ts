import { range } from 'd3-array';

import { LANGUAGES } from './languages';
import { createLocalizer, getLocale } from './localizer';

const NO_REGION = { regionCode: null, uses24HourClock: null };
const LANGUAGE_CODES = LANGUAGES.map(({ code }) => code);

/** Evaluates the modules again, as a launch of the app does. */
function createLocalizerAfterLaunch(languageCode) {
  jest.resetModules();
  return jest.requireActual('./localizer').createLocalizer(languageCode, NO_REGION);
}

test.each([
  ['de', 'CH', 'de-CH'],
  ['de', null, 'de'],
  ['zh-Hant', 'HK', 'zh-Hant-HK'],
  ['pt-BR', 'US', 'pt-BR'],
])('language %s in region %s has the locale %s', (languageCode, regionCode, expected) => {
  expect(getLocale(languageCode, regionCode)).toBe(expected);
});

test('an unsupported language gives English', () => {
  expect(createLocalizer('is', NO_REGION).language).toBe('en');
});

test("a report's localizer leaves the app's language unchanged", () => {
  const appLocalizer = createLocalizer('en', NO_REGION);

  createLocalizer('de', NO_REGION);

  expect(appLocalizer.t('export.preview.pages', { count: 2 })).toBe('2 pages');
});

test.each(LANGUAGE_CODES)('{{count}} in %s is written like any other number', (code) => {
  const { t, formatNumber } = createLocalizer(code, { ...NO_REGION, regionCode: 'EG' });

  expect(t('export.preview.recordings', { count: 12345 })).toContain(formatNumber(12345));
});

test('only the file of the active language is evaluated', () => {
  const evaluatedCodes = [];
  for (const code of LANGUAGE_CODES) {
    jest.doMock(`@/locales/${code}.json`, () => {
      evaluatedCodes.push(code);
      return jest.requireActual(`@/locales/${code}.json`);
    });
  }

  createLocalizerAfterLaunch('fi');

  expect(evaluatedCodes).toEqual(['fi']);
});

describe('without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;

  function listPageCountTexts({ t }) {
    return [...range(125), 1_000_000].map((count) => t('export.preview.pages', { count }));
  }

  afterEach(() => Object.assign(Intl, { PluralRules }));

  test('Russian has three forms', () => {
    Reflect.deleteProperty(Intl, 'PluralRules');

    const texts = listPageCountTexts(createLocalizerAfterLaunch('ru'));

    expect([texts[21], texts[22], texts[25]]).toEqual(['21 страница', '22 страницы', '25 страниц']);
  });

  test.each(LANGUAGE_CODES)('%s selects the same forms as with ICU', (code) => {
    const expectedTexts = listPageCountTexts(createLocalizer(code, NO_REGION));
    Reflect.deleteProperty(Intl, 'PluralRules');

    expect(listPageCountTexts(createLocalizerAfterLaunch(code))).toEqual(expectedTexts);
  });
});
