import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query"

import { getDeckAccess, type DeckAccess } from "@/lib/billing/quota"
import { useIsPremium } from "@/lib/billing/store"
import { listDecks } from "@/lib/records/collectionStorage"
import { useCollection } from "@/lib/records/context"
import { useJournalMutation, useJournalQuery } from "@/lib/records/queries"
import type { Deck } from "@/lib/records/types"

import { acquireDeck } from "./storage"
import {
  listUsedDecks,
  summarizeDeckReadings,
  type DeckReadingSummary,
  type UsedDeck,
} from "./usage"

export function useDecks(): UseQueryResult<Deck[]> {
  return useJournalQuery(["decks"], listDecks)
}

export function useDeckAccess(): DeckAccess {
  const { decks } = useCollection()
  return getDeckAccess(decks.length, useIsPremium())
}

/** Empty until loaded. */
export function useDeckUsages(isEnabled: boolean): UsedDeck[] {
  return useJournalQuery(["deckUsages"], listUsedDecks, { enabled: isEnabled }).data ?? []
}

export function useAcquireDeck(): UseMutationResult<void, Error, Deck> {
  return useJournalMutation(acquireDeck)
}

export function useDeckReadingSummary(deckKey: string): UseQueryResult<DeckReadingSummary> {
  return useJournalQuery(["deckReadingSummary", deckKey], (database, scope) =>
    summarizeDeckReadings(database, deckKey, scope),
  )
}
