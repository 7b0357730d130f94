import { useDateFormatter } from "./useDateFormatter"

/** The device's date, as "YYYY-MM-DD". All callers share one timer. */
export function useCurrentDate(): string {
  return useDateFormatter().currentDate
}
