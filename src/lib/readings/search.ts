import { splitFoldedWords } from "@/lib/text/normalize"
import { extractPlainText } from "@/lib/text/richText"

import type { ReadingContent } from "./schema"

/** The texts that a search covers, in the order in which a reading shows them. */
export function listSearchableTexts(content: ReadingContent): string[] {
  return [
    content.question ?? "",
    content.cards.map(card => card.name).join(", "),
    extractPlainText(content.interpretation),
    content.notes ?? "",
    content.outcome ?? "",
  ]
}

/**
 * An FTS5 query in which every word of `searchText` is a quoted prefix, so that no input is syntax.
 * Returns null if `searchText` has no word.
 */
export function buildMatchQuery(searchText: string): string | null {
  const terms = [...new Set(splitFoldedWords(searchText))].map(word => `"${word}"*`)
  return terms.length > 0 ? terms.join(" ") : null
}
