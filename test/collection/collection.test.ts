import * as fc from "fast-check"

import { createTestDatabase } from "@test/database"
import { GUEST_SCOPE } from "@test/factories"

import { applyActions, createActionsArbitrary, createJournal, type Journal } from "./actions"
import { listLostMeanings, listShownCards, listStaleRows } from "./snapshots"

const RUN_OPTIONS = { seed: 14, numRuns: 12, endOnFailure: true }
const CARD_EDITS = ["addCard", "renameCard", "addMeaning", "setPhoto"] as const

async function createGuestJournal(): Promise<Journal> {
  return createJournal(await createTestDatabase(), GUEST_SCOPE)
}

it("keeps the derived rows equal to a full rebuild after each action", async () => {
  const property = fc.asyncProperty(createActionsArbitrary(24), async actions => {
    const journal = await createGuestJournal()
    for (const action of actions) {
      await applyActions(journal, [action])

      expect(await listStaleRows(journal)).toEqual([])
    }
  })
  await fc.assert(property, RUN_OPTIONS)
})

it("keeps every meaning in a live or a restorable record", async () => {
  const property = fc.asyncProperty(createActionsArbitrary(24), async actions => {
    const journal = await createGuestJournal()

    await applyActions(journal, actions)

    expect(await listLostMeanings(journal, journal.writtenMeanings)).toEqual([])
  })
  await fc.assert(property, RUN_OPTIONS)
})

it("keeps each drawn card's meanings and photo through edits of any card", async () => {
  const editsArbitrary = createActionsArbitrary(8, CARD_EDITS)
  const property = fc.asyncProperty(
    createActionsArbitrary(16),
    editsArbitrary,
    async (setup, edits) => {
      const journal = await createGuestJournal()
      await applyActions(journal, setup)
      for (const edit of edits) {
        const expectedCards = (await listShownCards(journal)).map(card => ({
          meanings: expect.arrayContaining(card.meanings),
          ...(card.photoId && { photoId: expect.any(String) }),
        }))

        await applyActions(journal, [edit])

        expect(await listShownCards(journal)).toMatchObject(expectedCards)
      }
    },
  )
  await fc.assert(property, RUN_OPTIONS)
})
