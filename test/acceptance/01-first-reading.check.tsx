import { screen } from "@testing-library/react-native"

import { enterCards, fillField, openNewReading, submitReading } from "@test/editor"
import { createTestDevice, openTab, pressButton, renderApp } from "@test/renderApp"

it("shows a guest's first reading on Home and in the Journal without a sign-in", async () => {
  const device = await createTestDevice({ isOnboarded: false })
  await renderApp(device)
  await fillField("Pen name", "Wren")
  for (const nextStep of [2, 3, 4]) {
    await pressButton("Continue")
    await screen.findByLabelText(`Step ${nextStep} of 4`)
  }
  await pressButton("Remind me")

  await openNewReading()
  await enterCards("The Hermit")
  await submitReading(device)
  await pressButton("Back")

  expect(await screen.findByRole("button", { name: /The Hermit/ })).toBeOnTheScreen()
  await openTab("Journal")
  await screen.findByRole("heading", { name: "Journal" })
  expect(await screen.findByRole("button", { name: /The Hermit/ })).toBeOnTheScreen()
  expect(screen.queryByText(/sign in/i, { includeHiddenElements: true })).toBeNull()
})
