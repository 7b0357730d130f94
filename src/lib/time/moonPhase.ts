import { memoize } from "es-toolkit/function/memoize"
import { getMoonIllumination } from "suncalc"

import { DAY_MS, MINUTE_MS } from "./durations"
import type { RecordedInstant } from "./localTime"

/** In the order of the lunar cycle. */
const QUARTERS = [
  { start: "new", span: "waxingCrescent" },
  { start: "firstQuarter", span: "waxingGibbous" },
  { start: "full", span: "waningGibbous" },
  { start: "lastQuarter", span: "waningCrescent" },
] as const

type Quarter = (typeof QUARTERS)[number]

export type MoonPhaseName = Quarter["start" | "span"]
type MoonEvent = "new" | "full"

export const MOON_PHASES: MoonPhaseName[] = QUARTERS.flatMap(({ start, span }) => [start, span])

const MEAN_NEW_MOON_TIMESTAMP = Date.UTC(2000, 0, 6, 14, 20)
const MEAN_CYCLE_MS = 29.530588861 * DAY_MS
/** A quarter starts at most 20 hours before or after its mean start. */
const MAX_QUARTER_DEVIATION_MS = 0.9 * DAY_MS

// Memoized because every reading of a day, and every render of its cell, uses the same midnights.
const getQuarter = memoize((timestamp: number): Quarter => {
  // getMoonIllumination is slow, and matters only near the start of a quarter.
  const meanQuarter = getMeanQuarter(timestamp - MAX_QUARTER_DEVIATION_MS)
  if (meanQuarter === getMeanQuarter(timestamp + MAX_QUARTER_DEVIATION_MS)) return meanQuarter
  return getQuarterOfCycle(getMoonIllumination(new Date(timestamp)).phase)
})

function getMeanQuarter(timestamp: number): Quarter {
  return getQuarterOfCycle((timestamp - MEAN_NEW_MOON_TIMESTAMP) / MEAN_CYCLE_MS)
}

/** `cycleCount` is the number of cycles since a new moon. It may be fractional and negative. */
function getQuarterOfCycle(cycleCount: number): Quarter {
  return QUARTERS.at(Math.floor(cycleCount * QUARTERS.length) % QUARTERS.length) ?? QUARTERS[0]
}

/** The phase of the day on which a reading was recorded, at its own UTC offset. */
export function getRecordedMoonPhase(instant: RecordedInstant): MoonPhaseName {
  const offsetMs = instant.utcOffsetMinutes * MINUTE_MS
  const dayIndex = Math.floor((Date.parse(instant.occurredAt) + offsetMs) / DAY_MS)
  const dayStart = dayIndex * DAY_MS - offsetMs
  return getPhaseOfDay(dayStart, dayStart + DAY_MS)
}

/** `localDate` is "YYYY-MM-DD", in the device's time zone. */
export function getMoonPhase(localDate: string): MoonPhaseName {
  const [year = 0, month = 1, day = 1] = localDate.split("-").map(Number)
  const getMidnight = (dayOfMonth: number): number =>
    new Date(year, month - 1, dayOfMonth).getTime()
  return getPhaseOfDay(getMidnight(day), getMidnight(day + 1))
}

export function findMoonEvent(localDate: string): MoonEvent | null {
  const phase = getMoonPhase(localDate)
  return phase === "new" || phase === "full" ? phase : null
}

/** A day in which a quarter starts is named after that quarter. */
function getPhaseOfDay(startTimestamp: number, endTimestamp: number): MoonPhaseName {
  const startQuarter = getQuarter(startTimestamp)
  const endQuarter = getQuarter(endTimestamp)
  return startQuarter === endQuarter ? startQuarter.span : endQuarter.start
}
