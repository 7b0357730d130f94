import type { Language } from "@/lib/i18n/languages"
import { capitalizeText, normalizeName } from "@/lib/utils/text"

import type { CardKey, CardSystem } from "./catalog/cardKeys"
import { parseNumeral } from "./catalog/romanNumerals"
import { matchCardName } from "./matching/matchCardName"
import { isStopWord } from "./matching/nameWords"
import { splitOrientation } from "./orientation"
import { getCardName, type SuitNames } from "./vocabulary/cardNames"

type CardChoice = { name: string; cardKey: CardKey | null; reversed: boolean }

type ParsedCardEntry = {
  /** Free text unless exactly one catalog card matches. */
  card: CardChoice
  matchType: "fullName" | "shorthand" | "ambiguous" | null
}

/** Keeps the words of a full name and of free text, and expands shorthand to the deck's name. */
export function parseCardEntry(
  input: string,
  cardSystem: CardSystem | null,
  language: Language,
  suitNames: SuitNames | null = null,
): ParsedCardEntry {
  const { name, isReversed: reversed } = splitOrientation(input)
  const { cardKeys, isFullName, remark } = matchCardName(name, cardSystem, suitNames)
  const [cardKey] = cardKeys
  if (!cardKey || cardKeys.length > 1) {
    // "Upright" is part of a free-text name such as "Stand Upright".
    const freeText = reversed ? name : input.replace(/\s+/g, " ").trim()
    return {
      card: { name: freeText, cardKey: null, reversed },
      matchType: cardKey ? "ambiguous" : null,
    }
  }

  const deckName = getCardName(cardKey, cardSystem, language, suitNames)
  const typedName = name.slice(0, name.length - remark.length).replace(/[ .!]+$/, "")
  const isKept =
    isFullName &&
    // A key such as "the_tower" has every word of the name, but is not one.
    !typedName.includes("_") &&
    normalizeName(typedName) !== normalizeName(deckName) &&
    deckName === getCardName(cardKey, cardSystem, language)
  const cardName = `${isKept ? capitalizeName(typedName) : deckName} ${remark}`.trim()
  return {
    card: { name: cardName, cardKey, reversed },
    matchType: isFullName ? "fullName" : "shorthand",
  }
}

function capitalizeName(name: string): string {
  return name.replace(/\p{L}+/gu, (word, offset) => {
    if (parseNumeral(word) !== null) return word.toUpperCase()
    return offset > 0 && isStopWord(word) ? word : capitalizeText(word)
  })
}
