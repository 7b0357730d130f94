import { compact } from "es-toolkit/array/compact"
import { uniq } from "es-toolkit/array/uniq"

import { MAX_MEANING_LENGTH } from "@/lib/records/schemas/deckCard"
import type { DeckCard } from "@/lib/records/types"
import { countCodePoints } from "@/lib/utils/text"

const MEANING_SEPARATOR = "\n\n"

export function listDistinctMeanings(entries: DeckCard[]): string[] {
  return uniq(compact(entries.map(entry => entry.content.meaning)))
}

/** Every distinct meaning of one card's entries as one text, which is "" if there is none. */
export function joinMeanings(entries: DeckCard[]): string {
  return listDistinctMeanings(entries).join(MEANING_SEPARATOR)
}

/** Joins consecutive `meanings` into texts of at most MAX_MEANING_LENGTH. No meaning is split. */
export function packMeanings(meanings: string[]): string[] {
  const texts: string[] = []
  for (const meaning of meanings) {
    const joinedText = [...texts.slice(-1), meaning].join(MEANING_SEPARATOR)
    if (countCodePoints(joinedText) <= MAX_MEANING_LENGTH) texts.splice(-1, 1, joinedText)
    else texts.push(meaning)
  }
  return texts
}
