import type { RecordBody } from "@/lib/records/types"

export type ContentCounts = { readingCount: number; deckCount: number; photoCount: number }

export function countRecords(records: RecordBody[]): Omit<ContentCounts, "photoCount"> {
  const deckCount = records.filter(record => record.recordType === "deck").length
  return { readingCount: records.length - deckCount, deckCount }
}
