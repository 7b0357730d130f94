import { sql } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction } from "@/lib/database/operations"
import { hasSecondDeckCard, refreshDeckNames } from "@/lib/records/deckIdentity"
import { buildUnsyncedFields, deleteRecord } from "@/lib/records/localWrite"
import type { WriteScope } from "@/lib/records/scope"
import { putRecords } from "@/lib/records/storage"
import type { Deck, Reading } from "@/lib/records/types"
import { createNextVersion } from "@/lib/records/version"
import { loadReadings, selectOwnedReadings } from "@/lib/records/visibility"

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
