import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network"

import type { Connectivity } from "@/lib/services"

export const connectivity: Connectivity = {
  isOnline: async () => hasConnection(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener(state => listener(hasConnection(state)))
    return () => subscription.remove()
  },
}

// Android sends no event once it has validated a new network, so isInternetReachable goes stale.
function hasConnection(state: NetworkState): boolean {
  return state.isConnected !== false
}
