import { partition } from "es-toolkit/array/partition"
import { zip } from "es-toolkit/array/zip"
import { isEqual } from "es-toolkit/predicate/isEqual"

import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction } from "@/lib/database/operations"
import { getDeckCardKey, identifyDeckCard } from "@/lib/records/cardIdentity"
import { refreshReferences, resolveReading, type Collection } from "@/lib/records/collection"
import { loadCollection } from "@/lib/records/collectionStorage"
import { isReadingOfDeck } from "@/lib/records/drawnCardRows"
import { buildReferenceChange, buildBackdatedChange, deleteRecord } from "@/lib/records/localWrite"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import type { WriteScope } from "@/lib/records/scope"
import { putRecords } from "@/lib/records/storage"
import type { Deck, DeckCard } from "@/lib/records/types"
import { loadReadings, selectOwnedReadings } from "@/lib/records/visibility"

import { listCardEntries } from "./cards/entryStorage"

/**
 * Also deletes the deck's card entries that no reading uses, with the deck's `deletedAt`. The other
 * entries and the readings take the deck's last name and card keys. Returns the deleted ids.
 */
export function deleteDeck(database: Database, deck: Deck, scope: WriteScope): Promise<string[]> {
  return runInTransaction(database, async transaction => {
    const collection = await loadCollection(transaction, scope)
    const query = selectOwnedReadings(transaction, scope).where(isReadingOfDeck(deck.id))
    const readings = await loadReadings(query)
    const drawnCardKeys = new Set(
      readings.flatMap(({ content }) =>
        resolveReading(collection, content).cards.map(getDeckCardKey),
      ),
    )
    const entries = await listCardEntries(transaction, { deckKey: deck.id }, scope)
    const [usedEntries, unusedEntries] = partition(entries, ({ content }) => {
      const card = identifyDeckCard(collection, content)
      // After a change of card system, a deck's entry can hold a meaning that all decks show.
      const hasSharedMeaning = card.cardKey !== null && content.meaning !== null
      return hasSharedMeaning || drawnCardKeys.has(getDeckCardKey(card))
    })

    await putRecords(transaction, [
      ...readings.flatMap(reading => {
        const content = refreshReferences(collection, reading.content)
        return isOutdated(reading.content, content)
          ? buildReferenceChange({ ...reading, content })
          : []
      }),
      ...usedEntries.flatMap(entry => {
        // As in the readings, the id of a deck that was deleted earlier is kept.
        const refreshedEntry = refreshEntry(collection, entry, entry.content.deckId ?? deck.id)
        return isEqual(entry, refreshedEntry) ? [] : buildReferenceChange(refreshedEntry)
      }),
      ...unusedEntries.map(entry => ({
        ...buildBackdatedChange(refreshEntry(collection, entry, deck.id)),
        deletedAt: scope.now.toISOString(),
      })),
    ])
    await deleteRecord(transaction, deck, scope)
    return [deck, ...unusedEntries].map(record => record.id)
  })
}

function refreshEntry(collection: Collection, entry: DeckCard, deckId: string): DeckCard {
  const { deckNameText, cardKey } = identifyDeckCard(collection, entry.content)
  return { ...entry, content: { ...entry.content, deckId, deckNameText, cardKey } }
}

/** A missing `deckId` or `cardSystem` changes nothing that is shown, so it causes no rewrite. */
function isOutdated(stored: ReadingContent, refreshed: ReadingContent): boolean {
  const hasWrongSystem = zip([stored, ...stored.cards], [refreshed, ...refreshed.cards]).some(
    ([{ cardSystem }, reference]) => cardSystem !== null && cardSystem !== reference.cardSystem,
  )
  return hasWrongSystem || !isEqual(listNamesAndKeys(stored), listNamesAndKeys(refreshed))
}

function listNamesAndKeys({ deckNameText, cards }: ReadingContent): (string | null)[] {
  return [deckNameText, ...cards.flatMap(card => [card.deckNameText, card.cardKey])]
}
