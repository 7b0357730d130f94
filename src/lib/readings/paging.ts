import { pick } from "es-toolkit/object/pick"
import { sql } from "kysely"

import { parseRecordRow } from "@/lib/records/rows"
import type { Reading } from "@/lib/records/types"
import type { ReadingsQuery } from "@/lib/records/visibility"

const DEFAULT_PAGE_SIZE = 30

export type PageCursor = { localDate: string; occurredAt: number; rowId: number }
export type PageRequest = { cursor?: PageCursor | null; pageSize?: number }
export type ReadingPage = { readings: Reading[]; nextCursor: PageCursor | null }

/**
 * Loads the readings of `query` that follow `cursor`, newest first. The recorded date sorts before
 * the instant, so that travel across time zones cannot interleave two days or months.
 */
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
  const rows = await query
    .innerJoin("records", "records.rowId", "readings.recordRowId")
    .selectAll("records")
    .select(["readings.localDate", "readings.occurredAt"])
    .orderBy("readings.localDate", "desc")
    .orderBy("readings.occurredAt", "desc")
    .orderBy("readings.recordRowId", "desc")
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
