import { v4 as createUuid } from "uuid"

import type { Database } from "@/lib/database/createDatabase"
import { splitIntoBatches } from "@/lib/database/operations"
import { listRecordIds, mapRecordIds } from "@/lib/records/recordTypes"
import type { JournalRecord } from "@/lib/records/types"

// Record ids are unique on a device, but on the server only within an account. After a backup is
// restored under a second owner, a pulled id can therefore belong to that owner's row. That row is
// left unchanged, and the pulled record is stored under an alias. Aliases are stored in both
// directions, so one function translates records for a push and for a pull.

/** Creates an alias for each id in `records` that belongs to another owner's row. */
export async function createIdAliases(
  database: Database,
  ownerId: string,
  records: JournalRecord[],
): Promise<void> {
  const collidingRows = await database
    .selectFrom("records")
    .select("id")
    .where("id", "in", listRecordIds(records))
    .where("ownerId", "!=", ownerId)
    .where("id", "not in", query =>
      query.selectFrom("recordIdAliases").select("id").where("ownerId", "=", ownerId),
    )
    .execute()
  const aliasRows = collidingRows.flatMap(({ id }) => {
    const aliasId = createUuid()
    return [
      { ownerId, id, aliasId },
      { ownerId, id: aliasId, aliasId: id },
    ]
  })
  for (const batch of splitIntoBatches(aliasRows)) {
    await database.insertInto("recordIdAliases").values(batch).execute()
  }
}

export async function applyIdAliases(
  database: Database,
  ownerId: string,
  records: JournalRecord[],
): Promise<JournalRecord[]> {
  const aliases = database
    .selectFrom("recordIdAliases")
    .select(["id", "aliasId"])
    .where("ownerId", "=", ownerId)
  if (!(await aliases.limit(1).executeTakeFirst())) return records

  const rows = await aliases.where("id", "in", listRecordIds(records)).execute()
  const aliasesById = new Map(rows.map(row => [row.id, row.aliasId]))
  return records.map(record => mapRecordIds(record, id => aliasesById.get(id) ?? id))
}
