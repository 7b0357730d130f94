import { screen } from "@testing-library/react-native"

import type { DeckContent } from "@/lib/records/schemas/deck"
import { insertDeck } from "@test/database"
import { createTestDevice, openTab, pressButton, renderApp } from "@test/renderApp"

async function openDecks(decks: Partial<DeckContent>[]): Promise<void> {
  const device = await createTestDevice()
  for (const content of decks) await insertDeck(device.database, content)
  await renderApp(device)
  await openTab("Decks")
}

it.each([
  ["Owned · 1", "Moss"],
  ["Wish list · 1", "Fern"],
])("lists under %j only the deck %j", async (tabName, expectedName) => {
  await openDecks([{ name: "Moss" }, { name: "Fern", status: "wished" }])

  await openTab(tabName)

  expect(await screen.findByText(/^(Moss|Fern)$/)).toHaveTextContent(expectedName)
})

it("shows the first 3 themes and the count of the others", async () => {
  await openDecks([{ name: "Moss", themes: ["a", "b", "c", "d", "e"] }])

  expect(await screen.findByRole("button", { name: /Moss/ })).toHaveTextContent(/abc\+2$/)
})

it("keeps more than 5 decks visible on the free tier", async () => {
  await openDecks(Array(6).fill({ name: "Moss" }))

  expect(await screen.findAllByRole("button", { name: /Moss/ })).toHaveLength(6)
})

it("starts a wished deck from the empty wish list", async () => {
  await openDecks([])
  await openTab("Wish list")

  await pressButton("Add to the wish list")

  await screen.findByRole("heading", { name: "New deck" })
  expect(screen.getByRole("tab", { name: "Wish list" })).toBeSelected()
})

it("distinguishes two decks with one name", async () => {
  await openDecks([{ name: "Moss" }, { name: "Moss", cardSystem: "thoth" }])

  expect(await screen.findByRole("button", { name: /Moss.*Thoth/ })).toBeOnTheScreen()
})
