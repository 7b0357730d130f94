import { execFileSync } from "node:child_process"

import { getRecordedTime } from "@/lib/time/localTime"
import { NOW } from "@test/factories"
import { parseReadingsCsv } from "@test/spreadsheet"

import type { ParseOptions, ParseResult } from "../format/types"

function parseDates(cells: string[], options: ParseOptions = {}): ParseResult {
  return parseReadingsCsv(["Date\tCard", ...cells.map(cell => `${cell}\tSun`)].join("\n"), {
    now: NOW,
    ...options,
  })
}

function formatTimes({ readings }: ParseResult, pattern = "YYYY-MM-DD"): string[] {
  return readings.map(reading => getRecordedTime(reading).format(pattern))
}

it.each([
  "2024-03-19",
  "2024/3/19",
  "20240319",
  "19/03/2024",
  "3/19/24",
  "19.3.24",
  "19-Mar-24",
  "March 19th, 2024",
  "Tuesday, the 19th of March 2024",
  "Di., 19. März 2024",
  "19 de marzo de 2024",
  "mar. 19 mars 2024",
  "mar. 19/03/2024",
  "March 19, 2024 → March 25, 2024",
  "45370",
])("reads the date %s", cell => {
  expect(formatTimes(parseDates([cell]))).toEqual(["2024-03-19"])
})

it.each([
  ["2024-03-19 21:05", "21:05"],
  ["2024-03-19T21:05:30.123Z", "21:05"],
  ["March 19, 2024 at 9:05 PM", "21:05"],
  ["3/19/2024 12:30 am", "00:30"],
  ["19 Mar 2024 9pm", "21:00"],
  ["19.03.2024, 21.05 Uhr", "21:05"],
  ["19 mars 2024 à 21h05", "21:05"],
  ["19/3/2024 9:05 p. m.", "21:05"],
  ["March 19, 2024 9:05 PM (GMT+1)", "21:05"],
  ["3/19/2024 9:05 PM PDT", "21:05"],
  ["21:05 19/03/2024", "21:05"],
  ["21:05 - 19.03.2024", "21:05"],
  ["9:05 PM, March 19, 2024", "21:05"],
  ["21h05 le 19 mars 2024", "21:05"],
  ["21.05 Uhr am 19. März 2024", "21:05"],
  ["12:30 am 19. März 2024", "12:30"],
  ["12:30 am 3/19/2024", "00:30"],
  ["21:05 20240319", "21:05"],
  ["Tue Mar 19 21:05:00 CET 2024", "21:05"],
])("reads the time in %s", (cell, expected) => {
  expect(formatTimes(parseDates([cell]), "MM-DD HH:mm")).toEqual([`03-19 ${expected}`])
})

it("reads the time from its own column", () => {
  expect(
    formatTimes(parseReadingsCsv("Datum;Uhrzeit;Karte\n19.03.2024;7.45;Sonne"), "HH:mm"),
  ).toEqual(["07:45"])
})

it("keeps a written UTC offset", () => {
  expect(parseDates(["2024-03-19T00:30:00+05:45"]).readings).toMatchObject([
    { occurredAt: "2024-03-18T18:45:00.000Z", utcOffsetMinutes: 345 },
  ])
})

it.each([
  ["America/Los_Angeles", "2021-01-01T20:00:00.000Z -480"],
  ["Pacific/Auckland", "2020-12-31T23:00:00.000Z 780"],
])("puts a date without a time at noon of that day in %s", (timeZone, expected) => {
  // Jest cannot change the time zone of its own process.
  const script = `
    const { parseReadingsCsv } = require("./test/spreadsheet.ts")
    const [reading] = parseReadingsCsv("Date,Card\\n2021-01-01,Sun").readings
    process.stdout.write(reading.occurredAt + " " + reading.utcOffsetMinutes)`

  const output = execFileSync(process.execPath, ["--import", "tsx", "--eval", script], {
    env: { ...process.env, TZ: timeZone },
  })

  expect(output.toString()).toBe(expected)
})

it("accepts today's date before noon", () => {
  const result = parseDates(["2027-01-08"], { now: new Date(2027, 0, 8, 7, 30) })

  expect(formatTimes(result, "MM-DD HH:mm")).toEqual(["01-08 07:30"])
})

