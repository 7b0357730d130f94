import { difference } from "es-toolkit/array/difference"

import { hasStatus } from "@/lib/api/ApiError"
import { downloadMedia, uploadMedia } from "@/lib/api/syncRoutes"

import { runInSessionTransaction } from "../storage"
import {
  listPendingDeletedPhotoIds,
  listUnsyncedPhotos,
  markPhotosPending,
  setPhotoStates,
  type PhotoState,
  type UnsyncedPhoto,
} from "./photoStorage"
import { runPhotoTransfers } from "./photoTransfers"
import { getRejectionCodeOrThrow } from "./pushRequest"
import type { SyncContext } from "./types"

/** A failed photo does not stop the others: its error is thrown after them. */
export async function syncPhotos(context: SyncContext, missingMediaKeys: string[]): Promise<void> {
  const ownerId = context.session.userId
  const photos = await runInSessionTransaction(context, async transaction => {
    // The server can lose a file that it once had, through a purge or a restore.
    await markPhotosPending(transaction, ownerId, missingMediaKeys)
    return listUnsyncedPhotos(transaction, ownerId)
  })
  const missingKeys = new Set(missingMediaKeys)
  const uploadIds: string[] = []
  const downloadIds: string[] = []
  for (const photo of photos) {
    if (missingKeys.has(photo.id)) {
      if (await isUploadable(context, photo)) uploadIds.push(photo.id)
    } else if (photo.hasSyncedRecord) {
      downloadIds.push(photo.id)
    }
  }
  // The server requests no photo of a deleted record, but another device may restore that record.
  const deletedIds = await listPendingDeletedPhotoIds(context.database, ownerId)
  const liveIds = photos.map(photo => photo.id)
  uploadIds.push(...difference(deletedIds, liveIds))

  const errors = [
    ...(await runPhotoTransfers(context, "photoUpload", uploadIds, id => uploadPhoto(context, id))),
    ...(await runPhotoTransfers(context, "photoDownload", downloadIds, id =>
      downloadPhoto(context, id),
    )),
  ]
  if (errors.length > 0) throw errors[0]
}

async function isUploadable(context: SyncContext, photo: UnsyncedPhoto): Promise<boolean> {
  if (photo.syncState !== "absent") return photo.syncState === "pending"
  // Restoring a backup can supply a file that was absent.
  return (await context.photoFiles.getUri(photo.id)) !== null
}

async function uploadPhoto(context: SyncContext, photoId: string): Promise<void> {
  const bytes = await context.photoFiles.readBytes(photoId)
  if (!bytes) return storePhotoState(context, photoId, { syncState: "absent" })
  try {
    await uploadMedia(context.sendRequest, photoId, bytes)
    await storePhotoState(context, photoId, { syncState: "synced" })
  } catch (error) {
    const syncErrorCode = await getRejectionCodeOrThrow(context.sendRequest, error)
    await storePhotoState(context, photoId, { syncState: "failed", syncErrorCode })
  }
}

async function downloadPhoto(context: SyncContext, photoId: string): Promise<void> {
  const { photoFiles, sendRequest } = context
  if ((await photoFiles.getUri(photoId)) === null) {
    try {
      const bytes = await downloadMedia(sendRequest, photoId)
      await runInSessionTransaction(context, () => photoFiles.writeBytes(photoId, bytes))
    } catch (error) {
      // A file that the server's storage has lost would otherwise fail every cycle.
      if (!hasStatus(error, 404)) throw error
      return storePhotoState(context, photoId, { syncState: "absent" })
    }
  }
  await storePhotoState(context, photoId, { syncState: "synced" })
}

async function storePhotoState(
  context: SyncContext,
  photoId: string,
  state: PhotoState,
): Promise<void> {
  await runInSessionTransaction(context, transaction =>
    setPhotoStates(transaction, context.session.userId, [photoId], state),
  )
  context.onDataChange?.()
}
