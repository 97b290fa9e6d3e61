import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { Network } from '@/types/device';

/** An unknown state counts as online, so that the request itself decides. */
function isConnected(state: NetInfoState): boolean {
  return state.isConnected !== false;
}

export function createNetwork(): Network {
  // By default NetInfo polls a Google URL, which a signed-out app must not contact.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => isConnected(await NetInfo.fetch()),
    subscribeToStatus: (listener) =>
      NetInfo.addEventListener((state) => listener(isConnected(state))),
  };
}
