import dayjs from "dayjs"

import { getFreeWindowStart } from "@/lib/records/visibility"

export const STATISTICS_RANGES = ["thirtyDays", "threeMonths", "year", "allTime"] as const
export type StatisticsRange = (typeof STATISTICS_RANGES)[number]

export const FREE_RANGE: StatisticsRange = "thirtyDays"

/** Null for an unbounded range. */
export function getRangeStart(range: StatisticsRange, now: Date): Date | null {
  switch (range) {
    case "thirtyDays":
      return getFreeWindowStart(now)
    case "threeMonths":
      return dayjs(now).subtract(3, "month").toDate()
    case "year":
      return dayjs(now).subtract(1, "year").toDate()
    case "allTime":
      return null
  }
}
