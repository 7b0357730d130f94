import { memoize } from "es-toolkit/function/memoize"

import type { Language } from "@/lib/i18n/languages"
import { normalizeName } from "@/lib/utils/text"

import type { CardSystem } from "./catalog/cardKeys"
import { isRankWord } from "./matching/matchMinorCard"
import { splitOrientation } from "./orientation"
import { parseCardEntry } from "./parseCardEntry"
import { hasSeparator } from "./splitCardEntries"
import type { SuitNames } from "./vocabulary/cardNames"

export type NamedCard = { name: string; cardKey: string | null; isFreeText: boolean }
export type OrientedCard = NamedCard & { reversed: boolean }

export type ParserDeck = {
  cardSystem: CardSystem | null
  suitNames?: SuitNames | null
  /** The deck's cards whose names are the user's rather than the catalog's. */
  ownCards?: NamedCard[]
}

type ParsedCard = {
  /** Has the text as its name if `matchType` is "ambiguous" or null. */
  card: OrientedCard
  matchType: "ownName" | "fullName" | "shorthand" | "ambiguous" | null
  /** The normalized text if it is only a rank, such as "5" in "2, 5 and 9 of cups". */
  bareRank: string | null
}

export type CardParser = {
  parseCard: (text: string) => ParsedCard
  /** The own names that contain a separator, longest first. */
  namesWithSeparator: string[]
}

/** Parses the name of one card of `deck`. An own name takes precedence over the catalog. */
export function createCardParser(deck: ParserDeck, language: Language): CardParser {
  const { cardSystem, suitNames, ownCards = [] } = deck
  const ownCardsByName = new Map(ownCards.map(card => [normalizeName(card.name), card]))

  function findOwnCard(text: string): OrientedCard | null {
    if (ownCards.length === 0) return null
    const { name, isReversed } = splitOrientation(text)
    const unmarkedCard = ownCardsByName.get(normalizeName(name))
    // The mark may be part of the name, as in "Roles Reversed".
    const card = ownCardsByName.get(normalizeName(text)) ?? unmarkedCard
    if (!card) return null
    const reversed = isReversed && card === unmarkedCard
    return { name: card.name, cardKey: card.cardKey, isFreeText: card.isFreeText, reversed }
  }

  function parseCard(text: string): ParsedCard {
    const ownCard = findOwnCard(text)
    if (ownCard) return { card: ownCard, matchType: "ownName", bareRank: null }
    const { card, matchType } = parseCardEntry(text, cardSystem, language, suitNames)
    const name = matchType === "fullName" ? "" : normalizeName(splitOrientation(text).name)
    const bareRank = isRankWord(name) ? name : null
    return { card: { ...card, isFreeText: false }, matchType, bareRank }
  }

  const namesWithSeparator = ownCards
    .map(card => card.name)
    .filter(hasSeparator)
    .sort((first, second) => second.length - first.length)
  return { parseCard: memoize(parseCard), namesWithSeparator }
}
