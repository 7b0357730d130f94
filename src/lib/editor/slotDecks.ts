import type { CardSystem } from "@/lib/cards/catalog/cardKeys"
import { listCatalogCards } from "@/lib/cards/catalog/catalogCards"
import { resolveCardName } from "@/lib/cards/resolveCardName"
import type { Deck } from "@/lib/records/types"

import type { CardSlot, SlotCard } from "./schema"

/**
 * Identifies the cards again for the reading's new deck: "The Tower" is a different card in a tarot,
 * a Lenormand and an oracle deck. `deck` is undefined for a free-text deck.
 */
export function applyDeck(slots: CardSlot[], deck: Deck | undefined): CardSlot[] {
  const cardSystem = deck?.content.cardSystem ?? null
  return slots.map(slot => {
    const { card } = slot
    if (!card || (card.deckId !== null && card.deckId !== deck?.id)) return slot
    const cardKey = findCardKey(card, cardSystem)
    return { ...slot, card: { ...card, cardKey, deckId: null, deckNameText: null } }
  })
}

function findCardKey(card: SlotCard, cardSystem: CardSystem | null): string | null {
  const deckCards = listCatalogCards(cardSystem ?? "rider_waite")
  if (deckCards.some(({ key }) => key === card.cardKey)) return card.cardKey
  const [cardKey = null, ...otherKeys] = resolveCardName(card.name, cardSystem).cardKeys
  return otherKeys.length === 0 ? cardKey : null
}
