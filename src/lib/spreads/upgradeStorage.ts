import { dropRightWhile } from "es-toolkit/array/dropRightWhile"
import { groupBy } from "es-toolkit/array/groupBy"
import { maxBy } from "es-toolkit/array/maxBy"
import { sql } from "kysely"
import { v5 as deriveUuid } from "uuid"

import type { Database } from "@/lib/database/createDatabase"
import { selectJsonValues } from "@/lib/database/operations"
import { i18n } from "@/lib/i18n/i18n"
import { createRecordMetadata } from "@/lib/records/localWrite"
import { parseRecordRow } from "@/lib/records/rows"
import { findRecord, putRecords } from "@/lib/records/storage"
import type { Reading, Spread } from "@/lib/records/types"
import { normalizeName } from "@/lib/utils/text"

import { extractSpread } from "./readingLayout"
import { listSpreads } from "./storage"

/** Database version 3 listed this many of the most recently used names. */
const MAX_LISTED_NAME_COUNT = 30
/** Matches a normalized label. In version 3, nothing else marks an extra card. */
const EXTRA_CARD_LABEL_PATTERN = /^(clarifi(er|cat)|klarung|aclara(cion|t|d)|jumper|springer)/
const SPREAD_ID_NAMESPACE = "7c1f0b52-93ad-4e6b-8f24-5d0a6c9e31b7"

/**
 * Creates a spread for each custom name that database version 3 listed, from its fullest reading,
 * unless it exists or was deleted. `readingIds` limits the readings that are considered.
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
    if (!(await isSpreadKnown(database, spread))) await putRecords(database, [spread])
  }
}

async function isSpreadKnown(
  database: Database,
  { id, ownerId, content }: Spread,
): Promise<boolean> {
  if (await findRecord(database, id)) return true
  const spreads = await listSpreads(database, { userId: ownerId })
  return spreads.some(spread => normalizeName(spread.content.name) === normalizeName(content.name))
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

/**
 * Every device derives the same id and `mutationId` from one version of a reading. The server
 * ignores the later pushes as replays, so they undo no edit or deletion of the spread.
 */
function buildSpread({ id, mutationId, ownerId, updatedAt, content }: Reading): Spread {
  const cards = dropRightWhile(content.cards, card =>
    EXTRA_CARD_LABEL_PATTERN.test(normalizeName(card.position ?? "")),
  )
  const { customTypeLabel, layout } = extractSpread({ ...content, cards }, i18n.t)
  const spreadId = deriveUuid(`${id} ${mutationId}`, SPREAD_ID_NAMESPACE)
  return {
    ...createRecordMetadata(spreadId, ownerId, new Date(updatedAt)),
    mutationId: deriveUuid(mutationId, spreadId),
    recordType: "spread",
    content: { name: customTypeLabel, layout, notes: null },
  }
}
