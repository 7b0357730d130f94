import type { Database } from "@/lib/database/createDatabase"
import { deleteDeck } from "@/lib/decks/deletion"
import {
  createTestDatabase,
  editDeck,
  insertDeck,
  insertDeckCard,
  insertReading,
} from "@test/database"
import { buildCard, buildPhoto, GUEST_SCOPE, NOW } from "@test/factories"
import { loadStatistics } from "@test/statistics"

import { createCollection, getDisplayName, resolveCard } from "./collection"
import { loadCollectionRecords } from "./collectionStorage"

const ORACLE = { name: "Tide", kind: "oracle", cardSystem: "custom" } as const
const LATER = { now: new Date(NOW.getTime() + 1_000) }
const LATEST = { now: new Date(NOW.getTime() + 2_000) }

let database: Database

beforeEach(async () => {
  database = await createTestDatabase()
})

function insertDraw(deck, name, card = {}) {
  return insertReading(database, { ...deck, cards: [buildCard({ name, cardKey: null, ...card })] })
}

async function listDrawCounts() {
  const filters = { range: "allTime", deckKey: null } as const
  const { mostDrawnCards } = await loadStatistics(database, filters, GUEST_SCOPE)
  return mostDrawnCards.map(card => [getDisplayName(card, "en"), card.cardKey, card.drawCount])
}

async function countStoredIdentities() {
  return (await database.selectFrom("drawnCards").select("identity").distinct().execute()).length
}

it("resolves the cards of a typed deck again when that deck is added", async () => {
  await insertDraw({ deckNameText: "Blue Owl" }, "Fox")
  await insertDraw({ deckNameText: "Blue Owl" }, "The Sun", { cardKey: "the_sun" })
  const deck = await insertDeck(database, { ...ORACLE, name: "Blue Owl", cardSystem: "lenormand" })

  await insertDraw({ deckId: deck.id }, "Fox", { cardKey: "lenormand_fox" })

  expect(await listDrawCounts()).toEqual([
    ["Fox", "lenormand_fox", 2],
    ["Sun", "lenormand_sun", 1],
  ])
  expect(await countStoredIdentities()).toBe(2)
})

it("keeps one identity for a card when its deck is corrected from tarot to oracle", async () => {
  const deck = await insertDeck(database)
  await insertDraw({ deckId: deck.id }, "The Moon", { cardKey: "the_moon" })
  await editDeck(database, deck, ORACLE)

  await insertDraw({ deckId: deck.id }, "The Moon")

  expect(await listDrawCounts()).toEqual([["The Moon", null, 2]])
  expect(await countStoredIdentities()).toBe(1)
})

it("resolves shorthand when its deck is corrected from oracle to tarot", async () => {
  const deck = await insertDeck(database, ORACLE)
  await insertDraw({ deckId: deck.id }, "3oC")

  await editDeck(database, deck, { kind: "tarot", cardSystem: "rider_waite" })

  expect(await listDrawCounts()).toEqual([["Three of Cups", "three_of_cups", 1]])
})

it.each([
  ["The Sun", { isFreeText: true }],
  ["Love", { isFreeText: false }],
])("leaves %s with %j as free text in a tarot deck", async (name, card) => {
  const deck = await insertDeck(database)

  await insertDraw({ deckId: deck.id }, name, card)

  expect(await listDrawCounts()).toEqual([[name, null, 1]])
})

it("keeps the card names of a deleted Thoth deck", async () => {
  const deck = await insertDeck(database, { cardSystem: "thoth" })
  await insertDraw({ deckId: deck.id }, "Art", { cardKey: "temperance" })

  await deleteDeck(database, deck, GUEST_SCOPE)

  expect(await listDrawCounts()).toEqual([["Art", "temperance", 1]])
})

describe("a renamed card", () => {
  const TYPED_DECK = { deckNameText: "Tide" }

  it("merges with the card that has its new name", async () => {
    await insertDraw(TYPED_DECK, "Ottre")
    await insertDraw(TYPED_DECK, "Otter")

    await insertDeckCard(database, { ...TYPED_DECK, name: "Otter", formerNames: ["Ottre"] })

    expect(await listDrawCounts()).toEqual([["Otter", null, 2]])
    expect(await countStoredIdentities()).toBe(1)
  })

  it("keeps its cardKey", async () => {
    await insertDraw(TYPED_DECK, "The Tower", { cardKey: "the_tower" })

    await insertDeckCard(database, {
      ...TYPED_DECK,
      name: "Bolt",
      cardKey: "the_tower",
      formerNames: ["The Tower"],
    })

    expect(await listDrawCounts()).toEqual([["Bolt", "the_tower", 1]])
  })

  it("can merge free text into a catalog card", async () => {
    const deck = { deckId: (await insertDeck(database)).id }
    await insertDraw(deck, "Towwer x", { isFreeText: true })

    await insertDeckCard(database, {
      ...deck,
      name: "The Tower",
      cardKey: "the_tower",
      formerNames: ["Towwer x"],
    })

    expect(await listDrawCounts()).toEqual([["The Tower", "the_tower", 1]])
  })

  it("leaves a card of the same name in another deck unchanged", async () => {
    await insertDraw({ deckNameText: "Moss" }, "Ottre")

    await insertDeckCard(database, { ...TYPED_DECK, name: "Otter", formerNames: ["Ottre"] })

    expect(await listDrawCounts()).toEqual([["Ottre", null, 1]])
  })

  it("joins two renamed cards that a third entry has merged", async () => {
    await insertDraw(TYPED_DECK, "Ottre")
    await insertDraw(TYPED_DECK, "Otter")
    await insertDeckCard(database, { ...TYPED_DECK, name: "Otter", formerNames: ["Ottre"] })
    await insertDeckCard(database, { ...TYPED_DECK, name: "Pup", formerNames: ["Ottre"] }, LATER)

    await insertDeckCard(
      database,
      { ...TYPED_DECK, name: "Sea Otter", formerNames: ["Otter"] },
      LATEST,
    )

    expect(await listDrawCounts()).toEqual([["Sea Otter", null, 2]])
  })

  it("takes the later name when two devices have renamed it", async () => {
    await insertDeckCard(database, { ...TYPED_DECK, name: "River Otter", formerNames: ["Otter"] })
    await insertDraw(TYPED_DECK, "River Otter")
    await insertDraw(TYPED_DECK, "Sea Otter")

    await insertDeckCard(
      database,
      { ...TYPED_DECK, name: "Sea Otter", formerNames: ["Otter"] },
      LATER,
    )

    expect(await listDrawCounts()).toEqual([["Sea Otter", null, 2]])
    expect(await countStoredIdentities()).toBe(1)
  })
})

it("resolves a card to the latest photo among its entries", async () => {
  const latestPhoto = buildPhoto()
  await insertDeckCard(database, { photo: latestPhoto }, LATER)
  await insertDeckCard(database, { photo: buildPhoto() })

  const collection = createCollection(await loadCollectionRecords(database, GUEST_SCOPE))

  expect(resolveCard(collection, buildCard({ name: "otter", cardKey: null })).photoId).toBe(
    latestPhoto.id,
  )
})
