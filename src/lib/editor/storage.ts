import type { Database } from "@/lib/database/createDatabase"
import { loadReadingPage } from "@/lib/readings/paging"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import type { JournalScope } from "@/lib/records/scope"
import { selectVisibleReadings } from "@/lib/records/visibility"

const MIN_REPEAT_COUNT = 3

/** The latest reading, if the last `MIN_REPEAT_COUNT` readings all have its type and label. */
export async function findRepeatedSpread(
  database: Database,
  scope: JournalScope,
): Promise<ReadingContent | undefined> {
  const { readings } = await loadReadingPage(selectVisibleReadings(database, scope), {
    pageSize: MIN_REPEAT_COUNT,
  })
  const latest = readings[0]?.content
  const repeats = readings.filter(
    ({ content }) =>
      content.type === latest?.type && content.customTypeLabel === latest.customTypeLabel,
  )
  return repeats.length === MIN_REPEAT_COUNT ? latest : undefined
}
