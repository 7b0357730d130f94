import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction } from "@/lib/database/transaction"
import { loadReadings } from "@/lib/readings/loadReadings"
import type { Reading } from "@/lib/readings/schema"
import { selectOwnedReadings } from "@/lib/readings/visibility"
import { deleteRecord } from "@/lib/records/deletion"
import { buildUnsyncedFields, type WriteScope } from "@/lib/records/localWrite"
import { putRecords } from "@/lib/records/storage"
import { createNextVersion } from "@/lib/records/version"

import type { Deck } from "./schema"

/** Readings that were saved before the deck was renamed take its last name. */
export async function deleteDeck(database: Database, deck: Deck, scope: WriteScope): Promise<void> {
  await runInTransaction(database, async transaction => {
    const outdatedReadings = await listReadingsWithOutdatedName(transaction, deck, scope)
    const renamedReadings = outdatedReadings.map(reading => ({
      ...reading,
      ...createNextVersion(reading, scope.now),
      ...buildUnsyncedFields(reading.ownerId),
      content: { ...reading.content, deckNameText: deck.content.name },
    }))
    await putRecords(transaction, renamedReadings)
    await deleteRecord(transaction, deck, scope)
  })
}

function listReadingsWithOutdatedName(
  database: Database,
  deck: Deck,
  scope: WriteScope,
): Promise<Reading[]> {
  const query = selectOwnedReadings(database, scope)
    .where("readings.deckId", "=", deck.id)
    .where("readings.deckNameText", "is not", deck.content.name)
  return loadReadings(query)
}
