import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED } from 'expo-secure-store';

import type { KeyValueStore } from '@/types/storage';

/** Unlike `WHEN_UNLOCKED_THIS_DEVICE_ONLY`, this survives an encrypted transfer to a new iPhone. */
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED };

export function createKeyStore(namespace: string): KeyValueStore {
  return {
    getItem: (key) => getItemAsync(`${namespace}.${key}`, OPTIONS),
    setItem: (key, value) => setItemAsync(`${namespace}.${key}`, value, OPTIONS),
    removeItem: (key) => deleteItemAsync(`${namespace}.${key}`, OPTIONS),
  };
}
