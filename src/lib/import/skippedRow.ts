import { removeUnstorableCharacters } from "@/lib/text/normalize"

import type { SkippedRow, SkipReason } from "./schema"

const MAX_EXCERPT_LENGTH = 120

export function createSkippedRow(
  rowNumber: number,
  reason: SkipReason,
  cells: string[],
): SkippedRow {
  const text = cells.filter(Boolean).join(" · ").slice(0, MAX_EXCERPT_LENGTH)
  // The cut may have split a surrogate pair.
  return { rowNumber, reason, excerpt: removeUnstorableCharacters(text).replaceAll("\n", " ") }
}
