import { createExcerpt } from "./excerpt"
import type { SkippedRow, SkipReason } from "./schema"

const MAX_EXCERPT_LENGTH = 120

export function createSkippedRow(
  rowNumber: number,
  reason: SkipReason,
  cells: string[],
): SkippedRow {
  const excerpt = createExcerpt(cells.filter(Boolean).join(" · "), MAX_EXCERPT_LENGTH)
  return { rowNumber, reason, excerpt }
}
