import type { Translations } from "../en"

// In French, the token Do gives "1er" for the first of the month and a plain number otherwise.
const patterns = {
  shortDayMonth: "Do\u00a0MMM",
  shortDayMonthYear: "Do MMM YYYY",
  shortWeekdayDayMonth: "ddd Do MMM",
  weekdayDayMonth: "dddd Do MMMM",
  dayMonthYear: "Do MMMM YYYY",
  monthYear: "MMMM YYYY",
  shortMonth: "MMM",
  weekday: "dddd",
  shortWeekday: "dd",
}

export const dates: Translations["dates"] = {
  today: "Aujourd’hui",
  yesterday: "Hier",
  meridiem: { am: "AM", pm: "PM" },
  dayFirst: patterns,
  monthFirst: patterns,
}
