import { pick } from "es-toolkit/object/pick"

import type { SyncRecord } from "@/lib/api/types"
import { listChosenFields, pickMissingChoices } from "@/lib/profile/choices"
import { findProfile, putProfile, runWithProfileLock } from "@/lib/profile/storage"
import { listProfileFields, type StoredProfile } from "@/lib/profile/types"
import type { ProfileContent } from "@/lib/records/schemas/profile"
import type { Profile, SyncState } from "@/lib/records/types"
import { createNextVersion } from "@/lib/records/version"
import type { KeyValueStorage } from "@/lib/utils/keyValueStorage"

import { runInSessionTransaction } from "../storage"
import { sendPushRequest } from "./pushRequest"
import { buildSyncedFields, convertToSyncRecord } from "./recordConversion"
import type { SyncContext } from "./types"

/** Runs after a complete pull. It repeats if another device or the user changes the profile meanwhile. */
export async function pushUnsyncedProfile(context: SyncContext): Promise<void> {
  const { keyValueStorage, session } = context
  while (true) {
    const profile = await findProfile(keyValueStorage, session.userId)
    if (profile?.syncState !== "pending" && profile?.syncState !== "local") return

    const { chosenFields, changedFields, ...record } = profile
    const [result] = (await sendPushRequest(context, [convertToSyncRecord(record)])).results
    if (!result) throw new Error("The push response has no result for the profile")
    await runInSessionTransaction(context, () =>
      result.status === "accepted"
        ? storeReceivedProfile(context, [result.record])
        : setProfileSyncState(keyValueStorage, session.userId, [record.syncState], "failed"),
    )
    context.onDataChange?.()
  }
}

export async function storeReceivedProfile(
  context: SyncContext,
  records: SyncRecord[],
): Promise<void> {
  const { keyValueStorage, session } = context
  const record = records.find(record => record.recordType === "profile")
  if (!record?.content) return
  const received = { ...record, ...buildSyncedFields(session.userId), content: record.content }
  await runWithProfileLock(async () => {
    const local = await findProfile(keyValueStorage, session.userId)
    await putProfile(keyValueStorage, mergeProfiles(local, received))
  })
}

/** Does nothing unless the owner's profile is in one of `previousStates`. */
export function setProfileSyncState(
  storage: KeyValueStorage,
  ownerId: string,
  previousStates: SyncState[],
  syncState: SyncState,
): Promise<void> {
  return runWithProfileLock(async () => {
    const profile = await findProfile(storage, ownerId)
    if (!profile || !previousStates.includes(profile.syncState)) return
    await putProfile(storage, { ...profile, syncState })
  })
}

/** Applies this device's changes to `received`. The result is pending if any of them is new. */
function mergeProfiles(local: StoredProfile | null, received: Profile): StoredProfile {
  const synced = { ...received, chosenFields: local?.chosenFields ?? [], changedFields: [] }
  if (!local) return synced

  const changes = pickLocalChanges(local, received)
  const changedFields = listProfileFields(changes).filter(
    field => changes[field] !== received.content[field],
  )
  if (changedFields.length === 0) return synced
  return {
    ...synced,
    ...createNextVersion(received, new Date(local.updatedAt)),
    syncState: "pending",
    content: { ...received.content, ...changes },
    changedFields,
  }
}

function pickLocalChanges(local: StoredProfile, received: Profile): Partial<ProfileContent> {
  const edits = pick(local.content, local.changedFields)
  if (local.syncState !== "local") return edits
  // The local version is the later one only after a server restore.
  const choices =
    local.updatedAt > received.updatedAt
      ? pick(local.content, listChosenFields(local))
      : pickMissingChoices(received, local)
  return { ...choices, ...edits }
}
