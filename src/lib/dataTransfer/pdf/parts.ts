import { sum } from "es-toolkit/math/sum"

/**
 * Android loads the HTML as one base64 URL, which its web view drops above 20 MiB. It then prints
 * an empty page and reports success.
 */
export const MAX_HTML_BYTE_COUNT = 12_000_000
/** For the cover and the faces' ids, which are known only once a part is complete. */
const RESERVED_BYTE_COUNT = 500_000
/** These two bound the memory that the web view needs for layout. */
const MAX_READING_COUNT = 500
const MAX_CARD_COUNT = 2_000

/** A null `year` is the whole journal. */
export type BookPeriod = { year: string | null; readingCount: number }

export type PartSize = {
  readingCount: number
  cardCount: number
  /** Excludes the faces, which a part holds once however many readings show them. */
  byteCount: number
  faceByteCounts: Map<string, number>
}

export function countUtf8Bytes(html: string): number {
  return new TextEncoder().encode(html).length
}

export function addSizes(left: PartSize, right: PartSize): PartSize {
  return {
    readingCount: left.readingCount + right.readingCount,
    cardCount: left.cardCount + right.cardCount,
    byteCount: left.byteCount + right.byteCount,
    faceByteCounts: new Map([...left.faceByteCounts, ...right.faceByteCounts]),
  }
}

export function isWithinLimits(size: PartSize): boolean {
  const byteCount = RESERVED_BYTE_COUNT + size.byteCount + sum([...size.faceByteCounts.values()])
  return (
    byteCount <= MAX_HTML_BYTE_COUNT &&
    size.readingCount <= MAX_READING_COUNT &&
    size.cardCount <= MAX_CARD_COUNT
  )
}
