import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { shallow } from 'zustand/vanilla/shallow';

import type { Connectivity } from '@/core/platform/connectivity';

// isInternetReachable is ignored: Android clears it on any network that fails its own probe, even if the server is reachable.
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

/**
 * Keeps one native subscription and drops its repeated events. iOS sends the current state to each new
 * subscription, and Android sends it whenever the signal strength or the bandwidth estimate changes.
 */
export function createConnectivity(): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let previousState: NetworkState | null = null;

  addNetworkStateListener((state) => {
    if (shallow(state, previousState)) return;
    previousState = state;
    // The set is copied because a listener can subscribe again while it runs.
    for (const listener of [...listeners]) listener(isConnected(state));
  });

  return {
    isOnline: async () => isConnected(await getNetworkStateAsync()),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
