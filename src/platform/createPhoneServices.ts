import AsyncStorage from "@react-native-async-storage/async-storage"
import { Linking, Platform } from "react-native"

import { createLogger } from "@/lib/logging/createLogger"
import type { LegalUrls, Services } from "@/lib/services"

import { AndroidDateTimePicker } from "./AndroidDateTimePicker"
import { billingService } from "./billingService"
import { connectivity } from "./connectivity"
import { deviceAuthentication } from "./deviceAuthentication"
import { documentService } from "./documentService"
import { imageEncoder } from "./imageEncoder"
import { IosDateTimePicker } from "./IosDateTimePicker"
import { createLinkService } from "./linkService"
import { logFile } from "./logging"
import { createNotificationPermission } from "./notificationPermission"
import { createOAuthService, type OAuthClientIds } from "./oauthService"
import { photoFileStorage } from "./photoFileStorage"
import { photoPicker } from "./photoPicker"
import { createReminderService } from "./reminderService"
import { secureStorage } from "./secureStorage"
import { openSqliteConnection } from "./sqliteConnection"
import { systemClock } from "./systemClock"

type PhoneConfig = {
  apiUrl: string | undefined
  oauthClientIds: OAuthClientIds
  legalUrls: LegalUrls
}

export function createPhoneServices(config: PhoneConfig): Services {
  const apiUrl = config.apiUrl ? config.apiUrl.replace(/\/+$/, "") : null
  const { terms, privacy } = config.legalUrls
  const notificationPermission = createNotificationPermission()

  return {
    apiUrl,
    legalUrls: { terms, privacy: privacy || (apiUrl ? `${apiUrl}/privacy` : undefined) },
    openSqlConnection: openSqliteConnection,
    keyValueStorage: AsyncStorage,
    secureStorage,
    clock: systemClock,
    connectivity,
    logger: createLogger(logFile, systemClock),
    billing: billingService,
    reminders: createReminderService(notificationPermission),
    links: createLinkService(),
    systemSettings: {
      isNotificationPermissionDenied: notificationPermission.isDenied,
      openAppSettings: () => Linking.openSettings(),
    },
    photoPicker,
    imageEncoder,
    photoFiles: photoFileStorage,
    documents: documentService,
    deviceAuthentication,
    oauth: createOAuthService(apiUrl, config.oauthClientIds),
    DateTimePicker: Platform.OS === "ios" ? IosDateTimePicker : AndroidDateTimePicker,
  }
}
