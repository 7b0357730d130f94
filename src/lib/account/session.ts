import { v4 as createUuid } from "uuid"

import { revokeTokens } from "@/lib/api/authRoutes"
import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction } from "@/lib/database/operations"
import { transferProfile } from "@/lib/profile/storage"
import { GUEST_OWNER_ID } from "@/lib/records/scope"

import type { Device } from "./device"
import { eraseOwnerData } from "./erasure"
import { mergeGuestRecords } from "./guestMerge"
import type { Session, VerifiedIdentity } from "./schema"
import { findSession, putSession } from "./storage"
import { findTokens, putTokens, removeTokens } from "./tokenStorage"

export type SignInRequest = VerifiedIdentity & { isGuestMergeConfirmed: boolean }
export type InvalidSessionStatus = "expired" | "deletionDetected"
export type SignOutOptions = { shouldRemoveJournal: boolean }

/** The device's first sign-in merges the guest's records without confirmation. */
export async function startSession(
  device: Device,
  { tokens, method, email, isGuestMergeConfirmed }: SignInRequest,
): Promise<Session> {
  const { userId } = tokens
  const session: Session = { id: createUuid(), userId, method, email, status: "active" }
  await putTokens(device.secureStorage, { ...tokens, sessionId: session.id })
  const isMerging = isGuestMergeConfirmed || (await findSession(device.database)) === null
  await runInTransaction(device.database, async transaction => {
    await putSession(transaction, session)
    if (isMerging) await mergeGuestRecords(transaction, userId)
  })
  if (isMerging) await transferProfile(device.keyValueStorage, GUEST_OWNER_ID, userId)
  return session
}

export async function signOut(
  device: Device,
  session: Session,
  options: SignOutOptions,
): Promise<void> {
  // Unreadable tokens must not prevent sign-out.
  const tokens = await findTokens(device.secureStorage, session.id).catch(() => null)
  await endSession(device, { ...session, status: "signedOut" }, options)
  if (!tokens) return
  // Sign-out works offline. If the request fails, the discarded token expires unused.
  revokeTokens(device.sendRequest, { refreshToken: tokens.refreshToken }).catch(() => {})
}

/** Ends a session whose tokens are unusable. Does nothing if `session` has already ended. */
export async function invalidateSession(
  device: Device,
  session: Session,
  status: InvalidSessionStatus,
): Promise<void> {
  await device.database
    .updateTable("session")
    .set({ status, email: null })
    .where("id", "=", session.id)
    .where("status", "=", "active")
    .execute()
  await removeOrphanedTokens(device)
}

/**
 * Removes the tokens unless the database has an active session. The iOS keychain survives a
 * reinstall, and the process can die between two writes, so this also runs on every start.
 */
export async function removeOrphanedTokens({
  database,
  secureStorage,
}: Pick<Device, "database" | "secureStorage">): Promise<void> {
  const session = await findSession(database)
  if (session?.status === "active") return
  // A keychain failure must not block the journal. No other session can read these tokens.
  await removeTokens(secureStorage).catch(() => {})
}

export async function endSession(
  device: Device,
  endedSession: Session,
  { shouldRemoveJournal }: SignOutOptions,
): Promise<void> {
  const storeSession = (database: Database): Promise<void> =>
    putSession(database, { ...endedSession, email: null })

  if (shouldRemoveJournal) await eraseOwnerData(device, endedSession.userId, storeSession)
  else await storeSession(device.database)
  await removeOrphanedTokens(device)
}
