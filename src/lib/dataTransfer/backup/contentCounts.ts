import type { RecordBody } from "@/lib/records/types"

export type ContentCounts = { readingCount: number; deckCount: number; photoCount: number }

export function countRecords(records: RecordBody[]): Omit<ContentCounts, "photoCount"> {
  const deckCount = records.filter(record => record.recordType === "deck").length
  return { readingCount: records.length - deckCount, deckCount }
}

/** Each id once: a conflict copy shares the photos of its source. */
export function listPhotoIds(records: RecordBody[]): string[] {
  const photos = records.flatMap(record => record.content?.photos ?? [])
  return [...new Set(photos.map(photo => photo.id))]
}
