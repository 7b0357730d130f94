import { randomUUID } from "node:crypto"

import { acknowledgeDeletion } from "@/lib/account/accountDeletion"
import { listOwnerRows } from "@/lib/account/ownerRows"
import { reconcileOwnership } from "@/lib/account/ownershipUpgrade"
import { saveReading } from "@/lib/readings/storage"
import { findLatestDraft, listDrafts, putDraft } from "@/lib/records/drafts/storage"
import { GUEST_OWNER_ID } from "@/lib/records/scope"
import { insertDraft } from "@test/database"
import { getSharedServer } from "@test/server/sharedServer"

import { deleteAccountOnly, getPenName, listOffers, setPenName } from "./accountActions"
import { createSyncedPair, downloadAccount } from "./scenarios"
import { createUniqueEmail, dropRequest } from "./SyncDevice"

const server = getSharedServer()

describe("after an account deletion", () => {
  async function createDeviceWithKeptJournal() {
    const { email, phone, tablet } = await createSyncedPair(server.url)
    await phone.deleteReading(await phone.insertReading({ notes: "deleted" }))
    await insertDraft(phone.database, phone.session.userId)
    await setPenName(phone, "Wren")
    await deleteAccountOnly(phone)
    await phone.insertReading({ notes: "guest" })
    return { email, phone, tablet }
  }

  it("gives the guest the readings, the draft and the profile", async () => {
    const { phone } = await createDeviceWithKeptJournal()

    expect(await phone.listNotes()).toEqual(["guest", "original"])
    expect(await findLatestDraft(phone.database, GUEST_OWNER_ID)).not.toBeNull()
    expect(await getPenName(phone)).toBe("Wren")
  })

  it("offers the kept rows apart from the guest's own", async () => {
    const { email, phone } = await createDeviceWithKeptJournal()

    await phone.signIn(email)

    expect(await listOffers(phone)).toMatchObject([
      { source: "guest", counts: { readingCount: 1, draftCount: 0 } },
      { source: "deletedAccount", counts: { readingCount: 1, draftCount: 1 } },
    ])
  })

  it("uploads the kept rows without their tombstones", async () => {
    const { email, phone } = await createDeviceWithKeptJournal()

    await phone.signIn(email, ["deletedAccount"])
    await phone.runCycle()

    const { database, session } = await downloadAccount(server.url, email)
    expect(await listOwnerRows(database, session.userId)).toMatchObject([{ kind: "reading" }])
  })

  describe("with the draft of a deleted reading", () => {
    async function mergeKeptDraft() {
      const { email, phone, reading } = await createSyncedPair(server.url)
      const key = { ownerId: reading.ownerId, recordType: "reading" } as const
      await putDraft(phone.database, key, { id: reading.id, baseVersion: reading, values: {} })
      await phone.deleteReading(reading)
      await deleteAccountOnly(phone)
      await phone.signIn(email, ["deletedAccount"])
      return { phone, reading }
    }

    it("moves the draft without the tombstone", async () => {
      const { phone } = await mergeKeptDraft()

      expect(await listOwnerRows(phone.database, phone.session.userId)).toMatchObject([
        { kind: "draft" },
      ])
    })

    it("can save the moved draft", async () => {
      const { phone, reading } = await mergeKeptDraft()
      const { draft } = (await findLatestDraft(phone.database, phone.session.userId))!

      await saveReading(
        phone.database,
        { ...draft, content: reading.content },
        await phone.getScope(),
      )

      expect(await phone.listNotes()).toEqual(["original"])
    })
  })

  it("keeps what an open editor wrote after the rows became the guest's", async () => {
    const { phone } = await createSyncedPair(server.url)
    const key = { ownerId: phone.session.userId, recordType: "reading" } as const
    const draft = { id: randomUUID(), baseVersion: null }
    await putDraft(phone.database, key, { ...draft, values: { notes: "earlier" } })
    await deleteAccountOnly(phone)
    await putDraft(phone.database, key, { ...draft, values: { notes: "later" } })

    await reconcileOwnership(phone)

    const drafts = await listDrafts(phone.database, GUEST_OWNER_ID)
    expect(drafts.map(({ draft }) => draft.values.notes)).toEqual(["later", "earlier"])
  })

  it("removes only the account's rows from a device that detects it", async () => {
    const { tablet } = await createDeviceWithKeptJournal()
    await expect(tablet.runCycle()).rejects.toThrow("session_ended")
    await tablet.insertReading({ notes: "guest" })

    await acknowledgeDeletion(tablet, tablet.session, { shouldRemoveJournal: true })

    expect(await tablet.listNotes()).toEqual(["guest"])
  })
})

describe("a device that was signed out during the account's deletion", () => {
  async function createSignedOutDevice() {
    const { email, phone, tablet } = await createSyncedPair(server.url)
    await tablet.deleteReading(await tablet.insertReading({ notes: "deleted" }))
    await tablet.signOut()
    await deleteAccountOnly(phone)
    return { email, tablet }
  }

  it("offers the journal as a deleted account's", async () => {
    const { email, tablet } = await createSignedOutDevice()

    await tablet.signIn(email)

    expect(await listOffers(tablet)).toMatchObject([
      { source: "deletedAccount", counts: { readingCount: 1 } },
    ])
  })

  it("uploads the accepted rows without their tombstones", async () => {
    const { email, tablet } = await createSignedOutDevice()

    await tablet.signIn(email, ["previousAccount", "deletedAccount"])
    await tablet.runCycle()

    const { database, session } = await downloadAccount(server.url, email)
    expect(await listOwnerRows(database, session.userId)).toMatchObject([{ kind: "reading" }])
  })

  it("hides a declined journal from the guest and from another address", async () => {
    const { email, tablet } = await createSignedOutDevice()
    await tablet.signIn(email)

    await tablet.signOut()
    expect(await tablet.listNotes()).toEqual([])
    await tablet.signIn(createUniqueEmail())

    expect(await listOffers(tablet)).toEqual([])
  })

  it("starts no session while the account's status is unknown", async () => {
    const { email, tablet } = await createSignedOutDevice()
    tablet.interceptNextRequest("/account/status", dropRequest)

    await expect(tablet.signIn(email)).rejects.toThrow("network_error")
    expect((await tablet.getScope()).userId).toBeNull()
  })
})
