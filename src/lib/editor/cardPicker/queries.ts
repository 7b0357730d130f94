import { useKnownCards } from "@/lib/decks/cards/queries"
import { useLanguage } from "@/lib/i18n/i18n"
import { useCollection } from "@/lib/records/context"
import type { DeckReference } from "@/lib/records/deckIdentity"

import { createSuggestionContext, type SuggestionContext } from "./context"

/** While `isPending`, the context has the catalog cards only. */
export function useSuggestionContext(deck: DeckReference): {
  context: SuggestionContext
  isPending: boolean
} {
  const collection = useCollection()
  const language = useLanguage()
  const { cards, isPending } = useKnownCards(deck)
  return { context: createSuggestionContext(collection, deck, cards, language), isPending }
}
