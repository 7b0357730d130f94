import { addMonths, countLeadingColumns, listMonthDates } from "./monthGrid"

it.each([
  ["Sunday", 0, 5],
  ["Monday", 1, 4],
  ["Saturday", 6, 6],
])("positions Friday 1 January in a week that starts on %s", (_name, firstWeekday, expected) => {
  expect(countLeadingColumns("2027-01", firstWeekday)).toBe(expected)
})

it("lists the dates of a month up to its leap day", () => {
  const dates = listMonthDates("2028-02")

  expect([dates.length, dates[0], dates.at(-1)]).toEqual([29, "2028-02-01", "2028-02-29"])
})

it.each([
  ["2027-01", -1, "2026-12"],
  ["2026-12", 1, "2027-01"],
])("addMonths(%s, %i) is %s", (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected)
})
