import { screen, userEvent } from "@testing-library/react-native"

import { listReadings } from "@/lib/journal/storage"
import { readFixture } from "@test/backup"
import { insertDeck, insertReading } from "@test/database"
import { PREMIUM_SCOPE } from "@test/factories"
import {
  createTestDevice,
  openTab,
  pressButton,
  pressRadio,
  renderApp,
  type TestDevice,
} from "@test/renderApp"
import { importText } from "@test/spreadsheet"

const CSV_TEXT = 'Date,Question,Cards\n2024-05-14,Stay or go?,"Stay: 6oS, hermit rx"\n2024-05-15,,'

async function openFile(device: TestDevice, content: string | Uint8Array): Promise<void> {
  await renderApp(device)
  await pressButton("Settings")
  await pressButton("Export and import")
  await pressButton(/^Import a spreadsheet/)
  device.services.documents.setNextPickedFile("log.csv", content)
  await pressButton("Choose a file")
}

it("previews the readings with their cards resolved", async () => {
  await openFile(await createTestDevice(), CSV_TEXT)

  expect(await screen.findByText("Stay: Six of Swords, The Hermit (reversed)")).toBeOnTheScreen()
})

it("shows the dormant count on the free tier", async () => {
  await openFile(await createTestDevice(), `${CSV_TEXT}\n2027-01-07,,sun`)

  expect(await screen.findByText("1 reading will be resting")).toBeOnTheScreen()
})

it("lists a skipped row with its number and reason", async () => {
  await openFile(await createTestDevice(), CSV_TEXT)

  await openTab("Skipped")

  expect(await screen.findByText("Row 3")).toBeOnTheScreen()
  expect(screen.getByText("It has no cards and no interpretation")).toBeOnTheScreen()
})

it("shows the imported readings in the journal", async () => {
  await openFile(await createTestDevice({ isPremium: true }), CSV_TEXT)

  await pressButton("Import 1 reading")
  await pressButton("Open the journal")

  expect(await screen.findByRole("button", { name: /Stay or go\?/ })).toBeOnTheScreen()
})

it("removes the readings and returns to the review on Undo", async () => {
  const device = await createTestDevice()
  await openFile(device, CSV_TEXT)
  await pressButton("Import 1 reading")

  await pressButton("Undo import")

  expect(await screen.findByRole("button", { name: "Import 1 reading" })).toBeOnTheScreen()
  expect((await listReadings(device.database, {}, PREMIUM_SCOPE)).readings).toEqual([])
})

it("reports a failed import and offers it again", async () => {
  const device = await createTestDevice()
  await openFile(device, CSV_TEXT)
  device.services.sqlStorage.setFailingStatementPattern(/into "drawnCards"/)

  await pressButton("Import 1 reading")

  expect(await screen.findByRole("alert")).toHaveTextContent(/nothing was added/)
  expect(screen.getByRole("button", { name: "Import 1 reading" })).toBeEnabled()
})

it("asks whether the day or the month comes first", async () => {
  await openFile(await createTestDevice(), "Date,Card\n1/2/2024,Sun")

  await pressButton(/The month comes first/)

  expect(await screen.findAllByText(/^(2 Jan|Jan 2,) 2024$/)).toHaveLength(2)
})

it("asks for a missing year, and then for the row layout", async () => {
  await openFile(await createTestDevice(), "Date,Card\n14-Jan,Sun\n,Moon")

  await pressButton("2024")
  await pressButton(/^One reading/)

  expect(await screen.findByText("The Sun, The Moon")).toBeOnTheScreen()
})

it("replaces a differing text once it is checked", async () => {
  const device = await createTestDevice()
  await insertReading(device.database, { occurredAt: "2024-05-14T08:00:00.000Z", notes: "Windy" })
  await openFile(device, "Date,Card,Notes\n2024-05-14,The Star,Calm")

  await userEvent.press(await screen.findByRole("checkbox", { name: "Use the file’s version" }))
  await pressButton("Update 1 reading")

  expect(await screen.findByText("1 reading updated")).toBeOnTheScreen()
})

it("counts the single readings that a corrected row layout replaces", async () => {
  const device = await createTestDevice()
  const text = "Date,Question,Card\n2024-05-14,Move?,sun\n2024-05-14,Move?,moon"
  await importText(device.database, text, { rowLayout: "rowPerReading" })
  await openFile(device, text)

  await pressButton(/^One reading/)

  expect(await screen.findByText(/also replaces 1 single-card reading/)).toBeOnTheScreen()
})

it("offers to restore a backup", async () => {
  await openFile(await createTestDevice(), readFixture("backup-version-1.zip"))

  expect(await screen.findByRole("button", { name: /^Restore/ })).toBeOnTheScreen()
})

it("applies a changed column mapping", async () => {
  await openFile(await createTestDevice(), "When,Animal\n2024-05-14,Otter")

  await pressButton(/^Animal/)
  await pressRadio("Cards")

  expect(await screen.findByRole("heading", { name: "1 reading found" })).toBeOnTheScreen()
})

it("resolves cards by the chosen default deck", async () => {
  const device = await createTestDevice()
  await insertDeck(device.database, { name: "Green box", cardSystem: "thoth" })
  await openFile(device, "Date,Card\n2024-05-14,XI")

  await openTab("Columns")
  await pressButton("Usual deck, None")
  await pressRadio("Green box")
  await openTab("Readings")

  expect(await screen.findByText("Lust")).toBeOnTheScreen()
})

it("shows the all-duplicates notice", async () => {
  const device = await createTestDevice()
  await insertReading(device.database, { occurredAt: "2024-05-14T08:00:00.000Z" })

  await openFile(device, "Date,Card\n2024-05-14 08:00,The Star")

  expect(await screen.findByRole("heading", { name: "Nothing new here" })).toBeOnTheScreen()
})

it.each([
  ["Save it as CSV UTF-8", Uint8Array.of(0x4d, 0xfc)],
  ["This file is too large", new Uint8Array(26 * 1024 * 1024)],
  ["No readings in this file", "Date,Cards\n"],
])("rejects a file with the message %j", async (title, content) => {
  await openFile(await createTestDevice(), content)

  expect(await screen.findByRole("heading", { name: title })).toBeOnTheScreen()
})

it("keeps the review when picking another file is cancelled", async () => {
  await openFile(await createTestDevice(), CSV_TEXT)

  await pressButton("Choose another file")

  expect(await screen.findByRole("heading", { name: "1 reading found" })).toBeOnTheScreen()
})

it("exports a spreadsheet from the entry beside the import", async () => {
  const device = await createTestDevice()
  await insertReading(device.database)
  await renderApp(device)
  await pressButton("Settings")
  await pressButton("Export and import")

  await pressButton(/^Export a spreadsheet/)

  expect(await screen.findByText(/It has 1 reading, without photos/)).toBeOnTheScreen()
})
