import { createStore } from 'zustand/vanilla';

import type { Network } from '@/types/device';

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
