import AsyncStorage from "@react-native-async-storage/async-storage"

import { setSessionFlag } from "@/lib/account/storage"
import type { Database } from "@/lib/database/createDatabase"
import { loadProfile, updateProfile } from "@/lib/profile/store"
import { listDecks } from "@/lib/records/collectionStorage"
import { deleteRecord } from "@/lib/records/localWrite"
import { GUEST_OWNER_ID } from "@/lib/records/scope"
import { putRecords } from "@/lib/records/storage"
import { loadSettings, updateSettings, useSettingsStore } from "@/lib/settings/store"
import { openDatabase } from "@/lib/startup/openDatabase"
import { generateJournal } from "@dev/sample/generateJournal"

import type { DevEnvironment } from "./createDevServices"
import { DEFAULT_DEV_SETTINGS, updateDevSettings } from "./devSettings"

// The id is fixed because it selects the daily message.
const SAMPLE_PROFILE = {
  id: "6f1c2a9e-4b7d-4e38-9a51-0c3d8e7f2b64",
  penName: "Wren",
  archetype: "healer",
  pace: "daily",
} as const

const GENERATOR_OPTIONS = { seed: 1, deckCount: 15 }

export async function completeOnboarding({ services }: DevEnvironment): Promise<void> {
  await loadSettings(services.keyValueStorage)
  if (useSettingsStore.getState().hasCompletedOnboarding) return
  await loadProfile(services, GUEST_OWNER_ID)
  await updateProfile(services, SAMPLE_PROFILE)
  await updateSettings(services.keyValueStorage, { hasCompletedOnboarding: true })
}

export async function seedJournal(
  environment: DevEnvironment,
  loadJournal: (
    database: Database,
    ownerId: string,
    now: Date,
    services: DevEnvironment["services"],
  ) => Promise<void>,
): Promise<void> {
  const { services } = environment
  await completeOnboarding(environment)
  await updateDevSettings({
    isDatabaseOpenFailing: false,
    isDatabaseReadFailing: false,
    isDatabaseWriteFailing: false,
  })
  await runWithDatabase(services, database =>
    loadJournal(database, GUEST_OWNER_ID, services.clock.getNow(), services),
  )
}

async function runWithDatabase(
  services: DevEnvironment["services"],
  task: (database: Database) => Promise<void>,
): Promise<void> {
  const database = await openDatabase(services.openSqlConnection)
  try {
    await task(database)
  } finally {
    await database.destroy()
  }
}

/** The readings span five years. */
export function seedGeneratedJournal(
  environment: DevEnvironment,
  readingCount: number,
): Promise<void> {
  return seedJournal(environment, (database, ownerId, now) => {
    const { decks, readings } = generateJournal({
      ...GENERATOR_OPTIONS,
      readingCount,
      ownerId,
      now,
    })
    return putRecords(database, [...decks, ...readings])
  })
}

/** The open screens are not refreshed, as in the moment before a pull finishes. */
export async function deleteGuestDecks({ services }: DevEnvironment): Promise<void> {
  const scope = { userId: null, isPremium: true, now: services.clock.getNow() }
  await runWithDatabase(services, async database => {
    for (const deck of await listDecks(database, scope)) await deleteRecord(database, deck, scope)
  })
}

/** Sets the flag as an update from the first release does. Home shows it after a sign-out. */
export function showHiddenJournalNotice({ services }: DevEnvironment): Promise<void> {
  return runWithDatabase(services, database =>
    setSessionFlag(database, "hiddenJournalNotice", true),
  )
}

export async function deletePhotoFiles({ services }: DevEnvironment): Promise<void> {
  for (const { photoId } of await services.photoFiles.listFiles()) {
    await services.photoFiles.deleteFile(photoId)
  }
}

/** Like a reinstall, this leaves the secure storage for the app to clear. */
export async function resetApp(environment: DevEnvironment): Promise<void> {
  const { services, deleteDatabase } = environment
  await deleteDatabase()
  await deletePhotoFiles(environment)
  await services.reminders.cancelAll()
  await AsyncStorage.clear()
  services.logger.clearLog()
  services.billing.setSubscriptionState("none")
  await updateDevSettings(DEFAULT_DEV_SETTINGS)
}
