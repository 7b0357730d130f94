import { uniqBy } from "es-toolkit/array/uniqBy"

import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction } from "@/lib/database/operations"
import { buildBackdatedChange, saveRecord } from "@/lib/records/localWrite"
import { parseRecordRow, selectLiveRecords } from "@/lib/records/rows"
import type { SpreadContent } from "@/lib/records/schemas/spread"
import type { OwnerScope, WriteScope } from "@/lib/records/scope"
import { putRecords } from "@/lib/records/storage"
import type { RecordEdit, Spread } from "@/lib/records/types"
import { isConflictCopy } from "@/lib/records/version"
import { normalizeName } from "@/lib/utils/text"

/** Newest first. Records with one normalized name are one spread, which the newest represents. */
export async function listSpreads(database: Database, scope: OwnerScope): Promise<Spread[]> {
  return uniqBy(await listSpreadRecords(database, scope), getNameKey)
}

/**
 * Also applies `edit.content` to the other records that had the edited record's name. One with
 * notes of its own, which the editor did not show, becomes a conflict copy instead.
 */
export function saveSpread(
  database: Database,
  edit: RecordEdit<SpreadContent>,
  scope: WriteScope,
): Promise<Spread> {
  return runInTransaction(database, async transaction => {
    const records = await listRecordsOfSpread(transaction, edit.id, scope)
    const storedNotes = records.find(record => record.id === edit.id)?.content.notes
    // The other version of a conflict holds text that the user may not have seen.
    const duplicates = records.filter(
      other =>
        other.id !== edit.id &&
        !isConflictCopy(other) &&
        other.id !== edit.baseVersion?.conflictSourceId,
    )
    for (const record of duplicates) {
      if (record.content.notes && record.content.notes !== storedNotes) {
        await putRecords(transaction, [
          { ...buildBackdatedChange(record), conflictSourceId: edit.id },
        ])
      } else {
        const duplicateEdit = { ...edit, id: record.id, baseVersion: record }
        await saveRecord(transaction, "spread", duplicateEdit, scope)
      }
    }
    return saveRecord(transaction, "spread", edit, scope)
  })
}

async function listSpreadRecords(database: Database, scope: OwnerScope): Promise<Spread[]> {
  const rows = await selectLiveRecords(database, "spread", scope)
    .orderBy("updatedAt", "desc")
    .orderBy("id")
    .execute()
  return rows.map(row => parseRecordRow<Spread>(row))
}

/** The record with `id`, and the others that have its name. */
export async function listRecordsOfSpread(
  database: Database,
  id: string,
  scope: OwnerScope,
): Promise<Spread[]> {
  const records = await listSpreadRecords(database, scope)
  const spread = records.find(record => record.id === id)
  return spread ? records.filter(record => getNameKey(record) === getNameKey(spread)) : []
}

function getNameKey(spread: Spread): string {
  return normalizeName(spread.content.name)
}
