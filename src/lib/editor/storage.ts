import type { Database } from "@/lib/database/createDatabase"
import { loadReadingPage } from "@/lib/readings/paging"
import { listDecks } from "@/lib/records/collectionStorage"
import type { DeckReference } from "@/lib/records/deckIdentity"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import type { JournalScope } from "@/lib/records/scope"
import { selectVisibleReadings } from "@/lib/records/visibility"

import { createDeckReference, filterOwnedDecks, resolveDeckName } from "./deckReference"

const MIN_REPEAT_COUNT = 3

/** The deck of the latest visible reading that has one, and otherwise the only owned deck. */
export async function findDefaultDeck(
  database: Database,
  scope: JournalScope,
): Promise<DeckReference> {
  const ownedDecks = filterOwnedDecks(await listDecks(database, scope))
  const lastUsed = await selectVisibleReadings(database, scope)
    .innerJoin("deckReferences", "deckReferences.recordRowId", "readings.recordRowId")
    .select(["deckId", "deckNameText"])
    .where("isSecondDeck", "=", 0)
    .where("deckNameText", "is not", null)
    .orderBy("occurredAt", "desc")
    .orderBy("readings.recordRowId", "desc")
    .limit(1)
    .executeTakeFirst()
  if (lastUsed?.deckNameText && !lastUsed.deckId)
    return resolveDeckName(lastUsed.deckNameText, ownedDecks)

  const onlyDeck = ownedDecks.length === 1 ? ownedDecks[0] : undefined
  return createDeckReference(ownedDecks.find(deck => deck.id === lastUsed?.deckId) ?? onlyDeck)
}

/** The latest reading, if the last `MIN_REPEAT_COUNT` readings all have its type and label. */
export async function findRepeatedSpread(
  database: Database,
  scope: JournalScope,
): Promise<ReadingContent | undefined> {
  const { readings } = await loadReadingPage(selectVisibleReadings(database, scope), {
    pageSize: MIN_REPEAT_COUNT,
  })
  const latest = readings[0]?.content
  const repeats = readings.filter(
    ({ content }) =>
      content.type === latest?.type && content.customTypeLabel === latest.customTypeLabel,
  )
  return repeats.length === MIN_REPEAT_COUNT ? latest : undefined
}
