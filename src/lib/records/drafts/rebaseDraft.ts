import { isEqual } from "es-toolkit/predicate/isEqual"

import type { Database } from "@/lib/database/createDatabase"

import { MINOR_FIELDS } from "../conflicts/ownContent"
import { buildUnsyncedFields } from "../localWrite"
import type { OwnerScope } from "../scope"
import { findLiveRecord, putRecords } from "../storage"
import type { LiveRecord, RecordEdit } from "../types"
import { buildConflictCopy } from "../version"
import type { DraftSession } from "./types"

type Fields = Record<string, unknown>

/**
 * Returns the edit that saves `content`. If the record has changed since the draft began, and in
 * other fields than the draft, the edit has both changes. Otherwise the stored version becomes
 * a conflict copy.
 */
export async function rebaseDraft<Content>(
  transaction: Database,
  { id, key, baseVersion, baseContent }: DraftSession<unknown>,
  content: Content,
  scope: OwnerScope,
): Promise<RecordEdit<Content>> {
  const edit = { id, baseVersion, content }
  const stored = await findLiveRecord<LiveRecord>(transaction, { ...key, id }, scope)
  if (!stored || stored.mutationId === baseVersion?.mutationId) return edit

  const mergedFields =
    baseContent && mergeFields({ ...baseContent }, stored.content, content as Fields)
  if (mergedFields) return { id, baseVersion: stored, content: mergedFields as Content }

  await putRecords(transaction, [
    { ...buildConflictCopy(stored), ...buildUnsyncedFields(stored.ownerId) },
  ])
  return edit
}

/**
 * A three-way merge. Null if `stored` and `edited` changed one field to different values, except
 * for MINOR_FIELDS, where `edited` wins.
 */
function mergeFields(base: Fields, stored: Fields, edited: Fields): Fields | null {
  const edits = Object.entries(edited).filter(([name, value]) => !isEqual(value, base[name]))
  const hasConflict = edits.some(
    ([name, value]) =>
      !MINOR_FIELDS.has(name) &&
      !isEqual(stored[name], base[name]) &&
      !isEqual(stored[name], value),
  )
  return hasConflict ? null : { ...stored, ...Object.fromEntries(edits) }
}
