import { v4 as createUuid } from "uuid"

import type { CardSystem } from "@/lib/cards/catalog/cardKeys"
import { listCatalogCards } from "@/lib/cards/catalog/catalogCards"
import { getCardName } from "@/lib/cards/vocabulary/cardNames"
import { buildNewDeckContent } from "@/lib/decks/form"
import {
  MAX_DECK_NAME_LENGTH,
  MAX_DECK_NOTES_LENGTH,
  MAX_THEME_COUNT,
  MAX_THEME_LENGTH,
  type DeckContent,
} from "@/lib/records/schemas/deck"
import {
  applyCardDefaults,
  MAX_CARD_NAME_LENGTH,
  MAX_INTERPRETATION_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_QUESTION_LENGTH,
  type DrawnCard,
  type ReadingContent,
} from "@/lib/records/schemas/reading"

const FILLER_TEXT = "Whatever the lighthouse keeper’s granddaughter remembered about the equinox. "

export const LONGEST_DECK: DeckContent = {
  ...buildNewDeckContent("owned"),
  name: buildText(MAX_DECK_NAME_LENGTH),
  themes: Array.from({ length: MAX_THEME_COUNT }, (_, index) =>
    buildText(MAX_THEME_LENGTH, `${index + 1}. `),
  ),
  notes: buildText(MAX_DECK_NOTES_LENGTH),
}

/** Newest first. Each reading lists the fields that differ from an empty one. */
export const EDGE_CASE_READINGS = {
  longestTexts: {
    question: buildText(MAX_QUESTION_LENGTH),
    type: "custom",
    customTypeLabel: buildText(MAX_LABEL_LENGTH),
    deckNameText: LONGEST_DECK.name,
    interpretation: `<p>${buildText(MAX_INTERPRETATION_LENGTH)}</p>`,
    notes: buildText(MAX_NOTES_LENGTH),
    cards: buildCards("rider_waite", 3).map(card => ({
      ...card,
      name: buildText(MAX_CARD_NAME_LENGTH, `${card.name}: `),
      position: buildText(MAX_LABEL_LENGTH),
      cardKey: null,
      reversed: true,
    })),
  },
  withoutCards: {
    question: "What did the dream mean?",
    deckNameText: "A friend’s deck",
    interpretation: "<p>I forgot to note the card, but not what it said.</p>",
  },
  partialCelticCross: {
    question: "Where did I get to before the phone rang?",
    type: "celtic_cross",
    cards: buildCards("rider_waite", 12).filter(card => ![4, 7, 8].includes(card.order)),
  },
  wholeDeck: {
    question: "What does the year hold?",
    type: "custom",
    customTypeLabel: "Grand Tableau",
    cards: buildCards("lenormand", 36),
  },
} satisfies Record<string, Partial<ReadingContent>>

function buildText(length: number, prefix = ""): string {
  return `${prefix.padEnd(length - 1, FILLER_TEXT)}.`
}

function buildCards(cardSystem: CardSystem, cardCount: number): DrawnCard[] {
  return listCatalogCards(cardSystem)
    .slice(0, cardCount)
    .map(({ key }, order) =>
      applyCardDefaults({
        id: createUuid(),
        order,
        name: getCardName(key, cardSystem, "en"),
        position: null,
        reversed: false,
        cardKey: key,
        deckId: null,
        deckNameText: null,
      }),
    )
}
