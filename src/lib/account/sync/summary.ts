import { findProfile } from "@/lib/profile/storage"

import type { Device } from "../device"
import { getCheckpoint } from "./checkpointStorage"
import { listUnsyncedPhotos } from "./photoStorage"
import { countRecordsInState } from "./recordStorage"

type UnsyncedCounts = { recordCount: number; photoCount: number }

export type SyncSummary = {
  pending: UnsyncedCounts
  failed: UnsyncedCounts
  /** Drafts are never synced. */
  draftCount: number
  /** The photos whose file this device lacks. The server may lack it too. */
  absentPhotoCount: number
  /** The end of the latest complete cycle. */
  completedAt: Date | null
}

export async function loadSyncSummary(
  { database, keyValueStorage }: Pick<Device, "database" | "keyValueStorage">,
  ownerId: string,
): Promise<SyncSummary> {
  const profile = await findProfile(keyValueStorage, ownerId)
  const isEditedBeforeMerge = profile?.syncState === "local" && profile.changedFields.length > 0
  const profileState = isEditedBeforeMerge ? "pending" : profile?.syncState
  const photos = await listUnsyncedPhotos(database, ownerId)
  const drafts = await database
    .selectFrom("drafts")
    .select("recordId")
    .where("ownerId", "=", ownerId)
    .execute()
  const { completedAt } = await getCheckpoint(database, ownerId)

  async function countInState(syncState: "pending" | "failed"): Promise<UnsyncedCounts> {
    const profileCount = profileState === syncState ? 1 : 0
    return {
      recordCount: profileCount + (await countRecordsInState(database, ownerId, syncState)),
      photoCount: photos.filter(photo => photo.syncState === syncState).length,
    }
  }

  return {
    pending: await countInState("pending"),
    failed: await countInState("failed"),
    draftCount: drafts.length,
    absentPhotoCount: photos.filter(photo => photo.syncState === "absent").length,
    completedAt: completedAt === null ? null : new Date(completedAt),
  }
}
