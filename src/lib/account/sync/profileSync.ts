import type { SyncRecord } from "@/lib/api/types"
import { findProfile, putProfile, removeProfile, runWithProfileLock } from "@/lib/profile/storage"
import { buildUnsyncedFields } from "@/lib/records/localWrite"
import { GUEST_OWNER_ID } from "@/lib/records/scope"
import type { SyncState } from "@/lib/records/types"
import type { KeyValueStorage } from "@/lib/utils/keyValueStorage"

import { runInSessionTransaction } from "../storage"
import { sendPushRequest } from "./pushRequest"
import { buildSyncedFields, convertToSyncRecord } from "./recordConversion"
import type { SyncContext } from "./types"

export async function pushPendingProfile(context: SyncContext): Promise<void> {
  const { keyValueStorage, session } = context
  const profile = await findProfile(keyValueStorage, session.userId)
  if (profile?.syncState !== "pending") return

  const { results } = await sendPushRequest(context, [convertToSyncRecord(profile)])
  const [result] = results
  await runProfileWrite(context, async () => {
    const storedProfile = await findProfile(keyValueStorage, session.userId)
    // A profile that was edited during the request stays pending.
    if (!result || storedProfile?.mutationId !== profile.mutationId) return
    if (result.status === "accepted") return putReceivedProfile(context, result.record)
    const syncErrorCode = result.errorCode
    await putProfile(keyValueStorage, { ...profile, syncState: "failed", syncErrorCode })
  })
  context.onDataChange?.()
}

export async function storePulledProfile(
  context: SyncContext,
  records: SyncRecord[],
): Promise<void> {
  const record = records.find(({ recordType }) => recordType === "profile")
  if (!record) return
  await runWithProfileLock(async () => {
    const storedProfile = await findProfile(context.keyValueStorage, context.session.userId)
    if (storedProfile && storedProfile.syncState !== "synced") return
    await putReceivedProfile(context, record)
    await removeProfile(context.keyValueStorage, GUEST_OWNER_ID)
  })
}

/**
 * Runs after a complete pull. If the account has no profile, it takes the guest's. The guest's is
 * then removed, so that the next account on this device starts from the defaults.
 */
export function mergeGuestProfile(context: SyncContext): Promise<void> {
  const { keyValueStorage } = context
  const { userId } = context.session
  return runProfileWrite(context, async () => {
    const guestProfile = await findProfile(keyValueStorage, GUEST_OWNER_ID)
    if (!guestProfile) return
    if (!(await findProfile(keyValueStorage, userId))) {
      const profile = { ...guestProfile, ...buildUnsyncedFields(userId), id: userId }
      await putProfile(keyValueStorage, profile)
    }
    await removeProfile(keyValueStorage, GUEST_OWNER_ID)
  })
}

/** Queues the owner's profile for another push if it is in `syncState`. */
export function markProfilePending(
  storage: KeyValueStorage,
  { ownerId, syncState }: { ownerId: string; syncState: SyncState },
): Promise<void> {
  return runWithProfileLock(async () => {
    const profile = await findProfile(storage, ownerId)
    if (profile?.syncState !== syncState) return
    await putProfile(storage, { ...profile, ...buildUnsyncedFields(ownerId) })
  })
}

async function putReceivedProfile(context: SyncContext, record: SyncRecord): Promise<void> {
  if (record.recordType !== "profile" || !record.content) return
  const profile = {
    ...record,
    ...buildSyncedFields(context.session.userId),
    content: record.content,
  }
  await putProfile(context.keyValueStorage, profile)
}

/** The transaction keeps the session from ending during `writeProfile`. */
function runProfileWrite(context: SyncContext, writeProfile: () => Promise<void>): Promise<void> {
  return runInSessionTransaction(context, () => runWithProfileLock(writeProfile))
}
