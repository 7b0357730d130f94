import AsyncStorage from "@react-native-async-storage/async-storage"

import { createLogger, type LogFile } from "@/lib/logging/createLogger"
import { createLinkStore } from "@/lib/reminders/links"
import { connectivity } from "@/platform/connectivity"
import { systemClock } from "@/platform/systemClock"
import { createFakeDeviceAuthentication } from "@dev/fakes/createFakeDeviceAuthentication"
import { createFakeReminderService } from "@dev/fakes/createFakeReminderService"

import { BrowserDateTimePicker } from "./BrowserDateTimePicker"
import { createBrowserDocumentService } from "./browserDocumentService"
import { openBrowserPhotoFileStorage } from "./browserPhotoFileStorage"
import { browserPhotoPicker } from "./browserPickers"
import { canvasImageEncoder } from "./canvasImageEncoder"
import { APP_STARTED_EVENT, createPreviewControls } from "./previewControls"
import { startSqliteWorker } from "./sqliteWorker"
import type { DevEnvironment } from "../controls/createDevServices"
import { DEV_LEGAL_URLS, getDevApiUrl, startDevEnvironment } from "../controls/devEnvironment"

const browserLogFile: LogFile = {
  readText: () => localStorage.getItem("errorLog") ?? "",
  writeText: text => localStorage.setItem("errorLog", text),
}

export async function startPreview(): Promise<DevEnvironment> {
  const sqliteWorker = await startSqliteWorker()
  const reminders = createFakeReminderService()
  const browserServices = {
    apiUrl: getDevApiUrl(window.location.hostname),
    legalUrls: DEV_LEGAL_URLS,
    openSqlConnection: sqliteWorker.openConnection,
    keyValueStorage: AsyncStorage,
    secureStorage: AsyncStorage,
    clock: systemClock,
    connectivity,
    logger: createLogger(browserLogFile, systemClock),
    reminders,
    links: createLinkStore(),
    systemSettings: reminders,
    photoPicker: browserPhotoPicker,
    imageEncoder: canvasImageEncoder,
    photoFiles: await openBrowserPhotoFileStorage(),
    documents: createBrowserDocumentService(),
    deviceAuthentication: createFakeDeviceAuthentication(),
    DateTimePicker: BrowserDateTimePicker,
  }

  const environment = await startDevEnvironment(browserServices, sqliteWorker.deleteDatabase)
  window.previewControls = createPreviewControls(environment)
  window.parent.dispatchEvent(new Event(APP_STARTED_EVENT))
  return environment
}
