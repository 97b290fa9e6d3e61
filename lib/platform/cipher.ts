import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomBytesAsync,
} from 'expo-crypto';

import type { Cipher } from '@/types/storage';

const IV_AND_TAG_BYTE_COUNT = 12 + 16;

/** expo-crypto reads a string as base64, so the text is passed as bytes. */
function createOptions(additionalData: string): { additionalData: Uint8Array } {
  return { additionalData: new TextEncoder().encode(additionalData) };
}

export const cipher: Cipher = {
  getRandomBytes: getRandomBytesAsync,

  async encrypt(plaintext, key, additionalData) {
    const aesKey = await AESEncryptionKey.import(key);
    const sealedData = await aesEncryptAsync(plaintext, aesKey, createOptions(additionalData));
    return sealedData.combined();
  },

  async decrypt(sealed, key, additionalData) {
    const aesKey = await AESEncryptionKey.import(key);
    const sealedData = AESSealedData.fromCombined(sealed);
    const plaintext = await aesDecryptAsync(sealedData, aesKey, createOptions(additionalData));
    // Some Android devices append zero bytes. GCM plaintext is as long as its ciphertext.
    return plaintext.subarray(0, sealed.length - IV_AND_TAG_BYTE_COUNT);
  },
};
