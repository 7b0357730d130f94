import { fetchAccountStatus } from "@/lib/api/authRoutes"
import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction } from "@/lib/database/operations"
import { findProfile, transferProfile } from "@/lib/profile/storage"
import { moveDraft } from "@/lib/records/drafts/storage"
import { GUEST_OWNER_ID } from "@/lib/records/scope"

import { transferDeletedRows, transferDeletedJournal } from "./deletedJournal"
import type { Device, DeviceStorage } from "./device"
import { hashIdentities, putIdentityHashes } from "./identities"
import { listOwnerRows, transferOwnerRows } from "./ownerRows"
import { getJournalUserId, isAccountDeleted, type Session } from "./schema"
import { findSession, hasSessionFlag, setSessionFlag } from "./storage"

/** Runs on each start, after an update from the first release or an interrupted account deletion. */
export async function reconcileOwnership(device: DeviceStorage): Promise<void> {
  const session = await findSession(device.database)
  if (!session) return
  if (await hasSessionFlag(device.database, "needsOwnershipUpgrade"))
    await upgradeOwnership(device, session)
  if (isAccountDeleted(session)) await transferDeletedJournal(device, session.userId)
}

/**
 * The first release recorded an account's deletion only until the next sign-in. Only the server can
 * tell whether an earlier owner still exists. If not, no sign-in could show its rows again.
 * Returns whether any owner's rows became the guest's.
 */
export async function recoverDeletedJournals({
  database,
  sendRequest,
}: Pick<Device, "database" | "sendRequest">): Promise<boolean> {
  let hasTransferred = false
  for (const { ownerId } of await database.selectFrom("unverifiedOwners").selectAll().execute()) {
    const { exists } = await fetchAccountStatus(sendRequest, ownerId)
    if (!exists) await transferDeletedRows(database, ownerId)
    await database.deleteFrom("unverifiedOwners").where("ownerId", "=", ownerId).execute()
    hasTransferred ||= !exists
  }
  return hasTransferred
}

/** Without an active session, the first release showed every owner's rows and wrote as the guest. */
async function upgradeOwnership(
  { database, keyValueStorage }: DeviceStorage,
  session: Session,
): Promise<void> {
  const { userId, status } = session
  // An account used the guest's profile until its first complete pull.
  if (getJournalUserId(session) && !(await findProfile(keyValueStorage, userId))) {
    await transferProfile(keyValueStorage, GUEST_OWNER_ID, userId)
  }
  await runInTransaction(database, async transaction => {
    await putIdentityHashes(transaction, userId, hashIdentities(session))
    await moveDraftsToRecordOwners(transaction)
    if (status === "expired") await mergeRowsWrittenAfterExpiry(transaction, userId)
    const isNoticeDue = status !== "active" && (await hasHiddenRecords(transaction, session))
    await setSessionFlag(transaction, "hiddenJournalNotice", isNoticeDue)
    await setSessionFlag(transaction, "expiryNotice", status === "expired")
    await setSessionFlag(transaction, "needsOwnershipUpgrade", false)
  })
}

async function moveDraftsToRecordOwners(transaction: Database): Promise<void> {
  const records = await transaction
    .selectFrom("drafts")
    .innerJoin("records", "records.id", "drafts.recordId")
    .select(["records.id", "records.ownerId"])
    .where("drafts.ownerId", "=", GUEST_OWNER_ID)
    .where("records.ownerId", "!=", GUEST_OWNER_ID)
    .execute()
  for (const { id, ownerId } of records) {
    await moveDraft(transaction, { ownerId: GUEST_OWNER_ID, recordId: id }, ownerId)
  }
}

/** The time of the expiry is not stored. The latest complete sync cycle is its lower bound. */
async function mergeRowsWrittenAfterExpiry(transaction: Database, userId: string): Promise<void> {
  const completedAt = transaction
    .selectFrom("syncCheckpoints")
    .select("completedAt")
    .where("ownerId", "=", userId)
  const records = await transaction
    .selectFrom("records")
    .select("id")
    .where("ownerId", "=", GUEST_OWNER_ID)
    .where("createdAt", ">", completedAt)
    .execute()
  const drafts = (await listOwnerRows(transaction, GUEST_OWNER_ID)).filter(
    row => row.kind === "draft",
  )
  await transferOwnerRows(transaction, GUEST_OWNER_ID, userId, [...records, ...drafts])
}

async function hasHiddenRecords(database: Database, session: Session): Promise<boolean> {
  const shownOwnerIds = [getJournalUserId(session) ?? GUEST_OWNER_ID]
  if (isAccountDeleted(session)) shownOwnerIds.push(session.userId)
  const row = await database
    .selectFrom("records")
    .select("id")
    .where("ownerId", "not in", shownOwnerIds)
    .where("deletedAt", "is", null)
    .limit(1)
    .executeTakeFirst()
  return row !== undefined
}
