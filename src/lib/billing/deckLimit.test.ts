import { getDeckAccess } from "./deckLimit"

it.each([
  [4, { canAddDeck: true, canAcquireDeck: true }],
  [5, { canAddDeck: false, canAcquireDeck: true }],
  [6, { canAddDeck: false, canAcquireDeck: false }],
])("with %i decks on the free tier, returns %j", (deckCount, expected) => {
  expect(getDeckAccess(deckCount, false)).toEqual(expected)
})

it("has no limit on the premium tier", () => {
  expect(getDeckAccess(100, true)).toEqual({ canAddDeck: true, canAcquireDeck: true })
})
