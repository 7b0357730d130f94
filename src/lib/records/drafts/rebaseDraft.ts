import { isEqual } from "es-toolkit/predicate/isEqual"

import type { Database } from "@/lib/database/createDatabase"

import type { OwnerScope } from "../scope"
import { findLiveRecord, putRecords } from "../storage"
import type { LiveRecord, RecordEdit } from "../types"
import { buildConflictCopy } from "../version"
import type { DraftSession } from "./types"

type Fields = Record<string, unknown>

/**
 * Returns the edit that saves `content`. If the record has changed since the draft began, and in
 * other fields than the draft, the edit has both changes. Otherwise the versions stay concurrent.
 */
export async function rebaseDraft<Content>(
  transaction: Database,
  { id, key, baseVersion, baseContent }: DraftSession<unknown>,
  content: Content,
  scope: OwnerScope,
): Promise<RecordEdit<Content>> {
  const edit = { id, baseVersion, content }
  const stored = await findLiveRecord<LiveRecord>(transaction, { ...key, id }, scope)
  if (!stored || !baseVersion || stored.mutationId === baseVersion.mutationId) return edit

  const mergedFields =
    baseContent && mergeFields({ ...baseContent }, stored.content, content as Fields)
  if (mergedFields) return { id, baseVersion: stored, content: mergedFields as Content }

  // The server can only copy a version that it has received.
  if (stored.syncState !== "synced") await putRecords(transaction, [buildConflictCopy(stored)])
  return edit
}

/** A three-way merge. Null if `stored` and `edited` changed one field to different values. */
function mergeFields(base: Fields, stored: Fields, edited: Fields): Fields | null {
  const changes = Object.entries(stored).filter(([name, value]) => !isEqual(value, base[name]))
  const hasConflict = changes.some(
    ([name, value]) => !isEqual(edited[name], base[name]) && !isEqual(edited[name], value),
  )
  return hasConflict ? null : { ...edited, ...Object.fromEntries(changes) }
}
