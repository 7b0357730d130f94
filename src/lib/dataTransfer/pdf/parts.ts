import type { PdfPart } from "./templates/types"

/** A PDF is printed from one HTML string that embeds its photos, so these bound its memory. */
const PART_LIMITS = { readingCount: 500, cardCount: 2_000, photoCount: 200 }

export type ReadingSize = {
  recordRowId: number
  year: string
  cardCount: number
  photoCount: number
}

/** The whole journal if it fits in one PDF, then each year, newest first. `sizes` is oldest first. */
export function planPdfParts(sizes: ReadingSize[]): PdfPart[] {
  const years = [...new Set(sizes.map(size => size.year))].reverse()
  const yearParts = years.flatMap(year => {
    const parts = splitWithinLimits(sizes.filter(size => size.year === year))
    return parts.map((recordRowIds, index) => ({
      year,
      partNumber: parts.length > 1 ? index + 1 : null,
      recordRowIds,
    }))
  })
  if (splitWithinLimits(sizes).length !== 1) return yearParts

  const recordRowIds = sizes.map(size => size.recordRowId)
  const journalPart = { year: null, partNumber: null, recordRowIds }
  return years.length > 1 ? [journalPart, ...yearParts] : [journalPart]
}

/** Returns the row ids of each part. */
function splitWithinLimits(sizes: ReadingSize[]): number[][] {
  const parts: { recordRowIds: number[]; cardCount: number; photoCount: number }[] = []
  for (const { recordRowId, cardCount, photoCount } of sizes) {
    const part = parts.at(-1)
    if (
      part &&
      part.recordRowIds.length < PART_LIMITS.readingCount &&
      part.cardCount + cardCount <= PART_LIMITS.cardCount &&
      part.photoCount + photoCount <= PART_LIMITS.photoCount
    ) {
      part.recordRowIds.push(recordRowId)
      part.cardCount += cardCount
      part.photoCount += photoCount
    } else {
      parts.push({ recordRowIds: [recordRowId], cardCount, photoCount })
    }
  }
  return parts.map(part => part.recordRowIds)
}
