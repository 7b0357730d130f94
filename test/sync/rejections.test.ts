import { retryRejections } from "@/lib/account/sync/rejections"
import { ApiError } from "@/lib/api/ApiError"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import { putRecords } from "@/lib/records/storage"
import { getSharedServer } from "@test/server/sharedServer"

import { createSyncedPair, runCycles } from "./scenarios"
import { rejectAsProxy, type SyncDevice } from "./SyncDevice"

const server = getSharedServer()

async function insertUnvalidatedReading(device: SyncDevice, content: Partial<ReadingContent>) {
  const reading = await device.insertReading()
  await putRecords(device.database, [{ ...reading, content: { ...reading.content, ...content } }])
  return reading
}

it("rejects only the oversized record of a batch that also has a NUL and a lone surrogate", async () => {
  const { phone, tablet } = await createSyncedPair(server.url)
  await insertUnvalidatedReading(phone, { notes: "n\0ul" })
  await insertUnvalidatedReading(phone, { notes: "surro\ud83dgate" })
  const oversizedReading = await insertUnvalidatedReading(phone, { notes: "x".repeat(5_001) })
  await phone.insertReading({ notes: "valid" })

  await runCycles(phone, tablet)

  expect(await tablet.listNotes()).toEqual(["nul", "original", "surrogate", "valid"])
  expect(await phone.getReading(oversizedReading.id)).toMatchObject({
    syncState: "failed",
    syncErrorCode: "limit_exceeded",
  })
})

it("isolates the record that makes a proxy reject the whole request", async () => {
  const { phone, tablet } = await createSyncedPair(server.url)
  for (const notes of ["a", "b", "blocked", "c"]) await phone.insertReading({ notes })
  phone.interceptRequests("/sync/push", (forwardRequest, { data }) =>
    JSON.stringify(data).includes("blocked") ? rejectAsProxy(413) : forwardRequest(),
  )

  await runCycles(phone, tablet)

  expect(await tablet.listNotes()).toEqual(["a", "b", "c", "original"])
})

it.each([400, 401, 403, 404, 408, 409, 429, 500, 503])(
  "leaves a record pending while a proxy answers every push with %i",
  async status => {
    const { phone } = await createSyncedPair(server.url)
    const { id } = await phone.insertReading()
    phone.interceptRequests("/sync/push", () => rejectAsProxy(status))

    await expect(phone.runCycle()).rejects.toThrow(ApiError)

    expect((await phone.getReading(id)).syncState).toBe("pending")
  },
)

it("keeps a rejected edit through a pull, and uploads it on Retry", async () => {
  const { phone, tablet, reading } = await createSyncedPair(server.url)
  await tablet.editReading(reading, { notes: "tablet" })
  await phone.editReading(reading, { notes: "rejected" })
  phone.interceptNextRequest("/sync/push", () => rejectAsProxy(422))
  await runCycles(tablet, phone)

  await retryRejections(phone, phone.session.userId)
  await runCycles(phone, tablet)

  expect(await tablet.listNotes()).toEqual(["rejected", "tablet"])
})
