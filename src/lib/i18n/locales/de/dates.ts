import type { Translations } from "../en"

const patterns = {
  shortDayMonth: "D.\u00a0MMM",
  shortDayMonthYear: "D. MMM YYYY",
  shortWeekdayDayMonth: "ddd, D. MMM",
  weekdayDayMonth: "dddd, D. MMMM",
  dayMonthYear: "D. MMMM YYYY",
  monthYear: "MMMM YYYY",
  shortMonth: "MMM",
  weekday: "dddd",
  shortWeekday: "dd",
}

export const dates: Translations["dates"] = {
  today: "Heute",
  yesterday: "Gestern",
  meridiem: { am: "AM", pm: "PM" },
  dayFirst: patterns,
  monthFirst: patterns,
}
