import { screen } from "@testing-library/react-native"

import { insertDeck } from "@test/database"
import { enterCards, fillField, renderNewReading, submitReading } from "@test/editor"
import { createTestDevice, pressButton, pressRadio } from "@test/renderApp"

it("offers owned decks and no wished deck", async () => {
  const device = await createTestDevice()
  await insertDeck(device.database, { name: "Owned Tarot" })
  await insertDeck(device.database, { name: "Wished Tarot", status: "wished" })
  await renderNewReading(device)

  await pressButton("Deck, Owned Tarot")

  expect(await screen.findByRole("radio", { name: /Tarot/ })).toHaveAccessibleName("Owned Tarot")
})

it("stores a typed deck as free text", async () => {
  const device = await renderNewReading()
  await enterCards("The Sun")

  await pressButton("Choose a deck")
  await fillField("Deck name", "My sister’s deck")
  await pressButton("Done")

  expect(await submitReading(device)).toMatchObject({
    deckId: null,
    deckNameText: "My sister’s deck",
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
