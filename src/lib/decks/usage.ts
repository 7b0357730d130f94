import type { Database } from "@/lib/database/createDatabase"
import { loadCollection } from "@/lib/records/collectionStorage"
import { resolveDeck, type ResolvedDeck } from "@/lib/records/deckIdentity"
import { isReadingOfDeck } from "@/lib/records/drawnCardRows"
import type { JournalScope } from "@/lib/records/scope"
import { selectDormantReadings, selectVisibleDeckReferences } from "@/lib/records/visibility"

export type UsedDeck = ResolvedDeck & { readingCount: number; lastUsedAt: number }

/** `readingCount` covers the visible readings. */
export type DeckReadingSummary = { readingCount: number; hasDormantReadings: boolean }

/** The named decks of the visible readings, second decks included, most recently used first. */
export async function listUsedDecks(database: Database, scope: JournalScope): Promise<UsedDeck[]> {
  const collection = await loadCollection(database, scope)
  // With max(), SQLite takes the primary key from the latest reading. Joining that one row afterwards
  // lets the aggregate read only an index.
  const counts = selectVisibleDeckReferences(database, scope)
    .select(["recordRowId", "deckKey"])
    .select(({ fn }) => [
      fn.countAll<number>().as("readingCount"),
      fn.max<number>("drawnAt").as("lastUsedAt"),
    ])
    .groupBy("deckKey")
  const rows = await database
    .selectFrom(counts.as("counts"))
    .innerJoin("deckReferences", join =>
      join
        .onRef("deckReferences.recordRowId", "=", "counts.recordRowId")
        .onRef("deckReferences.deckKey", "=", "counts.deckKey"),
    )
    .select(["deckId", "deckNameText", "cardSystem", "readingCount", "lastUsedAt"])
    .orderBy("lastUsedAt", "desc")
    .execute()
  return rows
    .map(row => ({ ...row, ...resolveDeck(collection, row) }))
    .filter(deck => deck.deckNameText)
}

export async function summarizeDeckReadings(
  database: Database,
  deckKey: string,
  scope: JournalScope,
): Promise<DeckReadingSummary> {
  const { readingCount } = await selectVisibleDeckReferences(database, scope)
    .select(({ fn }) => fn.countAll<number>().as("readingCount"))
    .where("deckKey", "=", deckKey)
    .executeTakeFirstOrThrow()
  const dormantRow = await selectDormantReadings(database, scope)
    .select("recordRowId")
    .where(isReadingOfDeck(deckKey))
    .limit(1)
    .executeTakeFirst()
  return { readingCount, hasDormantReadings: dormantRow !== undefined }
}
