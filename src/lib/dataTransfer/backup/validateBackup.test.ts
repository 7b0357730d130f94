import { unzipSync, zipSync, type Zippable } from "fflate"

import type { Photo } from "@/lib/records/schemas/fields"
import { ignoreProgress } from "@/lib/utils/progress"
import { createMemoryInputFile } from "@dev/fakes/createMemoryInputFile"
import { createArchive, createStorageDevice, editJournalText, readFixture } from "@test/backup"
import { insertReading } from "@test/database"
import { storePhoto } from "@test/photos"

import { BackupError } from "../BackupError"
import { validateBackup, type ValidatedBackup } from "./validateBackup"

const DIRECTORY_SIGNATURE = "PK\x01\x02"

let archive: Uint8Array
let photos: [Photo, Photo]

beforeAll(async () => {
  const device = await createStorageDevice()
  photos = [await storePhoto(device.services), await storePhoto(device.services)]
  await insertReading(device.database, { photos })
  await insertReading(device.database)
  archive = (await createArchive(device)).bytes
})

function validateBytes(content: Uint8Array | string): Promise<ValidatedBackup> {
  return validateBackup(createMemoryInputFile("backup.zip", content), ignoreProgress)
}

function renameEntries(getName: (name: string) => string): Zippable {
  const entries = Object.entries(unzipSync(archive))
  return Object.fromEntries(entries.map(([name, bytes]) => [getName(name), bytes]))
}

/** Overwrites a 2-byte field in the central directory's header of journal.json. */
function patchJournalHeader(fieldOffset: number, value: number): Uint8Array {
  const bytes = Buffer.from(archive)
  bytes.writeUInt16LE(value, bytes.indexOf(DIRECTORY_SIGNATURE) + fieldOffset)
  return bytes
}

function resizePhotos(...byteCounts: number[]): Uint8Array {
  const entries = unzipSync(archive)
  for (const [index, byteCount] of byteCounts.entries()) {
    entries[`photos/${photos[index]!.id}.jpg`] = new Uint8Array(byteCount)
  }
  return zipSync(entries, { level: 1 })
}

it.each([
  [
    "was zipped again by macOS",
    () =>
      zipSync({
        "Backup é/.DS_Store": Uint8Array.of(0),
        "__MACOSX/Backup é/._journal.json": Uint8Array.of(0, 5, 22, 7),
        ...renameEntries(name => `Backup é/${name}`),
      }),
  ],
  [
    "has backslashes in its entry names",
    () => zipSync(renameEntries(name => `Backup/${name}`.replaceAll("/", "\\"))),
  ],
  [
    "has a journal with a byte order mark and CRLF",
    () => editJournalText(archive, text => `\ufeff${text.replaceAll("\n", "\r\n")}`),
  ],
])("accepts a backup that %s", async (_, buildBytes) => {
  const backup = await validateBytes(buildBytes())

  expect([backup.records.length, backup.photoEntriesById.size]).toEqual([2, 2])
})

it("accepts a version 1 backup in a ZIP64 archive with a comment", async () => {
  const backup = await validateBytes(readFixture("backup-version-1-zip64.zip"))

  expect([backup.records.length, backup.photoEntriesById.size]).toEqual([2, 1])
})

it("ignores every entry that no record references", async () => {
  const extraEntries = {
    "photos/../../settings.jpg": Uint8Array.of(1),
    "/notes.txt": Uint8Array.of(1),
  }

  const backup = await validateBytes(zipSync({ ...unzipSync(archive), ...extraEntries }))

  expect([...backup.photoEntriesById.keys()]).toEqual([photos[0].id, photos[1].id])
})

it.each([
  ["an empty file", "not_a_backup", () => ""],
  ["an unpacked journal.json", "not_a_backup", () => unzipSync(archive)["journal.json"]!],
  ["an archive without a journal", "not_a_backup", () => zipSync({ "a.xml": Uint8Array.of(1) })],
  [
    "two backups in one archive",
    "multiple_backups",
    () => zipSync({ a: unzipSync(archive), b: unzipSync(archive) }),
  ],
  ["half of a file", "truncated_archive", () => archive.slice(0, archive.length / 2)],
  ["a file without its last byte", "truncated_archive", () => archive.slice(0, -1)],
  ["a changed byte in the journal", "corrupt_archive", () => archive.with(100, ~archive[100]!)],
  [
    "a changed byte in a photo",
    "corrupt_archive",
    () => archive.with(Buffer.from(archive).indexOf("JFIF"), 0),
  ],
  [
    "an entry that unpacks to more than it declares",
    "corrupt_archive",
    () => patchJournalHeader(24, 10),
  ],
  ["an encrypted entry", "encrypted_archive", () => patchJournalHeader(8, 1)],
  ["Deflate64", "unsupported_compression", () => patchJournalHeader(10, 9)],
  ["a journal that declares 134 MB", "size_limit_exceeded", () => patchJournalHeader(26, 0x800)],
  [
    "a journal with too many values",
    "size_limit_exceeded",
    () => editJournalText(archive, text => text.replace('"cards":[', `$&${"{},".repeat(10_000)}`)),
  ],
  ["a photo over 16 MB", "size_limit_exceeded", () => resizePhotos(16_000_001)],
  [
    "photos far larger than their archive",
    "size_limit_exceeded",
    () => resizePhotos(9_000_000, 9_000_000),
  ],
])("rejects %s with %s", async (_, code, buildContent) => {
  await expect(validateBytes(buildContent())).rejects.toMatchObject({ code })
})

it("returns the same records or a rejection, whichever byte is changed", async () => {
  const expectedJson = JSON.stringify((await validateBytes(archive)).records)

  const outcomes = new Set<unknown>()
  for (const [index, byte] of archive.entries()) {
    const outcome = await validateBytes(archive.with(index, ~byte)).then(
      ({ records }) => (JSON.stringify(records) === expectedJson ? "unchanged" : "changed"),
      error => (error instanceof BackupError ? "rejected" : error),
    )
    outcomes.add(outcome)
  }

  expect(outcomes).toEqual(new Set(["unchanged", "rejected"]))
})
