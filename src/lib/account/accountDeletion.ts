import { requestAccountDeletion } from "@/lib/api/authRoutes"
import { removeProfile } from "@/lib/profile/storage"
import { GUEST_OWNER_ID } from "@/lib/records/scope"

import { createAuthorizedClient } from "./authorizedClient"
import { revertDeletedJournalTransfer, transferDeletedJournal } from "./deletedJournal"
import type { Device } from "./device"
import { eraseJournal } from "./erasure"
import type { Session } from "./schema"
import { removeOrphanedTokens, type SignOutOptions } from "./session"
import { findSessionStatus, putSession } from "./storage"

/** Applies `options` only once the server has confirmed that the account is deleted. */
export async function deleteAccount(
  device: Device,
  session: Session,
  options: SignOutOptions,
): Promise<void> {
  try {
    await requestAccountDeletion(createAuthorizedClient(device, session))
  } catch (error) {
    // An earlier request, whose response was lost, may have deleted the account.
    if ((await findSessionStatus(device.database, session.id)) !== "deletionDetected") throw error
  }
  await acknowledgeDeletion(device, session, options)
}

/** Does nothing if the user has already answered for `session`, as before a late response. */
export async function acknowledgeDeletion(
  device: Device,
  session: Session,
  { shouldRemoveJournal }: SignOutOptions,
): Promise<void> {
  const status = await findSessionStatus(device.database, session.id)
  if (status !== "active" && status !== "deletionDetected") return

  const { userId } = session
  const endedSession: Session = { ...session, status: "accountDeleted", email: null }
  if (shouldRemoveJournal) {
    await eraseJournal(device, userId, async transaction => {
      await putSession(transaction, endedSession)
      await revertDeletedJournalTransfer(transaction, userId)
    })
    await removeProfile(device.keyValueStorage, status === "active" ? userId : GUEST_OWNER_ID)
  } else {
    await putSession(device.database, endedSession)
    await transferDeletedJournal(device, userId)
  }
  await removeOrphanedTokens(device)
}
