import { splitFoldedWords } from "@/lib/utils/text"

/**
 * An FTS5 query in which every word of `searchText` is a quoted prefix, so that no input is syntax.
 * Returns null if `searchText` has no word.
 */
export function buildMatchQuery(searchText: string): string | null {
  const terms = [...new Set(splitFoldedWords(searchText))].map(word => `"${word}"*`)
  return terms.length > 0 ? terms.join(" ") : null
}
