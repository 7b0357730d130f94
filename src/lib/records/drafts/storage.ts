import { sql } from "kysely"

import type { Database } from "@/lib/database/createDatabase"

import { applyRecordDefaults } from "../recordTypes"
import type { Draft, DraftKey, DraftValues } from "./types"

export async function findDraft<Values>(
  database: Database,
  key: DraftKey,
): Promise<Draft<Values> | null> {
  const row = await database
    .selectFrom("drafts")
    .select("draftJson")
    .where(({ and }) => and(key))
    .executeTakeFirst()
  if (!row) return null

  const draft = JSON.parse(row.draftJson)
  return { ...draft, values: applyRecordDefaults(key.recordType, draft.values) }
}

export async function findLatestDraft(
  database: Database,
  ownerId: string,
): Promise<{ recordType: DraftKey["recordType"]; draft: Draft<unknown> } | null> {
  const row = await database
    .selectFrom("drafts")
    .select(["recordType", "draftJson"])
    .where("ownerId", "=", ownerId)
    // REPLACE inserts a new row, so the draft written last has the highest rowid.
    .orderBy(sql`rowid`, "desc")
    .executeTakeFirst()
  return row ? { recordType: row.recordType, draft: JSON.parse(row.draftJson) } : null
}

export async function putDraft(
  database: Database,
  key: DraftKey,
  draft: Draft<DraftValues>,
): Promise<void> {
  const photoIds = draft.values.photos.map(photo => photo.id)
  await database
    .replaceInto("drafts")
    .values({
      ...key,
      recordId: draft.id,
      draftJson: JSON.stringify(draft),
      photoIdsJson: JSON.stringify(photoIds),
    })
    .execute()
}

export async function deleteDraft(database: Database, key: DraftKey): Promise<void> {
  await database
    .deleteFrom("drafts")
    .where(({ and }) => and(key))
    .execute()
}

export function parseDraftPhotoIds(draft: { photoIdsJson: string }): string[] {
  return JSON.parse(draft.photoIdsJson)
}
