import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network"

import type { Connectivity } from "@/lib/services"

export const connectivity: Connectivity = {
  isOnline: async () => hasConnection(await getNetworkStateAsync()),
  subscribe(listener) {
    let wasOnline: boolean | undefined
    // Android also emits an event for each change in signal strength or estimated bandwidth.
    const subscription = addNetworkStateListener(state => {
      const isOnline = hasConnection(state)
      if (isOnline !== wasOnline) listener(isOnline)
      wasOnline = isOnline
    })
    return () => subscription.remove()
  },
}

// On Android, isConnected is false for a transport that expo-network does not know, such as USB,
// and isInternetReachable is false on a network that blocks the system's connectivity check.
function hasConnection(state: NetworkState): boolean {
  return state.isConnected !== false || state.isInternetReachable === true
}
