import dayjs from "dayjs"

import type { Pace } from "@/lib/records/schemas/profile"

/** Numbered from Sunday = 0. */
export const REMINDER_WEEKDAYS: Record<Pace, number[]> = {
  daily: [0, 1, 2, 3, 4, 5, 6],
  several_weekly: [1, 3, 5],
  weekly: [0],
}

// A date with no daylight saving change, so that every wall-clock time exists on it.
const REFERENCE_DATE = "2020-01-15"

/** `reminderTime` is "HH:mm". Only the local time of day of the result has a meaning. */
export function parseReminderTime(reminderTime: string): Date {
  return dayjs(`${REFERENCE_DATE}T${reminderTime}`).toDate()
}

export function serializeReminderTime(time: Date): string {
  return dayjs(time).format("HH:mm")
}
