import { sql } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import { selectJsonValues } from "@/lib/database/operations"
import { CARD_REFERENCE_COLUMNS } from "@/lib/records/drawnCardRows"
import type { JournalScope } from "@/lib/records/scope"
import { selectVisibleReadings, type ReadingsQuery } from "@/lib/records/visibility"

import type { DaySummaries, ReadingCounts } from "./types"

export async function loadDaySummaries(
  database: Database,
  month: string,
  scope: JournalScope,
): Promise<DaySummaries> {
  const readings = selectReadingsOfPeriod(database, month, scope)
  // With min(), SQLite takes `recordRowId` from the earliest reading that passes the filter.
  const days = await readings
    .select([
      "localDate",
      "recordRowId",
      sql<number>`count(*)`.as("readingCount"),
      sql`min(occurredAt) filter (
        where exists (select 1 from drawnCards where recordRowId = readings.recordRowId)
      )`.as("firstDrawnAt"),
    ])
    .groupBy("localDate")
    .execute()
  const rowIds = days.map(day => day.recordRowId)
  const cardRows = await database
    .selectFrom("drawnCards")
    .select(["recordRowId", "reversed", ...CARD_REFERENCE_COLUMNS])
    .where("recordRowId", "in", selectJsonValues(rowIds))
    .where("cardIndex", "=", 0)
    .execute()
  const cardsByRowId = new Map(
    cardRows.map(({ recordRowId, ...card }) => [
      recordRowId,
      { ...card, isFreeText: card.isFreeText === 1, reversed: card.reversed === 1 },
    ]),
  )
  return Object.fromEntries(
    days.map(({ localDate, recordRowId, readingCount }) => [
      localDate,
      { readingCount, firstCard: cardsByRowId.get(recordRowId) },
    ]),
  )
}

export async function countReadingsByMonth(
  database: Database,
  year: number,
  scope: JournalScope,
): Promise<ReadingCounts> {
  const rows = await selectReadingsOfPeriod(database, String(year), scope)
    .select([
      sql<string>`substr(localDate, 1, 7)`.as("month"),
      sql<number>`count(*)`.as("readingCount"),
    ])
    .groupBy("month")
    .execute()
  return Object.fromEntries(rows.map(row => [row.month, row.readingCount]))
}

/** `period` is "YYYY" or "YYYY-MM". */
function selectReadingsOfPeriod(
  database: Database,
  period: string,
  scope: JournalScope,
): ReadingsQuery {
  return selectVisibleReadings(database, scope)
    .where("localDate", ">", period)
    .where("localDate", "<", `${period}-32`)
}
