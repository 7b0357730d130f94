import { memoize } from "es-toolkit/function/memoize"

import { createCardParser, type CardParser, type NamedCard } from "@/lib/cards/cardParser"
import { inferCardSystem } from "@/lib/cards/inferCardSystem"
import { DEFAULT_LANGUAGE } from "@/lib/i18n/languages"
import { createCollection } from "@/lib/records/collection"
import { resolveDeck, type ResolvedDeck } from "@/lib/records/deckIdentity"

import type { DateOrder, ParseOptions } from "../format/types"

/** The values and caches that all rows of one file share. */
export type RowContext = {
  now: Date
  dateOrder: DateOrder
  /** An empty `deckName` resolves to the default deck. */
  findDeck: (deckName: string) => ResolvedDeck
  deckIds: Set<string>
  getCardParser: (deck: ResolvedDeck) => CardParser
  /** By `deckKey`. An entry takes effect if it is set before the deck's first row is parsed. */
  ownCards: Map<string, NamedCard[]>
}

export function createRowContext(options: ParseOptions, dateOrder: DateOrder): RowContext {
  const { collection = createCollection(), defaultDeckId, language = DEFAULT_LANGUAGE } = options
  const ownCards = new Map<string, NamedCard[]>()
  const findDeck = memoize((deckName: string) =>
    resolveDeck(collection, {
      deckId: deckName ? null : (defaultDeckId ?? null),
      deckNameText: deckName || null,
      cardSystem: inferCardSystem(deckName),
    }),
  )
  const hasOwnNames = (deck: ResolvedDeck): boolean =>
    deck.suitNames !== null || ownCards.has(deck.deckKey)
  const getCardParser = memoize(
    (deck: ResolvedDeck) =>
      createCardParser({ ...deck, ownCards: ownCards.get(deck.deckKey) }, language),
    // Decks without names of their own share the parser, and so the cache, of their system.
    { getCacheKey: deck => (hasOwnNames(deck) ? deck.deckKey : deck.cardSystem) },
  )
  const deckIds = new Set(collection.decks.map(deck => deck.id))
  return { now: options.now ?? new Date(), dateOrder, findDeck, deckIds, getCardParser, ownCards }
}
