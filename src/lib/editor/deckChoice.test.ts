import type { Database } from "@/lib/database/createDatabase"
import { deleteDeck } from "@/lib/decks/deletion"
import { createCollection } from "@/lib/records/collection"
import { NO_DECK, resolveDeck } from "@/lib/records/deckIdentity"
import { createTestDatabase, editDeck, insertDeck, insertReading } from "@test/database"
import { buildCard, GUEST_SCOPE, subtractDaysFromNow } from "@test/factories"

import { findDefaultDeck, listDeckChoices, reparseShorthand } from "./deckChoice"

let database: Database

beforeEach(async () => {
  database = await createTestDatabase()
})

async function listChoiceNames(): Promise<(string | null)[]> {
  return (await listDeckChoices(database, GUEST_SCOPE)).map(deck => deck.deckNameText)
}

describe("listDeckChoices", () => {
  it("lists owned and typed decks by their last use, dormant readings included", async () => {
    await insertDeck(database, { name: "Unused" })
    const { id: deckId } = await insertDeck(database, { name: "Lantern" })
    await insertReading(database, { deckNameText: "Borrowed", occurredAt: subtractDaysFromNow(40) })
    await insertReading(database, { deckId, occurredAt: subtractDaysFromNow(2) })
    await insertReading(database, { cards: [buildCard({ deckNameText: "Second" })] })

    expect(await listChoiceNames()).toEqual(["Second", "Lantern", "Borrowed", "Unused"])
  })

  it("omits wished and deleted decks", async () => {
    await insertDeck(database, { status: "wished" })
    const deck = await insertDeck(database, { name: "Sold" })
    await insertReading(database, { deckId: deck.id })
    await deleteDeck(database, deck, GUEST_SCOPE)

    expect(await listChoiceNames()).toEqual([])
  })
})

describe("findDefaultDeck", () => {
  it("returns the deck of the latest reading that has one", async () => {
    const earlierDeck = await insertDeck(database, { name: "Earlier" })
    const laterDeck = await insertDeck(database, { name: "Later" })
    await insertReading(database, { deckId: laterDeck.id, occurredAt: subtractDaysFromNow(1) })
    await insertReading(database, { deckId: earlierDeck.id, occurredAt: subtractDaysFromNow(2) })
    await insertReading(database)

    expect(await findDefaultDeck(database, GUEST_SCOPE)).toMatchObject({
      deckId: laterDeck.id,
      deckNameText: "Later",
    })
  })

  it("does not return a deleted deck", async () => {
    const deck = await insertDeck(database)
    await insertReading(database, { deckId: deck.id })
    await deleteDeck(database, deck, GUEST_SCOPE)

    expect(await findDefaultDeck(database, GUEST_SCOPE)).toMatchObject({
      deckId: null,
      deckNameText: null,
    })
  })

  it.each([
    ["Tide", "custom"],
    ["Tide Oracle", null],
  ] as const)(
    "keeps the typed deck %j with the stored system %s an oracle deck",
    async (deckNameText, cardSystem) => {
      await insertReading(database, { deckNameText, cardSystem })

      expect(await findDefaultDeck(database, GUEST_SCOPE)).toEqual({
        deckId: null,
        deckNameText,
        cardSystem: "custom",
      })
    },
  )

  it("links a typed name to the deck that had it", async () => {
    await insertReading(database, { deckNameText: "Tide" })
    const deck = await editDeck(database, await insertDeck(database, { name: "Tide" }), {
      name: "Ebb",
    })

    expect(await findDefaultDeck(database, GUEST_SCOPE)).toMatchObject({ deckId: deck.id })
  })
})

describe("reparseShorthand", () => {
  const CARD = { ...buildCard({ name: "Justice", cardKey: "justice" }), shorthand: "XI" }

  it.each([
    ["custom", { name: "XI", cardKey: null }],
    ["thoth", { name: "Lust", cardKey: "strength" }],
    [null, { name: "Justice", cardKey: "justice" }],
  ] as const)("parses XI again for the card system %s", (cardSystem, expected) => {
    const deck = resolveDeck(createCollection(), { ...NO_DECK, cardSystem })

    expect(reparseShorthand([CARD], deck, "en")).toMatchObject([expected])
  })

  it("does not change a card from a second deck", () => {
    const deck = resolveDeck(createCollection(), { ...NO_DECK, cardSystem: "custom" })

    expect(reparseShorthand([{ ...CARD, deckNameText: "Lantern" }], deck, "en")).toMatchObject([
      { name: "Justice" },
    ])
  })
})
