import { act, screen } from "@testing-library/react-native"

import { buildReadingUrl, NEW_READING_URL } from "@/lib/reminders/links"
import { createLockedDevice, simulateBackgroundPeriod, unlockApp } from "@test/appLock"
import { insertReading } from "@test/database"
import { fillField, openCardPicker, renderNewReading, submitCardLine } from "@test/editor"
import { createTestDevice, pressButton, renderApp, type TestDevice } from "@test/renderApp"

async function openUrl({ services }: TestDevice, url: string): Promise<void> {
  await act(async () => services.links.setPendingUrl(url))
}

it("opens a new reading after the first unlock", async () => {
  const device = await createLockedDevice()
  await openUrl(device, NEW_READING_URL)
  await renderApp(device)

  await unlockApp(device)

  expect(await screen.findByLabelText("Question")).toBeOnTheScreen()
})

it("holds a link while the running app is locked", async () => {
  const device = await createLockedDevice()
  await renderApp(device)
  await unlockApp(device)
  await simulateBackgroundPeriod(device, 120)

  await openUrl(device, NEW_READING_URL)

  expect(device.services.links.takePendingUrl()).toBe("duskleaf://reading/new")
})

it("shows a restored draft in place of a new reading", async () => {
  const device = await renderNewReading()
  await fillField("Question", "Unfinished")
  await screen.unmount()
  await openUrl(device, NEW_READING_URL)

  await renderApp(device)

  expect(await screen.findByLabelText("Question")).toHaveDisplayValue("Unfinished")
  expect(device.services.links.takePendingUrl()).toBeNull()
})

it("opens a reading above an editor, which keeps its text", async () => {
  const device = await renderNewReading()
  const { id } = await insertReading(device.database, { question: "Stay?" })
  await fillField("Question", "Unfinished")

  await openUrl(device, buildReadingUrl(id))
  await screen.findByRole("heading", { name: "Stay?" })
  await pressButton("Back")

  expect(await screen.findByLabelText("Question")).toHaveDisplayValue("Unfinished")
})

it("opens a reading only after the card picker has closed", async () => {
  const device = await renderNewReading()
  const { id } = await insertReading(device.database, { question: "Stay?" })
  await openCardPicker()

  await openUrl(device, buildReadingUrl(id))
  await submitCardLine("The Sun")

  expect(await screen.findByRole("heading", { name: "Stay?" })).toBeOnTheScreen()
})

it("shows nothing of another owner's reading", async () => {
  const device = await createTestDevice()
  const { id } = await insertReading(device.database, {}, { userId: "other" })
  await renderApp(device)

  await openUrl(device, buildReadingUrl(id))

  expect(await screen.findByText("This reading is no longer here")).toBeOnTheScreen()
})
