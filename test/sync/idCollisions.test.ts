import { listDecks } from "@/lib/records/collectionStorage"
import { buildUnsyncedFields } from "@/lib/records/localWrite"
import { putRecords } from "@/lib/records/storage"
import { insertDeck } from "@test/database"
import { getSharedServer } from "@test/server/sharedServer"

import { downloadAccount, runCycles } from "./scenarios"
import { createSignedInDevice, createUniqueEmail } from "./SyncDevice"

const server = getSharedServer()

/** The shared device holds a restored backup under a second account, then signs in to the first. */
async function createIdCollision() {
  const [firstEmail, secondEmail] = [createUniqueEmail(), createUniqueEmail()]
  const phone = await createSignedInDevice(server.url, firstEmail)
  const deck = await insertDeck(phone.database, {}, await phone.getScope())
  const reading = await phone.insertReading({ notes: "first account", deckId: deck.id })

  const sharedDevice = await createSignedInDevice(server.url, secondEmail)
  const localFields = buildUnsyncedFields(sharedDevice.session.userId)
  const restoredRecords = [deck, reading].map(record => ({ ...record, ...localFields }))
  await putRecords(sharedDevice.database, restoredRecords)
  await sharedDevice.editReading(reading, { notes: "second account" })
  await sharedDevice.signOut()

  await sharedDevice.signIn(firstEmail)
  await runCycles(phone, sharedDevice)
  return { phone, sharedDevice, secondEmail, reading }
}

it("shows the pulled reading, linked to the pulled deck", async () => {
  const { sharedDevice } = await createIdCollision()

  const [deck] = await listDecks(sharedDevice.database, await sharedDevice.getScope())

  expect(await sharedDevice.listReadings()).toMatchObject([
    { content: { notes: "first account", deckId: deck.id } },
  ])
})

it("pushes an edit of the pulled reading under its server ids", async () => {
  const { phone, sharedDevice, reading } = await createIdCollision()
  const [pulledReading] = await sharedDevice.listReadings()

  await sharedDevice.editReading(pulledReading, { notes: "edited" })
  await runCycles(sharedDevice, phone)

  expect(await phone.listReadings()).toMatchObject([
    { id: reading.id, content: { notes: "edited", deckId: reading.content.deckId } },
  ])
})

it("leaves the other owner's unsynced reading for that owner's account", async () => {
  const { sharedDevice, secondEmail } = await createIdCollision()

  await sharedDevice.signOut()
  await sharedDevice.signIn(secondEmail)
  await sharedDevice.runCycle()

  expect(await (await downloadAccount(server.url, secondEmail)).listNotes()).toEqual([
    "second account",
  ])
})
