import { sql } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import { loadReadingPage, type PageRequest } from "@/lib/readings/paging"
import { CARD_REFERENCE_COLUMNS } from "@/lib/records/drawnCardRows"
import type { JournalScope } from "@/lib/records/scope"
import { selectVisibleReadings, type ReadingsQuery } from "@/lib/records/visibility"

import { buildMonthDate } from "./monthGrid"
import type { CalendarPage, CalendarSelection, DaySummaries, ReadingCounts } from "./types"

export async function loadCalendarPage(
  database: Database,
  { month, date, ...request }: CalendarSelection & PageRequest,
  scope: JournalScope,
): Promise<CalendarPage> {
  const summaries = await loadDaySummaries(database, month, scope)
  const selectedDate = date ?? Object.keys(summaries).sort()[0] ?? buildMonthDate(month, 1)
  const readings = selectVisibleReadings(database, scope).where("localDate", "=", selectedDate)
  return { ...(await loadReadingPage(readings, request)), selectedDate, summaries }
}

async function loadDaySummaries(
  database: Database,
  month: string,
  scope: JournalScope,
): Promise<DaySummaries> {
  const readings = selectReadingsOfPeriod(database, month, scope)
  // With min(), SQLite takes `recordRowId` from the earliest reading that passes the filter.
  const days = readings
    .select([
      "localDate",
      "recordRowId",
      sql<number>`count(*)`.as("readingCount"),
      sql`min(occurredAt) filter (
        where exists (select 1 from drawnCards where recordRowId = readings.recordRowId)
      )`.as("firstDrawnAt"),
    ])
    .groupBy("localDate")
  const rows = await database
    .selectFrom(days.as("days"))
    .leftJoin("drawnCards", join =>
      join.onRef("drawnCards.recordRowId", "=", "days.recordRowId").on("cardIndex", "=", 0),
    )
    .select(["localDate", "readingCount", "reversed", ...CARD_REFERENCE_COLUMNS])
    .execute()

  return Object.fromEntries(
    rows.map(({ localDate, readingCount, name, ...card }) => {
      const flags = { isFreeText: card.isFreeText === 1, reversed: card.reversed === 1 }
      const firstCard = name === null ? undefined : { ...card, name, ...flags }
      return [localDate, { readingCount, firstCard }]
    }),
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
