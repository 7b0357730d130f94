import { v4 as createUuid } from "uuid"

import type { Database } from "@/lib/database/createDatabase"

import { getOwnerId, type JournalScope } from "../scope"
import { findLiveRecord } from "../storage"
import type { JournalRecord, RecordVersion } from "../types"
import { findDraft } from "./storage"
import type { DraftKey, Draft, DraftSession } from "./types"

export type DraftRequest<EditedRecord extends JournalRecord, Values> = {
  recordType: EditedRecord["recordType"] & DraftKey["recordType"]
  /** Undefined for a new record. */
  recordId: string | undefined
  buildValues: (
    record: EditedRecord | null,
    database: Database,
    scope: JournalScope,
  ) => Values | Promise<Values>
}

export type DraftSessions<Values> = {
  /** Null when the requested record does not exist. */
  requested: DraftSession<Values> | null
  /** The owner's stored draft, which may belong to another record. */
  stored: DraftSession<Values> | null
}

export async function loadDraftSessions<EditedRecord extends JournalRecord, Values>(
  database: Database,
  request: DraftRequest<EditedRecord, Values>,
  scope: JournalScope,
): Promise<DraftSessions<Values>> {
  const key = { ownerId: getOwnerId(scope), recordType: request.recordType }
  const requestedDraft = await createDraft(database, request, scope)
  const storedDraft = await findDraft<Values>(database, key)
  return {
    requested: requestedDraft && { ...requestedDraft, key, isRestored: false },
    stored: storedDraft && { ...storedDraft, key, isRestored: true },
  }
}

async function createDraft<EditedRecord extends JournalRecord, Values>(
  database: Database,
  { recordType, recordId, buildValues }: DraftRequest<EditedRecord, Values>,
  scope: JournalScope,
): Promise<Draft<Values> | null> {
  if (recordId === undefined) {
    return { id: createUuid(), baseVersion: null, values: await buildValues(null, database, scope) }
  }
  const record = await findLiveRecord<EditedRecord>(database, { recordType, id: recordId }, scope)
  if (!record) return null
  const values = await buildValues(record, database, scope)
  return { id: recordId, baseVersion: pickVersion(record), values }
}

function pickVersion(record: RecordVersion): RecordVersion {
  const { createdAt, updatedAt, deletedAt, mutationId, ancestorMutationIds, conflictSourceId } =
    record
  return { createdAt, updatedAt, deletedAt, mutationId, ancestorMutationIds, conflictSourceId }
}
