import { addMonths, buildMonthGrid } from "./monthGrid"

it.each([
  ["Sunday", 0, 5],
  ["Monday", 1, 4],
  ["Saturday", 6, 6],
])("positions Friday 1 January in a week that starts on %s", (_name, firstWeekday, expected) => {
  expect(buildMonthGrid("2027-01", firstWeekday).flat().indexOf("2027-01-01")).toBe(expected)
})

it.each([
  ["2027-02", 4],
  ["2027-01", 5],
  ["2027-05", 6],
])("gives %s %i rows", (month, expected) => {
  expect(buildMonthGrid(month, 1)).toHaveLength(expected)
})

it("pads the row after a leap day with nulls", () => {
  const lastRow = buildMonthGrid("2028-02", 1).at(-1)

  expect(lastRow).toEqual(["2028-02-28", "2028-02-29", null, null, null, null, null])
})

it.each([
  ["2027-01", -1, "2026-12"],
  ["2026-12", 1, "2027-01"],
])("addMonths(%s, %i) is %s", (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected)
})
