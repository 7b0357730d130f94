import { isEqual } from "es-toolkit/predicate/isEqual"

import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction } from "@/lib/database/operations"
import { refreshReferences } from "@/lib/records/collection"
import { loadCollection } from "@/lib/records/collectionStorage"
import { isReadingOfDeck } from "@/lib/records/drawnCardRows"
import { buildUnsyncedFields, deleteRecord } from "@/lib/records/localWrite"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import type { WriteScope } from "@/lib/records/scope"
import { putRecords } from "@/lib/records/storage"
import type { Deck } from "@/lib/records/types"
import { createNextVersion } from "@/lib/records/version"
import { loadReadings, selectOwnedReadings } from "@/lib/records/visibility"

/** A reading that was saved before the deck was renamed or corrected takes its last values. */
export async function deleteDeck(database: Database, deck: Deck, scope: WriteScope): Promise<void> {
  await runInTransaction(database, async transaction => {
    const collection = await loadCollection(transaction, scope)
    const query = selectOwnedReadings(transaction, scope).where(isReadingOfDeck(deck.id))
    const updatedReadings = (await loadReadings(query)).flatMap(reading => {
      const content = refreshReferences(collection, reading.content)
      if (!isOutdated(reading.content, content)) return []
      return {
        ...reading,
        ...createNextVersion(reading, scope.now),
        ...buildUnsyncedFields(reading.ownerId),
        content,
      }
    })
    await putRecords(transaction, updatedReadings)
    await deleteRecord(transaction, deck, scope)
  })
}

/** A missing `deckId` or `cardSystem` changes nothing that is shown, so it causes no rewrite. */
function isOutdated(stored: ReadingContent, refreshed: ReadingContent): boolean {
  const hasWrongSystem = stored.cardSystem !== null && stored.cardSystem !== refreshed.cardSystem
  return hasWrongSystem || !isEqual(listNamesAndKeys(stored), listNamesAndKeys(refreshed))
}

function listNamesAndKeys({ deckNameText, cards }: ReadingContent): (string | null)[] {
  return [deckNameText, ...cards.flatMap(card => [card.deckNameText, card.cardKey])]
}
