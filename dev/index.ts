import { registerRootComponent } from "expo"
import Constants from "expo-constants"
import { deleteDatabaseAsync } from "expo-sqlite"
import { createElement } from "react"

import { createPhoneServices } from "@/platform/createPhoneServices"
import { useReloadAfterInterruptedPick } from "@/platform/photoPicker"
import { reloadOnTimeZoneChange } from "@/platform/reloadOnTimeZoneChange"
import { DATABASE_NAME } from "@/platform/sqliteConnection"

import { DevApp } from "./controls/DevApp"
import { DEV_LEGAL_URLS, getDevApiUrl, startDevEnvironment } from "./controls/devEnvironment"
import { registerDevMenu } from "./controls/registerDevMenu"

const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`)

const environmentPromise = startDevEnvironment(
  createPhoneServices({
    apiUrl: getDevApiUrl(metroUrl.hostname),
    oauthClientIds: {},
    legalUrls: DEV_LEGAL_URLS,
  }),
  () => deleteDatabaseAsync(DATABASE_NAME),
)

void environmentPromise.then(registerDevMenu)
reloadOnTimeZoneChange()
registerRootComponent(function Root() {
  useReloadAfterInterruptedPick()
  return createElement(DevApp, { environmentPromise })
})
