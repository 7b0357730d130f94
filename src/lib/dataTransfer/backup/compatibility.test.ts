import { selectLiveRecords } from "@/lib/records/rows"
import { findRecord } from "@/lib/records/storage"
import { ignoreProgress } from "@/lib/utils/progress"
import { createMemoryInputFile } from "@dev/fakes/createMemoryInputFile"
import {
  createArchive,
  createStorageDevice,
  editJournalText,
  readEntryText,
  readFixture,
  restoreArchive,
} from "@test/backup"
import { insertReading } from "@test/database"
import { GUEST_SCOPE, NOW } from "@test/factories"
import { JPEG_BYTES } from "@test/photos"
import { parseReadingsCsv } from "@test/spreadsheet"

import { validateBackup } from "./validateBackup"

// Never regenerate this fixture: it represents the backups that users already have.
const ARCHIVE = readFixture("backup-version-1.zip")

describe("a backup from before cards stored a deck name", () => {
  it("restores every field of every record", async () => {
    const { records }: { records: { id: string }[] } = JSON.parse(
      readEntryText(ARCHIVE, "journal.json"),
    )
    const device = await createStorageDevice()

    await restoreArchive(device, ARCHIVE)

    const storedRecords = await Promise.all(
      records.map(({ id }) => findRecord(device.database, id)),
    )
    expect(storedRecords).toHaveLength(7)
    expect(storedRecords).toMatchObject(records)
  })

  it("restores its photos", async () => {
    const device = await createStorageDevice()
    const { photoFiles } = device.services

    await restoreArchive(device, ARCHIVE)

    const files = await photoFiles.listFiles()
    const contents = await Promise.all(files.map(({ photoId }) => photoFiles.readBytes(photoId)))
    expect(contents).toEqual([JPEG_BYTES, JPEG_BYTES])
  })

  it("has a valid profile", async () => {
    const backup = await validateBackup(
      createMemoryInputFile("backup.zip", ARCHIVE),
      ignoreProgress,
    )

    expect(backup.profile).toMatchObject({
      penName: "Wren",
      archetype: "healer",
      pace: "daily",
      reminderTime: "21:30",
    })
  })

  it("has a CSV that imports with its exact values", () => {
    const { readings } = parseReadingsCsv(readEntryText(ARCHIVE, "readings.csv"), { now: NOW })

    expect(readings).toMatchObject([
      { utcOffsetMinutes: -480, notes: "From the tablet" },
      { utcOffsetMinutes: -480, notes: "From the phone" },
      { interpretation: "<p>Rest <b>first</b> &amp; wait.</p><ul><li>Call Noor</li></ul>" },
      { occurredAt: "2025-12-31T11:30:00.000Z", type: "celtic_cross" },
    ])
  })
})

it.each([
  [1, 1],
  [2, 0],
])(
  "creates the spread of a named custom reading from a version %i backup %i times",
  async (version, expectedCount) => {
    const [source, target] = [await createStorageDevice(), await createStorageDevice()]

    for (const notes of ["first backup", "second backup"]) {
      await insertReading(source.database, { type: "custom", customTypeLabel: "Seed", notes })
      const { bytes } = await createArchive(source)
      await restoreArchive(
        target,
        editJournalText(bytes, text => text.replace('"version": 2', `"version": ${version}`)),
      )
    }

    expect(await selectLiveRecords(target.database, "spread", GUEST_SCOPE).execute()).toHaveLength(
      expectedCount,
    )
  },
)
