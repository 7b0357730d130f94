import type { Database } from "@/lib/database/createDatabase"
import { writeLocalChange, type WriteScope } from "@/lib/records/localWrite"
import type { RecordEdit } from "@/lib/records/metadata"
import type { OwnerScope } from "@/lib/records/ownership"
import { parseRecordRow } from "@/lib/records/rows"
import { selectLiveRecords } from "@/lib/records/storage"
import { createNextVersion } from "@/lib/records/version"

import { deckContentSchema, type Deck, type DeckContent } from "./schema"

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
