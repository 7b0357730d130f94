import { chunk } from "es-toolkit/array/chunk"

import { orderByRecordedTime } from "@/lib/readings/paging"
import type { Reading } from "@/lib/records/types"
import { loadReadings, type ReadingsQuery } from "@/lib/records/visibility"
import { scaleProgress, type ProgressReporter } from "@/lib/utils/progress"

const PAGE_SIZE = 100

/**
 * Visits the readings of `query` by their recorded time. The row ids are listed first, so a
 * concurrent write cannot repeat or skip a reading.
 */
export async function visitReadingPages(
  query: ReadingsQuery,
  direction: "asc" | "desc",
  visitPage: (readings: Reading[], reportPageProgress: ProgressReporter) => Promise<void>,
  reportProgress: ProgressReporter,
): Promise<void> {
  const orderedQuery = orderByRecordedTime(query, direction)
  const rowIds = (await orderedQuery.select("recordRowId").execute()).map(row => row.recordRowId)

  for (const [pageIndex, pageRowIds] of chunk(rowIds, PAGE_SIZE).entries()) {
    const start = (pageIndex * PAGE_SIZE) / rowIds.length
    const end = start + pageRowIds.length / rowIds.length
    await reportProgress(start)
    const readings = await loadReadings(orderedQuery.where("recordRowId", "in", pageRowIds))
    await visitPage(readings, scaleProgress(reportProgress, start, end))
  }
}
