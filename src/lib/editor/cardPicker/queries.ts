import type { CardChoice } from "@/lib/cards/parseCardEntry"
import { useDecks } from "@/lib/decks/queries"
import { useLanguage } from "@/lib/i18n/i18n"
import type { DeckReference } from "@/lib/records/deckIdentity"
import { useJournalQuery } from "@/lib/records/queries"

import { createCardChoice } from "./categories"
import { countCatalogDraws, listLearnedCards, listRecentCards } from "./storage"
import type { SuggestionContext } from "./types"

type DeckCards = { context: SuggestionContext; recentCards: CardChoice[]; isPending: boolean }

/** Reads the journal once for each deck, so that a keystroke runs no query. */
export function useDeckCards(reference: DeckReference): DeckCards {
  const language = useLanguage()
  const deck = useDecks().data?.find(({ id }) => id === reference.deckId)
  const cardSystem = deck?.content.cardSystem ?? null

  // The queries share one connection, so they are ordered from the fastest to the slowest.
  const recentQuery = useJournalQuery(["recentCards", reference], (database, scope) =>
    listRecentCards(database, reference, scope),
  )
  const learnedQuery = useJournalQuery(["learnedCards", reference], (database, scope) =>
    listLearnedCards(database, reference, scope),
  )
  const countsQuery = useJournalQuery(["catalogDrawCounts"], countCatalogDraws, {
    enabled: cardSystem !== "custom",
  })

  const context = {
    drawCounts: countsQuery.data ?? {},
    learnedCards: learnedQuery.data ?? [],
    cardSystem,
    cardCount: deck?.content.cardCount ?? null,
    language,
  }
  const recentCards = (recentQuery.data ?? []).map(card => createCardChoice(card, context))
  return { context, recentCards, isPending: recentQuery.isPending }
}
