import { screen, userEvent, waitFor } from "@testing-library/react-native"

import { insertDeck, insertReading } from "@test/database"
import { createTestDevice, openTab, pressButton, pressRadio, renderApp } from "@test/renderApp"

beforeEach(async () => {
  const device = await createTestDevice()
  const deck = await insertDeck(device.database, { name: "Moss Tarot" })
  await insertReading(device.database, { question: "Why now?", deckId: deck.id })
  await insertReading(device.database, { question: "Stay or go?", notes: "At the harbour" })
  await renderApp(device)
  await openTab("Journal")
  await screen.findByText("Why now?")
})

it("opens the Paywall from the locked reading-type filter", async () => {
  await pressButton("Reading type, locked")

  expect(await screen.findByRole("heading", { name: "Keep every page awake" })).toBeOnTheScreen()
})

it("filters by keyword on the free tier", async () => {
  await userEvent.type(screen.getByRole("searchbox"), "harbour")

  await waitFor(() => expect(screen.queryByText("Why now?")).not.toBeOnTheScreen())
  expect(screen.getByText("Stay or go?")).toBeOnTheScreen()
})

it("filters by deck on the free tier", async () => {
  await pressButton("All decks")
  await pressRadio("Moss Tarot")

  await waitFor(() => expect(screen.queryByText("Stay or go?")).not.toBeOnTheScreen())
  expect(screen.getByText("Why now?")).toBeOnTheScreen()
})
