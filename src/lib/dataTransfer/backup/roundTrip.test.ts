import * as fc from "fast-check"
import { v4 as createUuid } from "uuid"

import { listReadings } from "@/lib/journal/storage"
import { listDecks } from "@/lib/records/collectionStorage"
import { saveRecord } from "@/lib/records/localWrite"
import { DECK_STATUSES } from "@/lib/records/schemas/deck"
import { findRecord, putRecords } from "@/lib/records/storage"
import { generateJournal } from "@dev/sample/generateJournal"
import { loadEdgeCaseJournal } from "@dev/sample/loadEdgeCaseJournal"
import { readingContentArbitrary, textArbitrary } from "@test/arbitraries"
import {
  createArchive,
  createStorageDevice,
  restoreArchive,
  type StorageDevice,
} from "@test/backup"
import { editReading, insertDeck, insertDeckCard, insertReading } from "@test/database"
import { NOW, PREMIUM_SCOPE } from "@test/factories"
import { storePhoto } from "@test/photos"

const ZIP_SIGNATURES = ["PK\x01\x02", "PK\x03\x04", "PK\x05\x06", "PK\x06\x07", "PK\x07\x08"]

const photoBytesArbitrary = fc
  .array(
    fc.oneof(fc.uint8Array(), fc.constantFrom(...ZIP_SIGNATURES.map(text => Buffer.from(text)))),
  )
  .map(chunks => Uint8Array.from(Buffer.concat(chunks)))
const photosArbitrary = fc.array(photoBytesArbitrary, { maxLength: 4 })
const deckArbitrary = fc.record({
  name: textArbitrary,
  status: fc.constantFrom(...DECK_STATUSES),
  notes: fc.option(textArbitrary),
})

/** Everything that a restore must reproduce: the records in list order, and the photo files. */
async function loadJournal({ database, services: { photoFiles } }: StorageDevice) {
  const { readings } = await listReadings(database, { pageSize: 1_000 }, PREMIUM_SCOPE)
  const decks = await listDecks(database, PREMIUM_SCOPE)
  const records = [...readings, ...decks].map(
    ({ syncState, syncErrorCode, ownerId, ...record }) => record,
  )
  const photoBytesById: Record<string, Uint8Array | null> = {}
  for (const { photoId } of await photoFiles.listFiles()) {
    photoBytesById[photoId] = await photoFiles.readBytes(photoId)
  }
  return { records, photoBytesById }
}

async function restoreIntoEmptyDevice(source: StorageDevice): Promise<StorageDevice> {
  const target = await createStorageDevice()
  await restoreArchive(target, (await createArchive(source)).bytes)
  return target
}

it("restores any journal with the same records and photo bytes", async () => {
  const property = fc.asyncProperty(
    fc.array(fc.tuple(deckArbitrary, photosArbitrary), { maxLength: 3 }),
    fc.array(fc.tuple(readingContentArbitrary, photosArbitrary), { maxLength: 6 }),
    async (deckInputs, readingInputs) => {
      const source = await createStorageDevice()
      const storePhotos = (files: Uint8Array[]) =>
        Promise.all(
          files.map(async (bytes, order) => ({
            ...(await storePhoto(source.services, bytes)),
            order,
          })),
        )
      const deckIds: string[] = []
      for (const [content, files] of deckInputs) {
        const deck = await insertDeck(source.database, {
          ...content,
          photos: await storePhotos(files),
        })
        deckIds.push(deck.id)
      }
      for (const [index, [content, files]] of readingInputs.entries()) {
        const changes = { deckId: deckIds[index] ?? null, photos: await storePhotos(files) }
        await editReading(source.database, await insertReading(source.database, content), changes)
      }

      const target = await restoreIntoEmptyDevice(source)

      expect(await loadJournal(target)).toEqual(await loadJournal(source))
    },
  )
  await fc.assert(property, { seed: 20_270_108, numRuns: 40 })
})

it("restores a journal that spans several pages and batches", async () => {
  const source = await createStorageDevice()
  const { decks, readings } = generateJournal({
    seed: 7,
    readingCount: 600,
    deckCount: 5,
    now: NOW,
    ownerId: "guest",
  })
  await putRecords(source.database, [...decks, ...readings])

  const target = await restoreIntoEmptyDevice(source)

  expect(await loadJournal(target)).toEqual(await loadJournal(source))
})

it("restores the longest allowed texts, a conflict copy and a rejected record", async () => {
  const source = await createStorageDevice()
  await loadEdgeCaseJournal(source.database, "guest", NOW)

  const target = await restoreIntoEmptyDevice(source)

  expect(await loadJournal(target)).toEqual(await loadJournal(source))
})

it("restores a card entry with its photo, and a spread", async () => {
  const source = await createStorageDevice()
  const photo = await storePhoto(source.services, Uint8Array.of(7))
  const entry = await insertDeckCard(source.database, {
    meaning: "Play",
    formerNames: ["Seal"],
    photo,
  })
  const content = {
    name: "Seed",
    layout: [{ label: "Root", x: 0.5, y: 1, scale: 2, isSideways: true }],
    notes: "For beginnings",
  }
  const spread = await saveRecord(
    source.database,
    "spread",
    { id: createUuid(), baseVersion: null, content },
    PREMIUM_SCOPE,
  )

  const target = await restoreIntoEmptyDevice(source)

  expect(await findRecord(target.database, entry.id)).toEqual(entry)
  expect(await findRecord(target.database, spread.id)).toEqual(spread)
  expect(await target.services.photoFiles.readBytes(photo.id)).toEqual(Uint8Array.of(7))
})

it("keeps the order of readings that have the same time", async () => {
  const source = await createStorageDevice()
  for (const question of ["A", "B", "C"]) await insertReading(source.database, { question })

  const target = await restoreIntoEmptyDevice(source)

  const { readings } = await listReadings(target.database, {}, PREMIUM_SCOPE)
  expect(readings.map(reading => reading.content.question)).toEqual(["C", "B", "A"])
})
