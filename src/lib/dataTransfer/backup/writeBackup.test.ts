import { unzipSync } from "fflate"

import { deleteRecord } from "@/lib/records/localWrite"
import { putRecords } from "@/lib/records/storage"
import { createArchive, createStorageDevice, readEntryText, restoreArchive } from "@test/backup"
import { editReading, insertDeck, insertReading } from "@test/database"
import { buildPhoto, GUEST_SCOPE, subtractDaysFromNow } from "@test/factories"
import { storePhoto } from "@test/photos"

it("writes the journal, the CSV and each photo once", async () => {
  const device = await createStorageDevice()
  const photo = await storePhoto(device.services)
  await insertReading(device.database, { photos: [photo] })
  await insertDeck(device.database, { photos: [photo] })

  const { bytes } = await createArchive(device)

  const entryNames: string[] = []
  unzipSync(bytes, { filter: ({ name }) => entryNames.push(name) > 0 })
  expect(entryNames).toEqual(["journal.json", "readings.csv", `photos/${photo.id}.jpg`])
})

it("states the format, its version and the profile", async () => {
  const { bytes } = await createArchive(await createStorageDevice())

  expect(JSON.parse(readEntryText(bytes, "journal.json"))).toMatchObject({
    format: "duskleaf-backup",
    version: 2,
    createdAt: "2027-01-08T09:00:00.000Z",
    profile: { penName: "Wren" },
    records: [],
  })
})

it("includes a dormant reading", async () => {
  const device = await createStorageDevice()
  await insertReading(device.database, { occurredAt: subtractDaysFromNow(400) })

  expect(await createArchive(device)).toMatchObject({ readingCount: 1 })
})

it("includes a dormant reading in the CSV", async () => {
  const device = await createStorageDevice()
  await insertReading(device.database, { question: "Old?", occurredAt: subtractDaysFromNow(400) })

  const { bytes } = await createArchive(device)

  expect(readEntryText(bytes, "readings.csv")).toContain('"Old?"')
})

it("omits a deleted reading", async () => {
  const device = await createStorageDevice()
  await deleteRecord(device.database, await insertReading(device.database), GUEST_SCOPE)

  expect(await createArchive(device)).toMatchObject({ readingCount: 0 })
})

it("omits another owner's records and photos while signed in", async () => {
  const device = await createStorageDevice()
  await insertReading(
    device.database,
    { photos: [await storePhoto(device.services)] },
    { userId: "other" },
  )
  await insertDeck(device.database, {}, { userId: "other" })

  const file = await createArchive(device, { scope: { ...GUEST_SCOPE, userId: "user" } })

  expect(file).toMatchObject({ readingCount: 0, deckCount: 0, photoCount: 0 })
})

it("counts a photo whose file is absent, and writes the others", async () => {
  const device = await createStorageDevice()
  await insertReading(device.database, {
    photos: [buildPhoto(), await storePhoto(device.services)],
  })

  expect(await createArchive(device)).toMatchObject({ photoCount: 1, missingPhotoCount: 1 })
})

it("writes a formula as text in the CSV", async () => {
  const device = await createStorageDevice()
  await insertReading(device.database, { question: "=1+1" })

  const { bytes } = await createArchive(device)

  expect(readEntryText(bytes, "readings.csv")).toContain(`,"'=1+1",`)
})

it("writes each reading once when one changes its date during the backup", async () => {
  const device = await createStorageDevice()
  for (let index = 0; index < 150; index++) await insertReading(device.database)
  const newestReading = await insertReading(device.database)
  let edit: Promise<unknown> | undefined
  async function reportProgress(progress: number): Promise<void> {
    const changes = { occurredAt: subtractDaysFromNow(9) }
    if (progress > 0) edit ??= editReading(device.database, newestReading, changes)
  }

  const { bytes } = await createArchive(device, { reportProgress })
  await edit

  const summary = await restoreArchive(await createStorageDevice(), bytes)
  expect(summary.readingCount).toBe(151)
})

it("rejects a record that a restore would reject", async () => {
  const device = await createStorageDevice()
  const reading = await insertReading(device.database)
  await putRecords(device.database, [
    { ...reading, content: { ...reading.content, question: "?".repeat(501) } },
  ])

  await expect(createArchive(device)).rejects.toMatchObject({
    code: "invalid_record",
    location: { record: { id: reading.id } },
  })
})

it("rejects a photo that a restore would reject", async () => {
  const device = await createStorageDevice()
  await insertReading(device.database, {
    photos: [await storePhoto(device.services, new Uint8Array(16_000_001))],
  })

  await expect(createArchive(device)).rejects.toMatchObject({ code: "size_limit_exceeded" })
})

it("discards the file when cancelled", async () => {
  const device = await createStorageDevice()
  await insertReading(device.database)
  const file = await device.services.documents.createFile("backup.zip")
  const discard = jest.spyOn(file, "discard")
  jest.spyOn(device.services.documents, "createFile").mockResolvedValue(file)
  const reportProgress = () => Promise.reject(new Error("Cancelled"))

  await expect(createArchive(device, { reportProgress })).rejects.toThrow("Cancelled")

  expect(discard).toHaveBeenCalledTimes(1)
})
