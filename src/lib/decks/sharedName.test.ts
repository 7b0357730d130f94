import type { Database } from "@/lib/database/createDatabase"
import { restoreRecords } from "@/lib/journal/recentlyDeleted/storage"
import { listReadings } from "@/lib/journal/storage"
import type { CardReference } from "@/lib/records/cardIdentity"
import { createCollection, resolveCard } from "@/lib/records/collection"
import { loadCollectionRecords } from "@/lib/records/collectionStorage"
import type { DeckContent } from "@/lib/records/schemas/deck"
import type { JournalScope } from "@/lib/records/scope"
import type { Deck, Reading } from "@/lib/records/types"
import {
  createTestDatabase,
  editDeck,
  editReading,
  insertDeck,
  insertReading,
} from "@test/database"
import { buildCard, buildPhoto, GUEST_SCOPE, NOW } from "@test/factories"

import { renameCard, saveCardMeaning, saveCardPhoto } from "./cards/editStorage"
import { listCardEntries } from "./cards/entryStorage"
import { listDistinctMeanings } from "./cards/meanings"
import { deleteDeck } from "./deletion"
import { acquireDeck } from "./storage"

type CardValues = { name: string; meanings: string[]; photoId: string | null }

const UNEDITED_VALUES = { name: "Otter", meanings: [], photoId: null }
const FIRST_VALUES = { name: "River otter", meanings: ["Play"], photoId: buildPhoto().id }
const SECOND_VALUES = { name: "Sea otter", meanings: ["Rest"], photoId: buildPhoto().id }

let database: Database
let elapsedMs: number

beforeEach(async () => {
  database = await createTestDatabase()
  elapsedMs = 0
})

/** Each call's `now` is one second after the previous one's. */
function createScope(): JournalScope {
  elapsedMs += 1_000
  return { ...GUEST_SCOPE, now: new Date(NOW.getTime() + elapsedMs) }
}

function insertMossDeck(content: Partial<DeckContent> = {}): Promise<Deck> {
  const fields = { name: "Moss", kind: "oracle", cardSystem: "custom", ...content } as const
  return insertDeck(database, fields, createScope())
}

/** A null `deck` is the typed deck "Moss". */
function buildReference(deck: Deck | null): CardReference {
  const card = { name: "Otter", cardKey: null, isFreeText: false }
  return { ...card, deckId: deck?.id ?? null, deckNameText: "Moss", cardSystem: "custom" }
}

function insertDraw(deck: Deck | null): Promise<Reading> {
  const { name, cardKey, isFreeText, ...deckReference } = buildReference(deck)
  return insertReading(database, { ...deckReference, cards: [buildCard({ name, cardKey })] })
}

async function saveValues(deck: Deck | null, values: typeof FIRST_VALUES): Promise<void> {
  const card = buildReference(deck)
  await renameCard(database, { card, name: values.name, language: "en" }, createScope())
  await saveCardMeaning(database, { card, texts: values.meanings, baseTexts: [] }, createScope())
  await savePhoto(deck, values.photoId)
}

async function savePhoto(deck: Deck | null, id: string | null): Promise<void> {
  const photo = id ? { ...buildPhoto(), id } : null
  await saveCardPhoto(database, { card: buildReference(deck), photo }, createScope())
}

async function loadValues(deck: Deck): Promise<CardValues> {
  const collection = createCollection(await loadCollectionRecords(database, GUEST_SCOPE))
  const { name, identity, photoId } = resolveCard(collection, buildReference(deck))
  const entries = await listCardEntries(database, { identity }, GUEST_SCOPE)
  return { name, meanings: listDistinctMeanings(entries).sort(), photoId }
}

