import { countBy } from "es-toolkit/array/countBy"

import type { RecordBody } from "@/lib/records/types"

export type ContentCounts = { readingCount: number; deckCount: number; photoCount: number }

export function countRecords(records: RecordBody[]): Omit<ContentCounts, "photoCount"> {
  const { reading = 0, deck = 0 } = countBy(records, record => record.recordType)
  return { readingCount: reading, deckCount: deck }
}
