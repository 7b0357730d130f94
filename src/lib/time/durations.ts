export const SECOND_MS = 1_000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
/** Always 24 hours, unlike a calendar day with a daylight saving change. */
export const DAY_MS = 24 * HOUR_MS
