import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query"
import { v4 as createUuid } from "uuid"

import type { CardSystem } from "@/lib/cards/catalog/cardKeys"
import { getDeckKind } from "@/lib/decks/deckKind"
import { buildNewDeckContent } from "@/lib/decks/form"
import { saveDeck } from "@/lib/decks/storage"
import type { ResolvedDeck } from "@/lib/records/deckIdentity"
import { useJournalMutation, useJournalQuery } from "@/lib/records/queries"
import type { Deck } from "@/lib/records/types"

import { listDeckChoices } from "./deckChoice"

type NewDeck = { name: string; cardSystem: CardSystem }

export function useDeckChoices(): UseQueryResult<ResolvedDeck[]> {
  return useJournalQuery(["deckChoices"], listDeckChoices)
}

export function useAddOwnedDeck(): UseMutationResult<Deck, Error, NewDeck> {
  return useJournalMutation((database, deck: NewDeck, scope) => {
    const content = { ...buildNewDeckContent("owned"), ...deck, kind: getDeckKind(deck.cardSystem) }
    return saveDeck(database, { id: createUuid(), baseVersion: null, content }, scope)
  })
}
