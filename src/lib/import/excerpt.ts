import { removeUnstorableCharacters } from "@/lib/text/normalize"

/** The start of `text` on one line. */
export function createExcerpt(text: string, maxLength: number): string {
  // The cut may split a surrogate pair.
  const excerpt = removeUnstorableCharacters(text.slice(0, maxLength)).replace(/\s+/g, " ")
  return text.length > maxLength ? `${excerpt.trimEnd()}…` : excerpt
}
