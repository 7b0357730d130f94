import { union } from "es-toolkit/array/union"
import { uniq } from "es-toolkit/array/uniq"
import { sql } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import { selectJsonValues } from "@/lib/database/operations"

import { getIdentityOfKey } from "./cardIdentity"
import type { Collection } from "./collection"
import { loadCollection } from "./collectionStorage"
import { rebuildDerivedRows } from "./derivedStorage"
import type { JournalRecord } from "./types"

/**
 * Runs `writeRecords`, which stores `records`. If that changes what a deck or card reference
 * resolves to, the derived rows of each record with such a reference are rebuilt.
 */
export async function runWithIdentityUpdate<Result>(
  transaction: Database,
  records: JournalRecord[],
  writeRecords: () => Promise<Result>,
): Promise<Result> {
  const ownerIds = records
    .filter(({ recordType }) => recordType === "deck" || recordType === "deckCard")
    .map(record => record.ownerId)
  const previousCollections = new Map<string, Collection>()
  for (const userId of uniq(ownerIds)) {
    previousCollections.set(userId, await loadCollection(transaction, { userId }))
  }

  const result = await writeRecords()

  for (const [userId, previous] of previousCollections) {
    const current = await loadCollection(transaction, { userId })
    await rebuildDerivedRows(transaction, await listAffectedRowIds(transaction, previous, current))
  }
  return result
}

async function listAffectedRowIds(
  database: Database,
  previous: Collection,
  current: Collection,
): Promise<number[]> {
  const deckKeys = listChangedKeys(
    previous.decksByKey,
    current.decksByKey,
    deck => `${deck.id} ${deck.content.cardSystem}`,
  ).map(key => previous.decksByKey.get(key)?.id ?? key)
  const identities = listChangedKeys(
    previous.renamedCardsByKey,
    current.renamedCardsByKey,
    card => card.identity,
  ).map(key => previous.renamedCardsByKey.get(key)?.identity ?? getIdentityOfKey(key))
  if (deckKeys.length === 0 && identities.length === 0) return []

  const deckKeyList = selectJsonValues(deckKeys)
  const identityList = selectJsonValues(identities)
  // deckReferences has one row for each deckKey, so it can lack the deckId of a second deck.
  const { rows } = await sql<{ recordRowId: number }>`
    select recordRowId from deckReferences where deckKey in ${deckKeyList} or deckId in ${deckKeyList}
    union select recordRowId from drawnCards where identity in ${identityList}
    union select recordRowId from drawnCards where deckId in ${deckKeyList}
    union select recordRowId from deckCards where identity in ${identityList}`.execute(database)
  return rows.map(row => row.recordRowId)
}

function listChangedKeys<Value>(
  previous: Map<string, Value>,
  current: Map<string, Value>,
  serializeValue: (value: Value) => string,
): string[] {
  return union([...previous.keys()], [...current.keys()]).filter(key => {
    const previousValue = previous.get(key)
    const currentValue = current.get(key)
    return (
      !previousValue ||
      !currentValue ||
      serializeValue(previousValue) !== serializeValue(currentValue)
    )
  })
}
