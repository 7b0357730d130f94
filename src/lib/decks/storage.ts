import type { Database } from "@/lib/database/createDatabase"
import { writeLocalChange } from "@/lib/records/localWrite"
import { parseRecordRow } from "@/lib/records/rows"
import { deckContentSchema, type DeckContent } from "@/lib/records/schemas/deck"
import type { OwnerScope, WriteScope } from "@/lib/records/scope"
import { selectLiveRecords } from "@/lib/records/storage"
import type { Deck, RecordEdit } from "@/lib/records/types"
import { createNextVersion } from "@/lib/records/version"

/** Owned and wished decks, oldest first. */
export async function listDecks(database: Database, scope: OwnerScope): Promise<Deck[]> {
  const rows = await selectLiveRecords(database, "deck", scope).orderBy("createdAt").execute()
  return rows.map(parseRecordRow<Deck>)
}

export async function saveDeck(
  database: Database,
  edit: RecordEdit<DeckContent>,
  scope: WriteScope,
): Promise<Deck> {
  const change = {
    ...createNextVersion(edit.baseVersion, scope.now),
    id: edit.id,
    recordType: "deck" as const,
    content: deckContentSchema.parse(edit.content),
  }
  return writeLocalChange(database, change, scope)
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
