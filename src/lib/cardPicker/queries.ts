import type { CardChoice } from "@/lib/cards/parseCardEntry"
import type { DeckReference } from "@/lib/decks/deckName"
import { useDecks } from "@/lib/decks/queries"
import { useLanguage } from "@/lib/i18n/useLanguage"
import { useJournalQuery } from "@/lib/journal/queries"

import { createCardChoice } from "./categories"
import type { CardUsage, SuggestionContext } from "./schema"
import { listRecentCards, loadCardUsage } from "./storage"

const EMPTY_USAGE: CardUsage = { drawCounts: {}, learnedCards: [] }

type DeckCards = { context: SuggestionContext; recentCards: CardChoice[]; isPending: boolean }

/** Reads the journal once for each deck, so that a keystroke runs no query. */
export function useDeckCards(reference: DeckReference): DeckCards {
  const language = useLanguage()
  const deck = useDecks().data?.find(({ id }) => id === reference.deckId)
  // The recent cards load first: the counts scan every draw, and the list does not wait for them.
  const recent = useJournalQuery(["recentCards", reference], (database, scope) =>
    listRecentCards(database, reference, scope),
  )
  const usage = useJournalQuery(["cardUsage", reference], (database, scope) =>
    loadCardUsage(database, reference, scope),
  )

  const context = {
    ...(usage.data ?? EMPTY_USAGE),
    cardSystem: deck?.content.cardSystem ?? null,
    cardCount: deck?.content.cardCount ?? null,
    language,
  }
  const recentCards = (recent.data ?? []).map(card => createCardChoice(card, context))
  return { context, recentCards, isPending: recent.isPending }
}
