import type { Database } from "@/lib/database/createDatabase"
import { loadCollection } from "@/lib/records/collectionStorage"
import { resolveDeck, type ResolvedDeck } from "@/lib/records/deckIdentity"
import { isReadingOfDeck } from "@/lib/records/drawnCardRows"
import type { JournalScope } from "@/lib/records/scope"
import { selectDormantReadings, selectVisibleReadings } from "@/lib/records/visibility"

export type UsedDeck = ResolvedDeck & { readingCount: number; lastUsedAt: number }

/** The named decks of the visible readings, second decks included, most recently used first. */
export async function listUsedDecks(database: Database, scope: JournalScope): Promise<UsedDeck[]> {
  const collection = await loadCollection(database, scope)
  // With max(), SQLite takes the other columns from the latest reading.
  const rows = await selectVisibleReadings(database, scope)
    .innerJoin("deckReferences", "deckReferences.recordRowId", "readings.recordRowId")
    .select(["deckId", "deckNameText", "cardSystem"])
    .select(({ fn }) => [
      fn.countAll<number>().as("readingCount"),
      fn.max("occurredAt").as("lastUsedAt"),
    ])
    .groupBy("deckKey")
    .orderBy("lastUsedAt", "desc")
    .execute()
  return rows
    .map(row => ({ ...row, ...resolveDeck(collection, row) }))
    .filter(deck => deck.deckNameText)
}

export async function hasDormantReadings(
  database: Database,
  deckKey: string,
  scope: JournalScope,
): Promise<boolean> {
  const row = await selectDormantReadings(database, scope)
    .select("recordRowId")
    .where(isReadingOfDeck(deckKey))
    .limit(1)
    .executeTakeFirst()
  return row !== undefined
}
