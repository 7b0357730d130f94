import dayjs from "dayjs"
import { sumBy } from "es-toolkit/math/sumBy"

import { formatIsoDate } from "@/lib/time/localTime"

import type { DateCount, Timeline } from "./types"

/** A span takes the first unit whose `maxDayCount` covers it, and otherwise years. */
const UNIT_LIMITS = [
  { unit: "day", maxDayCount: 35 },
  { unit: "week", maxDayCount: 26 * 7 },
  { unit: "month", maxDayCount: 3 * 366 },
] as const

/** Covers `rangeStart` to `now`, and any date that another time zone puts outside them. */
export function buildTimeline(counts: DateCount[], rangeStart: Date | null, now: Date): Timeline {
  let firstDate = formatIsoDate(rangeStart ?? now)
  let lastDate = formatIsoDate(now)
  for (const { localDate } of counts) {
    if (localDate < firstDate) firstDate = localDate
    if (localDate > lastDate) lastDate = localDate
  }

  // In UTC, where no day is shortened by daylight saving.
  const lastDay = dayjs.utc(lastDate)
  const dayCount = lastDay.diff(dayjs.utc(firstDate), "day")
  const unit = UNIT_LIMITS.find(limit => dayCount <= limit.maxDayCount)?.unit ?? "year"
  const firstDay = dayjs.utc(firstDate).startOf(unit === "week" ? "day" : unit)

  const buckets = Array.from({ length: lastDay.diff(firstDay, unit) + 1 }, (_, index) => {
    const startDate = formatIsoDate(firstDay.add(index, unit))
    const endDate = formatIsoDate(firstDay.add(index + 1, unit))
    const days = counts.filter(({ localDate }) => localDate >= startDate && localDate < endDate)
    return { localDate: startDate, readingCount: sumBy(days, day => day.readingCount) }
  })
  return { unit, buckets }
}
