import { chunk } from "es-toolkit/array/chunk"
import { sumBy } from "es-toolkit/math/sumBy"
import { sql } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import type { OwnerScope } from "@/lib/records/scope"
import { loadReadings, selectOwnedReadings } from "@/lib/records/visibility"

import type { BookPeriod } from "./parts"

const PAGE_SIZE = 100
const YEAR = sql<string>`substr(localDate, 1, 4)`

/** The whole journal, then each year from the newest if there are several. Includes dormant readings. */
export async function listBookPeriods(
  database: Database,
  scope: OwnerScope,
): Promise<BookPeriod[]> {
  const years = await selectOwnedReadings(database, scope)
    .select(({ fn }) => [YEAR.as("year"), fn.countAll<number>().as("readingCount")])
    .groupBy("year")
    .orderBy("year", "desc")
    .execute()
  if (years.length === 0) return []
  const journal = { year: null, readingCount: sumBy(years, period => period.readingCount) }
  return years.length > 1 ? [journal, ...years] : [journal]
}

/** Oldest first. `progress` runs from 0 to 1. */
export async function visitBookReadings(
  database: Database,
  year: string | null,
  scope: OwnerScope,
  visitReading: (content: ReadingContent, progress: number) => Promise<void>,
): Promise<void> {
  const query = selectOwnedReadings(database, scope)
    .$if(year !== null, readings => readings.where(YEAR, "=", year))
    // By local date first, so that travel across time zones cannot interleave two months.
    .orderBy("localDate")
    .orderBy("occurredAt")
    .orderBy("recordRowId")
  const rowIds = (await query.select("recordRowId").execute()).map(row => row.recordRowId)

  let visitedCount = 0
  for (const pageRowIds of chunk(rowIds, PAGE_SIZE)) {
    for (const { content } of await loadReadings(query.where("recordRowId", "in", pageRowIds))) {
      await visitReading(content, visitedCount++ / rowIds.length)
    }
  }
}
