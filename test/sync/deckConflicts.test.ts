import { listDecks } from "@/lib/records/collectionStorage"
import { findConflictingRecord, keepConflictCopy } from "@/lib/records/conflicts/storage"
import { deleteRecord } from "@/lib/records/localWrite"
import { isConflictCopy } from "@/lib/records/version"
import { editDeck, insertDeck } from "@test/database"
import { getSharedServer } from "@test/server/sharedServer"

import { createSyncedPair, runCycles } from "./scenarios"
import type { SyncDevice } from "./SyncDevice"

const server = getSharedServer()

async function listDeviceDecks(device: SyncDevice) {
  return listDecks(device.database, await device.getScope())
}

async function listDeckNotes(device: SyncDevice) {
  const decks = await listDeviceDecks(device)
  return decks.map(deck => `${deck.content.notes}${isConflictCopy(deck) ? " (copy)" : ""}`).sort()
}

async function createSyncedDeck() {
  const { phone, tablet } = await createSyncedPair(server.url)
  const deck = await insertDeck(phone.database, {}, await phone.getScope())
  await runCycles(phone, tablet)
  return { phone, tablet, deck }
}

async function createDeckConflict() {
  const { phone, tablet, deck } = await createSyncedDeck()
  await editDeck(tablet.database, deck, { notes: "tablet" })
  await editDeck(phone.database, deck, { notes: "phone" })
  await runCycles(tablet, phone, tablet)
  const copy = (await listDeviceDecks(phone)).find(isConflictCopy)!
  return { phone, tablet, deck, copy }
}

it("keeps both edits of a deck on both devices", async () => {
  const { phone, tablet } = await createDeckConflict()

  expect(await listDeckNotes(phone)).toEqual(["phone (copy)", "tablet"])
  expect(await listDeckNotes(tablet)).toEqual(["phone (copy)", "tablet"])
})

it("links the copy to the deck that keeps the id", async () => {
  const { phone, deck, copy } = await createDeckConflict()

  const source = await findConflictingRecord(phone.database, copy, await phone.getScope())

  expect(source).toMatchObject({ id: deck.id, content: { notes: "tablet" } })
})

it("makes a kept copy an ordinary deck on the other device", async () => {
  const { phone, tablet, copy } = await createDeckConflict()

  await keepConflictCopy(phone.database, copy)
  await runCycles(phone, tablet)

  expect(await listDeckNotes(tablet)).toEqual(["phone", "tablet"])
})

it("keeps an offline edit of a deck that another device deletes later", async () => {
  const { phone, tablet, deck } = await createSyncedDeck()
  await editDeck(tablet.database, deck, { notes: "offline edit" })
  phone.clock.advanceTime(60_000)
  await deleteRecord(phone.database, deck, await phone.getScope())

  await runCycles(phone, tablet, phone)

  expect(await listDeckNotes(phone)).toEqual(["offline edit (copy)"])
})
