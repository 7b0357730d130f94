import { deleteRecord } from "@/lib/records/localWrite"
import { listSpreads, saveSpread } from "@/lib/spreads/storage"
import { createSpreadsFromReadings } from "@/lib/spreads/upgradeStorage"
import { getSharedServer } from "@test/server/sharedServer"

import { createSyncedPair, runCycles } from "./scenarios"
import type { SyncDevice } from "./SyncDevice"

const server = getSharedServer()

/** Both devices have a custom reading, and only `phone` has created its spread. */
async function upgradeFirstDevice() {
  const content = { type: "custom", customTypeLabel: "Fork" } as const
  const { phone, tablet } = await createSyncedPair(server.url, content)
  const scope = await phone.getScope()
  await createSpreadsFromReadings(phone.database)
  await phone.runCycle()
  const [spread] = await listSpreads(phone.database, scope)
  return { phone, tablet, scope, spread: spread! }
}

async function listSpreadNames(device: SyncDevice): Promise<string[]> {
  const spreads = await listSpreads(device.database, await device.getScope())
  return spreads.map(spread => spread.content.name)
}

it("does not recreate a deleted spread on a device that upgrades later", async () => {
  const { phone, tablet, scope, spread } = await upgradeFirstDevice()
  await deleteRecord(phone.database, spread, scope)

  await createSpreadsFromReadings(tablet.database)
  await runCycles(phone, tablet)

  expect(await listSpreadNames(tablet)).toEqual([])
})

it("does not recreate a renamed spread on a device that upgrades later", async () => {
  const { phone, tablet, scope, spread } = await upgradeFirstDevice()
  const content = { ...spread.content, name: "Crossroads" }
  await saveSpread(phone.database, { id: spread.id, baseVersion: spread, content }, scope)

  await createSpreadsFromReadings(tablet.database)
  await runCycles(phone, tablet)

  expect(await listSpreadNames(tablet)).toEqual(["Crossroads"])
})

it("does not replace the tombstone of a spread on a second run", async () => {
  const { phone, scope, spread } = await upgradeFirstDevice()
  await deleteRecord(phone.database, spread, scope)

  await createSpreadsFromReadings(phone.database)

  expect(await listSpreadNames(phone)).toEqual([])
})
