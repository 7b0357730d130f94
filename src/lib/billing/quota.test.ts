import * as fc from "fast-check"

import { DAY_MS } from "@/lib/time/durations"
import { NOW, subtractDaysFromNow } from "@test/factories"

import { calculateReadingQuota, getDeckAccess } from "./quota"

const WINDOW_MS = 30 * DAY_MS
const PROPERTY_OPTIONS = { seed: 3, numRuns: 500 }

function buildEvents(agesInDays: number[]): Date[] {
  return agesInDays.map(age => new Date(subtractDaysFromNow(age)))
}

function countRemaining(events: Date[], time: number): number {
  return calculateReadingQuota(events, new Date(time)).remainingCount
}

it.each([
  [[], 5],
  [[1, 2], 3],
  [[0, 1, 2, 3, 4], 0],
  [[1, 2, 3, 4, 5, 6, 7], 0],
  [[1, 31, 90], 4],
])("with events %j days old, leaves %i readings", (ages, expected) => {
  expect(calculateReadingQuota(buildEvents(ages), NOW).remainingCount).toBe(expected)
})

it.each([
  ["expires an event at exactly 720 hours", "2026-12-09T09:00:00.000Z", 5],
  ["counts an event 1 ms younger than 720 hours", "2026-12-09T09:00:00.001Z", 4],
  ["counts an event in the future", "2027-02-01T00:00:00.000Z", 4],
])("%s", (_title, createdAt, expected) => {
  expect(calculateReadingQuota([new Date(createdAt)], NOW).remainingCount).toBe(expected)
})

it.each([
  ["no event", [], null],
  ["the oldest of 2 events", [1, 10], new Date("2027-01-28T09:00:00Z")],
  ["the oldest of 5 events", [3, 20, 1, 2, 4], new Date("2027-01-18T09:00:00Z")],
  ["the third oldest of 7 events", [1, 2, 3, 4, 15, 20, 25], new Date("2027-01-23T09:00:00Z")],
])("derives renewsAt from %s", (_title, ages, expected) => {
  expect(calculateReadingQuota(buildEvents(ages), NOW).renewsAt).toEqual(expected)
})

// Whole days plus 0 or 1 ms, so that many cases fall on or beside the window's boundary.
function createDurationArbitrary(maxDayCount: number): fc.Arbitrary<number> {
  return fc.tuple(fc.nat(maxDayCount), fc.nat(1)).map(([days, ms]) => days * DAY_MS + ms)
}

it("admits a reading if and only if the fifth previous one is at least 720 hours old", async () => {
  const gapsArbitrary = fc.array(createDurationArbitrary(10), { minLength: 10, maxLength: 40 })
  const property = fc.property(gapsArbitrary, gaps => {
    const events: Date[] = []
    let time = NOW.getTime()
    for (const gap of gaps) {
      time += gap
      const isAdmitted = countRemaining(events, time) > 0

      expect(isAdmitted).toBe(time - (events.at(-5)?.getTime() ?? -Infinity) >= WINDOW_MS)
      if (isAdmitted) events.push(new Date(time))
    }
  })

  await fc.assert(property, PROPERTY_OPTIONS)
})

it("increases remainingCount at renewsAt and no earlier", async () => {
  const agesArbitrary = fc.array(createDurationArbitrary(29), { minLength: 1, maxLength: 12 })
  const property = fc.property(agesArbitrary, ages => {
    const events = ages.map(age => new Date(NOW.getTime() - age))
    const { remainingCount, renewsAt } = calculateReadingQuota(events, NOW)

    expect(countRemaining(events, Number(renewsAt) - 1)).toBe(remainingCount)
    expect(countRemaining(events, Number(renewsAt))).toBeGreaterThan(remainingCount)
  })

  await fc.assert(property, PROPERTY_OPTIONS)
})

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
