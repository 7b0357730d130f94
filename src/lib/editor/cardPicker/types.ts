import type { CardSystem } from "@/lib/cards/catalog/cardKeys"
import type { CardChoice } from "@/lib/cards/parseCardEntry"
import type { Language } from "@/lib/i18n/languages"

export type LearnedCard = { name: string; normalizedName: string; drawCount: number }

export type CardUsage = {
  /** By `cardKey`, across all decks. */
  drawCounts: Record<string, number>
  /** One deck's free-text cards, most frequent first. */
  learnedCards: LearnedCard[]
}

export type SuggestionContext = CardUsage & {
  /** Null for a free-text deck, and when no deck is chosen. */
  cardSystem: CardSystem | null
  cardCount: number | null
  language: Language
}

/** `position` is the label that was typed before the card, as in "Advice: The Star". */
export type CardSelection = { card: CardChoice; position: string | null }
