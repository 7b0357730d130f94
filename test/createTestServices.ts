import { createLogger } from "@/lib/logging/createLogger"
import { createLinkStore } from "@/lib/reminders/links"
import type { Services } from "@/lib/services"
import { createAdjustableClock } from "@dev/fakes/createAdjustableClock"
import { createAdjustableConnectivity } from "@dev/fakes/createAdjustableConnectivity"
import { createFakeBillingService } from "@dev/fakes/createFakeBillingService"
import { createFakeDeviceAuthentication } from "@dev/fakes/createFakeDeviceAuthentication"
import { createFakeDocumentService } from "@dev/fakes/createFakeDocumentService"
import { createFakeImageEncoder } from "@dev/fakes/createFakeImageEncoder"
import { createFakeOAuthService } from "@dev/fakes/createFakeOAuthService"
import { createFakePhotoPicker } from "@dev/fakes/createFakePhotoPicker"
import { createFakeReminderService } from "@dev/fakes/createFakeReminderService"
import { createFixedClock } from "@dev/fakes/createFixedClock"
import { createMemoryKeyValueStorage } from "@dev/fakes/createMemoryKeyValueStorage"
import { createMemoryLogFile } from "@dev/fakes/createMemoryLogFile"
import { createMemoryPhotoFileStorage } from "@dev/fakes/createMemoryPhotoFileStorage"

import { createTestSqlStorage } from "./createTestSqlStorage"
import { NOW } from "./factories"
import { TestDateTimePicker } from "./TestDateTimePicker"

export type TestServices = ReturnType<typeof createTestServices>

/** The services of one device. Each fake keeps its controls, and the clock is fixed at NOW. */
export function createTestServices({ apiUrl = null }: { apiUrl?: string | null } = {}) {
  const clock = createAdjustableClock(createFixedClock(NOW))
  const reminders = createFakeReminderService()
  const sqlStorage = createTestSqlStorage()

  const services = {
    apiUrl,
    legalUrls: { terms: "https://example.com/terms", privacy: "https://example.com/privacy" },
    openSqlConnection: sqlStorage.openConnection,
    keyValueStorage: createMemoryKeyValueStorage(),
    secureStorage: createMemoryKeyValueStorage(),
    clock,
    connectivity: createAdjustableConnectivity(),
    logger: createLogger(createMemoryLogFile(), clock),
    billing: createFakeBillingService(clock),
    reminders,
    links: createLinkStore(),
    systemSettings: reminders,
    photoPicker: createFakePhotoPicker(),
    imageEncoder: createFakeImageEncoder(),
    photoFiles: createMemoryPhotoFileStorage(clock),
    documents: createFakeDocumentService(),
    deviceAuthentication: createFakeDeviceAuthentication(),
    oauth: createFakeOAuthService(),
    DateTimePicker: TestDateTimePicker,
  } satisfies Services

  return { ...services, sqlStorage }
}
