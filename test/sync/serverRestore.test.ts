import { deleteAccount } from "@/lib/account/accountDeletion"
import { listMergeOffers, mergeOfferedRows } from "@/lib/account/guestMerge"
import { findSession } from "@/lib/account/storage"
import { loadSession } from "@/lib/account/store"
import { findProfile } from "@/lib/profile/storage"
import { updateProfile } from "@/lib/profile/store"
import { JPEG_BYTES, storePhoto } from "@test/photos"
import { setUpServer } from "@test/server/setUpServer"
import { startRealServer } from "@test/server/startRealServer"

import { createSyncedPair, downloadAccount, runCycles } from "./scenarios"
import { createUniqueEmail, type SyncDevice } from "./SyncDevice"

// Each test runs pg_dump and pg_restore, and no operator command.
const server = setUpServer(startRealServer)

async function syncPenName(device: SyncDevice, penName: string): Promise<void> {
  await loadSession(device)
  await updateProfile(device, { penName })
  await device.runCycle()
}

async function writeAfterBackup(device: SyncDevice): Promise<string> {
  const photo = await storePhoto(device)
  await device.insertReading({ notes: "after the backup", photos: [photo] })
  await syncPenName(device, "Linnet")
  return photo.id
}

async function loadJournal(device: SyncDevice, photoId: string) {
  return {
    notes: await device.listNotes(),
    photoBytes: await device.photoFiles.readBytes(photoId),
    penName: (await findProfile(device.keyValueStorage, device.session.userId))?.content.penName,
  }
}

const COMPLETE_JOURNAL = {
  notes: ["after the backup", "original"],
  photoBytes: JPEG_BYTES,
  penName: "Linnet",
}

it("uploads again what the backup lacks", async () => {
  const { phone, tablet } = await createSyncedPair(server.url)
  await syncPenName(tablet, "Wren")
  const restoreBackup = server.createBackup()
  const photoId = await writeAfterBackup(phone)

  restoreBackup()
  await runCycles(phone, tablet)

  expect(await loadJournal(phone, photoId)).toEqual(COMPLETE_JOURNAL)
  expect(await loadJournal(tablet, photoId)).toEqual(COMPLETE_JOURNAL)
})

it("reports the deletion of an account that was deleted after the backup", async () => {
  const { phone, tablet } = await createSyncedPair(server.url)
  const restoreBackup = server.createBackup()
  await deleteAccount(phone, phone.session, { shouldRemoveJournal: true })

  restoreBackup()
  await expect(tablet.runCycle()).rejects.toThrow("session_ended")

  expect(await findSession(tablet.database)).toMatchObject({ status: "deletionDetected" })
})

describe("an account created after the backup", () => {
  async function createLostAccount() {
    const restoreBackup = server.createBackup()
    const pair = await createSyncedPair(server.url)
    const photoId = await writeAfterBackup(pair.phone)
    restoreBackup()
    await expect(pair.phone.runCycle()).rejects.toThrow("session_ended")
    return { ...pair, photoId }
  }

  it("has an expired session, and its journal stays visible", async () => {
    const { phone, photoId } = await createLostAccount()

    expect(await findSession(phone.database)).toMatchObject({ status: "expired" })
    expect(await loadJournal(phone, photoId)).toEqual(COMPLETE_JOURNAL)
  })

  it("is offered to its own address only, even after a sign-out", async () => {
    const { email, phone } = await createLostAccount()
    await phone.signOut()

    await phone.signIn(createUniqueEmail())
    expect(await listMergeOffers(phone.database, phone.session.userId)).toEqual([])
    await phone.signIn(email)

    expect(await listMergeOffers(phone.database, phone.session.userId)).toMatchObject([
      { source: "previousAccount", counts: { readingCount: 2 } },
    ])
  })

  it("moves to the new user id without duplicates, at sign-in or later", async () => {
    const { email, phone, tablet, photoId } = await createLostAccount()

    await phone.signIn(email, ["previousAccount"])
    await tablet.signIn(email)
    await runCycles(phone, tablet)
    await mergeOfferedRows(tablet, tablet.session.userId, ["previousAccount"])
    await tablet.runCycle()

    expect(await loadJournal(tablet, photoId)).toEqual(COMPLETE_JOURNAL)
    expect(await loadJournal(await downloadAccount(server.url, email), photoId)).toEqual(
      COMPLETE_JOURNAL,
    )
  })
})
