import { loadEntitlement } from "@/lib/billing/store"
import type { Database } from "@/lib/database/createDatabase"
import { openDatabase } from "@/lib/database/openDatabase"
import { loadProfile } from "@/lib/profile/store"
import { GUEST_OWNER_ID } from "@/lib/records/ownership"
import type { Services } from "@/lib/services"
import { loadSettings } from "@/lib/settings/store"

/** Fills every store from the device and opens the database. It needs no network. */
export async function loadStoredState(services: Services): Promise<Database> {
  await Promise.all([
    loadSettings(services.keyValueStorage),
    loadEntitlement(services),
    loadProfile(services, GUEST_OWNER_ID),
  ])
  return openDatabase(services.openSqlConnection)
}
