import { countRecordsInState } from "@/lib/account/sync/recordStorage"
import { putRecords } from "@/lib/records/storage"
import { generateJournal } from "@dev/sample/generateJournal"
import { NOW } from "@test/factories"
import { getSharedServer } from "@test/server/sharedServer"

import { createSyncedPair, runCycles } from "./scenarios"
import { createSignedInDevice, createUniqueEmail, dropRequest } from "./SyncDevice"

const READING_COUNT = 700

const server = getSharedServer()

async function createLargeJournal() {
  const email = createUniqueEmail()
  const phone = await createSignedInDevice(server.url, email)
  const ownerId = phone.session.userId
  const options = { seed: 1, readingCount: READING_COUNT, deckCount: 1, now: NOW, ownerId }
  await putRecords(phone.database, generateJournal(options).readings)
  return { email, phone }
}

/** Drops every request after the first. */
function createInterceptorForwardingOnce() {
  return jest.fn(dropRequest).mockImplementationOnce(forwardRequest => forwardRequest())
}

it("pushes in requests of about 256 KB", async () => {
  const { phone } = await createLargeJournal()
  const byteCounts: number[] = []
  phone.interceptRequests("/sync/push", (forwardRequest, { data }) => {
    byteCounts.push(Buffer.byteLength(JSON.stringify(data)))
    return forwardRequest()
  })

  await phone.runCycle()

  expect(Math.max(...byteCounts) / (256 * 1024)).toBeCloseTo(1, 1)
})

it("completes a download that was interrupted in the middle of a page", async () => {
  const { email, phone } = await createLargeJournal()
  await phone.runCycle()
  const tablet = await createSignedInDevice(server.url, email)
  const interruptCycle = () => {
    throw new Error("interrupted")
  }
  await expect(tablet.runCycle({ onDataChange: interruptCycle })).rejects.toThrow("interrupted")

  await tablet.runCycle()

  expect(await tablet.listReadings()).toHaveLength(READING_COUNT)
})

it("does not pull back the records that it has pushed", async () => {
  const { phone } = await createLargeJournal()
  const interceptPull = jest.fn(forwardRequest => forwardRequest())
  phone.interceptRequests("/sync/pull", interceptPull)

  await phone.runCycle()

  expect(await interceptPull.mock.results[0].value).toMatchObject({ records: [], hasMore: false })
})

it("pulls another device's change that precedes its own push", async () => {
  const { phone, tablet } = await createSyncedPair(server.url)
  await tablet.insertReading({ notes: "tablet" })
  await phone.insertReading({ notes: "phone" })

  await runCycles(tablet, phone)

  expect(await phone.listNotes()).toEqual(["original", "phone", "tablet"])
})

it("keeps the results of a batch when the next request fails", async () => {
  const { phone } = await createLargeJournal()
  const interceptPush = createInterceptorForwardingOnce()
  phone.interceptRequests("/sync/push", interceptPush)

  await expect(phone.runCycle()).rejects.toThrow("network_error")

  const [, firstRequest] = interceptPush.mock.calls[0]
  const syncedCount = await countRecordsInState(phone.database, phone.session.userId, "synced")
  expect(syncedCount).toBe(firstRequest.data.records.length)
})

it("keeps a page when the request for the next one fails", async () => {
  const { email, phone } = await createLargeJournal()
  await phone.runCycle()
  const tablet = await createSignedInDevice(server.url, email)
  const interceptPull = createInterceptorForwardingOnce()
  tablet.interceptRequests("/sync/pull", interceptPull)

  await expect(tablet.runCycle()).rejects.toThrow("network_error")

  const firstPage = await interceptPull.mock.results[0].value
  expect(await tablet.listReadings()).toHaveLength(firstPage.records.length)
})

it("reports a stored page without waiting for the next one", async () => {
  const { email, phone } = await createLargeJournal()
  await phone.runCycle()
  const tablet = await createSignedInDevice(server.url, email)
  tablet.interceptRequests("/sync/pull", createInterceptorForwardingOnce())
  const onProgress = jest.fn()

  await expect(tablet.runCycle({ onProgress })).rejects.toThrow("network_error")

  const [{ completedCount }] = onProgress.mock.lastCall
  expect(await tablet.listReadings()).toHaveLength(completedCount)
})
