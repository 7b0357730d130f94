import { randomUUID } from "node:crypto"

import { eraseRecords } from "@/lib/journal/recentlyDeleted/storage"
import { buildUnsyncedFields } from "@/lib/records/localWrite"
import { GUEST_OWNER_ID } from "@/lib/records/scope"
import { putRecords } from "@/lib/records/storage"
import { getSharedServer } from "@test/server/sharedServer"

import { createSyncedPair, runCycles } from "./scenarios"
import { dropResponse, type SyncDevice } from "./SyncDevice"

const server = getSharedServer()

describe.each(["phone", "tablet"])("when the %s pushes first", firstDevice => {
  function syncPair(phone: SyncDevice, tablet: SyncDevice): Promise<void> {
    return firstDevice === "phone"
      ? runCycles(phone, tablet, phone)
      : runCycles(tablet, phone, tablet)
  }

  it.each([
    [{ isFavorite: true }, { notes: "rewritten" }],
    [{ isFavorite: true }, { outcome: "It went well" }],
    [{ isFavorite: true }, { followUpDate: "2027-02-01" }],
    [{ followUpDate: "2027-02-01" }, { outcome: "It went well" }],
  ])("merges the minor change %j with the edit %j, with no copy", async (minorChange, edit) => {
    const { phone, tablet, reading } = await createSyncedPair(server.url)
    await phone.saveMinorChange(reading, minorChange)
    tablet.clock.advanceTime(60_000)
    await tablet.editReading(reading, edit)

    await syncPair(phone, tablet)

    const expected = [{ id: reading.id, content: { ...minorChange, ...edit } }]
    expect(await phone.listReadings()).toMatchObject(expected)
    expect(await tablet.listReadings()).toMatchObject(expected)
  })

  it("merges the removal of isFavorite with an edit", async () => {
    const { phone, tablet, reading } = await createSyncedPair(server.url, { isFavorite: true })
    await phone.saveMinorChange(reading, { isFavorite: false })
    await tablet.editReading(reading, { notes: "rewritten" })

    await syncPair(phone, tablet)

    expect(await tablet.listReadings()).toMatchObject([
      { content: { isFavorite: false, notes: "rewritten" } },
    ])
  })

  it("keeps the later of two changes to followUpDate", async () => {
    const { phone, tablet, reading } = await createSyncedPair(server.url)
    await phone.saveMinorChange(reading, { followUpDate: "2027-03-01" })
    tablet.clock.advanceTime(60_000)
    await tablet.saveMinorChange(reading, { followUpDate: "2027-02-01" })

    await syncPair(phone, tablet)

    expect(await phone.listReadings()).toMatchObject([{ content: { followUpDate: "2027-02-01" } }])
  })

  it("does not restore an erased reading for a minor change", async () => {
    const { phone, tablet, reading } = await createSyncedPair(server.url)
    await phone.saveMinorChange(reading, { isFavorite: true })
    await tablet.deleteReading(reading)
    await eraseRecords(tablet, [reading.id], await tablet.getScope())

    await syncPair(phone, tablet)

    expect(await phone.listNotes()).toEqual([])
    expect((await phone.getReading(reading.id)).content).toBeNull()
  })
})

it("keeps the first pushed of two changes with equal times", async () => {
  const { phone, tablet, reading } = await createSyncedPair(server.url)
  await phone.saveMinorChange(reading, { followUpDate: "2027-03-01" })
  await tablet.saveMinorChange(reading, { followUpDate: "2027-02-01" })

  await runCycles(phone, tablet)

  expect(await tablet.listReadings()).toMatchObject([{ content: { followUpDate: "2027-03-01" } }])
})

it("replaces a change from a device whose clock is ahead", async () => {
  const { phone, tablet, reading } = await createSyncedPair(server.url)
  tablet.clock.advanceTime(60_000)
  await tablet.saveMinorChange(reading, { isFavorite: true })
  await runCycles(tablet, phone)

  await phone.saveMinorChange(reading, { isFavorite: false })
  await runCycles(phone, tablet)

  expect(await tablet.listReadings()).toMatchObject([{ content: { isFavorite: false } }])
})

it("uploads a minor change made while a push is in flight", async () => {
  const { phone, tablet, reading } = await createSyncedPair(server.url)
  await phone.editReading(reading, { notes: "rewritten" })
  phone.interceptNextRequest("/sync/push", async forwardRequest => {
    await phone.saveMinorChange(reading, { isFavorite: true })
    return forwardRequest()
  })

  await runCycles(phone, tablet)

  expect(await tablet.listReadings()).toMatchObject([{ content: { isFavorite: true } }])
})

it("makes no copy when an edit follows a merge whose response was lost", async () => {
  const { phone, tablet, reading } = await createSyncedPair(server.url)
  await tablet.saveMinorChange(reading, { isFavorite: true })
  await tablet.runCycle()
  const firstEdit = await phone.editReading(reading, { notes: "first" })
  phone.interceptNextRequest("/sync/push", dropResponse)
  await expect(phone.runCycle()).rejects.toThrow("network_error")

  await phone.editReading(firstEdit, { notes: "second" })
  await phone.runCycle()

  expect(await phone.listReadings()).toMatchObject([
    { content: { isFavorite: true, notes: "second" } },
  ])
})

it("keeps the guest's minor change to a version that the account also has", async () => {
  const { email, phone, tablet, reading } = await createSyncedPair(server.url)
  await phone.signOut()
  const restoredReading = { ...reading, id: randomUUID(), ...buildUnsyncedFields(GUEST_OWNER_ID) }
  await putRecords(phone.database, [restoredReading])
  await phone.saveMinorChange(restoredReading, { isFavorite: true })

  await phone.signIn(email, ["guest"])
  await runCycles(phone, tablet)

  expect(await tablet.listReadings()).toMatchObject([
    { id: reading.id, content: { isFavorite: true } },
  ])
})
