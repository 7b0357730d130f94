import { uniq } from "es-toolkit/array/uniq"

import type { Database } from "@/lib/database/createDatabase"
import type { Collection } from "@/lib/records/collection"
import { listDecks } from "@/lib/records/collectionStorage"
import { createDeckIndex, findDeck } from "@/lib/records/deckIdentity"
import { buildReferenceChange } from "@/lib/records/localWrite"
import type { OwnerScope } from "@/lib/records/scope"
import { putRecords } from "@/lib/records/storage"

import { listCardEntries } from "./entryStorage"

/**
 * Call it after saving a deck, which can transfer a name from one deck to another. An entry that
 * stores only that name gets the id of its previous deck, unless no record remains in that deck.
 */
export async function linkTransferredEntries(
  transaction: Database,
  previousCollection: Collection,
  scope: OwnerScope,
): Promise<void> {
  const { decksByKey } = createDeckIndex(await listDecks(transaction, scope))
  const targetIds = [...previousCollection.decksByKey].flatMap(([key, previousDeck]) => {
    const deck = decksByKey.get(key)
    return deck && deck.id !== previousDeck.id ? deck.id : []
  })

  for (const deckKey of uniq(targetIds)) {
    const otherDeckKeys = (await listReferencedDeckKeys(transaction)).filter(key => key !== deckKey)
    const entries = await listCardEntries(transaction, { deckKey }, scope)
    const linkedEntries = entries.flatMap(entry => {
      const deckId = findDeck(previousCollection, entry.content)?.id
      if (entry.content.deckId !== null || !deckId || !otherDeckKeys.includes(deckId)) return []
      return buildReferenceChange({ ...entry, content: { ...entry.content, deckId } })
    })
    await putRecords(transaction, linkedEntries)
  }
}

async function listReferencedDeckKeys(database: Database): Promise<string[]> {
  const rows = await database.selectFrom("deckReferences").select("deckKey").distinct().execute()
  return rows.map(row => row.deckKey)
}
