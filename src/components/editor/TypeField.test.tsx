import { screen } from "@testing-library/react-native"

import { insertReading } from "@test/database"
import { enterCards, fillField, renderNewReading, submitReading } from "@test/editor"
import { buildCard } from "@test/factories"
import { createTestDevice, pressButton, pressRadio } from "@test/renderApp"

it.each([
  ["Three cards", 3, "Future"],
  ["Celtic cross", 10, "Where it leads"],
  ["Yes / No", 1, "Card 1"],
])(
  "lays out “%s” as %i slots that end with “%s”",
  async (typeName, expectedCount, expectedLabel) => {
    await renderNewReading()

    await pressRadio(typeName)

    const slots = screen.getAllByRole("button", { name: /, Choose a card$/ })
    expect(slots).toHaveLength(expectedCount)
    expect(slots.at(-1)).toHaveAccessibleName(`${expectedLabel}, Choose a card`)
  },
)

it("changes to “Three cards” when three cards are entered for a single one", async () => {
  const device = await renderNewReading()

  await enterCards("XVII, XVIII, XIX")

  expect(await submitReading(device)).toMatchObject({
    type: "three",
    cards: [{ position: "Past" }, { position: "Present" }, { position: "Future" }],
  })
})

it("stores the label of a custom spread", async () => {
  const device = await renderNewReading()
  await enterCards("The Sun")

  await pressRadio("Custom spread")
  await fillField("Name of the spread", "Crossroads")

  expect(await submitReading(device)).toMatchObject({
    type: "custom",
    customTypeLabel: "Crossroads",
  })
})

it("ignores an overlong label once the type is no longer custom", async () => {
  const device = await renderNewReading()
  await enterCards("The Sun")
  await pressRadio("Custom spread")
  await fillField("Name of the spread", "a".repeat(61))

  await pressRadio("Yes / No")

  expect(await submitReading(device)).toMatchObject({ type: "yes_no", customTypeLabel: null })
})

it("offers an earlier custom spread with its positions", async () => {
  const device = await createTestDevice()
  await insertReading(device.database, {
    type: "custom",
    customTypeLabel: "Crossroads",
    cards: [buildCard({ position: "If I stay" }), buildCard({ order: 1, position: "If I go" })],
  })
  await renderNewReading(device)

  await pressButton("My spreads")
  await pressRadio(/^Crossroads/)
  await enterCards("XVIII, XIX")

  expect(await submitReading(device)).toMatchObject({
    customTypeLabel: "Crossroads",
    cards: [
      { position: "If I stay", name: "The Moon" },
      { position: "If I go", name: "The Sun" },
    ],
  })
})
