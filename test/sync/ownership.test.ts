import { deleteAccount } from "@/lib/account/accountDeletion"
import { countLiveRecords } from "@/lib/account/recordCounts"
import { invalidateSession } from "@/lib/account/session"
import { findSession } from "@/lib/account/storage"
import { findLatestDraft, putDraft } from "@/lib/records/drafts/storage"
import { GUEST_OWNER_ID } from "@/lib/records/scope"
import { insertDraft } from "@test/database"
import { storePhoto } from "@test/photos"
import { getSharedServer } from "@test/server/sharedServer"

import { createSyncedPair, downloadAccount, runCycles } from "./scenarios"
import { createSyncDevice, createUniqueEmail, dropRequest, type SyncDevice } from "./SyncDevice"

const server = getSharedServer()

it.each([
  ["sign-out", (device: SyncDevice) => device.signOut()],
  ["expiry", (device: SyncDevice) => invalidateSession(device, device.session, "expired")],
  [
    "deletion",
    (device: SyncDevice) => deleteAccount(device, device.session, { shouldRemoveJournal: false }),
  ],
])("gives the next account nothing of the last one's after %s", async (_cause, endSession) => {
  const { phone, reading } = await createSyncedPair(server.url)
  await phone.insertReading({ notes: "unsynced" })
  await insertDraft(phone.database, phone.session.userId)
  await endSession(phone)
  const editedReading = await phone.editReading(reading, { notes: "edited while signed out" })
  const draft = { id: reading.id, baseVersion: editedReading, values: editedReading.content }
  await putDraft(phone.database, { ownerId: GUEST_OWNER_ID, recordType: "reading" }, draft)

  const nextEmail = createUniqueEmail()
  await phone.signIn(nextEmail, { isGuestMergeConfirmed: true })
  await phone.runCycle()

  expect(await phone.listNotes()).toEqual([])
  expect(await findLatestDraft(phone.database, phone.session.userId)).toBeNull()
  expect(await (await downloadAccount(server.url, nextEmail)).listNotes()).toEqual([])
})

it("moves the guest's reading and draft to the device's first account", async () => {
  const phone = await createSyncDevice(server.url)
  await phone.insertReading({ notes: "guest" })
  await insertDraft(phone.database, GUEST_OWNER_ID)

  await phone.signIn(createUniqueEmail())

  expect(await phone.listNotes()).toEqual(["guest"])
  expect(await findLatestDraft(phone.database, phone.session.userId)).not.toBeNull()
})

it("keeps both sets when a guest joins an account that has data", async () => {
  const { email, phone } = await createSyncedPair(server.url)
  const guestDevice = await createSyncDevice(server.url)
  await guestDevice.insertReading({ notes: "guest" })

  await guestDevice.signIn(email)
  await runCycles(guestDevice, phone)

  expect(await phone.listNotes()).toEqual(["guest", "original"])
})

it("merges nothing at a later sign-in without confirmation", async () => {
  const { email, phone } = await createSyncedPair(server.url)
  await phone.signOut()
  await phone.insertReading()

  await phone.signIn(email)

  const guestCounts = await countLiveRecords(phone.database, "=", GUEST_OWNER_ID)
  expect(guestCounts).toEqual({ readingCount: 1, deckCount: 0 })
})

it("uploads an edit made while signed out when its owner returns", async () => {
  const { email, phone, tablet, reading } = await createSyncedPair(server.url)
  await phone.signOut()
  await phone.editReading(reading, { notes: "edited while signed out" })

  await phone.signIn(email)
  await runCycles(phone, tablet)

  expect(await tablet.listNotes()).toEqual(["edited while signed out"])
})

describe("removing the journal", () => {
  it("removes the account's rows, draft and files, and leaves the guest's", async () => {
    const { email, phone } = await createSyncedPair(server.url)
    await phone.signOut()
    const guestPhoto = await storePhoto(phone)
    await phone.insertReading({ notes: "guest", photos: [guestPhoto] })
    await phone.signIn(email)
    await phone.insertReading({ photos: [await storePhoto(phone)] })
    await insertDraft(phone.database, phone.session.userId, [await storePhoto(phone)])

    await phone.signOut({ shouldRemoveJournal: true })

    expect(await phone.listNotes()).toEqual(["guest"])
    expect(await phone.photoFiles.listFiles()).toMatchObject([{ photoId: guestPhoto.id }])
    expect(await findLatestDraft(phone.database, phone.session.userId)).toBeNull()
  })

  it.each(["/sync/push", "/sync/pull"] as const)("ignores a late %s response", async url => {
    const { phone, tablet, reading } = await createSyncedPair(server.url)
    await tablet.editReading(reading, { notes: "tablet" })
    await tablet.runCycle()
    await phone.editReading(reading, { notes: "phone" })
    phone.interceptNextRequest(url, forwardRequest =>
      forwardRequest().finally(() => phone.signOut({ shouldRemoveJournal: true })),
    )

    await expect(phone.runCycle()).rejects.toThrow("session_ended")

    expect(await phone.listNotes()).toEqual([])
  })

  it("downloads the journal again at the next sign-in", async () => {
    const { email, phone } = await createSyncedPair(server.url)
    await phone.signOut({ shouldRemoveJournal: true })

    await phone.signIn(email)
    await phone.runCycle()

    expect(await phone.listNotes()).toEqual(["original"])
  })
})

it("signs out without reaching the server", async () => {
  const { phone } = await createSyncedPair(server.url)
  phone.interceptRequests("/auth/logout", dropRequest)

  await phone.signOut()

  expect(await findSession(phone.database)).toMatchObject({ status: "signedOut" })
})
