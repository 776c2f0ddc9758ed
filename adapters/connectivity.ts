import * as Network from 'expo-network';

import type { Connectivity, NetworkState } from '@/types/device';

// An unknown state counts as online: a request that then fails costs only one attempt.
function toNetworkState({ isConnected, type }: Network.NetworkState): NetworkState {
  return {
    isOnline: isConnected !== false,
    isCellular: type === Network.NetworkStateType.CELLULAR,
  };
}

export const connectivity: Connectivity = {
  getState: async () => toNetworkState(await Network.getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = Network.addNetworkStateListener((state) =>
      listener(toNetworkState(state)),
    );
    return () => subscription.remove();
  },
};
