const patterns = {
  shortDayMonth: "D\u00a0MMM",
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
  meridiem: { am: "AM", pm: "PM" },
  dayFirst: patterns,
  monthFirst: {
    ...patterns,
    shortDayMonth: "MMM\u00a0D",
    shortDayMonthYear: "MMM D, YYYY",
    shortWeekdayDayMonth: "ddd, MMM D",
    weekdayDayMonth: "dddd, MMMM D",
    dayMonthYear: "MMMM D, YYYY",
  },
}
