import dayjs from "dayjs"
import { getMoonIllumination } from "suncalc"

/** In the order of the lunar cycle. */
const QUARTERS = [
  { start: "new", span: "waxingCrescent" },
  { start: "firstQuarter", span: "waxingGibbous" },
  { start: "full", span: "waningGibbous" },
  { start: "lastQuarter", span: "waningCrescent" },
] as const

type Quarter = (typeof QUARTERS)[number]

export type MoonPhaseName = Quarter["start" | "span"]
export type MoonEvent = "new" | "full"

function getQuarter(date: Date): Quarter {
  return QUARTERS[Math.floor(getMoonIllumination(date).phase * QUARTERS.length)] ?? QUARTERS[0]
}

/** The phase of the local day of `date`. A day in which a quarter starts is named after that. */
export function getMoonPhase(date: Date): MoonPhaseName {
  const dayStart = dayjs(date).startOf("day")
  const startQuarter = getQuarter(dayStart.toDate())
  const endQuarter = getQuarter(dayStart.add(1, "day").toDate())
  return startQuarter === endQuarter ? startQuarter.span : endQuarter.start
}

/** The new or full moon that falls on the local day of `date`. */
export function findMoonEvent(date: Date): MoonEvent | null {
  const phase = getMoonPhase(date)
  return phase === "new" || phase === "full" ? phase : null
}
