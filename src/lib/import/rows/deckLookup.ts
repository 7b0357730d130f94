import type { CardSystem } from "@/lib/cards/schema"
import type { DeckReference } from "@/lib/decks/deckName"
import { normalizeName } from "@/lib/text/normalize"

import { inferCardSystem } from "../inferCardSystem"
import { memoize } from "../memoize"
import type { ImportDeck } from "../schema"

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
