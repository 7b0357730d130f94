import type { Database } from "@/lib/database/createDatabase"
import type { Collection } from "@/lib/records/collection"
import { loadCollection } from "@/lib/records/collectionStorage"
import { CARD_REFERENCE_COLUMNS, isCardDrawn, identifyCardRow } from "@/lib/records/drawnCardRows"
import type { WriteScope } from "@/lib/records/scope"
import { selectOwnedReadings } from "@/lib/records/visibility"

import { saveCardMeaning } from "./editStorage"
import { listCardEntries } from "./entryStorage"
import { joinMeanings, listDistinctMeanings } from "./meanings"

/**
 * Call it after saving the deck `deckKey`. A new card system can change the identity of a drawn
 * catalog card, whose meaning is stored in no deck. The card gets a copy of that meaning, unless
 * a reading from another deck still shows it.
 */
export async function copyCatalogMeanings(
  transaction: Database,
  { deckKey, previousCollection }: { deckKey: string; previousCollection: Collection },
  scope: WriteScope,
): Promise<void> {
  const collection = await loadCollection(transaction, scope)
  const rows = await transaction
    .selectFrom("drawnCards")
    .select(CARD_REFERENCE_COLUMNS)
    .distinct()
    .where("deckKey", "=", deckKey)
    .execute()

  for (const row of rows) {
    const { cardKey } = identifyCardRow(previousCollection, row)
    const card = identifyCardRow(collection, row)
    if (cardKey === null || cardKey === card.cardKey) continue
    if (await isCardDrawn(selectOwnedReadings(transaction, scope), cardKey)) continue

    const sourceEntries = await listCardEntries(transaction, { identity: cardKey }, scope)
    const ownText = joinMeanings(
      await listCardEntries(transaction, { identity: card.identity }, scope),
    )
    const texts = listDistinctMeanings(sourceEntries).filter(text => !ownText.includes(text))
    if (texts.length > 0) await saveCardMeaning(transaction, { card, texts, baseTexts: [] }, scope)
  }
}
