import { screen } from "@testing-library/react-native"

import { insertDecks } from "@test/database"
import { createTestDevice, openTab, pressButton, renderApp } from "@test/renderApp"

it.each([
  { deckCount: 5, isPremium: false, expectedHeading: "Keep every page awake" },
  { deckCount: 4, isPremium: false, expectedHeading: "New deck" },
  { deckCount: 5, isPremium: true, expectedHeading: "New deck" },
])(
  "opens $expectedHeading on Add with $deckCount decks and isPremium $isPremium",
  async ({ deckCount, isPremium, expectedHeading }) => {
    const device = await createTestDevice({ isPremium })
    await insertDecks(device.database, deckCount)
    await renderApp(device)
    await openTab("Decks")
    await screen.findByText(`Owned · ${deckCount}`)

    await pressButton("Add a deck")

    expect(await screen.findByRole("heading", { name: expectedHeading })).toBeOnTheScreen()
  },
)
