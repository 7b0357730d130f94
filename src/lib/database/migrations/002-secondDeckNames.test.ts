import { deleteDeck } from "@/lib/decks/deletion"
import { listReadings } from "@/lib/journal/storage"
import { findReading } from "@/lib/readings/storage"
import { findDraft, putDraft } from "@/lib/records/drafts/storage"
import { createRecordMetadata } from "@/lib/records/localWrite"
import { serializeRecord } from "@/lib/records/rows"
import { GUEST_OWNER_ID } from "@/lib/records/scope"
import { findRecord } from "@/lib/records/storage"
import type { Deck, Reading } from "@/lib/records/types"
import { openDatabase } from "@/lib/startup/openDatabase"
import { buildCard, buildDeckContent, buildReadingContent, GUEST_SCOPE, NOW } from "@test/factories"
import { openNodeSqliteConnection } from "@test/nodeSqliteConnection"

import { createDatabase, type Database } from "../createDatabase"
import { migrateDatabase } from "../migrate"
import { initialSchema } from "./001-initialSchema"

const DECK: Deck = {
  ...createRecordMetadata("deck", GUEST_OWNER_ID, NOW),
  recordType: "deck",
  content: buildDeckContent({ name: "Tide Oracle" }),
}
const READING: Reading = {
  ...createRecordMetadata("reading", GUEST_OWNER_ID, NOW),
  recordType: "reading",
  content: buildReadingContent({
    notes: 'L’Étoile said "wait"\n\\ 🌙',
    cards: [buildCard(), buildCard({ order: 1, name: "Otter 🦦", deckId: DECK.id })],
  }),
}
const CARDLESS_READING = { ...READING, id: "cardless", content: buildReadingContent({ cards: [] }) }
const TOMBSTONE = { ...READING, id: "purged", deletedAt: NOW.toISOString(), content: null }
const DRAFT_KEY = { ownerId: GUEST_OWNER_ID, recordType: "reading" } as const
const DRAFT_VALUES = { photos: [], slots: [{ card: null }, { card: { name: "Fern" } }] }

async function insertVersionOneRows(database: Database): Promise<void> {
  const cards = READING.content.cards.map(({ deckNameText, ...card }) => card)
  const contentJson = JSON.stringify({ ...READING.content, cards })
  const otherRows = [DECK, CARDLESS_READING, TOMBSTONE].map((record, index) =>
    serializeRecord(record, index + 2),
  )
  const recordRows = [{ ...serializeRecord(READING, 1), contentJson }, ...otherRows].map(
    ({ minorChangeTimesJson, ...row }) => row,
  )
  await database.insertInto("records").values(recordRows).execute()
  await putDraft(database, DRAFT_KEY, { id: "draft", baseVersion: null, values: DRAFT_VALUES })
}

let database: Database

beforeEach(async () => {
  const connection = await openNodeSqliteConnection()
  const versionOneDatabase = createDatabase(connection)
  await migrateDatabase(versionOneDatabase, [initialSchema])
  await insertVersionOneRows(versionOneDatabase)
  database = await openDatabase(async () => connection)
})

it.each([READING, CARDLESS_READING, TOMBSTONE, DECK])("keeps the record $id", async record => {
  expect(await findRecord(database, record.id)).toEqual(record)
})

it("indexes the readings for search", async () => {
  const { readings } = await listReadings(database, { searchText: "etoile" }, GUEST_SCOPE)

  expect(readings).toMatchObject([{ id: "reading" }])
})

it("adds deckNameText to the cards of a draft", async () => {
  expect((await findDraft(database, DRAFT_KEY))?.values).toMatchObject({
    photos: [],
    cards: [{ order: 1, name: "Fern", deckNameText: null }],
  })
})

it("stores the second deck's name in a migrated reading when that deck is deleted", async () => {
  await deleteDeck(database, DECK, GUEST_SCOPE)

  const reading = await findReading(database, READING.id, GUEST_SCOPE)
  expect(reading?.content.cards.map(card => card.deckNameText)).toEqual([null, "Tide Oracle"])
})
