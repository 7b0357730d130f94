import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query"

import { useJournalMutation, useJournalQuery } from "@/lib/journal/queries"
import type { RecordEdit } from "@/lib/records/metadata"

import { deleteDeck } from "./deletion"
import type { Deck, DeckContent } from "./schema"
import { listDecks, saveDeck } from "./storage"

export function useDecks(): UseQueryResult<Deck[]> {
  return useJournalQuery(["decks"], listDecks)
}

export function useSaveDeck(): UseMutationResult<Deck, Error, RecordEdit<DeckContent>> {
  return useJournalMutation(saveDeck)
}

export function useDeleteDeck(): UseMutationResult<void, Error, Deck> {
  return useJournalMutation(deleteDeck)
}
