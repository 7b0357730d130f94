import { screen } from "@testing-library/react-native"

import { insertReading } from "@test/database"
import { buildCard } from "@test/factories"
import { createTestDevice, openTab, pressButton, renderApp } from "@test/renderApp"
import { buildCatalogCard, insertPastReadings } from "@test/statistics"

beforeEach(async () => {
  const device = await createTestDevice({ isPremium: true })
  await insertPastReadings(device.database, [1, 2, 400], { question: "Earlier" })
  await insertReading(device.database, {
    question: "Should I move?",
    cards: [buildCard({ reversed: true }), buildCatalogCard("the_sun", { order: 1 })],
  })
  await renderApp(device)
})

it("opens from Statistics with the card's counts and readings", async () => {
  await openTab("Patterns")

  await pressButton(/The Star/)

  expect(await screen.findByText("Drawn 4 times. Reversed once.")).toBeOnTheScreen()
  expect(await screen.findAllByRole("button", { name: /Earlier/ })).toHaveLength(3)
})

it.each([
  [/3rd time in 30 days/, "The Star"],
  [/First time/, "The Sun"],
])("opens from the row tagged %s on Reading detail", async (tag, name) => {
  await pressButton(/Should I move/)

  await pressButton(tag)

  expect(await screen.findByRole("heading", { name })).toBeOnTheScreen()
})

it("returns to the first card from the history of a card drawn with it", async () => {
  await openTab("Patterns")
  await pressButton(/The Star/)
  await screen.findByText("Most often drawn with")
  await pressButton("The Sun, once")
  await screen.findByText("Drawn once.")

  await pressButton("Back")

  expect(await screen.findByText("Drawn 4 times. Reversed once.")).toBeOnTheScreen()
})
