import type { Database } from "@/lib/database/createDatabase"
import { listShownCards } from "@test/collection/snapshots"
import { createTestDatabase, editDeck, insertDeck, insertReading } from "@test/database"
import { buildCard, GUEST_SCOPE, NOW } from "@test/factories"

import { saveCardMeaning } from "./cards/editStorage"

const ORACLE = { name: "Tide", kind: "oracle", cardSystem: "custom" } as const

let database: Database

beforeEach(async () => {
  database = await createTestDatabase()
  await saveCardMeaning(
    database,
    { card: buildCard(), texts: ["Hope"], baseTexts: [] },
    GUEST_SCOPE,
  )
})

async function listShownMeanings(): Promise<string[][]> {
  return (await listShownCards({ database, scope: GUEST_SCOPE })).map(card => card.meanings)
}

it.each(["custom", "lenormand"] as const)(
  "keeps a drawn card's meaning when its tarot deck is corrected to %s",
  async cardSystem => {
    const deck = await insertDeck(database)
    await insertReading(database, { deckId: deck.id })

    await editDeck(database, deck, { ...ORACLE, cardSystem })

    expect(await listShownMeanings()).toEqual([["Hope"]])
  },
)

it("keeps a drawn card's meaning when its typed deck is added as an oracle deck", async () => {
  await insertReading(database, { deckNameText: "Tide" })

  await insertDeck(database, ORACLE)

  expect(await listShownMeanings()).toEqual([["Hope"]])
})

it("shows the meaning once after the correction is reverted", async () => {
  const deck = await insertDeck(database)
  await insertReading(database, { deckId: deck.id })

  await editDeck(database, await editDeck(database, deck, ORACLE), deck.content)

  expect(await listShownMeanings()).toEqual([["Hope"]])
})

it("does not copy the meaning of a catalog card that was also drawn from another deck", async () => {
  const deck = await insertDeck(database)
  await insertReading(database, { deckId: deck.id })
  await insertReading(database, { deckNameText: "Other" }, { now: new Date(NOW.getTime() + 1) })

  await editDeck(database, deck, ORACLE)

  expect(await listShownMeanings()).toEqual([[], ["Hope"]])
})
