import { runMaintenance } from "@/lib/account/maintenance"
import { findReadingQuota } from "@/lib/billing/storage"
import { eraseRecords, restoreRecords } from "@/lib/journal/recentlyDeleted/storage"
import { DAY_MS } from "@/lib/time/durations"
import { JPEG_BYTES, storePhoto } from "@test/photos"
import { getSharedServer } from "@test/server/sharedServer"

import { createSyncedPair, downloadAccount, runCycles } from "./scenarios"

const server = getSharedServer()

async function deleteReadingWithPhoto({ isUploaded = true } = {}) {
  const { email, phone, tablet } = await createSyncedPair(server.url)
  const photo = await storePhoto(phone)
  const reading = await phone.insertReading({ notes: "deleted", photos: [photo] })
  if (isUploaded) await runCycles(phone, tablet)
  await phone.deleteReading(reading)
  await runCycles(phone, tablet)
  return { email, phone, tablet, photo, reading }
}

it("restores text and photos on both devices after 29 days, without a new quota event", async () => {
  const { phone, tablet, photo, reading } = await deleteReadingWithPhoto()
  for (const device of [phone, tablet]) {
    device.clock.advanceTime(29 * DAY_MS)
    await runMaintenance(device)
  }

  await restoreRecords(phone.database, [reading.id], await phone.getScope())
  await runCycles(phone, tablet)

  const freeScope = { ...(await tablet.getScope()), isPremium: false }
  expect(await tablet.listNotes()).toEqual(["deleted", "original"])
  expect(await tablet.photoFiles.readBytes(photo.id)).toEqual(JPEG_BYTES)
  expect(await findReadingQuota(tablet.database, freeScope)).toMatchObject({ remainingCount: 3 })
})

it.each([true, false])(
  "restores a photo on a device that first synced after the deletion (uploaded before it: %s)",
  async isUploaded => {
    const { email, photo, reading } = await deleteReadingWithPhoto({ isUploaded })
    const newDevice = await downloadAccount(server.url, email)

    await restoreRecords(newDevice.database, [reading.id], await newDevice.getScope())
    await newDevice.runCycle()

    expect(await newDevice.photoFiles.readBytes(photo.id)).toEqual(JPEG_BYTES)
  },
)

it("erases the content and the photo on the other device", async () => {
  const { phone, tablet, reading } = await deleteReadingWithPhoto()

  await eraseRecords(phone, [reading.id], await phone.getScope())
  await runCycles(phone, tablet)

  expect((await tablet.getReading(reading.id)).content).toBeNull()
  expect(await tablet.photoFiles.listFiles()).toEqual([])
})

it("keeps a reading and its photo that were restored concurrently with their erasure", async () => {
  const { phone, tablet, photo, reading } = await deleteReadingWithPhoto()
  await restoreRecords(tablet.database, [reading.id], await tablet.getScope())
  await eraseRecords(phone, [reading.id], await phone.getScope())

  await runCycles(phone, tablet, phone)

  expect(await phone.listNotes()).toEqual(["deleted", "original"])
  expect(await phone.photoFiles.readBytes(photo.id)).toEqual(JPEG_BYTES)
})

it("erases a reading that the other device has also deleted", async () => {
  const { phone, tablet, reading } = await createSyncedPair(server.url)
  await phone.deleteReading(reading)
  tablet.clock.advanceTime(60_000)
  await tablet.deleteReading(reading)
  phone.clock.advanceTime(120_000)

  await eraseRecords(phone, [reading.id], await phone.getScope())
  await runCycles(tablet, phone, tablet)

  expect((await tablet.getReading(reading.id)).content).toBeNull()
})
