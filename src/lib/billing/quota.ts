import { getFreeWindowEnd, getFreeWindowStart } from "@/lib/records/visibility"

export const FREE_READING_LIMIT = 5

export type ReadingQuota = {
  remainingCount: number
  /** When `remainingCount` next increases. Null while no quota is used. */
  renewsAt: Date | null
}

export const FREE_DECK_LIMIT = 5

export type DeckAccess = { canAddDeck: boolean; canAcquireDeck: boolean }

export function calculateReadingQuota(eventTimes: Date[], now: Date): ReadingQuota {
  const windowStart = getFreeWindowStart(now)
  // A guest merge or an expired subscription can exceed the limit. Only the latest events count.
  const countedEvents = eventTimes
    .filter(event => event > windowStart)
    .sort((left, right) => left.getTime() - right.getTime())
    .slice(-FREE_READING_LIMIT)
  const oldestEvent = countedEvents.at(0)
  return {
    remainingCount: FREE_READING_LIMIT - countedEvents.length,
    renewsAt: oldestEvent ? getFreeWindowEnd(oldestEvent) : null,
  }
}

/** `deckCount` includes wished decks, so acquiring one does not change it. */
export function getDeckAccess(deckCount: number, isPremium: boolean): DeckAccess {
  return {
    canAddDeck: isPremium || deckCount < FREE_DECK_LIMIT,
    canAcquireDeck: isPremium || deckCount <= FREE_DECK_LIMIT,
  }
}
