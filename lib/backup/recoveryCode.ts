import { base32crockford } from '@scure/base';

import type { Cipher } from '@/types/storage';

/** 120 bits, which are 24 characters. */
const CODE_BYTE_COUNT = 15;

const CODE_PATTERN = /^[0-9A-TV-Z]{24}$/;

export const GROUP_SEPARATOR = '-';

/** Returns six groups of four characters of Crockford's base 32. */
export async function createRecoveryCode(cipher: Cipher): Promise<string> {
  const characters = base32crockford.encode(await cipher.getRandomBytes(CODE_BYTE_COUNT));
  return characters.replace(/.{4}(?=.)/g, (group) => group + GROUP_SEPARATOR);
}

/** Ignores case, width and separators, and reads O as 0, and I and L as 1. */
export function parseRecoveryCode(text: string): Uint8Array | null {
  const characters = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '');
  return CODE_PATTERN.test(characters) ? base32crockford.decode(characters) : null;
}
