import { LANGUAGES } from "@/lib/i18n/languages"

import { createMatch, type CardMatch } from "./cardMatch"
import { matchMinorCard } from "./matchMinorCard"
import { removeStopWords, splitNameWords } from "./nameWords"
import type { CardSystem, MinorKey } from "../catalog/cardKeys"
import { MINOR_CARDS } from "../catalog/catalogCards"
import { findThothTitle } from "../vocabulary/cardNames"

let cardKeyByTitle: Map<string, MinorKey> | undefined

/**
 * Matches a title beside the card that bears it ("5 of Disks, Worry"). A title alone counts only in
 * a Thoth deck, because "Peace" and "Abundance" are also the names of oracle cards.
 */
export function matchThothTitle(words: string[], cardSystem: CardSystem | null): CardMatch | null {
  cardKeyByTitle ??= buildTitleIndex()
  const nameWords = removeStopWords(words).filter(word => word !== "lord")

  for (const word of nameWords) {
    const cardKey = cardKeyByTitle.get(word)
    if (!cardKey) continue
    const otherWords = nameWords.filter(otherWord => otherWord !== word)
    const isMatch =
      otherWords.length === 0
        ? cardSystem === "thoth"
        : matchMinorCard(otherWords, cardSystem)?.cardKeys.includes(cardKey)
    if (isMatch) return createMatch([cardKey], true)
  }
  return null
}

function buildTitleIndex(): Map<string, MinorKey> {
  const titleIndex = new Map<string, MinorKey>()
  for (const card of MINOR_CARDS) {
    for (const language of LANGUAGES) {
      const title = findThothTitle(card, language)
      if (title) titleIndex.set(splitNameWords(title).join(""), card.key)
    }
  }
  return titleIndex
}
