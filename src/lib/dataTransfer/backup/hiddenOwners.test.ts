import { v5 as createNameUuid } from "uuid"

import { storeReceivedRecords } from "@/lib/account/sync/receivedRecords"
import { convertToSyncRecord } from "@/lib/account/sync/recordConversion"
import { listReadings } from "@/lib/journal/storage"
import { putRecords } from "@/lib/records/storage"
import {
  createArchive,
  createStorageDevice,
  restoreArchive,
  type StorageDevice,
} from "@test/backup"
import { insertDeck, insertReading } from "@test/database"
import { buildCard, GUEST_SCOPE } from "@test/factories"

const USER_ID = "7d0c2f5e-3b1a-4c8e-9f6d-2a4b6c8d0e1f"
const SIGNED_IN = { scope: { ...GUEST_SCOPE, userId: USER_ID } }
const NO_ADDITIONS = { readingCount: 0, deckCount: 0, photoCount: 0 }

let device: StorageDevice
let emptyDevice: StorageDevice

beforeEach(async () => {
  device = await createStorageDevice()
  emptyDevice = await createStorageDevice()
})

describe("a record that exists under a hidden owner", () => {
  it("is copied to the id uuid5(id, ownerId)", async () => {
    const reading = await insertReading(device.database)

    await restoreArchive(device, (await createArchive(device)).bytes, SIGNED_IN)

    const { readings } = await listReadings(device.database, {}, SIGNED_IN.scope)
    const id = createNameUuid(USER_ID, reading.id)
    expect(readings).toEqual([{ ...reading, id, ownerId: USER_ID, syncState: "pending" }])
  })

  it("refers to the copy of its deck", async () => {
    const deck = await insertDeck(device.database)
    const secondDeck = await insertDeck(device.database, { name: "Tide" })
    await insertReading(device.database, {
      deckId: deck.id,
      cards: [buildCard({ deckId: secondDeck.id })],
    })

    await restoreArchive(device, (await createArchive(device)).bytes, SIGNED_IN)

    const { readings } = await listReadings(device.database, {}, SIGNED_IN.scope)
    const deckId = createNameUuid(USER_ID, deck.id)
    const cards = [{ deckId: createNameUuid(USER_ID, secondDeck.id) }]
    expect(readings).toMatchObject([{ content: { deckId, cards } }])
  })

  it("is copied only once", async () => {
    await insertReading(device.database)
    const { bytes } = await createArchive(device)
    await restoreArchive(device, bytes, SIGNED_IN)

    expect(await restoreArchive(device, bytes, SIGNED_IN)).toMatchObject(NO_ADDITIONS)
  })

  it("is not copied when sync has already stored it under an alias", async () => {
    const reading = await insertReading(device.database)
    const { bytes } = await createArchive(device)
    await storeReceivedRecords(device.database, USER_ID, [convertToSyncRecord(reading)])

    expect(await restoreArchive(device, bytes, SIGNED_IN)).toMatchObject(NO_ADDITIONS)
  })

  it("does not collide with its earlier copy in the same backup", async () => {
    const reading = await insertReading(device.database)
    await putRecords(device.database, [{ ...reading, id: createNameUuid(USER_ID, reading.id) }])
    const { bytes } = await createArchive(device)
    await restoreArchive(emptyDevice, bytes)

    expect(await restoreArchive(emptyDevice, bytes, SIGNED_IN)).toMatchObject({ readingCount: 2 })
  })
})
