import { sql, type NotNull } from "kysely"

import type { Database } from "@/lib/database/createDatabase"

import { createCollection, type Collection, type CollectionRecords } from "./collection"
import { parseRecordRow, selectLiveRecords } from "./rows"
import type { DeckCardContent } from "./schemas/deckCard"
import { isInOwnerScope, type OwnerScope } from "./scope"
import type { Deck, DeckCard } from "./types"

/** Owned and wished decks, oldest first. */
export async function listDecks(database: Database, scope: OwnerScope): Promise<Deck[]> {
  const rows = await selectLiveRecords(database, "deck", scope)
    .orderBy("createdAt")
    // A conflict copy has the `createdAt` of its source, and must follow it on every device.
    .orderBy(sql`iif(conflictSourceId is null, '', id)`)
    .execute()
  return rows.map(parseRecordRow<Deck>)
}

export async function loadCollectionRecords(
  database: Database,
  scope: OwnerScope,
): Promise<CollectionRecords> {
  return {
    decks: await listDecks(database, scope),
    renamedEntries: await listRenamedEntries(database, scope),
    cardPhotos: await listCardPhotos(database, scope),
  }
}

/** Omits the card photos, which no identity depends on. */
export async function loadCollection(database: Database, scope: OwnerScope): Promise<Collection> {
  const decks = await listDecks(database, scope)
  return createCollection({ decks, renamedEntries: await listRenamedEntries(database, scope) })
}

async function listRenamedEntries(
  database: Database,
  scope: OwnerScope,
): Promise<DeckCardContent[]> {
  // The literals let SQLite use the partial index recordsWithFormerNames.
  const rows = await database
    .selectFrom("records")
    .selectAll()
    .where(
      sql<boolean>`recordType = 'deckCard' and json_array_length(contentJson, '$.formerNames') > 0`,
    )
    .where("deletedAt", "is", null)
    .where(isInOwnerScope("records", scope))
    .orderBy("updatedAt", "desc")
    .orderBy("id", "desc")
    .execute()
  return rows.map(row => parseRecordRow<DeckCard>(row).content)
}

function listCardPhotos(
  database: Database,
  scope: OwnerScope,
): Promise<CollectionRecords["cardPhotos"]> {
  return database
    .selectFrom("deckCards")
    .select(["deckKey", "identity", "photoId"])
    .where("photoId", "is not", null)
    .where(isInOwnerScope("deckCards", scope))
    .orderBy("photoOrder")
    .orderBy("updatedAt")
    .orderBy("photoId")
    .$narrowType<{ photoId: NotNull }>()
    .execute()
}
