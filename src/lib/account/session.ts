import { v4 as createUuid } from "uuid"

import { revokeTokens } from "@/lib/api/authRoutes"
import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction } from "@/lib/database/operations"
import { findProfile, removeProfile, transferProfile } from "@/lib/profile/storage"
import { GUEST_OWNER_ID } from "@/lib/records/scope"

import { transferDeletedJournal } from "./deletedJournal"
import type { Device } from "./device"
import { eraseJournal } from "./erasure"
import {
  listMergeOffers,
  markDeletedOwners,
  mergeGuestRecords,
  mergeOfferedRows,
  type MergeOffer,
  type MergeSource,
} from "./guestMerge"
import { hashIdentities, putIdentityHashes } from "./identities"
import { getJournalUserId, isAccountDeleted, type Session, type VerifiedIdentity } from "./schema"
import { findSession, putSession, setSessionFlag } from "./storage"
import { findTokens, putTokens, removeTokens } from "./tokenStorage"

/** `mergeSources` are the offers of `listSignInOffers` that the user accepted. */
export type SignInRequest = VerifiedIdentity & { mergeSources?: MergeSource[] }
export type InvalidSessionStatus = "expired" | "deletionDetected"
export type SignOutOptions = { shouldRemoveJournal: boolean }

/** What to ask about before `startSession`. */
export async function fetchSignInOffers(
  device: Device,
  identity: VerifiedIdentity,
): Promise<MergeOffer[]> {
  await markDeletedOwners(device, identity.tokens.userId, hashIdentities(identity))
  return listSignInOffers(device.database, identity)
}

/**
 * The device's first sign-in and the renewal of an expired session have no offers. Any other
 * sign-in may be another person's.
 */
async function listSignInOffers(
  database: Database,
  identity: VerifiedIdentity,
): Promise<MergeOffer[]> {
  const { userId } = identity.tokens
  const previousSession = await findSession(database)
  if (!previousSession || getJournalUserId(previousSession) === userId) return []
  return listMergeOffers(database, userId, hashIdentities(identity))
}

/** The device's first sign-in merges the guest's records without confirmation. */
export async function startSession(device: Device, request: SignInRequest): Promise<Session> {
  const { database, keyValueStorage } = device
  const { tokens, method, email, mergeSources = [] } = request
  const { userId } = tokens
  const session: Session = { id: createUuid(), userId, method, email, status: "active" }
  const isFirstSignIn = (await findSession(database)) === null
  const isProfileMerged = await shouldMergeGuestProfile(device, request)

  await putTokens(device.secureStorage, { ...tokens, sessionId: session.id })
  await runInTransaction(database, async transaction => {
    await putSession(transaction, session)
    await putIdentityHashes(transaction, userId, hashIdentities(request))
    if (isFirstSignIn) await mergeGuestRecords(transaction, userId)
    else await mergeOfferedRows({ database: transaction, keyValueStorage }, userId, mergeSources)
    if (isProfileMerged) await transferProfile(keyValueStorage, GUEST_OWNER_ID, userId)
  })
  return session
}

export async function signOut(
  device: Device,
  session: Session,
  { shouldRemoveJournal }: SignOutOptions,
): Promise<void> {
  // Unreadable tokens must not prevent sign-out.
  const tokens = await findTokens(device.secureStorage, session.id).catch(() => null)
  const endedSession: Session = { ...session, status: "signedOut", email: null }
  if (shouldRemoveJournal) {
    await eraseJournal(device, session.userId, transaction => putSession(transaction, endedSession))
    await removeProfile(device.keyValueStorage, session.userId)
  } else {
    await putSession(device.database, endedSession)
  }
  await removeOrphanedTokens(device)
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
  const endedRow = await device.database
    .updateTable("session")
    .set({ status, email: null })
    .where("id", "=", session.id)
    .where("status", "=", "active")
    .returning("id")
    .executeTakeFirst()
  if (endedRow && status === "expired") await setSessionFlag(device.database, "expiryNotice", true)
  if (endedRow && status === "deletionDetected")
    await transferDeletedJournal(device, session.userId)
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

/** True if the account is new to this device, and nothing suggests that the guest is another person. */
async function shouldMergeGuestProfile(device: Device, request: SignInRequest): Promise<boolean> {
  const { tokens, mergeSources = [] } = request
  const previousSession = await findSession(device.database)
  if (!previousSession) return true
  if (await findProfile(device.keyValueStorage, tokens.userId)) return false
  if (isAccountDeleted(previousSession)) return mergeSources.includes("deletedAccount")
  const offers = await listSignInOffers(device.database, request)
  return (
    previousSession.status === "signedOut" &&
    offers.every(({ source }) => mergeSources.includes(source))
  )
}
