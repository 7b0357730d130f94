import { sql } from "kysely"

import type { Database } from "@/lib/database/createDatabase"

import { applyRecordDefaults } from "../recordTypes"
import type { Draft, DraftKey, DraftValues, StoredDraft } from "./types"

/** The draft written last comes first. */
export async function listDrafts(database: Database, ownerId: string): Promise<StoredDraft[]> {
  const rows = await database
    .selectFrom("drafts")
    .select(["recordType", "draftJson"])
    .where("ownerId", "=", ownerId)
    // REPLACE inserts a new row, so the draft written last has the highest rowid.
    .orderBy(sql`rowid`, "desc")
    .execute()
  return rows.map(({ recordType, draftJson }) => {
    const draft = JSON.parse(draftJson)
    return {
      recordType,
      draft: { ...draft, values: applyRecordDefaults(recordType, draft.values) },
    }
  })
}

/** The latest draft of `key` for which `isMatch` is true. */
export async function findDraft<Values>(
  database: Database,
  key: DraftKey,
  isMatch: (draft: Draft<Values>) => boolean = () => true,
): Promise<Draft<Values> | null> {
  const drafts = (await listDrafts(database, key.ownerId))
    .filter(({ recordType }) => recordType === key.recordType)
    .map(({ draft }) => draft as Draft<Values>)
  return drafts.find(isMatch) ?? null
}

/** Ignores kept drafts, so the result is from an editor that was never closed. */
export async function findLatestDraft(
  database: Database,
  ownerId: string,
): Promise<StoredDraft | null> {
  return (await listDrafts(database, ownerId)).find(({ draft }) => !draft.isKept) ?? null
}

export async function putDraft(
  database: Database,
  key: DraftKey,
  draft: Draft<DraftValues>,
): Promise<void> {
  const photoIds = draft.values.photos?.map(photo => photo.id) ?? []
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

export async function deleteDraft(
  database: Database,
  key: { ownerId: string; recordId: string },
): Promise<void> {
  await database
    .deleteFrom("drafts")
    .where(({ and }) => and(key))
    .execute()
}

export function parseDraftPhotoIds(draft: { photoIdsJson: string }): string[] {
  return JSON.parse(draft.photoIdsJson)
}
