import { getFreeWindowEnd, getFreeWindowStart } from "./freeWindow"

export const FREE_READING_LIMIT = 5

export type ReadingQuota = {
  remainingCount: number
  /** When `remainingCount` next increases. Null while no quota is used. */
  renewsAt: Date | null
}

export function calculateReadingQuota(eventTimes: Date[], now: Date): ReadingQuota {
  const windowStart = getFreeWindowStart(now)
  // After a guest merge or a lapse, the events beyond the limit expire without opening a slot.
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
