import { nodeCipher } from '@/dev/node/cipher';

import {
  createAccountKey,
  unwrapWithPassword,
  wrappedKeysSchema,
  wrapWithPassword,
} from './keyWrapping';

async function wrapNewKey(password: string) {
  const accountKey = await createAccountKey(nodeCipher);
  const passwordWrap = await wrapWithPassword(nodeCipher, accountKey, password);
  return { accountKey, wrappedKeys: { keyId: accountKey.keyId, passwordWrap, recoveryWrap: null } };
}

test('opens with the same password from a keyboard that composes accents differently', async () => {
  const password = 'crème brûlée à midi';
  const { accountKey, wrappedKeys } = await wrapNewKey(password.normalize('NFC'));

  expect(await unwrapWithPassword(nodeCipher, wrappedKeys, password.normalize('NFD'))).toEqual(
    accountKey,
  );
});

test('does not open with another password', async () => {
  const { wrappedKeys } = await wrapNewKey('the right password');

  expect(await unwrapWithPassword(nodeCipher, wrappedKeys, 'the wrong password')).toBeNull();
});

test('rejects a stored scrypt cost that would exhaust the memory', async () => {
  const { wrappedKeys } = await wrapNewKey('the right password');
  wrappedKeys.passwordWrap.N = 2 ** 24;

  expect(wrappedKeysSchema.safeParse(wrappedKeys).success).toBe(false);
});
