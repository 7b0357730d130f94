import { parseRecordRow } from "@/lib/records/rows"

import type { Reading } from "./schema"
import type { ReadingsQuery } from "./visibility"

/** Loads every reading of `query`, in its order. Lists use `loadReadingPage`. */
export async function loadReadings(query: ReadingsQuery): Promise<Reading[]> {
  const rows = await query
    .innerJoin("records", "records.rowId", "readings.recordRowId")
    .selectAll("records")
    .execute()
  return rows.map(parseRecordRow<Reading>)
}
