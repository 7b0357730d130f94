import { AppState } from "react-native"

import type { Clock } from "@/lib/services"

export const systemClock: Clock = {
  getNow: () => new Date(),
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", appState => {
      if (appState === "active") listener()
    })
    return () => subscription.remove()
  },
}
