import { dropRightWhile } from "es-toolkit/array/dropRightWhile"
import { groupBy } from "es-toolkit/array/groupBy"
import { maxBy } from "es-toolkit/array/maxBy"
import { sql } from "kysely"
import { v4 as createUuid } from "uuid"

import type { Database } from "@/lib/database/createDatabase"
import { selectJsonValues } from "@/lib/database/operations"
import { i18n } from "@/lib/i18n/i18n"
import { createRecordMetadata } from "@/lib/records/localWrite"
import { parseRecordRow, selectLiveRecords } from "@/lib/records/rows"
import { putRecords } from "@/lib/records/storage"
import type { Reading, Spread } from "@/lib/records/types"
import { normalizeName } from "@/lib/utils/text"

import { extractSpread } from "./readingLayout"

/** Database version 3 listed this many of the most recently used names. */
const MAX_LISTED_NAME_COUNT = 30
/** Matches a normalized label. In version 3, nothing else marks an extra card. */
const EXTRA_CARD_LABEL_PATTERN = /^(clarifi(er|cat)|klarung|aclara(cion|t|d)|jumper|springer)/

/**
 * Creates a spread for each custom name that database version 3 listed, from its fullest reading,
 * unless the owner has one of that name. `readingIds` limits the readings that are considered.
 */
export async function createSpreadsFromReadings(
  database: Database,
  readingIds?: string[],
): Promise<void> {
  for (const rowId of await listFullestReadingRowIds(database, readingIds)) {
    const row = await database
      .selectFrom("records")
      .selectAll()
      .where("rowId", "=", rowId)
      .executeTakeFirstOrThrow()
    const spread = buildSpread(parseRecordRow<Reading>(row))
    if (!(await isNameInUse(database, spread))) await putRecords(database, [spread])
  }
}

async function isNameInUse(database: Database, { ownerId, content }: Spread): Promise<boolean> {
  const rows = await selectLiveRecords(database, "spread", { userId: ownerId }).execute()
  return rows.some(
    row => normalizeName(parseRecordRow<Spread>(row).content.name) === normalizeName(content.name),
  )
}

async function listFullestReadingRowIds(
  database: Database,
  readingIds?: string[],
): Promise<number[]> {
  const name = sql<string>`json_extract(contentJson, '$.customTypeLabel')`
  const rows = await database
    .selectFrom("records")
    .select([
      "rowId",
      "ownerId",
      name.as("name"),
      sql<number>`json_array_length(contentJson, '$.cards')`.as("cardCount"),
    ])
    .where("recordType", "=", "reading")
    .where("deletedAt", "is", null)
    .where(sql`json_extract(contentJson, '$.type')`, "=", "custom")
    .where(name, "!=", "")
    .$if(readingIds !== undefined, query =>
      query.where("id", "in", selectJsonValues(readingIds ?? [])),
    )
    .orderBy(sql`json_extract(contentJson, '$.occurredAt')`, "desc")
    .execute()

  return Object.values(groupBy(rows, row => row.ownerId)).flatMap(ownerRows =>
    // The prefix keeps a numeric name in insertion order.
    Object.values(groupBy(ownerRows, row => `name:${normalizeName(row.name)}`))
      .slice(0, MAX_LISTED_NAME_COUNT)
      .flatMap(nameRows => maxBy(nameRows, row => row.cardCount)?.rowId ?? []),
  )
}

function buildSpread({ ownerId, updatedAt, content }: Reading): Spread {
  const cards = dropRightWhile(content.cards, card =>
    EXTRA_CARD_LABEL_PATTERN.test(normalizeName(card.position ?? "")),
  )
  const { customTypeLabel, layout } = extractSpread({ ...content, cards }, i18n.t)
  return {
    ...createRecordMetadata(createUuid(), ownerId, new Date(updatedAt)),
    recordType: "spread",
    content: { name: customTypeLabel, layout, notes: null },
  }
}
