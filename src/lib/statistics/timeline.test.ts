import { getRangeStart } from "./ranges"
import { buildTimeline } from "./timeline"

const NOW = new Date("2027-01-08T12:00")

it.each([
  ["thirtyDays", "day", 31, "2026-12-09"],
  ["threeMonths", "week", 14, "2026-10-08"],
  ["year", "month", 13, "2026-01-01"],
] as const)("splits %s by %s into %i buckets from %s", (range, unit, bucketCount, firstDate) => {
  const timeline = buildTimeline([], getRangeStart(range, NOW), NOW)

  expect(timeline.unit).toBe(unit)
  expect(timeline.buckets).toHaveLength(bucketCount)
  expect(timeline.buckets[0]?.localDate).toBe(firstDate)
})

it("sums a long journal by year, including empty years", () => {
  const counts = [
    { localDate: "2023-03-01", readingCount: 1 },
    { localDate: "2023-12-31", readingCount: 2 },
    { localDate: "2024-01-01", readingCount: 4 },
  ]

  const { buckets } = buildTimeline(counts, null, NOW)

  expect(buckets.map(bucket => bucket.readingCount)).toEqual([3, 4, 0, 0, 0])
})

it("includes a date that is ahead of the device's time zone", () => {
  const { buckets } = buildTimeline([{ localDate: "2027-01-09", readingCount: 1 }], null, NOW)

  expect(buckets.at(-1)).toEqual({ localDate: "2027-01-09", readingCount: 1 })
})
