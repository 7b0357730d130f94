import type { SelectQueryBuilder } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import type { Tables } from "@/lib/database/types"
import { listPhotoIds } from "@/lib/records/recordTypes"
import { parseRecordRow } from "@/lib/records/rows"
import { getOwnerId, type JournalScope } from "@/lib/records/scope"
import type { LiveRecord } from "@/lib/records/types"
import { selectVisibleReadings } from "@/lib/records/visibility"

import type { Device } from "../device"
import { setProfileSyncState } from "./profileSync"
import { markRecordsPending } from "./recordStorage"

const MAX_LISTED_REJECTION_COUNT = 20

export type Rejection = { subject: "record" | "photo"; errorCode: string | null }
export type RejectedRecord = { record: LiveRecord; rejection: Rejection }

/** Why the server rejected `record` or one of its photos. */
export async function findRejection(
  database: Database,
  record: LiveRecord,
): Promise<Rejection | null> {
  if (record.syncState === "failed") return { subject: "record", errorCode: record.syncErrorCode }
  const photoIds = listPhotoIds([record])
  const photo = await selectFailedPhotos(database, record.ownerId)
    .select("syncErrorCode")
    .where("photoId", "in", photoIds)
    .executeTakeFirst()
  return photo ? { subject: "photo", errorCode: photo.syncErrorCode } : null
}

/** The latest visible records that have a rejection. */
export async function listRejectedRecords(
  database: Database,
  scope: JournalScope,
): Promise<RejectedRecord[]> {
  const ownerId = getOwnerId(scope)
  const failedPhotoRowIds = selectFailedPhotos(database, ownerId)
    .innerJoin("photos", "photos.id", "photoId")
    .select("recordRowId")
  const visibleRowIds = selectVisibleReadings(database, scope).select("recordRowId")
  const rows = await database
    .selectFrom("records")
    .selectAll()
    .where("ownerId", "=", ownerId)
    .where("deletedAt", "is", null)
    .where(({ eb }) => eb("syncState", "=", "failed").or("rowId", "in", failedPhotoRowIds))
    .where(({ eb }) => eb("recordType", "!=", "reading").or("rowId", "in", visibleRowIds))
    .orderBy("updatedAt", "desc")
    .limit(MAX_LISTED_REJECTION_COUNT)
    .execute()

  const rejectedRecords: RejectedRecord[] = []
  for (const record of rows.map(parseRecordRow<LiveRecord>)) {
    const rejection = await findRejection(database, record)
    if (rejection) rejectedRecords.push({ record, rejection })
  }
  return rejectedRecords
}

/** Queues everything of the owner's that the server has rejected. */
export async function retryRejections(
  { database, keyValueStorage }: Pick<Device, "database" | "keyValueStorage">,
  ownerId: string,
): Promise<void> {
  const filter = { ownerId, syncState: "failed" } as const
  await markRecordsPending(database, filter)
  await setProfileSyncState(keyValueStorage, ownerId, ["failed"], "pending")
  await database
    .deleteFrom("photoSyncStates")
    .where(({ and }) => and(filter))
    .execute()
}

function selectFailedPhotos(
  database: Database,
  ownerId: string,
): SelectQueryBuilder<Tables, "photoSyncStates", object> {
  return database
    .selectFrom("photoSyncStates")
    .where("ownerId", "=", ownerId)
    .where("syncState", "=", "failed")
}
