const patterns = {
  shortDayMonth: "D MMM",
  shortDayMonthYear: "D MMM YYYY",
  shortWeekdayDayMonth: "ddd D MMM",
  weekdayDayMonth: "dddd D MMMM",
  dayMonthYear: "D MMMM YYYY",
  monthYear: "MMMM YYYY",
  shortMonth: "MMM",
  weekday: "dddd",
  shortWeekday: "dd",
}

export const dates = {
  today: "Today",
  yesterday: "Yesterday",
  dayFirst: patterns,
  monthFirst: {
    ...patterns,
    shortDayMonth: "MMM D",
    shortDayMonthYear: "MMM D, YYYY",
    shortWeekdayDayMonth: "ddd, MMM D",
    weekdayDayMonth: "dddd, MMMM D",
    dayMonthYear: "MMMM D, YYYY",
  },
}
