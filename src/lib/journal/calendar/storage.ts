import type { Database } from "@/lib/database/createDatabase"
import type { JournalScope } from "@/lib/records/scope"
import { selectVisibleReadings } from "@/lib/records/visibility"

import { addMonths, getMonthOfDate } from "./monthGrid"

/** By date or by month. A key that has no readings is absent. */
export type ReadingCounts = Partial<Record<string, number>>

export async function countReadingsByDate(
  database: Database,
  month: string,
  scope: JournalScope,
): Promise<ReadingCounts> {
  const rows = await listDateCounts(database, month, month, scope)
  return Object.fromEntries(rows.map(row => [row.localDate, row.readingCount]))
}

export async function countReadingsByMonth(
  database: Database,
  year: number,
  scope: JournalScope,
): Promise<ReadingCounts> {
  const counts: ReadingCounts = {}
  for (const row of await listDateCounts(database, `${year}-01`, `${year}-12`, scope)) {
    const month = getMonthOfDate(row.localDate)
    counts[month] = (counts[month] ?? 0) + row.readingCount
  }
  return counts
}

function listDateCounts(
  database: Database,
  firstMonth: string,
  lastMonth: string,
  scope: JournalScope,
): Promise<{ localDate: string; readingCount: number }[]> {
  return selectVisibleReadings(database, scope)
    .select(({ fn }) => ["localDate", fn.countAll<number>().as("readingCount")])
    .where("localDate", ">=", `${firstMonth}-01`)
    .where("localDate", "<", `${addMonths(lastMonth, 1)}-01`)
    .groupBy("localDate")
    .execute()
}
