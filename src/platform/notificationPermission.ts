import { getPermissionsAsync, PermissionStatus, requestPermissionsAsync } from "expo-notifications"

import type { SystemSettings } from "@/lib/services"

export type NotificationPermission = {
  request(): Promise<boolean>
  isGranted(): Promise<boolean>
  isDenied: SystemSettings["isNotificationPermissionDenied"]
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
    async isDenied({ wasRequested }) {
      const { status, canAskAgain } = await getPermissionsAsync()
      // Android 13 and later report "denied" with canAskAgain before the first request.
      return status === PermissionStatus.DENIED && (hasRequested || wasRequested || !canAskAgain)
    },
  }
}
