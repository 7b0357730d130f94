import { sql } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction } from "@/lib/database/transaction"
import { refreshDeckNames } from "@/lib/readings/cardDecks"
import { hasSecondDeckCard } from "@/lib/readings/filters"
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
      content: refreshDeckNames(reading.content, [deck]),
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
  const isOutdated = sql<boolean>`(deckId = ${deck.id} and deckNameText is not ${deck.content.name})`
  const query = selectOwnedReadings(database, scope).where(({ or }) =>
    or([isOutdated, hasSecondDeckCard(isOutdated)]),
  )
  return loadReadings(query)
}
