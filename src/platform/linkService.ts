import * as Notifications from "expo-notifications"
import { Linking } from "react-native"

import { createLinkStore } from "@/lib/reminders/links"
import type { LinkService } from "@/lib/services"

/** Listens for the life of the runtime, so that it misses no URL while the app is locked. */
export function createLinkService(): LinkService {
  const { setPendingUrl, ...service } = createLinkStore()

  function handleUrl(url: unknown): void {
    if (typeof url === "string") setPendingUrl(url)
  }

  function handleResponse(response: Notifications.NotificationResponse | null): void {
    handleUrl(response?.notification.request.content.data?.url)
  }

  Linking.addEventListener("url", ({ url }) => handleUrl(url))
  void Linking.getInitialURL().then(handleUrl)
  Notifications.addNotificationResponseReceivedListener(handleResponse)
  // The response that started the app is emitted before any listener exists.
  handleResponse(Notifications.getLastNotificationResponse())
  return service
}
