import type { CardSystem } from "@/lib/cards/schema"
import type { DeckReference } from "@/lib/decks/deckName"
import { normalizeName } from "@/lib/text/normalize"

import type { ImportDeck } from "../schema"

export type RowDeck = DeckReference & { cardSystem: CardSystem | null }

/** The first match wins: a "Lenormand Oracle" is a Lenormand deck. */
const CARD_SYSTEM_PATTERNS: [RegExp, CardSystem | null][] = [
  [/lenormand/, "lenormand"],
  [/thoth|crowley/, "thoth"],
  [/marseille|marsella/, "marseille"],
  [/\b(?:waite|rws)\b/, "rider_waite"],
  [/tarot/, null],
  [/oracle|orakel|oraculo/, "custom"],
]

/** Links a deck name to the user's deck of that name. A row without a name gets the default deck. */
export function createDeckLookup(
  decks: ImportDeck[],
  defaultDeckId: string | null,
): (deckName: string) => RowDeck {
  const decksByName = new Map(decks.map(deck => [normalizeName(deck.content.name), deck]))
  const defaultDeck = decks.find(({ id }) => id === defaultDeckId)

  return deckName => {
    const normalizedName = normalizeName(deckName)
    const deck = deckName === "" ? defaultDeck : decksByName.get(normalizedName)
    if (deck) {
      return {
        deckId: deck.id,
        deckNameText: deck.content.name,
        cardSystem: deck.content.cardSystem,
      }
    }
    const [, cardSystem = null] =
      CARD_SYSTEM_PATTERNS.find(([pattern]) => pattern.test(normalizedName)) ?? []
    return { deckId: null, deckNameText: deckName || null, cardSystem }
  }
}
