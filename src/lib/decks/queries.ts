import type { UseQueryResult } from "@tanstack/react-query"

import { getDeckAccess, type DeckAccess } from "@/lib/billing/quota"
import { useIsPremium } from "@/lib/billing/store"
import { listDecks } from "@/lib/records/collectionStorage"
import { useJournalQuery } from "@/lib/records/queries"
import type { Deck } from "@/lib/records/types"

export function useDecks(): UseQueryResult<Deck[]> {
  return useJournalQuery(["decks"], listDecks)
}

export function useDeckAccess(): DeckAccess {
  const { data: decks } = useDecks()
  return getDeckAccess(decks?.length ?? 0, useIsPremium())
}
