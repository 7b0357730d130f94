import { screen } from "@testing-library/react-native"

import { insertReading } from "@test/database"
import { enterCards, fillField, listStoredContents, renderNewReading } from "@test/editor"
import { createTestDevice, pressButton } from "@test/renderApp"

it("opens the Paywall for a sixth reading and keeps the draft when it is dismissed", async () => {
  const device = await createTestDevice()
  for (let index = 0; index < 5; index++) await insertReading(device.database)
  await renderNewReading(device)
  await fillField("Question", "One more?")
  await enterCards("The Hermit")

  await pressButton("Save")
  await screen.findByRole("heading", { name: "Keep every page awake" })
  await pressButton("Close")

  expect(await screen.findByLabelText("Question")).toHaveDisplayValue("One more?")
  expect(screen.getByRole("button", { name: "Card 1, The Hermit" })).toBeOnTheScreen()
  expect(await listStoredContents(device)).toHaveLength(5)
})
