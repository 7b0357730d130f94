import { screen } from "@testing-library/react-native"
import { Linking } from "react-native"

import { insertDeck, insertDecks, insertReading } from "@test/database"
import { fillField } from "@test/editor"
import { buildCard } from "@test/factories"
import { createTestDevice, openTab, pressButton, renderApp, type TestDevice } from "@test/renderApp"

const ORACLE = { name: "Moss", kind: "oracle", cardSystem: "custom" } as const
const WISH = { name: "Moss", status: "wished", url: "https://example.com/moss" } as const

let device: TestDevice

beforeEach(async () => {
  device = await createTestDevice()
})

async function openDeck(tabName?: string): Promise<void> {
  await renderApp(device)
  await openTab("Decks")
  if (tabName) await openTab(tabName)
  await pressButton(/Moss/)
}

it("adds the new names of a pasted list to the grid", async () => {
  const { id: deckId } = await insertDeck(device.database, ORACLE)
  await insertReading(device.database, {
    deckId,
    cards: [buildCard({ name: "Heron", cardKey: null })],
  })
  await openDeck()
  await pressButton("Add cards")
  await fillField("Card names, one on each line", "1. heron\n2. Otter\n3. Hare")

  await pressButton("Add 2 cards")

  expect(await screen.findByText("You have drawn 1 of 3")).toBeOnTheScreen()
})

it("states no total for a deck of unknown size", async () => {
  const { id: deckId } = await insertDeck(device.database, ORACLE)
  const cards = ["Heron", "Otter"].map(name => buildCard({ name, cardKey: null }))
  await insertReading(device.database, { deckId, cards })

  await openDeck()

  expect(await screen.findByText("2 different cards drawn")).toBeOnTheScreen()
})

it("resumes a kept card list from Home", async () => {
  await insertDeck(device.database, ORACLE)
  await openDeck()
  await pressButton("Add cards")
  await fillField("Card names, one on each line", "Otter\nHare")
  await pressButton("Close")
  await pressButton("Keep for later")
  await pressButton("Back")
  await openTab("Home")

  await pressButton(/Unfinished card list/)

  expect(await screen.findByRole("button", { name: "Add 2 cards" })).toBeEnabled()
})

it("starts a reading with the deck", async () => {
  await insertDeck(device.database, ORACLE)
  await insertReading(device.database, { deckId: (await insertDeck(device.database)).id })
  await openDeck()

  await pressButton("Read with this deck")

  expect(await screen.findByRole("button", { name: /Moss/ })).toBeOnTheScreen()
})

it.each([
  [5, "Read with this deck"],
  [6, "The free journal holds 5 decks, your wish list included."],
])("with %i decks on the free tier, Mark as acquired shows %j", async (deckCount, expectedText) => {
  await insertDecks(device.database, deckCount - 1)
  await insertDeck(device.database, WISH)
  await openDeck("Wish list · 1")

  await pressButton("Mark as acquired")

  expect(await screen.findByText(expectedText)).toBeOnTheScreen()
})

it("reports a link that the system rejects", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockRejectedValueOnce(new Error("No handler"))
  await insertDeck(device.database, WISH)
  await openDeck("Wish list · 1")

  await pressButton("Open link, example.com")

  expect(await screen.findByText(/That link didn’t open/)).toBeOnTheScreen()
  expect(openUrl).toHaveBeenCalledWith("https://example.com/moss")
})
