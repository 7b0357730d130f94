import type { Database } from "@/lib/database/createDatabase"
import { loadReadingPage, type PageCursor } from "@/lib/readings/paging"
import type { OwnerScope } from "@/lib/records/scope"
import type { Reading } from "@/lib/records/types"
import { selectOwnedReadings } from "@/lib/records/visibility"
import type { ProgressReporter } from "@/lib/utils/progress"

const PAGE_SIZE = 100

/** Visits every reading in `scope`, dormant ones included, newest first. */
export async function visitReadingPages(
  database: Database,
  scope: OwnerScope,
  visitPage: (readings: Reading[]) => Promise<void>,
  reportProgress: ProgressReporter,
): Promise<void> {
  const query = selectOwnedReadings(database, scope)
  const { readingCount } = await query
    .select(({ fn }) => fn.countAll<number>().as("readingCount"))
    .executeTakeFirstOrThrow()

  let cursor: PageCursor | null = null
  for (let visitedCount = 0; visitedCount < readingCount; visitedCount += PAGE_SIZE) {
    await reportProgress(visitedCount / readingCount)
    const page = await loadReadingPage(query, { cursor, pageSize: PAGE_SIZE })
    await visitPage(page.readings)
    cursor = page.nextCursor
  }
}
