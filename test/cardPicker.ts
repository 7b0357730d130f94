import type { Database } from "@/lib/database/createDatabase"
import { listKnownCards } from "@/lib/decks/cards/knownCardStorage"
import { createSuggestionContext, type SuggestionContext } from "@/lib/editor/cardPicker/context"
import { attachPhotoId, createCollection, resolveCard } from "@/lib/records/collection"
import { loadCollectionRecords } from "@/lib/records/collectionStorage"
import type { DeckReference } from "@/lib/records/deckIdentity"
import type { JournalScope } from "@/lib/records/scope"

import { GUEST_SCOPE } from "./factories"

/** The context that the card picker has for `deck`. */
export async function loadSuggestionContext(
  database: Database,
  deck: DeckReference,
  scope: JournalScope = GUEST_SCOPE,
): Promise<SuggestionContext> {
  const collection = createCollection(await loadCollectionRecords(database, scope))
  const cards = await listKnownCards(database, { deck, language: "en" }, scope)
  return createSuggestionContext(
    collection,
    deck,
    cards.map(card => attachPhotoId(collection, card)),
    "en",
  )
}

/** The context of a typed oracle deck that knows `names`. */
export function createOracleContext(names: string[]): SuggestionContext {
  const collection = createCollection()
  const deck = { deckId: null, deckNameText: "Tide", cardSystem: "custom" } as const
  const cards = names.map(name => ({
    ...resolveCard(collection, { ...deck, name, cardKey: null, isFreeText: false }),
    drawCount: 0,
    lastDrawnAt: null,
  }))
  return createSuggestionContext(collection, deck, cards, "en")
}
