import type { Network } from '@/types/device';
import { createStore } from 'zustand/vanilla';

export interface FakeNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const onlineStore = createStore(() => true);
  return {
    isOnline: async () => onlineStore.getState(),
    subscribeToStatus: (listener) => onlineStore.subscribe(listener),
    setOnline: (isOnline) => onlineStore.setState(isOnline),
  };
}
