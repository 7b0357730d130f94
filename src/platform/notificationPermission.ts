import { getPermissionsAsync, PermissionStatus, requestPermissionsAsync } from "expo-notifications"

import { useSettingsStore } from "@/lib/settings/store"

export type NotificationPermission = {
  request(): Promise<boolean>
  isGranted(): Promise<boolean>
  isDenied(): Promise<boolean>
}

// Reads `status` throughout: on Android, `granted` ignores the app's notification switch.
export function createNotificationPermission(): NotificationPermission {
  let hasRequested = false

  return {
    async request() {
      const { status } = await requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      })
      hasRequested = true
      return status === PermissionStatus.GRANTED
    },
    async isGranted() {
      const { status } = await getPermissionsAsync()
      return status === PermissionStatus.GRANTED
    },
    async isDenied() {
      const { status, canAskAgain } = await getPermissionsAsync()
      // `remindersOn` is set only after a request, and unlike `hasRequested` it outlasts a restart.
      const wasRequested = hasRequested || useSettingsStore.getState().remindersOn
      // Android 13 and later report "denied" with canAskAgain before the first request.
      return status === PermissionStatus.DENIED && (wasRequested || !canAskAgain)
    },
  }
}
