import type { Language } from "@/lib/i18n/languages"

import { VOCABULARIES } from "./"
import type { Term } from "./types"
import type { MinorSuit, CardKey, CardSystem } from "../catalog/cardKeys"
import { getCatalogCard, type MinorCard } from "../catalog/catalogCards"

/** A deck's own word for each suit. Null keeps the catalog's word. */
export type SuitNames = Record<MinorSuit, string | null>

const FIRST_TITLED_NUMBER = 2

/** The name that a deck of `cardSystem` gives the card. An unknown deck uses Rider-Waite names. */
export function getCardName(
  cardKey: CardKey,
  cardSystem: CardSystem | null,
  language: Language,
  suitNames: SuitNames | null = null,
): string {
  const card = getCatalogCard(cardKey)
  if (card.suit === "major" || card.suit === "lenormand") {
    return getTermName(card.key, cardSystem, language)
  }
  return VOCABULARIES[language].formatMinorName(
    getTermName(card.rank, cardSystem, language),
    suitNames?.[card.suit] ?? getTermName(card.suit, cardSystem, language),
  )
}

/** The name of a suit, rank or named card: `pentacles` is "Disks" in a Thoth deck. */
export function getTermName(term: Term, cardSystem: CardSystem | null, language: Language): string {
  const { names, thothNames, marseilleNames } = VOCABULARIES[language]
  if (cardSystem === "thoth") return thothNames[term] ?? names[term]
  if (cardSystem === "marseille") return marseilleNames[term] ?? names[term]
  return names[term]
}

/** Aces and court cards have no title. */
export function findThothTitle(card: MinorCard, language: Language): string | null {
  return VOCABULARIES[language].thothTitles[card.suit][card.number - FIRST_TITLED_NUMBER] ?? null
}
