import { useEffect } from "react"
import { AccessibilityInfo, Platform } from "react-native"

/** Announces `message` when it appears or changes. `aria-live` does this on Android only. */
export function useVoiceOverAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true })
    }
  }, [message])
}
