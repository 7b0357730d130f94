import dayjs from "dayjs"

// A date with no daylight saving change, so that every wall-clock time exists on it.
const REFERENCE_DATE = "2020-01-15"

/** `reminderTime` is "HH:mm". Only the local time of day of the result has a meaning. */
export function parseReminderTime(reminderTime: string): Date {
  return dayjs(`${REFERENCE_DATE}T${reminderTime}`).toDate()
}

export function serializeReminderTime(time: Date): string {
  return dayjs(time).format("HH:mm")
}
