import { registerRootComponent } from "expo"
import { createElement } from "react"

import { App } from "@/App"
import { createPhoneServices } from "@/platform/createPhoneServices"
import { logUncaughtErrors } from "@/platform/logging"
import { useReloadAfterInterruptedPick } from "@/platform/photoPicker"
import { reloadOnTimeZoneChange } from "@/platform/reloadOnTimeZoneChange"

const services = createPhoneServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  oauthClientIds: {
    apple: process.env.EXPO_PUBLIC_APPLE_CLIENT_ID,
    google: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
  },
  legalUrls: {
    terms: process.env.EXPO_PUBLIC_TERMS_URL,
    privacy: process.env.EXPO_PUBLIC_PRIVACY_URL,
  },
})

logUncaughtErrors(services.logger)
reloadOnTimeZoneChange()
registerRootComponent(function Root() {
  useReloadAfterInterruptedPick()
  return createElement(App, { services })
})
