import { deleteDeck } from "@/lib/decks/deletion"
import { eraseRecords } from "@/lib/journal/recentlyDeleted/storage"
import type { Deck } from "@/lib/records/types"
import { editDeck, insertDeck } from "@test/database"
import { getSharedServer } from "@test/server/sharedServer"

import { createSyncedPair, runCycles } from "./scenarios"
import type { SyncDevice } from "./SyncDevice"

const server = getSharedServer()

async function createSyncedDeckWithReading() {
  const { phone, tablet, reading } = await createSyncedPair(server.url, { deckNameText: "Moss" })
  const deck = await insertDeck(phone.database, { name: "Moss" }, await phone.getScope())
  await runCycles(phone, tablet)
  for (const device of [phone, tablet]) device.clock.advanceTime(60_000)
  return { phone, tablet, reading, deck }
}

/** The deletion stores `name` in each of the deck's readings. */
async function renameAndDeleteDeck(device: SyncDevice, deck: Deck, name: string) {
  const renamedDeck = await editDeck(device.database, deck, { name })
  await deleteDeck(device.database, renamedDeck, await device.getScope())
}

describe.each(["phone", "tablet"] as const)("when the %s syncs first", firstDevice => {
  it("does not revive a reading that another device has erased", async () => {
    const scenario = await createSyncedDeckWithReading()
    const { phone, tablet, reading, deck } = scenario
    await renameAndDeleteDeck(tablet, deck, "Fern")
    await phone.deleteReading(reading)
    await eraseRecords(phone, [reading.id], await phone.getScope())

    await runCycles(scenario[firstDevice], phone, tablet, phone)

    expect([await phone.listNotes(), await tablet.listNotes()]).toEqual([[], []])
  })

  it("makes no conflict copy of a reading that another device has edited", async () => {
    const scenario = await createSyncedDeckWithReading()
    const { phone, tablet, reading, deck } = scenario
    await renameAndDeleteDeck(tablet, deck, "Fern")
    await phone.editReading(reading, { notes: "phone" })

    await runCycles(scenario[firstDevice], phone, tablet, phone)

    expect([await phone.listNotes(), await tablet.listNotes()]).toEqual([["phone"], ["phone"]])
  })

  it("keeps an edit that preceded the deck's deletion", async () => {
    const scenario = await createSyncedDeckWithReading()
    const { phone, tablet, reading, deck } = scenario
    await tablet.editReading(reading, { notes: "tablet" })
    await renameAndDeleteDeck(tablet, deck, "Fern")
    await phone.editReading(reading, { notes: "phone" })

    await runCycles(scenario[firstDevice], phone, tablet, phone)

    expect(await phone.listNotes()).toEqual(["phone", "tablet"])
  })
})

it("converges on one deck name after two devices delete a deck under different names", async () => {
  const { phone, tablet, reading, deck } = await createSyncedDeckWithReading()
  await renameAndDeleteDeck(phone, deck, "Fern")
  await renameAndDeleteDeck(tablet, deck, "Reed")

  await runCycles(phone, tablet, phone)

  for (const device of [phone, tablet]) {
    expect((await device.getReading(reading.id)).content.deckNameText).toBe("Fern")
  }
})
