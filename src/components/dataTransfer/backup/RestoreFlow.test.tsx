import { screen } from "@testing-library/react-native"

import { findProfile } from "@/lib/profile/storage"
import { updateProfile } from "@/lib/profile/store"
import { createArchive, createStorageDevice, editJournalText } from "@test/backup"
import { insertReading } from "@test/database"
import { openDataTransfer } from "@test/dataTransfer"
import { subtractDaysFromNow } from "@test/factories"
import { storePhoto } from "@test/photos"
import { createTestDevice, pressButton, renderApp, type TestDevice } from "@test/renderApp"

let archive: Uint8Array
let device: TestDevice

beforeEach(async () => {
  device = await createTestDevice()
})

beforeAll(async () => {
  const source = await createStorageDevice()
  await insertReading(source.database, {
    question: "Stay?",
    photos: [await storePhoto(source.services)],
  })
  await insertReading(source.database, { occurredAt: subtractDaysFromNow(100) })
  archive = (await createArchive(source)).bytes
})

async function pickArchive(bytes = archive): Promise<void> {
  device.services.documents.setNextPickedFile("backup.zip", bytes)
  await pressButton(/^(Restore a backup|Choose another file)/)
}

async function restoreFromScreen(): Promise<void> {
  await openDataTransfer(device)
  await pickArchive()
  await pressButton("Restore")
  await screen.findByText("Back in your journal")
}

it("shows the backup's date and content first", async () => {
  await openDataTransfer(device)

  await pickArchive()

  expect(await screen.findByText(/^Backup from .*2027$/)).toBeVisible()
  expect(screen.getByLabelText("2 readings")).toBeVisible()
  expect(await screen.findByText("Missing from your journal")).toBeVisible()
})

it("shows a restored reading on Home", async () => {
  await restoreFromScreen()

  await pressButton("Done")
  await pressButton("Back")
  await pressButton("Back")

  expect(await screen.findByText("Stay?")).toBeVisible()
})

it("shows the count of restored dormant readings", async () => {
  await restoreFromScreen()

  expect(screen.getByText("1 reading is resting")).toBeVisible()
})

it("shows the unchanged state after a second restore", async () => {
  await restoreFromScreen()
  await pressButton("Done")

  await pickArchive()
  await pressButton("Restore")

  expect(await screen.findByText("It’s all here already")).toBeVisible()
})

it("replaces a profile that was never edited", async () => {
  await restoreFromScreen()

  const profile = await findProfile(device.services.keyValueStorage, "guest")
  expect(profile?.content).toMatchObject({ penName: "Wren", archetype: "healer", pace: "daily" })
})

it("keeps a default value that the user chose, and restores the other fields", async () => {
  await updateProfile(device.services, { archetype: "wanderer" })

  await restoreFromScreen()

  const profile = await findProfile(device.services.keyValueStorage, "guest")
  expect(profile?.content).toMatchObject({ penName: "Wren", archetype: "wanderer" })
})

it("completes the onboarding with the backup's profile and readings", async () => {
  device = await createTestDevice({ isOnboarded: false })
  await renderApp(device)

  await pressButton(/^I have a backup/)
  await pickArchive()
  await pressButton("Restore")
  await pressButton("Done")

  expect(await screen.findByText("Stay?")).toBeVisible()
  expect(screen.getByRole("heading", { name: /, Wren$/ })).toBeVisible()
})

it("names the cause of a rejection and accepts another file", async () => {
  await openDataTransfer(device)
  await pickArchive(archive.slice(0, 200))
  await screen.findByText("This backup is incomplete")

  await pickArchive()

  expect(await screen.findByRole("button", { name: "Restore" })).toBeVisible()
})

it("names the entry and the field that it rejects", async () => {
  await openDataTransfer(device)

  await pickArchive(editJournalText(archive, text => text.replace('"Stay?"', "7")))

  expect(await screen.findByText(/^Entry 1 of this backup/)).toBeVisible()
  expect(screen.getByText(/“content.question”/)).toBeVisible()
})

it("reports a failure to write", async () => {
  await openDataTransfer(device)
  await pickArchive()
  device.services.sqlStorage.setFailingStatementPattern(/^insert/)

  await pressButton("Restore")

  expect(await screen.findByText("The backup couldn’t be restored")).toBeVisible()
})
