import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction } from "@/lib/database/operations"
import { loadCollection } from "@/lib/records/collectionStorage"
import { saveRecord } from "@/lib/records/localWrite"
import {
  listFormerNames,
  MAX_FORMER_NAME_COUNT,
  type DeckContent,
} from "@/lib/records/schemas/deck"
import type { WriteScope } from "@/lib/records/scope"
import { findLiveRecord } from "@/lib/records/storage"
import type { Deck, RecordEdit } from "@/lib/records/types"

import { linkTransferredEntries } from "./cards/nameTransfer"
import { copyCatalogMeanings } from "./cards/systemChange"

/** A renamed deck keeps its earlier name, which readings may store without its id. */
export function saveDeck(
  database: Database,
  edit: RecordEdit<DeckContent>,
  scope: WriteScope,
): Promise<Deck> {
  return runInTransaction(database, async transaction => {
    const storedDeck = await findLiveRecord<Deck>(
      transaction,
      { recordType: "deck", id: edit.id },
      scope,
    )
    const names = [...(storedDeck ? [storedDeck.content.name] : []), ...edit.content.formerNames]
    const formerNames = listFormerNames(edit.content.name, names).slice(0, MAX_FORMER_NAME_COUNT)
    const content = { ...edit.content, formerNames }
    const previousCollection = await loadCollection(transaction, scope)
    const deck = await saveRecord(transaction, "deck", { ...edit, content }, scope)
    await linkTransferredEntries(transaction, previousCollection, scope)
    await copyCatalogMeanings(transaction, { deckKey: deck.id, previousCollection }, scope)
    return deck
  })
}

/** Reads the stored version, so that a second call writes nothing. */
export function acquireDeck(database: Database, deck: Deck, scope: WriteScope): Promise<void> {
  return runInTransaction(database, async transaction => {
    const storedDeck = await findLiveRecord<Deck>(transaction, deck, scope)
    if (storedDeck?.content.status !== "wished") return
    const content = { ...storedDeck.content, status: "owned" as const }
    await saveDeck(transaction, { id: deck.id, baseVersion: storedDeck, content }, scope)
  })
}
