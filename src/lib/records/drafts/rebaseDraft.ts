import { omit } from "es-toolkit/object/omit"
import { pick } from "es-toolkit/object/pick"
import { pickBy } from "es-toolkit/object/pickBy"
import { isEqual } from "es-toolkit/predicate/isEqual"

import type { Database } from "@/lib/database/createDatabase"

import { buildUnsyncedFields } from "../localWrite"
import { MINOR_FIELDS } from "../minorFields"
import type { OwnerScope } from "../scope"
import { putRecords } from "../storage"
import type { RecordEdit } from "../types"
import { buildConflictCopy } from "../version"
import { findEditedRecord } from "./sessions"
import type { DraftSession } from "./types"

type Fields = Record<string, unknown>

/**
 * Returns the edit that saves `content`. If the record has changed since the draft began, and in
 * other fields than the draft, the edit has both changes. Otherwise the stored version becomes
 * a conflict copy, and only its MINOR_FIELDS are merged.
 */
export async function rebaseDraft<Content>(
  transaction: Database,
  { id, key, baseVersion, baseContent }: DraftSession<unknown>,
  content: Content,
  scope: OwnerScope,
): Promise<RecordEdit<Content>> {
  const edit = { id, baseVersion, content }
  const stored = await findEditedRecord(transaction, { ...key, id }, scope)
  if (!stored) return edit
  const isSameVersion = stored.mutationId === baseVersion?.mutationId
  const base: Fields = { ...baseContent }
  const changes = pickBy(content as Fields, (value, name) => !isEqual(value, base[name]))
  const merged: Fields = { ...stored.content, ...changes }

  if (isSameVersion || (baseContent && !hasConflict(base, stored.content, changes))) {
    return { id, baseVersion: stored, content: merged as Content }
  }
  await putRecords(transaction, [
    { ...buildConflictCopy(stored), ...buildUnsyncedFields(stored.ownerId) },
  ])
  return { ...edit, content: { ...content, ...pick(merged, MINOR_FIELDS) } }
}

/** True if `stored` and `changes` give a field other than MINOR_FIELDS different new values. */
function hasConflict(base: Fields, stored: Fields, changes: Fields): boolean {
  return Object.entries(omit(changes, MINOR_FIELDS)).some(
    ([name, value]) => !isEqual(stored[name], base[name]) && !isEqual(stored[name], value),
  )
}
