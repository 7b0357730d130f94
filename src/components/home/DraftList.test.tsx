import { screen, waitFor } from "@testing-library/react-native"

import {
  enterCards,
  fillField,
  openNewReading,
  renderNewReading,
  submitReading,
} from "@test/editor"
import { createTestDevice, openTab, pressButton, renderApp, restartApp } from "@test/renderApp"

async function keepForLater(): Promise<void> {
  await pressButton("Close")
  await pressButton("Keep for later")
}

it("lists a kept reading after a restart without opening its editor, and saves it", async () => {
  const device = await renderNewReading()
  await enterCards("XVI")
  await keepForLater()

  await restartApp(device)
  await pressButton(/Unfinished reading.*The Tower/)

  expect((await submitReading(device)).cards).toMatchObject([{ name: "The Tower" }])
})

it("keeps a draft when another reading is started and discarded", async () => {
  await renderNewReading()
  await fillField("Question", "First")
  await keepForLater()

  await openNewReading()
  await fillField("Question", "Second")
  await pressButton("Close")
  await pressButton("Discard")
  await pressButton(/Unfinished reading/)

  expect(await screen.findByLabelText("Question")).toHaveDisplayValue("First")
})

it("resumes a kept deck, and removes its row after Discard", async () => {
  await renderApp(await createTestDevice())
  await openTab("Decks")
  await pressButton("Add a deck")
  await fillField("Deck name", "Moth Oracle")
  await keepForLater()
  await openTab("Home")

  await pressButton(/Unfinished deck.*Moth Oracle/)
  await screen.findByDisplayValue("Moth Oracle")
  await pressButton("Close")
  await pressButton("Discard")

  await screen.findByRole("button", { name: "New reading" })
  await waitFor(() => expect(screen.queryByText("Moth Oracle")).toBeNull())
})

it("stays in the editor if the draft cannot be stored", async () => {
  const device = await renderNewReading()
  await fillField("Question", "Disk full")
  device.services.sqlStorage.setFailingStatementPattern(/into "drafts"/)

  await keepForLater()

  expect(await screen.findByText(/^Your changes aren’t being kept/)).toBeOnTheScreen()
})
