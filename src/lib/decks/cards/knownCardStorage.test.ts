import type { Database } from "@/lib/database/createDatabase"
import { NO_DECK } from "@/lib/records/deckIdentity"
import { createTestDatabase, insertDeck, insertDeckCard, insertReading } from "@test/database"
import { buildCard, GUEST_SCOPE, subtractDaysFromNow } from "@test/factories"

import { listKnownCards } from "./knownCardStorage"

const TYPED_DECK = { deckNameText: "Tide" }

let database: Database

beforeEach(async () => {
  database = await createTestDatabase()
})

function buildDraw(name: string) {
  return { ...TYPED_DECK, cards: [buildCard({ name, cardKey: null })] }
}

async function listNamesAndCounts(deck: object, scope = GUEST_SCOPE) {
  const request = { deck: { ...NO_DECK, ...deck }, language: "en" } as const
  return (await listKnownCards(database, request, scope)).map(card => [card.name, card.drawCount])
}

it("lists a tarot deck's 78 cards with its own suit names", async () => {
  const suitNames = { wands: "Branches", cups: null, swords: null, pentacles: null }
  const { id: deckId } = await insertDeck(database, { suitNames })

  const cards = await listNamesAndCounts({ deckId })

  expect([cards.length, cards[22], cards[36]]).toEqual([
    78,
    ["Ace of Branches", 0],
    ["Ace of Cups", 0],
  ])
})

it("counts a catalog card's draws in the requested deck only", async () => {
  const { id: deckId } = await insertDeck(database)
  await insertReading(database, { deckId })
  await insertReading(database, TYPED_DECK)

  expect(await listNamesAndCounts({ deckId })).toContainEqual(["The Star", 1])
})

it("merges entries and drawn names, sorted by name", async () => {
  await insertDeckCard(database, { ...TYPED_DECK, name: "Otter" })
  await insertDeckCard(database, { ...TYPED_DECK, name: "Bramble" })
  await insertReading(database, buildDraw("otter"))
  await insertReading(database, buildDraw("Heron"))

  expect(await listNamesAndCounts(TYPED_DECK)).toEqual([
    ["Bramble", 0],
    ["Heron", 1],
    ["Otter", 1],
  ])
})

it("lists a dormant reading's card without counting it", async () => {
  await insertReading(database, { ...buildDraw("Heron"), occurredAt: subtractDaysFromNow(31) })

  expect(await listNamesAndCounts(TYPED_DECK)).toEqual([["Heron", 0]])
})

it("does not count a reading for a querent", async () => {
  await insertReading(database, { ...buildDraw("Heron"), querent: "Mum" })

  expect(await listNamesAndCounts(TYPED_DECK)).toEqual([["Heron", 0]])
})

it("omits the cards of another owner", async () => {
  await insertReading(database, buildDraw("Heron"), { userId: "other" })
  await insertDeckCard(database, TYPED_DECK, { userId: "other" })

  expect(await listNamesAndCounts(TYPED_DECK, { ...GUEST_SCOPE, userId: "user" })).toEqual([])
})
