import { findRejection } from "@/lib/account/sync/rejections"
import { loadSyncSummary } from "@/lib/account/sync/summary"
import { isConflictCopy } from "@/lib/records/version"
import { DAY_MS } from "@/lib/time/durations"
import { buildPhoto, subtractDaysFromNow } from "@test/factories"
import { JPEG_BYTES, storePhoto } from "@test/photos"
import { setUpServer } from "@test/server/setUpServer"
import { startRealServer } from "@test/server/startRealServer"

import { createSyncedPair, downloadAccount, runCycles } from "./scenarios"
import { dropRequest, dropResponse, rejectAsProxy, type SyncDevice } from "./SyncDevice"

const server = setUpServer(startRealServer)

const purgeAfter31Days = () => server.runCommand("purge", new Date(Date.now() + 31 * DAY_MS))

async function countPendingPhotos(device: SyncDevice) {
  return (await loadSyncSummary(device, device.session.userId)).pending.photoCount
}

it("transfers the other photos when one upload fails", async () => {
  const { phone, tablet } = await createSyncedPair(server.url)
  const photos = await Promise.all(Array.from({ length: 6 }, () => storePhoto(phone)))
  await phone.insertReading({ photos })
  phone.interceptRequests(`/media/${photos[0].id}`, dropRequest)

  await expect(phone.runCycle()).rejects.toThrow("network_error")
  await tablet.runCycle()

  expect(await tablet.photoFiles.listFiles()).toHaveLength(5)
  expect(await countPendingPhotos(phone)).toBe(1)
})

it("counts a photo as backed up when only the upload's response was lost", async () => {
  const { phone } = await createSyncedPair(server.url)
  const photo = await storePhoto(phone)
  await phone.insertReading({ photos: [photo] })
  phone.interceptRequests(`/media/${photo.id}`, dropResponse)
  await expect(phone.runCycle()).rejects.toThrow("network_error")

  await phone.runCycle()

  expect(await countPendingPhotos(phone)).toBe(0)
})

it("leaves a photo pending when a captive portal starts to answer 403", async () => {
  const { phone } = await createSyncedPair(server.url)
  const photo = await storePhoto(phone)
  await phone.insertReading({ photos: [photo] })
  await phone.runCycle({ shouldDeferPhotos: () => true })
  phone.interceptRequests(`/media/${photo.id}`, () => rejectAsProxy(403))
  phone.interceptRequests("/sync/push", () => rejectAsProxy(403))

  await expect(phone.runCycle()).rejects.toThrow("unexpected_response")

  expect(await countPendingPhotos(phone)).toBe(1)
})

it("completes a cycle without a file that the server cannot find, and retries in the next", async () => {
  const { phone, tablet } = await createSyncedPair(server.url)
  const photo = await storePhoto(phone)
  await phone.insertReading({ photos: [photo] })
  tablet.interceptNextRequest(`/media/${photo.id}`, () => rejectAsProxy(404))

  await runCycles(phone, tablet, tablet)

  expect(await tablet.photoFiles.readBytes(photo.id)).toEqual(JPEG_BYTES)
})

it("downloads a photo that reaches the server after its reading", async () => {
  const { phone, tablet } = await createSyncedPair(server.url)
  const photo = await storePhoto(phone)
  await phone.insertReading({ photos: [photo] })
  await phone.runCycle({ shouldDeferPhotos: () => true })

  await runCycles(tablet, phone, tablet)

  expect(await tablet.photoFiles.readBytes(photo.id)).toEqual(JPEG_BYTES)
})

it("downloads the photos of the newest readings first", async () => {
  const { phone, tablet } = await createSyncedPair(server.url)
  const requestedAges: number[] = []
  for (const dayCount of [3, 1, 2]) {
    const photo = await storePhoto(phone)
    await phone.insertReading({ photos: [photo], occurredAt: subtractDaysFromNow(dayCount) })
    tablet.interceptRequests(`/media/${photo.id}`, forwardRequest => {
      requestedAges.push(dayCount)
      return forwardRequest()
    })
  }

  await runCycles(phone, tablet)

  expect(requestedAges).toEqual([1, 2, 3])
})

it("does not wait for a file that no device holds", async () => {
  const { phone, tablet } = await createSyncedPair(server.url, { photos: [buildPhoto()] })

  expect([await countPendingPhotos(phone), await countPendingPhotos(tablet)]).toEqual([0, 0])
})

it("stores the reason for a rejected photo", async () => {
  const { phone } = await createSyncedPair(server.url)
  const reading = await phone.insertReading({ photos: [await storePhoto(phone, Uint8Array.of(1))] })

  await phone.runCycle()

  expect(await findRejection(phone.database, reading)).toEqual({
    subject: "photo",
    errorCode: "media_invalid",
  })
})

it("keeps a conflict copy's photo after its source is deleted and purged", async () => {
  const { email, phone, tablet } = await createSyncedPair(server.url)
  const photo = await storePhoto(phone)
  const source = await phone.insertReading({ photos: [photo] })
  await runCycles(phone, tablet)
  await phone.editReading(source, { notes: "phone" })
  await tablet.editReading(source, { notes: "tablet" })
  await runCycles(tablet, phone)

  await phone.deleteReading(await phone.getReading(source.id))
  await phone.runCycle()
  await purgeAfter31Days()

  const newDevice = await downloadAccount(server.url, email)
  expect((await newDevice.listReadings()).find(isConflictCopy)?.content.photos).toEqual([photo])
  expect(await newDevice.photoFiles.readBytes(photo.id)).toEqual(JPEG_BYTES)
})

it("uploads a purged photo again when an offline edit revives its reading", async () => {
  const { email, phone, tablet } = await createSyncedPair(server.url)
  const photo = await storePhoto(phone)
  const reading = await phone.insertReading({ photos: [photo] })
  await runCycles(phone, tablet)
  await tablet.editReading(reading, { notes: "offline edit" })
  await phone.deleteReading(reading)
  await phone.runCycle()
  await purgeAfter31Days()

  await tablet.runCycle()

  const newDevice = await downloadAccount(server.url, email)
  expect(await newDevice.photoFiles.readBytes(photo.id)).toEqual(JPEG_BYTES)
})
