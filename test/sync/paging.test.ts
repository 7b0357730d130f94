import { putRecords } from "@/lib/records/storage"
import { generateJournal } from "@dev/sample/generateJournal"
import { NOW } from "@test/factories"
import { setUpServer } from "@test/server/setUpServer"
import { startRealServer } from "@test/server/startRealServer"

import { createSignedInDevice, createUniqueEmail } from "./SyncDevice"

const READING_COUNT = 700

const server = setUpServer(startRealServer)

async function createLargeJournal() {
  const email = createUniqueEmail()
  const phone = await createSignedInDevice(server.url, email)
  const ownerId = phone.session.userId
  const options = { seed: 1, readingCount: READING_COUNT, deckCount: 1, now: NOW, ownerId }
  await putRecords(phone.database, generateJournal(options).readings)
  return { email, phone }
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
