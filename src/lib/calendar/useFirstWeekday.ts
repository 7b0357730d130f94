import { useCalendars, Weekday } from "expo-localization"

/** The device's first day of the week, numbered from Sunday = 0. */
export function useFirstWeekday(): number {
  const [calendar] = useCalendars()
  return (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY
}
