import { sql } from "kysely"

import { parseRecordRow } from "@/lib/records/rows"
import type { Reading } from "@/lib/records/types"
import type { ReadingsQuery } from "@/lib/records/visibility"

const DEFAULT_PAGE_SIZE = 30

export type PageCursor = { occurredAt: number; rowId: number }
export type PageRequest = { cursor?: PageCursor | null; pageSize?: number }
export type ReadingPage = { readings: Reading[]; nextCursor: PageCursor | null }

/** Loads the readings of `query` that follow `cursor`, newest first. */
export async function loadReadingPage(
  query: ReadingsQuery,
  { cursor, pageSize = DEFAULT_PAGE_SIZE }: PageRequest,
): Promise<ReadingPage> {
  if (cursor) {
    query = query.where(
      sql<boolean>`(readings.occurredAt, readings.recordRowId) < (${cursor.occurredAt}, ${cursor.rowId})`,
    )
  }
  const rows = await query
    .innerJoin("records", "records.rowId", "readings.recordRowId")
    .selectAll("records")
    .select("readings.occurredAt")
    .orderBy("readings.occurredAt", "desc")
    .orderBy("readings.recordRowId", "desc")
    .limit(pageSize + 1)
    .execute()

  const pageRows = rows.slice(0, pageSize)
  const lastRow = pageRows.at(-1)
  const hasNextPage = lastRow !== undefined && rows.length > pageSize
  return {
    readings: pageRows.map(parseRecordRow<Reading>),
    nextCursor: hasNextPage ? { occurredAt: lastRow.occurredAt, rowId: lastRow.rowId } : null,
  }
}
