import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from '@/core/platform/connectivity';

// isInternetReachable is ignored: Android clears it on any network that fails its own probe, even if the server is reachable.
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const connectivity: Connectivity = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};
