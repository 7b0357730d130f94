import type { Pace } from "@/lib/profile/schema"

/** Numbered from Sunday = 0. */
export const REMINDER_WEEKDAYS: Record<Pace, number[]> = {
  daily: [0, 1, 2, 3, 4, 5, 6],
  several_weekly: [1, 3, 5],
  weekly: [0],
}
