import { hkdf } from '@noble/hashes/hkdf.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base64, hex, utf8 } from '@scure/base';
import { z } from 'zod';

import type { AccountKey } from '@/types/backup';
import type { Cipher } from '@/types/storage';

import { CloudError } from './cloudError';
import { openBytes, sealBytes } from './envelope';
import { parseRecoveryCode } from './recoveryCode';

const KEY_BYTE_COUNT = 32;
const KEY_ID_BYTE_COUNT = 16;
const SALT_BYTE_COUNT = 16;

/** 16 MiB, and about 3 s without a JIT. */
const SCRYPT_COST = { N: 2 ** 14, r: 8, p: 1 };

/** scrypt yields through a timer, which costs React Native a frame each time. */
const SCRYPT_YIELD_INTERVAL_MS = 100;

const passwordWrapSchema = z.object({
  N: z.int().max(2 ** 17),
  r: z.int().max(8),
  p: z.int().max(4),
  salt: z.base64(),
  wrappedKey: z.string(),
});

export const wrappedKeysSchema = z.object({
  keyId: z.string(),
  passwordWrap: passwordWrapSchema,
  /** `null` until the user has confirmed saving a recovery code. */
  recoveryWrap: z.string().nullable(),
});

export type WrappedKeys = z.infer<typeof wrappedKeysSchema>;

type PasswordWrap = WrappedKeys['passwordWrap'];

export async function createAccountKey(cipher: Cipher): Promise<AccountKey> {
  return {
    keyId: hex.encode(await cipher.getRandomBytes(KEY_ID_BYTE_COUNT)),
    key: await cipher.getRandomBytes(KEY_BYTE_COUNT),
  };
}

function derivePasswordKey(
  password: string,
  { N, r, p, salt }: Omit<PasswordWrap, 'wrappedKey'>,
): Promise<Uint8Array> {
  const options = { N, r, p, dkLen: KEY_BYTE_COUNT, asyncTick: SCRYPT_YIELD_INTERVAL_MS };
  return scryptAsync(password.normalize('NFKC'), base64.decode(salt), options);
}

/** The code is random, so it needs no slow derivation. */
function deriveRecoveryKey(recoveryCode: string, keyId: string): Uint8Array {
  const codeBytes = parseRecoveryCode(recoveryCode);
  if (!codeBytes) throw new CloudError('invalidRecoveryCode');
  return hkdf(sha256, codeBytes, utf8.decode(keyId), utf8.decode('recovery'), KEY_BYTE_COUNT);
}

export async function wrapWithPassword(
  cipher: Cipher,
  { keyId, key }: AccountKey,
  password: string,
): Promise<PasswordWrap> {
  const salt = base64.encode(await cipher.getRandomBytes(SALT_BYTE_COUNT));
  const parameters = { ...SCRYPT_COST, salt };
  const passwordKey = await derivePasswordKey(password, parameters);
  return { ...parameters, wrappedKey: await sealBytes({ cipher, key: passwordKey }, key, keyId) };
}

export async function wrapWithRecoveryCode(
  cipher: Cipher,
  { keyId, key }: AccountKey,
  recoveryCode: string,
): Promise<string> {
  return sealBytes({ cipher, key: deriveRecoveryKey(recoveryCode, keyId) }, key, keyId);
}

/** Returns `null` when the key was wrapped with another password. */
export async function unwrapWithPassword(
  cipher: Cipher,
  { keyId, passwordWrap }: WrappedKeys,
  password: string,
): Promise<AccountKey | null> {
  const passwordKey = await derivePasswordKey(password, passwordWrap);
  const key = await openBytes({ cipher, key: passwordKey }, passwordWrap.wrappedKey, keyId);
  return key && { keyId, key };
}

/** Returns `null` when the key was wrapped with another code, or with none. */
export async function unwrapWithRecoveryCode(
  cipher: Cipher,
  { keyId, recoveryWrap }: WrappedKeys,
  recoveryCode: string,
): Promise<AccountKey | null> {
  const recoveryKey = deriveRecoveryKey(recoveryCode, keyId);
  const key = await openBytes({ cipher, key: recoveryKey }, recoveryWrap, keyId);
  return key && { keyId, key };
}
