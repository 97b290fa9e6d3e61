import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { Cipher } from '@/types/storage';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

/** Reads and writes the same format as expo-crypto. */
export const nodeCipher: Cipher = {
  getRandomBytes: async (byteCount) => new Uint8Array(randomBytes(byteCount)),

  async encrypt(plaintext, key, additionalData) {
    const iv = randomBytes(IV_BYTE_COUNT);
    const cipher = createCipheriv(ALGORITHM, key, iv).setAAD(Buffer.from(additionalData));
    const parts = [iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
    return new Uint8Array(Buffer.concat(parts));
  },

  async decrypt(sealed, key, additionalData) {
    const decipher = createDecipheriv(ALGORITHM, key, sealed.subarray(0, IV_BYTE_COUNT))
      .setAAD(Buffer.from(additionalData))
      .setAuthTag(sealed.subarray(-TAG_BYTE_COUNT));
    const ciphertext = sealed.subarray(IV_BYTE_COUNT, -TAG_BYTE_COUNT);
    return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
  },
};
