import { compact } from "es-toolkit/array/compact"
import { uniq } from "es-toolkit/array/uniq"

import type { DeckCard } from "@/lib/records/types"

const MEANING_SEPARATOR = "\n\n"

export function listDistinctMeanings(entries: DeckCard[]): string[] {
  return uniq(compact(entries.map(entry => entry.content.meaning)))
}

/** Every distinct meaning of one card's entries as one text, which is "" if there is none. */
export function joinMeanings(entries: DeckCard[]): string {
  return listDistinctMeanings(entries).join(MEANING_SEPARATOR)
}
