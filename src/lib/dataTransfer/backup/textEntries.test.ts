import { ignoreProgress } from "@/lib/utils/progress"
import { createFakeDocumentService } from "@dev/fakes/createFakeDocumentService"
import { buildBackupSource } from "@test/backup"
import { createTestDatabase } from "@test/database"
import { NOW } from "@test/factories"

import { writeTextEntries } from "./textEntries"
import { createZipWriter, type ZipWriter } from "./zip/zipWriter"

async function createZip(): Promise<ZipWriter> {
  return createZipWriter(await createFakeDocumentService().createFile("backup.zip"), NOW)
}

/** The entry reports `byteCount`, because compressing that much text would take seconds. */
async function writeJournalOfSize(byteCount: number): Promise<unknown> {
  const zip = await createZip()
  const openTextEntry = (name: string) => ({
    ...zip.openTextEntry(name),
    getByteCount: () => byteCount,
  })
  const source = buildBackupSource(await createTestDatabase())
  return writeTextEntries({ ...zip, openTextEntry }, source, ignoreProgress)
}

it("measures an entry in uncompressed UTF-8 bytes", async () => {
  const entry = (await createZip()).openTextEntry("journal.json")

  await entry.appendText("🌙".repeat(1_000))
  await entry.appendText("a")

  expect(entry.getByteCount()).toBe(4_001)
})

it("writes a journal of exactly 128 MB", async () => {
  await expect(writeJournalOfSize(128_000_000)).resolves.toMatchObject({ readingCount: 0 })
})

it("rejects a journal over 128 MB", async () => {
  await expect(writeJournalOfSize(128_000_001)).rejects.toMatchObject({
    code: "size_limit_exceeded",
  })
})
