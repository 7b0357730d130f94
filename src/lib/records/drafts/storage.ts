import { sql } from "kysely"
import { v4 as createUuid } from "uuid"

import type { Database } from "@/lib/database/createDatabase"

import { applyRecordDefaults } from "../recordTypes"
import type { Draft, DraftKey, DraftValues, StoredDraft } from "./types"

type DraftRowKey = { ownerId: string; recordId: string }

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
    if (recordType === "profile") return { recordType, draft }
    const values = applyRecordDefaults(recordType, draft.values)
    const baseContent = draft.baseContent && applyRecordDefaults(recordType, draft.baseContent)
    return { recordType, draft: { ...draft, values, baseContent } }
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

export async function deleteDraft(database: Database, key: DraftRowKey): Promise<void> {
  await database
    .deleteFrom("drafts")
    .where(({ and }) => and(key))
    .execute()
}

/** If `ownerId` already has a draft of the same record, that one is detached. */
export async function moveDraft(
  database: Database,
  key: DraftRowKey,
  ownerId: string,
): Promise<void> {
  await detachDraft(database, { ...key, ownerId })
  await database
    .updateTable("drafts")
    .set({ ownerId })
    .where(({ and }) => and(key))
    .execute()
}

/** Converts the draft of `key`, if there is one, to the draft of a new record. */
export async function detachDraft(database: Database, key: DraftRowKey): Promise<void> {
  const recordId = createUuid()
  const draftJson = sql<string>`json_remove(
    json_set(draftJson, '$.id', ${recordId}, '$.baseVersion', null), '$.baseContent')`
  await database
    .updateTable("drafts")
    .set({ recordId, draftJson })
    .where(({ and }) => and(key))
    .execute()
}

export function parseDraftPhotoIds(draft: { photoIdsJson: string }): string[] {
  return JSON.parse(draft.photoIdsJson)
}
