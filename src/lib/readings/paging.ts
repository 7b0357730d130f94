import { pick } from "es-toolkit/object/pick"
import { sql } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import { selectJsonValues } from "@/lib/database/operations"
import { parseRecordRow } from "@/lib/records/rows"
import type { Reading } from "@/lib/records/types"
import type { ReadingsQuery } from "@/lib/records/visibility"

const DEFAULT_PAGE_SIZE = 30

export type PageCursor = { localDate: string; occurredAt: number; rowId: number }
export type PageRequest = { cursor?: PageCursor | null; pageSize?: number }
export type ReadingPage = { readings: Reading[]; nextCursor: PageCursor | null }

/** Loads the readings of `query` that follow `cursor`, newest first. */
export async function loadReadingPage(
  query: ReadingsQuery,
  { cursor, pageSize = DEFAULT_PAGE_SIZE }: PageRequest,
): Promise<ReadingPage> {
  if (cursor) {
    query = query.where(
      sql<boolean>`(readings.localDate, readings.occurredAt, readings.recordRowId)
        < (${cursor.localDate}, ${cursor.occurredAt}, ${cursor.rowId})`,
    )
  }
  const rows = await orderByRecordedTime(query, "desc")
    .innerJoin("records", "records.rowId", "readings.recordRowId")
    .selectAll("records")
    .select(["readings.localDate", "readings.occurredAt"])
    .limit(pageSize + 1)
    .execute()

  const pageRows = rows.slice(0, pageSize)
  const lastRow = pageRows.at(-1)
  const hasNextPage = lastRow !== undefined && rows.length > pageSize
  return {
    readings: pageRows.map(parseRecordRow<Reading>),
    nextCursor: hasNextPage ? pick(lastRow, ["localDate", "occurredAt", "rowId"]) : null,
  }
}

/** The first page of `query` and the size of its whole result, from one scan. */
export async function loadCountedPage(
  database: Database,
  query: ReadingsQuery,
  pageSize = DEFAULT_PAGE_SIZE,
): Promise<ReadingPage & { matchCount: number }> {
  // SQLite keeps a subquery's order for any aggregate other than count(), min() and max(). Oldest
  // first, most rowIds are consecutive, and SQLite then finds a joined row without a search.
  const { rowIdsJson } = await database
    .selectFrom(orderByRecordedTime(query, "asc").select("readings.recordRowId").as("matches"))
    .select(sql<string>`json_group_array(recordRowId)`.as("rowIdsJson"))
    .executeTakeFirstOrThrow()
  const rowIds: number[] = JSON.parse(rowIdsJson)
  const firstMatches = database
    .selectFrom("readings")
    .where("recordRowId", "in", selectJsonValues(rowIds.slice(-pageSize - 1)))
  return { ...(await loadReadingPage(firstMatches, { pageSize })), matchCount: rowIds.length }
}

/**
 * The recorded date sorts before the instant, so that travel across time zones cannot interleave
 * two days or months.
 */
export function orderByRecordedTime(
  query: ReadingsQuery,
  direction: "asc" | "desc",
): ReadingsQuery {
  return query
    .orderBy("readings.localDate", direction)
    .orderBy("readings.occurredAt", direction)
    .orderBy("readings.recordRowId", direction)
}
