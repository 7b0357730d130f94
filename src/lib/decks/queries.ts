import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query"

import { useJournalMutation, useJournalQuery } from "@/lib/journal/queries"

import { deleteDeck } from "./deletion"
import type { Deck } from "./schema"
import { listDecks } from "./storage"

export function useDecks(): UseQueryResult<Deck[]> {
  return useJournalQuery(["decks"], listDecks)
}

export function useDeleteDeck(): UseMutationResult<void, Error, Deck> {
  return useJournalMutation(deleteDeck)
}
