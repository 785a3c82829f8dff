import type { NetworkMonitor } from '@memory-companion/client/platform'
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'

export const networkMonitor: NetworkMonitor = {
  async isOnline() {
    return hasConnection(await getNetworkStateAsync())
  },

  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(hasConnection(state)))
    return () => subscription.remove()
  },
}

// Ignores `isInternetReachable`, because a self-hosted server can be on the local network.
function hasConnection(state: NetworkState): boolean {
  return state.isConnected ?? true
}
