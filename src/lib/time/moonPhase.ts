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

/** `localDate` is "YYYY-MM-DD". A day in which a quarter starts is named after that quarter. */
export function getMoonPhase(localDate: string): MoonPhaseName {
  const dayStart = dayjs(localDate)
  const startQuarter = getQuarter(dayStart.toDate())
  const endQuarter = getQuarter(dayStart.add(1, "day").toDate())
  return startQuarter === endQuarter ? startQuarter.span : endQuarter.start
}

export function findMoonEvent(localDate: string): MoonEvent | null {
  const phase = getMoonPhase(localDate)
  return phase === "new" || phase === "full" ? phase : null
}
