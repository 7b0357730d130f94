import { act, screen, waitFor } from "@testing-library/react-native"

import { findProfile } from "@/lib/profile/storage"
import { updateProfile } from "@/lib/profile/store"
import { createArchive, createStorageDevice } from "@test/backup"
import { insertReading } from "@test/database"
import { buildPhoto, subtractDaysFromNow } from "@test/factories"
import { storePhoto } from "@test/photos"
import { createTestDevice, pressButton, renderApp, type TestDevice } from "@test/renderApp"

let device: TestDevice

beforeEach(async () => {
  device = await createTestDevice()
})

async function openScreen(): Promise<void> {
  await renderApp(device)
  await pressButton("Settings")
  await pressButton("Export and import")
}

async function shareResult(): Promise<unknown[]> {
  await pressButton("Save or share")
  await screen.findByRole("button", { name: "Done" })
  return device.services.documents.getSharedFiles()
}

describe("PDF", () => {
  it("cannot be made from an empty journal", async () => {
    await openScreen()

    await screen.findByText(/Once you have written a reading/)
    expect(screen.getByRole("button", { name: "Make a PDF" })).toBeDisabled()
  })

  it("needs no choice for a journal of one year", async () => {
    await insertReading(device.database)
    await openScreen()

    await pressButton("Make a PDF")

    expect(await shareResult()).toMatchObject([
      { name: "Duskleaf.pdf", mimeType: "application/pdf" },
    ])
  })

  it("is made for a chosen year of dormant readings", async () => {
    await insertReading(device.database)
    await insertReading(device.database, { occurredAt: subtractDaysFromNow(100) })
    await openScreen()

    await pressButton("Make a PDF")
    await pressButton("2026, 1 reading")

    expect(await shareResult()).toMatchObject([{ name: "Duskleaf-2026.pdf" }])
  })

  it("can be retried after a failure", async () => {
    await insertReading(device.database)
    jest.spyOn(device.services.documents, "createPdf").mockRejectedValueOnce(new Error("No space"))
    await openScreen()
    await pressButton("Make a PDF")
    await screen.findByText("The PDF couldn’t be made")

    await pressButton("Retry")

    expect(await screen.findByText("Your book is ready")).toBeVisible()
  })
})

describe("backup", () => {
  it("is shared as a dated ZIP file", async () => {
    await openScreen()

    await pressButton(/^Make a backup/)

    expect(await shareResult()).toMatchObject([
      { name: "Duskleaf-backup-2027-01-08.zip", mimeType: "application/zip" },
    ])
  })

  it("reports a photo whose file is absent", async () => {
    await insertReading(device.database, { photos: [buildPhoto()] })
    await openScreen()

    await pressButton(/^Make a backup/)

    expect(await screen.findByText(/^1 photo isn’t available on this phone/)).toBeVisible()
  })

  it("stops reading photos after Cancel", async () => {
    await insertReading(device.database, { photos: [buildPhoto(), buildPhoto()] })
    const firstRead = Promise.withResolvers<null>()
    const readBytes = jest.spyOn(device.services.photoFiles, "readBytes")
    readBytes.mockReturnValueOnce(firstRead.promise)
    await openScreen()
    await pressButton(/^Make a backup/)
    await waitFor(() => expect(readBytes).toHaveBeenCalled())

    await pressButton("Cancel")
    await act(async () => firstRead.resolve(null))

    await screen.findByText("Your journal as a book")
    expect(readBytes).toHaveBeenCalledTimes(1)
  })

  it("reports a failure to write", async () => {
    jest.spyOn(device.services.documents, "createFile").mockRejectedValue(new Error("No space"))
    await openScreen()

    await pressButton(/^Make a backup/)

    expect(await screen.findByText("The backup couldn’t be made")).toBeVisible()
  })

  it("reports a failure to share", async () => {
    jest.spyOn(device.services.documents, "shareFile").mockRejectedValue(new Error("Unavailable"))
    await openScreen()
    await pressButton(/^Make a backup/)

    await pressButton("Save or share")

    expect(await screen.findByRole("alert")).toHaveTextContent(/couldn’t be shared/)
  })
})

describe("restore", () => {
  let archive: Uint8Array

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
    await openScreen()
    await pickArchive()
    await pressButton("Restore")
    await screen.findByText("Back in your journal")
  }

  it("shows the backup's date and content first", async () => {
    await openScreen()

    await pickArchive()

    expect(await screen.findByText(/^Backup from .*2027$/)).toBeVisible()
    expect(screen.getByLabelText("2 readings")).toBeVisible()
  })

  it("shows a restored reading on Home", async () => {
    await restoreFromScreen()

    await pressButton("Done")
    await pressButton("Back")
    await pressButton("Back")

    expect(await screen.findByText("Stay?")).toBeVisible()
  })

  it("says how many restored readings are resting", async () => {
    await restoreFromScreen()

    expect(screen.getByText("1 reading is resting")).toBeVisible()
  })

  it("says that a second restore adds nothing", async () => {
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

  it("keeps a profile in which the user chose a default", async () => {
    await updateProfile(device.services, { archetype: "wanderer" })

    await restoreFromScreen()

    const profile = await findProfile(device.services.keyValueStorage, "guest")
    expect(profile?.content).toMatchObject({ penName: "Traveler", archetype: "wanderer" })
  })

  it("names the cause of a refusal and accepts another file", async () => {
    await openScreen()
    await pickArchive(archive.slice(0, 200))
    await screen.findByText("This backup is incomplete")

    await pickArchive()

    expect(await screen.findByRole("button", { name: "Restore" })).toBeVisible()
  })

  it("reports a failure to write", async () => {
    await openScreen()
    await pickArchive()
    device.services.sqlStorage.setFailingStatementPattern(/^insert/)

    await pressButton("Restore")

    expect(await screen.findByText("The backup couldn’t be restored")).toBeVisible()
  })
})
