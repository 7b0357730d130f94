import * as fc from "fast-check"

import {
  applyActions,
  createActionsArbitrary,
  createJournal,
  type Journal,
} from "@test/collection/actions"
import { listLostMeanings, listShownCards } from "@test/collection/snapshots"
import { getSharedServer } from "@test/server/sharedServer"

import { createSyncedPair, runCycles } from "./scenarios"

const server = getSharedServer()

/** Calls `checkJournals` after two devices have edited one collection offline and then synced. */
async function assertAfterOfflineEdits(
  checkJournals: (phone: Journal, tablet: Journal) => Promise<void>,
): Promise<void> {
  const actions = createActionsArbitrary(12)
  const scenario = fc.record({ shared: actions, onPhone: actions, onTablet: actions })
  const property = fc.asyncProperty(scenario, async ({ shared, onPhone, onTablet }) => {
    const { phone, tablet } = await createSyncedPair(server.url, { deckNameText: "Moss" })
    const phoneJournal = createJournal(phone.database, await phone.getScope())
    await applyActions(phoneJournal, shared)
    await runCycles(phone, tablet)
    const scope = { ...phoneJournal.scope, now: new Date(phoneJournal.scope.now.getTime() + 500) }
    // Both journals append to one `writtenMeanings`.
    const tabletJournal = { ...phoneJournal, database: tablet.database, scope, deletions: [] }

    await applyActions(phoneJournal, onPhone)
    await applyActions(tabletJournal, onTablet)
    await runCycles(phone, tablet, phone)

    await checkJournals(phoneJournal, tabletJournal)
  })
  await fc.assert(property, { seed: 14, numRuns: 6, endOnFailure: true })
}

it("shows the same cards on both devices", async () => {
  await assertAfterOfflineEdits(async (phone, tablet) => {
    expect(await listShownCards(tablet)).toEqual(await listShownCards(phone))
  })
})

it("keeps the meanings from both devices", async () => {
  await assertAfterOfflineEdits(async phone => {
    expect(await listLostMeanings(phone, phone.writtenMeanings)).toEqual([])
  })
})
