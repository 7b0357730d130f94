import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction } from "@/lib/database/operations"
import { normalizeName } from "@/lib/utils/text"

import { buildBackdatedChange, deleteRecord, saveRecord } from "../localWrite"
import { preserveNoteDate } from "../outcomeNotes"
import { parseRecordRow, selectLiveRecords } from "../rows"
import { MAX_LABEL_LENGTH } from "../schemas/reading"
import type { OwnerScope, WriteScope } from "../scope"
import { putRecords } from "../storage"
import type { LiveRecord, Spread } from "../types"
import { isConflictCopy } from "../version"

export type ConflictKey = Pick<LiveRecord, "recordType" | "id" | "conflictSourceId">

/** A conflict copy and its source, in either order. */
export type VersionChoice = { chosen: LiveRecord; other: LiveRecord }

/** The source of a conflict copy, or a conflict copy of any other record. */
export async function findConflictingRecord(
  database: Database,
  record: ConflictKey,
  scope: OwnerScope,
): Promise<LiveRecord | null> {
  const row = await selectLiveRecords(database, record.recordType, scope)
    .where("id", "!=", record.id)
    .where(({ eb }) =>
      isConflictCopy(record)
        ? eb("id", "=", record.conflictSourceId)
        : eb("conflictSourceId", "=", record.id),
    )
    .executeTakeFirst()
  return row ? parseRecordRow<LiveRecord>(row) : null
}

export function keepConflictCopy(database: Database, copy: LiveRecord): Promise<void> {
  return runInTransaction(database, async transaction => {
    const record = copy.recordType === "spread" ? await assignUniqueName(transaction, copy) : copy
    await putRecords(transaction, [{ ...buildBackdatedChange(record), conflictSourceId: copy.id }])
  })
}

/** Spreads with one normalized name show as one, which would hide a kept copy. */
async function assignUniqueName(database: Database, spread: Spread): Promise<Spread> {
  const rows = await selectLiveRecords(database, "spread", { userId: spread.ownerId })
    .where("id", "!=", spread.id)
    .execute()
  const usedNames = rows.map(row => normalizeName(parseRecordRow<Spread>(row).content.name))
  let name = spread.content.name
  for (let number = 2; usedNames.includes(normalizeName(name)); number++) {
    const suffix = ` (${number})`
    name = [...spread.content.name].slice(0, MAX_LABEL_LENGTH - suffix.length).join("") + suffix
  }
  return { ...spread, content: { ...spread.content, name } }
}

/**
 * The source keeps its id, which other records reference, and takes the content of `chosen`. The
 * copy is deleted with the content of `other`. Returns the copy's id, so that it can be restored.
 */
export function chooseVersion(
  database: Database,
  choice: VersionChoice,
  scope: WriteScope,
): Promise<string> {
  const chosen = preserveNoteDate(choice.chosen, scope.now)
  const other = preserveNoteDate(choice.other, scope.now)
  return runInTransaction(database, async transaction => {
    const isCopyChosen = chosen.conflictSourceId === other.id
    const copy = isCopyChosen ? chosen : other
    if (isCopyChosen) {
      const edit = { id: other.id, baseVersion: other, content: chosen.content }
      await saveRecord(transaction, other.recordType, edit, scope)
    }
    await deleteRecord(transaction, { ...copy, content: other.content } as LiveRecord, scope)
    return copy.id
  })
}
