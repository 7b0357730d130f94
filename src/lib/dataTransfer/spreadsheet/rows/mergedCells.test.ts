import { formatIsoDate, getRecordedTime } from "@/lib/time/localTime"

import { parseReadingsCsv, type ParseResult } from "../parseReadingsCsv"

const SPREAD_ROWS = ["2024-05-14,Move?,sun", ",,moon", ",,star"]

function parseRows(rows: string[]): ParseResult {
  return parseReadingsCsv(["Date,Question,Card,Notes", ...rows].join("\n"))
}

function listCardCounts({ readings }: ParseResult): number[] {
  return readings.map(({ cards }) => cards.length)
}

it.each([
  ["one reading has three rows", [...SPREAD_ROWS, "2024-05-15,,fool"], [3, 1]],
  [
    "most readings have two rows",
    ["2024-05-14,,sun", ",,moon", "2024-05-15,,star", ",,fool"],
    [2, 2],
  ],
  ["the date has a row of its own", ["2024-05-14,Move?,", ",,moon", ",,star"], [2]],
  ["each row repeats the question", ["2024-05-14,Move?,sun", ",Move?,moon", ",Move?,star"], [3]],
])("adds undated cards to the reading above them if %s", (_description, rows, expected) => {
  expect(listCardCounts(parseRows(rows))).toEqual(expected)
})

it("adds undated cards that are split into suit and rank", () => {
  const result = parseReadingsCsv("Date,Suit,Rank\n2024-05-14,Cups,2\n,Wands,3\n,Major,19")

  expect(listCardCounts(result)).toEqual([3])
})

it.each([
  ["is a single gap in a daily log", ["2024-05-14,,sun", ",,moon", "2024-05-16,,star"]],
  ["starts a series that repeats a card", ["2024-05-14,,sun", ",,moon", ",,star", ",,moon"]],
  ["has its own question", ["2024-05-14,Move?,sun", ",Rest?,moon", ",Write?,star"]],
  ["follows a row of several cards", ["2024-05-14,,sun + fool", ",,moon", ",,star"]],
])("skips an undated row that %s", (_description, rows) => {
  expect(parseRows(rows).skippedRows[0]).toMatchObject({ rowNumber: 3, reason: "missing_date" })
})

it("gives a second question under a merged date that date", () => {
  const { readings } = parseRows([...SPREAD_ROWS, ",Rest?,fool", ",,world"])

  expect(readings.map(reading => formatIsoDate(getRecordedTime(reading)))).toEqual([
    "2024-05-14",
    "2024-05-14",
  ])
})

it("reads a morning and an evening card under each date as two readings", () => {
  const { readings } = parseReadingsCsv(
    "Date,Time,Card\n2024-05-14,8:00,sun\n,20:00,moon\n2024-05-15,8:00,star\n,21:00,fool",
  )

  expect(readings.map(reading => getRecordedTime(reading).format("DD HH:mm"))).toEqual([
    "14 08:00",
    "14 20:00",
    "15 08:00",
    "15 21:00",
  ])
})

it("labels text that differs between rows with each card's name", () => {
  const { readings } = parseRows(["2024-05-14,,sun,Warm", ",,moon,Foggy", ",,star"])

  expect(readings[0]?.notes).toBe("The Sun: Warm\nThe Moon: Foggy")
})
