import type { SelectQueryBuilder } from "kysely"

import type { Device } from "@/lib/auth/device"
import type { Database } from "@/lib/database/createDatabase"
import type { Tables } from "@/lib/database/schema"
import type { JournalScope } from "@/lib/journal/scope"
import { selectVisibleReadings } from "@/lib/readings/visibility"
import { getOwnerId } from "@/lib/records/ownership"
import { parseRecordRow } from "@/lib/records/rows"

import { markProfilePending } from "./profileSync"
import { markRecordsPending } from "./recordStorage"
import type { LiveRecord } from "./schema"

const MAX_LISTED_REFUSAL_COUNT = 20

export type Refusal = { subject: "record" | "photo"; errorCode: string | null }
export type RefusedRecord = { record: LiveRecord; refusal: Refusal }

/** Why the server refused `record` or one of its photos. */
export async function findRefusal(database: Database, record: LiveRecord): Promise<Refusal | null> {
  if (record.syncState === "failed") return { subject: "record", errorCode: record.syncErrorCode }
  const photoIds = record.content.photos.map(photo => photo.id)
  const photo = await selectFailedPhotos(database, record.ownerId)
    .select("syncErrorCode")
    .where("photoId", "in", photoIds)
    .executeTakeFirst()
  return photo ? { subject: "photo", errorCode: photo.syncErrorCode } : null
}

/** The latest visible records that have a refusal. */
export async function listRefusedRecords(
  database: Database,
  scope: JournalScope,
): Promise<RefusedRecord[]> {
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
    .where(({ eb }) => eb("recordType", "=", "deck").or("rowId", "in", visibleRowIds))
    .orderBy("updatedAt", "desc")
    .limit(MAX_LISTED_REFUSAL_COUNT)
    .execute()

  const refusedRecords: RefusedRecord[] = []
  for (const record of rows.map(parseRecordRow<LiveRecord>)) {
    const refusal = await findRefusal(database, record)
    if (refusal) refusedRecords.push({ record, refusal })
  }
  return refusedRecords
}

/** Queues everything of the owner's that the server has refused. */
export async function retryRefusals(
  { database, keyValueStorage }: Pick<Device, "database" | "keyValueStorage">,
  ownerId: string,
): Promise<void> {
  const filter = { ownerId, syncState: "failed" } as const
  await markRecordsPending(database, filter)
  await markProfilePending(keyValueStorage, filter)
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
