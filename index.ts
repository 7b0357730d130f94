import { registerRootComponent } from "expo"
import { createElement } from "react"

import { App } from "@/App"
import { createPhoneServices } from "@/platform/createPhoneServices"

const services = createPhoneServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  oauthClientIds: {
    apple: process.env.EXPO_PUBLIC_APPLE_CLIENT_ID,
    google: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
  },
})

registerRootComponent(() => createElement(App, { services }))
