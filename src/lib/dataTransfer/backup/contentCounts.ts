import { countBy } from "es-toolkit/array/countBy"

import type { RecordBody } from "@/lib/records/types"

export type RecordCounts = {
  readingCount: number
  deckCount: number
  deckCardCount: number
  spreadCount: number
}

export type ContentCounts = RecordCounts & { photoCount: number }

export function countRecords(records: RecordBody[]): RecordCounts {
  const {
    reading = 0,
    deck = 0,
    deckCard = 0,
    spread = 0,
  } = countBy(records, record => record.recordType)
  return { readingCount: reading, deckCount: deck, deckCardCount: deckCard, spreadCount: spread }
}
