import { reconcileOwnership } from "@/lib/account/ownershipUpgrade"
import { removeOrphanedTokens } from "@/lib/account/session"
import { loadSession } from "@/lib/account/store"
import { loadEntitlement } from "@/lib/billing/store"
import type { Database } from "@/lib/database/createDatabase"
import type { Services } from "@/lib/services"
import { loadSettings } from "@/lib/settings/store"

import { openDatabase } from "./openDatabase"

/** Fills every store from the device and opens the database. It needs no network. */
export async function loadStoredState(services: Services): Promise<Database> {
  await Promise.all([loadSettings(services.keyValueStorage), loadEntitlement(services)])
  const database = await openDatabase(services.openSqlConnection)
  const device = { ...services, database }
  await reconcileOwnership(device)
  await Promise.all([loadSession(device), removeOrphanedTokens(device)])
  // Another app may read a shared file after the share sheet closes, so exports stay until the next
  // start. A failure to delete them must not block the journal.
  await services.documents.deleteTemporaryFiles().catch(() => {})
  return database
}
