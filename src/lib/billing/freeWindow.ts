import dayjs from "dayjs"

// In hours, so that a daylight saving change does not alter the length of the 30 days.
const FREE_WINDOW_HOURS = 720

/** The start of the period that the free tier's quota and visibility cover. */
export function getFreeWindowStart(now: Date): Date {
  return dayjs(now).subtract(FREE_WINDOW_HOURS, "hour").toDate()
}

export function getFreeWindowEnd(windowStart: Date): Date {
  return dayjs(windowStart).add(FREE_WINDOW_HOURS, "hour").toDate()
}
