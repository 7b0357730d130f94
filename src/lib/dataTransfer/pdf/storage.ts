import { sumBy } from "es-toolkit/math/sumBy"
import { sql } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import type { OwnerScope } from "@/lib/records/scope"
import { selectOwnedReadings, type ReadingsQuery } from "@/lib/records/visibility"

import type { BookPeriod } from "./parts"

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

/** The readings of `year`, or of the whole journal if it is null. */
export function selectBookReadings(
  database: Database,
  year: string | null,
  scope: OwnerScope,
): ReadingsQuery {
  const query = selectOwnedReadings(database, scope)
  return year === null ? query : query.where(YEAR, "=", year)
}