describe("the entries of a typed deck that was then added", () => {
  beforeEach(async () => {
    await insertDraw(null)
    await saveValues(null, FIRST_VALUES)
  })

  async function insertUsedDeck(): Promise<Deck> {
    const deck = await insertMossDeck()
    await insertDraw(deck)
    return deck
  }

  async function expectValuesOnlyIn(deck: Deck, otherDeck: Deck): Promise<void> {
    expect([await loadValues(deck), await loadValues(otherDeck)]).toEqual([
      FIRST_VALUES,
      UNEDITED_VALUES,
    ])
  }

  it("remain in it when it is renamed and another deck has its name", async () => {
    const deck = await insertUsedDeck()
    const otherDeck = await insertMossDeck()

    await editDeck(database, deck, { name: "Moss, first edition" })

    await expectValuesOnlyIn(deck, otherDeck)
  })

  it("remain in it when a deck with its former name is added", async () => {
    const deck = await editDeck(database, await insertUsedDeck(), { name: "Moss, first edition" })

    await expectValuesOnlyIn(deck, await insertMossDeck())
  })

  it("remain in it when an older deck is renamed to its name", async () => {
    const otherDeck = await insertMossDeck({ name: "Fern" })
    const deck = await insertUsedDeck()

    await editDeck(database, otherDeck, { name: "Moss" })

    await expectValuesOnlyIn(deck, otherDeck)
  })

  it("remain in it when an older wished deck of its name is acquired", async () => {
    const otherDeck = await insertMossDeck({ status: "wished" })
    const deck = await insertUsedDeck()

    await acquireDeck(database, otherDeck, createScope())

    await expectValuesOnlyIn(deck, otherDeck)
  })

  it("move with the name if all of its readings do", async () => {
    const misnamedDeck = await editDeck(database, await insertMossDeck(), { name: "Fern" })

    await expectValuesOnlyIn(await insertMossDeck(), misnamedDeck)
  })
})

describe("after one of two decks with one name is deleted", () => {
  let deck: Deck
  let deletedDeck: Deck
  let reading: Reading

  beforeEach(async () => {
    deck = await insertMossDeck()
    deletedDeck = await insertMossDeck()
    await insertDraw(deck)
    reading = await insertDraw(deletedDeck)
    await saveValues(deck, FIRST_VALUES)
    await saveValues(deletedDeck, SECOND_VALUES)
    await deleteDeck(database, deletedDeck, createScope())
  })

  function renameOtter(name: string): Promise<void> {
    return renameCard(database, { card: buildReference(deck), name, language: "en" }, createScope())
  }

  it("shows the other deck's own name and photo, and both meanings", async () => {
    expect(await loadValues(deck)).toEqual({ ...FIRST_VALUES, meanings: ["Play", "Rest"] })
  })

  it.each(["Otter", "Sea otter", "Lutra"])("renames the card to %s", async name => {
    await renameOtter(name)

    expect(await loadValues(deck)).toEqual({ ...FIRST_VALUES, name, meanings: ["Play", "Rest"] })
  })

  it("shows no photo after its removal", async () => {
    await savePhoto(deck, null)

    expect((await loadValues(deck)).photoId).toBeNull()
  })

  it("replaces both meanings with the edited text", async () => {
    const edit = { card: buildReference(deck), texts: ["Swim"], baseTexts: ["Rest\n\nPlay"] }

    await saveCardMeaning(database, edit, createScope())

    expect((await loadValues(deck)).meanings).toEqual(["Swim"])
  })

  it.each<[string, () => Promise<unknown>]>([
    ["a new photo in the other", () => savePhoto(deck, buildPhoto().id)],
    ["a card's rename in the other", () => renameOtter("Lutra")],
    ["the other's deletion", () => deleteDeck(database, deck, createScope())],
    [
      "the other's rename and deletion",
      async () =>
        deleteDeck(database, await editDeck(database, deck, { name: "Fern" }), createScope()),
    ],
    ["an edit of its reading", () => editReading(database, reading, { notes: "Later" })],
  ])("restores it with its entries and reading after %s", async (_label, applyChange) => {
    await applyChange()

    await restoreRecords(database, [deck.id, deletedDeck.id], createScope())

    expect(await loadValues(deletedDeck)).toEqual(SECOND_VALUES)
    expect((await loadValues(deck)).meanings).toEqual(["Play"])
    expect(
      (await listReadings(database, { deckKey: deletedDeck.id }, GUEST_SCOPE)).matchCount,
    ).toBe(1)
  })
})
