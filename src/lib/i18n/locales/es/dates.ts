import type { Translations } from "../en"

const patterns = {
  shortDayMonth: "D\u00a0MMM",
  shortDayMonthYear: "D MMM YYYY",
  shortWeekdayDayMonth: "ddd D MMM",
  weekdayDayMonth: "dddd, D [de] MMMM",
  dayMonthYear: "D [de] MMMM [de] YYYY",
  monthYear: "MMMM [de] YYYY",
  shortMonth: "MMM",
  weekday: "dddd",
  shortWeekday: "dd",
}

export const dates: Translations["dates"] = {
  today: "Hoy",
  yesterday: "Ayer",
  meridiem: { am: "a.\u00a0m.", pm: "p.\u00a0m." },
  dayFirst: patterns,
  monthFirst: patterns,
}
