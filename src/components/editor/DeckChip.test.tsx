import { screen } from "@testing-library/react-native"

import { listDecks } from "@/lib/records/collectionStorage"
import { insertDeck, insertDecks } from "@test/database"
import { enterCards, fillField, renderNewReading, submitReading } from "@test/editor"
import { GUEST_SCOPE } from "@test/factories"
import { createTestDevice, pressButton, pressRadio } from "@test/renderApp"

it("adds a typed deck to the collection, with the kind that its name suggests", async () => {
  const device = await renderNewReading()
  await pressButton("Choose a deck")
  await fillField("Deck name", "Tide Oracle")

  await pressButton("Done")
  await screen.findByRole("button", { name: "Deck, Tide Oracle" })

  expect(await listDecks(device.database, GUEST_SCOPE)).toMatchObject([
    { content: { name: "Tide Oracle", kind: "oracle", cardSystem: "custom" } },
  ])
})

it("keeps a typed deck as text with its chosen kind at the deck limit", async () => {
  const device = await createTestDevice()
  await insertDecks(device.database, 5)
  await renderNewReading(device)
  await pressButton("Choose a deck")
  await pressButton("Type a deck’s name")
  await fillField("Deck name", "My sister’s deck")

  await pressRadio("Oracle")
  await pressButton("Done")
  await enterCards("Universe")

  expect(await submitReading(device)).toMatchObject({
    deckId: null,
    deckNameText: "My sister’s deck",
    cardSystem: "custom",
    cards: [{ name: "Universe", cardKey: null, isFreeText: false }],
  })
})

it("asks before it drops a typed deck name", async () => {
  await renderNewReading()
  await pressButton("Choose a deck")
  await fillField("Deck name", "My sister’s deck")

  await pressButton("Cancel")
  await pressButton("Keep editing")

  expect(screen.getByLabelText("Deck name")).toHaveDisplayValue("My sister’s deck")
})

it("identifies the cards again when the deck changes", async () => {
  const device = await createTestDevice()
  await insertDeck(device.database)
  const deck = await insertDeck(device.database, {
    name: "Blue Owl",
    kind: "oracle",
    cardSystem: "lenormand",
  })
  await renderNewReading(device)
  await enterCards("The Tower")

  await pressButton("Choose a deck")
  await pressRadio("Blue Owl")

  expect(await submitReading(device)).toMatchObject({
    deckId: deck.id,
    deckNameText: "Blue Owl",
    cards: [{ name: "The Tower", cardKey: "lenormand_tower" }],
  })
})

it("restores a name that was expanded before an oracle deck was chosen", async () => {
  const device = await createTestDevice()
  await insertDeck(device.database, { name: "Lantern" })
  await renderNewReading(device)
  await enterCards("love rx")

  await pressButton("Deck, Lantern")
  await pressButton("Add another deck")
  await fillField("Deck name", "Tide Oracle")
  await pressButton("Done")
  await screen.findByRole("button", { name: "Deck, Tide Oracle" })

  expect(await submitReading(device)).toMatchObject({
    cards: [{ name: "Love", cardKey: null, reversed: true }],
  })
})
