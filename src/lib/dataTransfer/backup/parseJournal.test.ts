import type { Reading } from "@/lib/records/types"
import { ignoreProgress } from "@/lib/utils/progress"
import { createArchive, createStorageDevice, readEntryText } from "@test/backup"
import { insertReading } from "@test/database"
import { buildCard, buildPhoto } from "@test/factories"

import { parseJournal } from "./parseJournal"
import type { BackupJournal } from "./schema"

const CARDS = [buildCard(), buildCard({ order: 1, name: "Otter" })] as const
const PHOTOS = [buildPhoto(), buildPhoto({ order: 1 })] as const

let journalText: string
let firstReading: Reading
let secondReading: Reading

beforeAll(async () => {
  const device = await createStorageDevice()
  const content = { question: "Stay?", cards: [...CARDS], photos: [...PHOTOS] }
  secondReading = await insertReading(device.database, content)
  firstReading = await insertReading(device.database)
  journalText = readEntryText((await createArchive(device)).bytes, "journal.json")
})

function parseText(text: string): Promise<BackupJournal> {
  return parseJournal(new TextEncoder().encode(text), ignoreProgress)
}

it.each([
  ["{}", "not_a_backup"],
  ['{"format": "duskleaf-backup", "version": 3}', "unsupported_version"],
  ['{"format": "duskleaf-backup", "vers', "invalid_journal"],
])("rejects %s with %s", async (text, code) => {
  await expect(parseText(text)).rejects.toMatchObject({ code })
})

it.each([
  ["profile.archetype", "healer", "baker"],
  ["version", '"version": 2', '"version": "2"'],
])("names an invalid %s", async (fieldPath, value, invalidValue) => {
  await expect(parseText(journalText.replace(value, invalidValue))).rejects.toMatchObject({
    code: "invalid_journal",
    location: { fieldPath },
  })
})

it.each([
  ["content.question", "Stay?", "a".repeat(501)],
  ["content.cards[1].name", "Otter", ""],
  ["content.photos[0].id", PHOTOS[0].id, "../settings"],
])("names the record with an invalid %s", async (fieldPath, value, invalidValue) => {
  await expect(parseText(journalText.replace(value, invalidValue))).rejects.toMatchObject({
    code: "invalid_record",
    location: { recordNumber: 2, fieldPath },
  })
})

it("rejects a record id in upper case", async () => {
  const text = journalText.replace(secondReading.id, "7D0C2F5E-3B1A-4C8E-9F6D-2A4B6C8D0E1F")

  await expect(parseText(text)).rejects.toMatchObject({ location: { fieldPath: "id" } })
})

it.each([
  ["id", () => journalText.replace(secondReading.id, firstReading.id)],
  ["content.cards", () => journalText.replace(CARDS[1].id, CARDS[0].id)],
  ["content.photos", () => journalText.replace(PHOTOS[1].id, PHOTOS[0].id)],
])("names the record that repeats an id in the field %s", async (fieldPath, buildText) => {
  await expect(parseText(buildText())).rejects.toMatchObject({
    code: "duplicate_id",
    location: { recordNumber: 2, fieldPath },
  })
})
