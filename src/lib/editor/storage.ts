import type { Database } from "@/lib/database/createDatabase"
import type { DeckReference } from "@/lib/decks/deckName"
import { listDecks } from "@/lib/decks/storage"
import type { JournalScope } from "@/lib/journal/scope"
import type { Reading } from "@/lib/readings/schema"
import { selectVisibleReadings } from "@/lib/readings/visibility"
import { parseRecordRow } from "@/lib/records/rows"

import { createDeckReference, filterOwnedDecks, resolveDeckName } from "./deckReference"

const MAX_CUSTOM_SPREAD_COUNT = 30

export type CustomSpread = { label: string; positions: string[] }

/** The deck of the latest visible reading that has one, and otherwise the only owned deck. */
export async function findDefaultDeck(
  database: Database,
  scope: JournalScope,
): Promise<DeckReference> {
  const ownedDecks = filterOwnedDecks(await listDecks(database, scope))
  const lastUsed = await selectVisibleReadings(database, scope)
    .select(["deckId", "deckNameText"])
    .where("deckNameText", "is not", null)
    .orderBy("occurredAt", "desc")
    .orderBy("recordRowId", "desc")
    .limit(1)
    .executeTakeFirst()
  if (lastUsed?.deckNameText && !lastUsed.deckId)
    return resolveDeckName(lastUsed.deckNameText, ownedDecks)

  const onlyDeck = ownedDecks.length === 1 ? ownedDecks[0] : undefined
  return createDeckReference(ownedDecks.find(deck => deck.id === lastUsed?.deckId) ?? onlyDeck)
}

/** Each label with the positions of its latest reading, most recently used first. */
export async function listCustomSpreads(
  database: Database,
  scope: JournalScope,
): Promise<CustomSpread[]> {
  const latestReadings = selectVisibleReadings(database, scope)
    .where("type", "=", "custom")
    .where("customTypeLabel", "!=", "")
    .groupBy("customTypeLabel")
    // With max(), SQLite takes a bare column from the row that holds the maximum.
    .select(({ fn }) => ["recordRowId", fn.max("occurredAt").as("lastUsedAt")])
    .orderBy("lastUsedAt", "desc")
    .limit(MAX_CUSTOM_SPREAD_COUNT)
  const rows = await database
    .selectFrom(latestReadings.as("latest"))
    .innerJoin("records", "records.rowId", "latest.recordRowId")
    .selectAll("records")
    .orderBy("lastUsedAt", "desc")
    .execute()

  return rows.map(row => {
    const { customTypeLabel, cards } = parseRecordRow<Reading>(row).content
    const positions = cards.map(card => card.position ?? "")
    return { label: customTypeLabel ?? "", positions: positions.length > 0 ? positions : [""] }
  })
}
