import { createTestDatabase, insertReading } from "@test/database"

import { convertFromSyncRecord } from "./recordConversion"

it("sets deckNameText to null on a received card that lacks the field", async () => {
  const reading = await insertReading(await createTestDatabase())
  const cards = reading.content.cards.map(({ deckNameText, ...card }) => card)

  const record = convertFromSyncRecord(
    { ...reading, content: { ...reading.content, cards } },
    "user",
  )

  expect(record.content).toMatchObject({ cards: [{ name: "The Star", deckNameText: null }] })
})