describe("day and month order", () => {
  it.each([
    ["25/2/2024", "2024-02-01"],
    ["2/25/2024", "2024-01-02"],
  ])("lets a later %s settle the whole file", (cell, expected) => {
    const result = parseDates(["1/2/2024", cell])

    expect(result.missingChoice).toBeNull()
    expect(formatTimes(result)).toEqual([expected, "2024-02-25"])
  })

  it.each([
    [["1/2/2024", "7/8/2024"], true],
    [["1/2/2024", "25/2/2024", "2/26/2024"], true],
    [["08:15 03/04/2024"], true],
    [["5/5/2024", "2024-01-02"], false],
  ])("reports whether %j is ambiguous", (cells, expected) => {
    expect(parseDates(cells).missingChoice === "dateOrder").toBe(expected)
  })

  it("applies the chosen order", () => {
    const result = parseDates(["1/2/2024"], { dateOrder: "monthFirst" })

    expect(result.missingChoice).toBeNull()
    expect(formatTimes(result)).toEqual(["2024-01-02"])
  })
})

describe("two-digit years", () => {
  it.each([
    [["19-03-24", "29-03-24"], "2024-03-19"],
    [["30-03-24"], "2024-03-30"],
  ])("settles the year of %j", (cells, expected) => {
    const result = parseDates(cells)

    expect(result.missingChoice).toBeNull()
    expect(formatTimes(result)[0]).toBe(expected)
  })

  it.each([
    [["24-03-19"], ["dayFirst", "yearFirst"]],
    [
      ["24/12/21", "24/12/22", "24/12/23"],
      ["dayFirst", "yearFirst"],
    ],
    [
      ["14/01/24", "15/01/31"],
      ["dayFirst", "yearFirst"],
    ],
    [["03/04/22"], ["dayFirst", "monthFirst", "yearFirst"]],
    [
      ["24-03-19", "24-03-30"],
      ["dayFirst", "yearFirst"],
    ],
  ])("offers the orders that fit %j", (cells, expected) => {
    expect(parseDates(cells).ambiguousDate?.options.map(option => option.dateOrder)).toEqual(
      expected,
    )
  })
})

it.each([
  "Day,Month,Year,Card\n3,2,2024,Sun\n4,2,24,Moon",
  "Day,Month,Year,Card\n3.0,2.0,2024.0,Sun\n4.0,2.0,2024.0,Moon",
  "Jahr;Monat;Tag;Karte\n2024;Februar;3;Sonne\n;;4;Mond",
  "Month,Day,Card\nFeb 2024,3rd,Sun\n,4th,Moon",
  "Year,Date,Card\n2024,3 Feb,Sun\n2024,4 Feb,Moon",
])("joins the date that is split over columns in %j", text => {
  expect(formatTimes(parseReadingsCsv(text))).toEqual(["2024-02-03", "2024-02-04"])
})

describe("a date without a year", () => {
  it.each([
    [["20/8/2019", "20/8/2021", "21/8"], "2021-08-21"],
    [["30/12/2021", "2/1"], "2022-01-02"],
    [["20/11/2021", "15/2"], "2022-02-15"],
    [["2/1/2022", "30/12"], "2021-12-30"],
    [["2/16/2021", "11/3"], "2021-11-03"],
    [["2/16/2021", "11/3", "4/5"], "2022-04-05"],
    [["2/16/2021", "2/9", "11/3"], "2020-11-03"],
    [["12/16/2026", "8/3"], "2026-08-03"],
  ])("follows the row before it in %j", (cells, expected) => {
    expect(formatTimes(parseDates(cells)).at(-1)).toBe(expected)
  })

  it("precedes the first date that has one", () => {
    expect(formatTimes(parseDates(["30/12", "2/1/2022"]))).toEqual(["2021-12-30", "2022-01-02"])
  })

  it("asks for the first year if no row has one", () => {
    expect(parseDates(["21-Aug"])).toMatchObject({
      missingChoice: "firstYear",
      yearlessDate: { text: "21-Aug", maxYear: 2026 },
    })
  })

  it("continues from the chosen first year", () => {
    expect(formatTimes(parseDates(["21-Nov", "3-Feb"], { firstYear: 2022 }))).toEqual([
      "2022-11-21",
      "2023-02-03",
    ])
  })
})

it.each([
  ["19 March 2024 at the lake", "12:00", "at the lake"],
  ["3/19/2024(equinox)", "12:00", "equinox"],
  ["3/19/2024 AM", "12:00", "AM"],
  ["19.03.2024 - Neumond", "12:00", "Neumond"],
  ["2024-03-19 12:30 AM, sleepless", "00:30", "sleepless"],
])("moves the remark in %j to the notes", (cell, time, notes) => {
  const result = parseDates([cell])

  expect(formatTimes(result, "YYYY-MM-DD HH:mm")).toEqual([`2024-03-19 ${time}`])
  expect(result.readings[0]?.notes).toBe(notes)
})

it("uses the creation time of a row without a date", () => {
  const text = "Date,Edited,Created,Card\n2024-03-19,,2024-03-20,Sun\n,2024-06-01,2024-03-21,Moon"

  expect(formatTimes(parseReadingsCsv(text))).toEqual(["2024-03-19", "2024-03-21"])
})
