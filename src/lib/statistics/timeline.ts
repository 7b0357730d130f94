import dayjs from "dayjs"
import { compact } from "es-toolkit/array/compact"

import { formatIsoDate } from "@/lib/time/localTime"

import type { DateCount, Timeline } from "./types"

/** A span takes the first unit whose `maxDayCount` covers it, and otherwise years. */
const UNIT_LIMITS = [
  { unit: "day", maxDayCount: 35 },
  { unit: "week", maxDayCount: 26 * 7 },
  { unit: "month", maxDayCount: 3 * 366 },
] as const

/**
 * Covers `rangeStart` to `now`, and any date that another time zone puts outside them. `counts` are
 * sorted by date.
 */
export function buildTimeline(counts: DateCount[], rangeStart: Date | null, now: Date): Timeline {
  const outerDates = [formatIsoDate(rangeStart ?? now), formatIsoDate(now)]
  const dates = compact([...outerDates, counts[0]?.localDate, counts.at(-1)?.localDate]).sort()

  // In UTC, where no day is shortened by daylight saving.
  const lastDay = dayjs.utc(dates.at(-1))
  const dayCount = lastDay.diff(dayjs.utc(dates[0]), "day")
  const unit = UNIT_LIMITS.find(limit => dayCount <= limit.maxDayCount)?.unit ?? "year"
  const firstDay = dayjs.utc(dates[0]).startOf(unit === "week" ? "day" : unit)

  const buckets = Array.from({ length: lastDay.diff(firstDay, unit) + 1 }, (_, index) => ({
    localDate: formatIsoDate(firstDay.add(index, unit)),
    readingCount: 0,
  }))
  for (const { localDate, readingCount } of counts) {
    const bucket = buckets.findLast(candidate => candidate.localDate <= localDate)
    if (bucket) bucket.readingCount += readingCount
  }
  return { unit, buckets }
}
