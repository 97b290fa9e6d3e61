import { nodeCipher } from '@/dev/node/cipher';

import { createRecoveryCode, parseRecoveryCode } from './recoveryCode';

const CODE = '01AB-CDEF-GHJK-MNPQ-RSTV-WXYZ';

test('creates six groups of four characters', async () => {
  expect(await createRecoveryCode(nodeCipher)).toMatch(/^([0-9A-Z]{4}-){5}[0-9A-Z]{4}$/);
});

test.each([
  ['lower case and spaces', ' 01ab cdef ghjk mnpq rstv wxyz\n'],
  ['en dashes', CODE.replaceAll('-', '–')],
  ['O and l for 0 and 1', CODE.replace('01', 'Ol')],
  ['full-width characters', CODE.replace('01AB', '０１ＡＢ')],
])('reads a code typed with %s', (_, text) => {
  expect(parseRecoveryCode(text)).toHaveLength(15);
  expect(parseRecoveryCode(text)).toEqual(parseRecoveryCode(CODE));
});

test.each(['', CODE.slice(1), `${CODE}0`, CODE.replace('V', 'U')])('rejects %p', (text) => {
  expect(parseRecoveryCode(text)).toBeNull();
});
