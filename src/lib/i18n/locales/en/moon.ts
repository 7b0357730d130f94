export const moon = {
  new: "New moon",
  waxingCrescent: "Waxing crescent",
  firstQuarter: "First quarter",
  waxingGibbous: "Waxing gibbous",
  full: "Full moon",
  waningGibbous: "Waning gibbous",
  lastQuarter: "Last quarter",
  waningCrescent: "Waning crescent",
}
