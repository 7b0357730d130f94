import { v4 as createUuid } from "uuid"

import type { Database } from "@/lib/database/createDatabase"
import { saveDeck } from "@/lib/decks/storage"
import { saveReading } from "@/lib/readings/storage"
import { putDraft } from "@/lib/records/drafts/storage"
import { saveRecord } from "@/lib/records/localWrite"
import type { DeckContent } from "@/lib/records/schemas/deck"
import type { DeckCardContent } from "@/lib/records/schemas/deckCard"
import type { Photo } from "@/lib/records/schemas/fields"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import type { WriteScope } from "@/lib/records/scope"
import type { DeckCard, Deck, Reading } from "@/lib/records/types"
import { openDatabase } from "@/lib/startup/openDatabase"

import {
  buildDeckCardContent,
  buildDeckContent,
  buildReadingContent,
  GUEST_SCOPE,
} from "./factories"
import { openNodeSqliteConnection } from "./nodeSqliteConnection"

export function createTestDatabase(): Promise<Database> {
  return openDatabase(openNodeSqliteConnection)
}

export function insertReading(
  database: Database,
  content: Partial<ReadingContent> = {},
  scope: Partial<WriteScope> = {},
): Promise<Reading> {
  const edit = { id: createUuid(), baseVersion: null, content: buildReadingContent(content) }
  return saveReading(database, edit, { ...GUEST_SCOPE, ...scope })
}

export function editReading(
  database: Database,
  reading: Reading,
  changes: Partial<ReadingContent>,
  scope: Partial<WriteScope> = {},
): Promise<Reading> {
  const edit = { id: reading.id, baseVersion: reading, content: { ...reading.content, ...changes } }
  return saveReading(database, edit, { ...GUEST_SCOPE, ...scope })
}

export function insertDeck(
  database: Database,
  content: Partial<DeckContent> = {},
  scope: Partial<WriteScope> = {},
): Promise<Deck> {
  const edit = { id: createUuid(), baseVersion: null, content: buildDeckContent(content) }
  return saveDeck(database, edit, { ...GUEST_SCOPE, ...scope })
}

export async function insertDecks(database: Database, deckCount: number): Promise<void> {
  for (let index = 0; index < deckCount; index++) await insertDeck(database)
}

export function editDeck(
  database: Database,
  deck: Deck,
  changes: Partial<DeckContent>,
): Promise<Deck> {
  const edit = { id: deck.id, baseVersion: deck, content: { ...deck.content, ...changes } }
  return saveDeck(database, edit, { ...GUEST_SCOPE, userId: deck.ownerId })
}

export function insertDraft(
  database: Database,
  ownerId: string,
  photos: Photo[] = [],
): Promise<void> {
  const draft = { id: createUuid(), baseVersion: null, values: { photos } }
  return putDraft(database, { ownerId, recordType: "reading" }, draft)
}

export function insertDeckCard(
  database: Database,
  content: Partial<DeckCardContent> = {},
  scope: Partial<WriteScope> = {},
): Promise<DeckCard> {
  const edit = { id: createUuid(), baseVersion: null, content: buildDeckCardContent(content) }
  return saveRecord(database, "deckCard", edit, { ...GUEST_SCOPE, ...scope })
}
