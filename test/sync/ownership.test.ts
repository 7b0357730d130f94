import { randomUUID } from "node:crypto"

import { fetchSignInOffers } from "@/lib/account/session"
import { findSession } from "@/lib/account/storage"
import { findReadingQuota } from "@/lib/billing/storage"
import { findDefaultDeck } from "@/lib/editor/deckChoice"
import { findLatestDraft } from "@/lib/records/drafts/storage"
import { buildUnsyncedFields } from "@/lib/records/localWrite"
import { GUEST_OWNER_ID } from "@/lib/records/scope"
import { putRecords } from "@/lib/records/storage"
import { insertDeck, insertDraft, insertReading } from "@test/database"
import { GUEST_SCOPE } from "@test/factories"
import { storePhoto } from "@test/photos"
import { getSharedServer } from "@test/server/sharedServer"

import {
  deleteAccountOnly,
  expireSession,
  getPenName,
  listOffers,
  setPenName,
} from "./accountActions"
import { createSyncedPair, downloadAccount, runCycles } from "./scenarios"
import { createSyncDevice, createUniqueEmail, dropRequest, type SyncDevice } from "./SyncDevice"

const server = getSharedServer()

it.each([
  ["sign-out", (device: SyncDevice) => device.signOut()],
  ["expiry", expireSession],
  ["deletion", deleteAccountOnly],
])("gives the next account nothing of the previous one's after %s", async (_cause, endSession) => {
  const { phone } = await createSyncedPair(server.url)
  await phone.insertReading({ notes: "unsynced" })
  await insertDraft(phone.database, phone.session.userId)
  await setPenName(phone, "Wren")
  await endSession(phone)

  const nextEmail = createUniqueEmail()
  await phone.signIn(nextEmail, ["guest", "previousAccount"])
  await phone.runCycle()

  expect(await phone.listNotes()).toEqual([])
  expect(await getPenName(phone)).toBe("Traveler")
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

  expect(await listOffers(phone)).toMatchObject([{ source: "guest", counts: { readingCount: 1 } }])
})

it("adds no duplicate when the guest has restored the account's own backup", async () => {
  const { email, phone, reading } = await createSyncedPair(server.url)
  await phone.signOut()
  await putRecords(phone.database, [
    { ...reading, id: randomUUID(), ...buildUnsyncedFields(GUEST_OWNER_ID) },
  ])

  await phone.signIn(email, ["guest"])

  expect(await phone.listNotes()).toEqual(["original"])
})

describe("after a sign-out", () => {
  it("hides the journal until the account returns, and then uploads its pending change", async () => {
    const { email, phone, tablet, reading } = await createSyncedPair(server.url)
    await phone.editReading(reading, { notes: "pending" })
    await phone.signOut()
    expect(await phone.listNotes()).toEqual([])

    await phone.signIn(email)
    await runCycles(phone, tablet)

    expect(await tablet.listNotes()).toEqual(["pending"])
  })

  it("keeps the guest's profile apart from the account's", async () => {
    const { email, phone } = await createSyncedPair(server.url)
    await setPenName(phone, "Wren")
    await phone.signOut()
    const penNames = [await getPenName(phone)]

    await setPenName(phone, "Ash")
    await phone.signIn(email)
    penNames.push(await getPenName(phone))
    await phone.signOut()
    penNames.push(await getPenName(phone))

    expect(penNames).toEqual(["Traveler", "Wren", "Ash"])
  })

  it("gives the guest's profile to an account that is new to the device", async () => {
    const { phone } = await createSyncedPair(server.url)
    await phone.signOut()
    await setPenName(phone, "Ash")

    await phone.signIn(createUniqueEmail())

    expect(await getPenName(phone)).toBe("Ash")
  })

  it("does not propose the account's deck for a new reading", async () => {
    const { phone } = await createSyncedPair(server.url, { deckNameText: "Moss" })
    await insertDeck(phone.database, {}, await phone.getScope())

    await phone.signOut()

    expect(await findDefaultDeck(phone.database, await phone.getScope())).toMatchObject({
      deckId: null,
      deckNameText: null,
    })
  })

  it.each([false, true])(
    "keeps the used quota if shouldRemoveJournal is %s",
    async shouldRemoveJournal => {
      const { phone } = await createSyncedPair(server.url)

      await phone.signOut({ shouldRemoveJournal })

      expect(await findReadingQuota(phone.database, GUEST_SCOPE)).toMatchObject({
        remainingCount: 4,
      })
    },
  )
})

describe("after an expiry", () => {
  it("uploads edits and new readings when the account returns", async () => {
    const { email, phone, tablet, reading } = await createSyncedPair(server.url)
    await expireSession(phone)
    await phone.editReading(reading, { notes: "edited" })
    await phone.insertReading({ notes: "new" })

    await phone.signIn(email)
    await runCycles(phone, tablet)

    expect(await tablet.listNotes()).toEqual(["edited", "new"])
  })

  it("asks the same account nothing about rows that it left out before", async () => {
    const { email, phone } = await createSyncedPair(server.url)
    await insertReading(phone.database)
    await expireSession(phone)
    const tokens = { userId: phone.session.userId, accessToken: "", refreshToken: "" }

    expect(await fetchSignInOffers(phone, { method: "email", email, tokens })).toEqual([])
  })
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

    expect(await phone.getReading(reading.id)).toBeNull()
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
