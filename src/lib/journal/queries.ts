import type { UseQueryResult } from "@tanstack/react-query"
import { useState } from "react"

import { useReadingPages, type ReadingPagesQuery } from "@/lib/readings/queries"
import { useCollection } from "@/lib/records/context"
import { type DeckReference, resolveDeck, type ResolvedDeck } from "@/lib/records/deckIdentity"
import { useJournalQuery } from "@/lib/records/queries"

import { listDeckFilters } from "./deckFilters"
import { listReadings, type JournalPage, type JournalRequest } from "./storage"

export function useFilteredReadings(
  filters: JournalRequest,
  options?: { isEnabled: boolean },
): ReadingPagesQuery<JournalPage> {
  return useReadingPages(
    ["readings", filters],
    (database, request, scope) => listReadings(database, { ...filters, ...request }, scope),
    options,
  )
}

export function useDeckFilters(): UseQueryResult<ResolvedDeck[]> {
  return useJournalQuery(["deckFilters"], listDeckFilters)
}

/** The selection follows its deck when that is renamed, deleted or added to the collection. */
export function useDeckSelection(): [ResolvedDeck | null, (deck: DeckReference | null) => void] {
  const collection = useCollection()
  const [reference, setReference] = useState<DeckReference | null>(null)
  const deck = reference && resolveDeck(collection, reference)
  // After a deletion, only the deck's last name identifies it.
  if (deck && deck.deckNameText !== reference.deckNameText) setReference(deck)
  return [deck, setReference]
}
