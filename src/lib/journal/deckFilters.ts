import type { Database } from "@/lib/database/createDatabase"
import { listDecks } from "@/lib/decks/storage"
import type { JournalScope } from "@/lib/records/scope"
import { selectVisibleReadings } from "@/lib/records/visibility"

import type { DeckFilter } from "./filters"

/** The decks that are owned or have been used, then the free-text and deleted decks' names. */
export async function listDeckFilters(
  database: Database,
  scope: JournalScope,
): Promise<DeckFilter[]> {
  const decks = await listDecks(database, scope)
  const references = await selectVisibleReadings(database, scope)
    .select(["readings.deckId", "readings.deckNameText"])
    .distinct()
    .execute()

  const usedDeckIds = new Set(references.map(reference => reference.deckId))
  const deckFilters = decks
    .filter(deck => deck.content.status === "owned" || usedDeckIds.has(deck.id))
    .map(deck => ({ deckId: deck.id, name: deck.content.name }))

  const storedNames = references
    .filter(reference => !decks.some(deck => deck.id === reference.deckId))
    .flatMap(reference => reference.deckNameText || [])
  // A deck's filter also matches the readings that store only its name.
  const nameFilters = [...new Set(storedNames)]
    .filter(name => !deckFilters.some(filter => filter.name === name))
    .map(name => ({ deckId: null, name }))

  return [...deckFilters.sort(compareNames), ...nameFilters.sort(compareNames)]
}

function compareNames(left: DeckFilter, right: DeckFilter): number {
  return left.name.localeCompare(right.name)
}
