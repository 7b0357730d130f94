import { uniqBy } from "es-toolkit/array/uniqBy"

import type { Database } from "@/lib/database/createDatabase"
import { listUsedDecks } from "@/lib/decks/usage"
import { listDecks } from "@/lib/records/collectionStorage"
import { convertToResolvedDeck, type ResolvedDeck } from "@/lib/records/deckIdentity"
import type { JournalScope } from "@/lib/records/scope"

/** The decks that are owned or have been used, then the typed and deleted decks. */
export async function listDeckFilters(
  database: Database,
  scope: JournalScope,
): Promise<ResolvedDeck[]> {
  const ownedDecks = (await listDecks(database, scope)).filter(
    deck => deck.content.status === "owned",
  )
  const usedDecks = await listUsedDecks(database, scope)
  return uniqBy(
    [...ownedDecks.map(convertToResolvedDeck), ...usedDecks],
    deck => deck.deckKey,
  ).sort(compareDecks)
}

function compareDecks(left: ResolvedDeck, right: ResolvedDeck): number {
  const groupOrder = Number(right.isInCollection) - Number(left.isInCollection)
  return groupOrder || (left.deckNameText ?? "").localeCompare(right.deckNameText ?? "")
}
