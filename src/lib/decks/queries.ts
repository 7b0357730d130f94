import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query"

import { getDeckAccess, type DeckAccess } from "@/lib/billing/quota"
import { useIsPremium } from "@/lib/billing/store"
import { listDecks } from "@/lib/records/collectionStorage"
import { useJournalMutation, useJournalQuery } from "@/lib/records/queries"
import type { Deck } from "@/lib/records/types"

import { deleteDeck } from "./deletion"

export function useDecks(): UseQueryResult<Deck[]> {
  return useJournalQuery(["decks"], listDecks)
}

export function useDeleteDeck(): UseMutationResult<void, Error, Deck> {
  return useJournalMutation(deleteDeck)
}

export function useDeckAccess(): DeckAccess {
  const { data: decks } = useDecks()
  return getDeckAccess(decks?.length ?? 0, useIsPremium())
}
