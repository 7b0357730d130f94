import type { Connectivity } from "@/lib/services"

import { createListenerSet } from "./createListenerSet"

export interface AdjustableConnectivity extends Connectivity {
  setOffline(isOffline: boolean): void
}

const ALWAYS_ONLINE: Connectivity = { isOnline: async () => true, subscribe: () => () => {} }

/** Reports the state of `baseConnectivity` unless it is forced offline. It blocks no request. */
export function createAdjustableConnectivity(
  baseConnectivity = ALWAYS_ONLINE,
): AdjustableConnectivity {
  const listeners = createListenerSet<boolean>()
  let isForcedOffline = false

  return {
    isOnline: async () => !isForcedOffline && (await baseConnectivity.isOnline()),
    subscribe(listener) {
      const unsubscribeFromBase = baseConnectivity.subscribe(isOnline =>
        listener(isOnline && !isForcedOffline),
      )
      const unsubscribeFromOverride = listeners.subscribe(listener)
      return () => {
        unsubscribeFromBase()
        unsubscribeFromOverride()
      }
    },
    setOffline(isOffline) {
      isForcedOffline = isOffline
      listeners.notifyListeners(!isOffline)
    },
  }
}
