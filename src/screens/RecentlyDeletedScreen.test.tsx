import { screen } from "@testing-library/react-native"

import { deleteRecords } from "@/lib/journal/recentlyDeleted/storage"
import { insertDeck, insertDecks, insertReading } from "@test/database"
import { GUEST_SCOPE, subtractDaysFromNow } from "@test/factories"
import { createTestDevice, pressButton, renderApp, type TestDevice } from "@test/renderApp"

let device: TestDevice

beforeEach(async () => {
  device = await createTestDevice()
})

async function renderRecentlyDeleted(): Promise<void> {
  await renderApp(device)
  await pressButton("Settings")
  await pressButton("Recently deleted")
}

it("restores a reading", async () => {
  const reading = await insertReading(device.database, { question: "Stay?" })
  await deleteRecords(device.database, [reading], GUEST_SCOPE)
  await renderRecentlyDeleted()

  await pressButton("Restore, Stay?")
  await screen.findByText("Nothing deleted lately")
  await pressButton("Back")
  await pressButton("Back")

  expect(await screen.findByRole("button", { name: /Stay\?/ })).toBeOnTheScreen()
})

it("lists a dormant reading by its date only, and erases it", async () => {
  const reading = await insertReading(device.database, {
    question: "Stay?",
    occurredAt: subtractDaysFromNow(31),
  })
  await deleteRecords(device.database, [reading], GUEST_SCOPE)
  await renderRecentlyDeleted()

  await pressButton("Delete now, December 8, 2026")
  expect(screen.queryByText("Stay?")).toBeNull()
  await pressButton("Delete for good")

  expect(await screen.findByText("Nothing deleted lately")).toBeOnTheScreen()
})

it("opens the Paywall for a deck whose slot a later deck has taken", async () => {
  const earlierScope = { ...GUEST_SCOPE, now: new Date(subtractDaysFromNow(1)) }
  const deck = await insertDeck(device.database, { name: "Tide" }, earlierScope)
  await deleteRecords(device.database, [deck], earlierScope)
  await insertDecks(device.database, 5)
  await renderRecentlyDeleted()

  await pressButton("Restore, Tide")

  expect(await screen.findByRole("button", { name: "Restore purchases" })).toBeOnTheScreen()
})
