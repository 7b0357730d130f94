import { memoize } from "es-toolkit/function/memoize"

import type { CardSystem } from "@/lib/cards/catalog/cardKeys"
import { inferCardSystem } from "@/lib/cards/inferCardSystem"
import type { DeckReference } from "@/lib/records/deckIdentity"
import { normalizeName } from "@/lib/utils/text"

import type { ImportDeck } from "../format/types"

export type RowDeck = DeckReference & { cardSystem: CardSystem | null }

/** Links a deck name to the user's deck of that name. A row without a name gets the default deck. */
export function createDeckLookup(
  decks: ImportDeck[],
  defaultDeckId: string | null,
): (deckName: string) => RowDeck {
  const decksByName = new Map(decks.map(deck => [normalizeName(deck.content.name), deck]))
  const defaultDeck = decks.find(({ id }) => id === defaultDeckId)

  return memoize(deckName => {
    const deck = deckName === "" ? defaultDeck : decksByName.get(normalizeName(deckName))
    return deck
      ? { deckId: deck.id, deckNameText: deck.content.name, cardSystem: deck.content.cardSystem }
      : { deckId: null, deckNameText: deckName || null, cardSystem: inferCardSystem(deckName) }
  })
}
