import { readFileSync } from "node:fs"
import { join } from "node:path"

import { strFromU8, strToU8, unzipSync, zipSync } from "fflate"

import type { Database } from "@/lib/database/createDatabase"
import { restoreBackup, type RestoreSummary } from "@/lib/dataTransfer/backup/restoreBackup"
import type { BackupSource } from "@/lib/dataTransfer/backup/textEntries"
import { validateBackup } from "@/lib/dataTransfer/backup/validateBackup"
import { writeBackup, type BackupFile } from "@/lib/dataTransfer/backup/writeBackup"
import type { ProfileContent } from "@/lib/records/schemas/profile"
import { openDatabase } from "@/lib/startup/openDatabase"
import { ignoreProgress } from "@/lib/utils/progress"
import { createMemoryInputFile } from "@dev/fakes/createMemoryInputFile"

import { createTestServices, type TestServices } from "./createTestServices"
import { GUEST_SCOPE } from "./factories"

const PROFILE: ProfileContent = {
  id: "0b6f0c0e-8f0a-4f43-9d55-6f1f4c1d2a10",
  penName: "Wren",
  archetype: "healer",
  pace: "daily",
  reminderTime: "21:30",
  locale: "en",
}

export type StorageDevice = { services: TestServices; database: Database }

/** Unlike `createTestDevice`, this does not load the app's components. */
export async function createStorageDevice(): Promise<StorageDevice> {
  const services = createTestServices()
  return { services, database: await openDatabase(services.openSqlConnection) }
}

export function buildBackupSource(database: Database, scope = GUEST_SCOPE): BackupSource {
  return { database, scope, profile: PROFILE, language: "en" }
}

export async function createArchive(
  { services, database }: StorageDevice,
  { scope = GUEST_SCOPE, reportProgress = ignoreProgress } = {},
): Promise<BackupFile & { bytes: Uint8Array }> {
  const file = await writeBackup(services, buildBackupSource(database, scope), reportProgress)
  return { ...file, bytes: services.documents.getWrittenFiles().at(-1)!.bytes }
}

export async function restoreArchive(
  { services, database }: StorageDevice,
  bytes: Uint8Array,
  { scope = GUEST_SCOPE, reportProgress = ignoreProgress } = {},
): Promise<RestoreSummary> {
  const backup = await validateBackup(createMemoryInputFile("backup.zip", bytes), ignoreProgress)
  return restoreBackup({ ...services, database }, backup, scope, reportProgress)
}

/** Zips the archive again with a changed journal.json. */
export function editJournalText(bytes: Uint8Array, editText: (text: string) => string): Uint8Array {
  const text = editText(readEntryText(bytes, "journal.json"))
  return zipSync({ ...unzipSync(bytes), "journal.json": Uint8Array.from(strToU8(text)) })
}

export function readEntryText(bytes: Uint8Array, entryName: string): string {
  return strFromU8(unzipSync(bytes)[entryName]!)
}

export function readFixture(fileName: string): Uint8Array {
  return readFileSync(join(__dirname, "fixtures", fileName))
}
