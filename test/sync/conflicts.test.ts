import { randomUUID } from "node:crypto"

import { partition } from "es-toolkit/array/partition"

import { runMaintenance } from "@/lib/account/maintenance"
import { findReadingQuota } from "@/lib/billing/storage"
import { chooseVersion, keepConflictCopy } from "@/lib/records/conflicts/storage"
import { putRecords } from "@/lib/records/storage"
import { isConflictCopy } from "@/lib/records/version"
import { subtractDaysFromNow } from "@test/factories"
import { setUpServer } from "@test/server/setUpServer"
import { startRealServer } from "@test/server/startRealServer"

import { createSyncedPair, downloadAccount, runCycles } from "./scenarios"
import { dropRequest } from "./SyncDevice"

const server = setUpServer(startRealServer)

it("keeps both texts when an open editor saves over a pulled edit", async () => {
  const { phone, tablet, reading } = await createSyncedPair(server.url)
  await tablet.editReading(reading, { notes: "tablet" })
  await runCycles(tablet, phone)

  await phone.editReading(reading, { notes: "phone" })
  await runCycles(phone, tablet)

  expect(await tablet.listNotes()).toEqual(["phone", "tablet"])
})

it("uploads a save made while a push is in flight", async () => {
  const { phone, tablet, reading } = await createSyncedPair(server.url)
  const firstEdit = await phone.editReading(reading, { notes: "first" })
  phone.interceptNextRequest("/sync/push", async forwardRequest => {
    await phone.editReading(firstEdit, { notes: "second" })
    return forwardRequest()
  })

  await runCycles(phone, tablet)

  expect(await tablet.listNotes()).toEqual(["second"])
})

it.each(["request", "response"])(
  "makes no copy when a push whose %s was lost arrives after a later edit",
  async lostMessage => {
    const { phone, tablet, reading } = await createSyncedPair(server.url)
    const firstEdit = await phone.editReading(reading, { notes: "first" })
    let deliverLateRequest!: () => Promise<unknown>
    phone.interceptNextRequest("/sync/push", async forwardRequest => {
      deliverLateRequest = forwardRequest
      if (lostMessage === "response") await forwardRequest()
      return dropRequest()
    })
    await expect(phone.runCycle()).rejects.toThrow("network_error")
    await phone.editReading(firstEdit, { notes: "second" })
    await phone.runCycle()

    await deliverLateRequest()
    await tablet.runCycle()

    expect(await tablet.listNotes()).toEqual(["second"])
  },
)

it.each([0, 1, 11_999])(
  "pushes a record with 12,000 ancestors, the stored version at index %i, with no copy",
  async index => {
    const { phone, tablet, reading } = await createSyncedPair(server.url)
    const edit = await phone.editReading(reading, { notes: "edited" })
    const ancestorMutationIds = Array.from({ length: 12_000 }, (): string => randomUUID())
    ancestorMutationIds[index] = reading.mutationId
    await putRecords(phone.database, [{ ...edit, ancestorMutationIds }])

    await runCycles(phone, tablet)

    expect(await tablet.listNotes()).toEqual(["edited"])
  },
)

it.each([
  ["deletion", 1],
  ["deletion", 45],
  ["edit", 1],
  ["edit", 45],
])(
  "keeps an offline edit of a deleted reading (%s first, after %i days)",
  async (first, dayCount) => {
    const { email, phone, tablet, reading } = await createSyncedPair(server.url)
    await tablet.editReading(reading, { notes: "offline edit" })
    phone.clock.advanceTime(60_000)
    await phone.deleteReading(reading)
    const [firstDevice, secondDevice] = first === "deletion" ? [phone, tablet] : [tablet, phone]

    await firstDevice.runCycle()
    phone.clock.setTime(new Date(subtractDaysFromNow(-dayCount)))
    await runMaintenance(phone)
    await server.runCommand("purge", phone.clock.getNow())
    await secondDevice.runCycle()

    expect(await (await downloadAccount(server.url, email)).listNotes()).toEqual(["offline edit"])
  },
)

it.each(["phone", "tablet"])(
  "keeps only the chosen version from the %s, under the source's id",
  async notes => {
    const { phone, tablet, reading } = await createSyncedPair(server.url)
    await tablet.editReading(reading, { notes: "tablet" })
    await phone.editReading(reading, { notes: "phone" })
    await runCycles(tablet, phone)
    const [[chosen], [other]] = partition(
      await phone.listReadings(),
      ({ content }) => content.notes === notes,
    )

    await chooseVersion(phone.database, { chosen, other }, await phone.getScope())
    await runCycles(phone, tablet)

    expect(await tablet.listReadings()).toMatchObject([{ id: reading.id, content: { notes } }])
  },
)

describe("a kept conflict copy", () => {
  async function keepCopyOnPhone() {
    const { phone, tablet, reading } = await createSyncedPair(server.url)
    await tablet.editReading(reading, { notes: "tablet" })
    await phone.editReading(reading, { notes: "phone" })
    await runCycles(tablet, phone)
    const copy = (await phone.listReadings()).find(isConflictCopy)!
    await keepConflictCopy(phone.database, copy)
    await runCycles(phone, tablet)
    return tablet
  }

  it("is an ordinary reading on the other device", async () => {
    const tablet = await keepCopyOnPhone()

    expect((await tablet.listReadings()).map(isConflictCopy)).toEqual([false, false])
  })

  it("uses no quota", async () => {
    const tablet = await keepCopyOnPhone()
    const scope = { ...(await tablet.getScope()), isPremium: false }

    expect(await findReadingQuota(tablet.database, scope)).toMatchObject({ remainingCount: 4 })
  })
})
