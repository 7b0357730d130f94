import { v4 as createUuid } from "uuid"

import type { Database } from "@/lib/database/createDatabase"

import { getOwnerId, type JournalScope, type OwnerScope } from "../scope"
import { findLiveRecord } from "../storage"
import type { LiveRecord, RecordVersion } from "../types"
import { findDraft } from "./storage"
import type { Draft, DraftSession, EditableRecord } from "./types"

export type DraftRequest<EditedRecord extends EditableRecord, Values> = {
  recordType: EditedRecord["recordType"]
  /** The id of a record or of a stored draft. Undefined starts a new record. */
  recordId: string | undefined
  /** Also resumes a draft by its values, for a subject that may have no record yet, such as a card. */
  isSameSubject?: (values: Values) => boolean
  buildValues: (
    record: EditedRecord | null,
    database: Database,
    scope: JournalScope,
  ) => Values | Promise<Values>
}

/** Null if the requested record has no draft and does not exist. */
export async function loadDraftSession<EditedRecord extends EditableRecord, Values>(
  database: Database,
  request: DraftRequest<EditedRecord, Values>,
  scope: JournalScope,
): Promise<DraftSession<Values> | null> {
  const { recordType, recordId, isSameSubject } = request
  const key = { ownerId: getOwnerId(scope), recordType }
  const storedDraft = await findDraft<Values>(
    database,
    key,
    draft => draft.id === recordId || Boolean(isSameSubject?.(draft.values)),
  )
  const draft = storedDraft ?? (await createDraft(database, request, scope))
  return draft && { ...draft, key, isRestored: storedDraft !== null }
}

/** Null for the profile, which is not in the database. Its draft is always that of a new record. */
export async function findEditedRecord(
  database: Database,
  { recordType, id }: Pick<EditableRecord, "recordType" | "id">,
  scope: OwnerScope,
): Promise<LiveRecord | null> {
  if (recordType === "profile") return null
  return findLiveRecord<LiveRecord>(database, { recordType, id }, scope)
}

async function createDraft<EditedRecord extends EditableRecord, Values>(
  database: Database,
  { recordType, recordId, buildValues }: DraftRequest<EditedRecord, Values>,
  scope: JournalScope,
): Promise<Draft<Values> | null> {
  if (recordId === undefined) {
    return { id: createUuid(), baseVersion: null, values: await buildValues(null, database, scope) }
  }
  const record = await findEditedRecord(database, { recordType, id: recordId }, scope)
  if (!record) return null
  const values = await buildValues(record as EditedRecord, database, scope)
  return {
    id: recordId,
    baseVersion: pickVersion(record),
    baseContent: record.content ?? undefined,
    values,
  }
}

function pickVersion(record: RecordVersion): RecordVersion {
  const { createdAt, updatedAt, deletedAt, mutationId, ancestorMutationIds, conflictSourceId } =
    record
  return { createdAt, updatedAt, deletedAt, mutationId, ancestorMutationIds, conflictSourceId }
}
