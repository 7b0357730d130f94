import type { Database } from "@/lib/database/createDatabase"
import { saveRecord } from "@/lib/records/localWrite"
import { parseRecordRow, selectLiveRecords } from "@/lib/records/rows"
import type { DeckContent } from "@/lib/records/schemas/deck"
import type { OwnerScope, WriteScope } from "@/lib/records/scope"
import type { Deck, RecordEdit } from "@/lib/records/types"

/** Owned and wished decks, oldest first. */
export async function listDecks(database: Database, scope: OwnerScope): Promise<Deck[]> {
  const rows = await selectLiveRecords(database, "deck", scope).orderBy("createdAt").execute()
  return rows.map(parseRecordRow<Deck>)
}

export function saveDeck(
  database: Database,
  edit: RecordEdit<DeckContent>,
  scope: WriteScope,
): Promise<Deck> {
  return saveRecord(database, "deck", edit, scope)
}

/** Like `saveDeck`, but a conflict copy becomes an ordinary deck: see `isConflictCopy`. */
export function saveAndKeepDeck(
  database: Database,
  edit: RecordEdit<DeckContent>,
  scope: WriteScope,
): Promise<Deck> {
  const baseVersion = edit.baseVersion?.conflictSourceId
    ? { ...edit.baseVersion, conflictSourceId: edit.id }
    : edit.baseVersion
  return saveDeck(database, { ...edit, baseVersion }, scope)
}
