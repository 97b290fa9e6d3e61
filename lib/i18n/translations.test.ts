import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

const LOCALES_DIRECTORY = join(__dirname, '../../locales');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const UNTRANSLATED_TERMS = /(?<![A-Za-z])(QTc|QT|QRS|SDNN|RMSSD|P)(?![A-Za-z])/g;
const COUNT_PLACEHOLDERS = ['{{count}}', '{{number}}'];

/** These forms stand for exactly one number, which the language says with the noun alone. */
const FORMS_WITHOUT_NUMERAL = { ar: /_(zero|one|two)$/, he: /_(one|two)$/ };

/** `ChartText` draws these messages, and on Android it cannot draw right-to-left text. */
const SVG_TEXT_KEYS =
  /^(detail\.(valueMs|signal\.rr|hrv\.(hertz|lf|hf))|measures\.labels\.(P|QRS|T))$/;
const RTL_LETTER = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

function flattenMessages(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function readMessages(code) {
  const tree = JSON.parse(readFileSync(join(LOCALES_DIRECTORY, `${code}.json`), 'utf8'));
  return Object.fromEntries(flattenMessages(tree));
}

function listPlaceholdersAndTags(text) {
  return (text.match(/\{\{.*?\}\}|<.*?>/g) ?? []).sort();
}

const ENGLISH_MESSAGES = readMessages('en');
const FILE_CODES = readdirSync(LOCALES_DIRECTORY).map((fileName) => basename(fileName, '.json'));

describe.each(FILE_CODES.filter((code) => code !== 'en'))('%s', (code) => {
  const messages = readMessages(code);

  /** Returns `key: text` for each message that `isFaulty` selects. */
  function listFaults(isFaulty) {
    return Object.entries(messages)
      .filter(([key, text]) =>
        isFaulty(text, ENGLISH_MESSAGES[key.replace(PLURAL_SUFFIX, '_other')] ?? '', key),
      )
      .map(([key, text]) => `${key}: ${text}`);
  }

  test('has the English keys, with each plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(code).resolvedOptions();
    const expectedKeys = Object.keys(ENGLISH_MESSAGES).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect(Object.keys(messages).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the English placeholders and tags', () => {
    const faults = listFaults((text, englishText, key) => {
      const optionalTokens = FORMS_WITHOUT_NUMERAL[code]?.test(key) ? COUNT_PLACEHOLDERS : [];
      const [actual, expected] = [text, englishText].map((message) =>
        listPlaceholdersAndTags(message).filter((token) => !optionalTokens.includes(token)),
      );
      return actual.join() !== expected.join();
    });

    expect(faults).toEqual([]);
  });

  test('has no empty text and no sentence left in English', () => {
    const faults = listFaults(
      (text, englishText) =>
        text === '' || (text === englishText && / [a-z]{3,} [a-z]{2,}/.test(text)),
    );

    expect(faults).toEqual([]);
  });

  test('keeps the names of the measures', () => {
    const faults = listFaults((text, englishText) =>
      englishText.match(UNTRANSLATED_TERMS)?.some((term) => !text.includes(term)),
    );

    expect(faults).toEqual([]);
  });

  test('has no right-to-left letters in SVG text', () => {
    const faults = listFaults((text, _, key) => SVG_TEXT_KEYS.test(key) && RTL_LETTER.test(text));

    expect(faults).toEqual([]);
  });

  test('keeps each limit, such as 500 ms or 30 days', () => {
    const faults = listFaults((text, englishText) =>
      englishText.match(/\d{2,}/g)?.some((digits) => !text.includes(digits)),
    );

    expect(faults).toEqual([]);
  });

  test('has no straight quote in the permission texts, which Expo writes unescaped', () => {
    expect(
      listFaults((text, _, key) => key.startsWith('iosPermissions') && text.includes('"')),
    ).toEqual([]);
  });
});

test('English has a singular for each plural', () => {
  const pluralKeys = Object.keys(ENGLISH_MESSAGES).filter((key) => key.endsWith('_other'));

  expect(pluralKeys.filter((key) => !ENGLISH_MESSAGES[key.replace(PLURAL_SUFFIX, '_one')])).toEqual(
    [],
  );
});
