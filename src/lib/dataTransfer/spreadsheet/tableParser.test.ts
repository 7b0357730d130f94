import { readingContentSchema } from "@/lib/records/schemas/reading"
import { NOW } from "@test/factories"
import { parseReadingsCsv } from "@test/spreadsheet"

const ROWS = [
  ["Date", "Cards", "Notes"],
  ["2024-05-14", '"7oW, moon rx"', '"Windy; warm"'],
  ["2024-05-15", "The Sun", ""],
]
const EXPECTED_READINGS = [
  {
    cards: [{ name: "Seven of Wands" }, { name: "The Moon", reversed: true }],
    notes: "Windy; warm",
  },
  { cards: [{ name: "The Sun", cardKey: "the_sun", order: 0 }], notes: null },
]

function joinRows(delimiter = ",", lineEnd = "\n"): string {
  return ROWS.map(cells => cells.join(delimiter)).join(lineEnd)
}

describe("the file's layout", () => {
  it.each([",", ";", "\t", "|", ", "])("reads cells separated by %j", delimiter => {
    expect(parseReadingsCsv(joinRows(delimiter)).readings).toMatchObject(EXPECTED_READINGS)
  })

  it.each(["\r\n", "\r", "\n\n", "\r\n,,\n", "\n,,FALSE\n"])(
    "reads rows separated by %j",
    lineEnd => {
      expect(parseReadingsCsv(joinRows(",", lineEnd))).toMatchObject({
        readings: EXPECTED_READINGS,
        skippedRows: [],
      })
    },
  )

  it.each(["\ufeff", "\n\n", "Cards; notes and more\n,,\n", "Exported on,2025-01-20\n", "sep=,\n"])(
    "ignores %j above the header",
    prefix => {
      expect(parseReadingsCsv(prefix + joinRows())).toMatchObject({
        readings: EXPECTED_READINGS,
        skippedRows: [],
      })
    },
  )

  it("detects the semicolon in a file with more unquoted commas", () => {
    const { readings } = parseReadingsCsv("Tag;Karten\n14.05.2024;Mond, Sonne, Stern, Welt")

    expect(readings[0]?.cards).toHaveLength(4)
  })

  it("reads the first row of a file without a header", () => {
    expect(parseReadingsCsv("2024-05-14,The Moon\n2024-05-15,The Sun").readings).toHaveLength(2)
  })

  it.each(["", "\n\n", "Date,Cards\n"])("finds no rows in %j", text => {
    expect(parseReadingsCsv(text)).toMatchObject({ readings: [], skippedRows: [] })
  })
})

describe("text", () => {
  it("keeps markup and formulas as text", () => {
    const { readings } = parseReadingsCsv(
      "Date,Interpretation,Notes\n2024-05-14,<script>x</script>,=2*3",
    )

    expect(readings).toMatchObject([
      { interpretation: "<p>&lt;script&gt;x&lt;/script&gt;</p>", notes: "=2*3" },
    ])
  })

  it("puts an unrecognized column into the notes under its header", () => {
    const { readings } = parseReadingsCsv(
      "#,Date,Card,Notes,Mood\n1,2024-05-14,Sun,Slept well,calm",
    )

    expect(readings[0]?.notes).toBe("Slept well\nMood: calm")
  })

  it.each([
    ["Tags", '"#work #Home, home; new moon"', { tags: ["work", "Home", "new moon"] }],
    ["Querent", "Noor", { querent: "Noor" }],
    ["Querent", "Myself", { querent: null }],
    ["Favorite", "x", { isFavorite: true }],
    ["Answer", "Nein", { answer: "no" }],
    ["Answer", "Wait a week", { answer: null, notes: "Answer: Wait a week" }],
    ["Tags", "a".repeat(41), { tags: [], notes: `Tags: ${"a".repeat(41)}` }],
  ])("reads the %s cell %j", (header, cell, expected) => {
    expect(parseReadingsCsv(`Date,Card,${header}\n2024-05-14,Sun,${cell}`).readings).toMatchObject([
      expected,
    ])
  })

  it("keeps a remark in a time column as a note", () => {
    const { readings } = parseReadingsCsv(
      "Date,Time,Card\n2024-05-14,evening,Sun\n2024-05-15,8:00,Sun\n2024-05-16,9:00,Sun",
    )

    expect(readings[0]?.notes).toBe("Time: evening")
  })

  it.each([
    ["", "single", null],
    ["Keltisches Kreuz", "celtic_cross", null],
    ["yes/no", "yes_no", null],
    ["3-card spread", "three", null],
    ["Horseshoe", "custom", "Horseshoe"],
  ])("reads the spread %j as the type %s", (spread, type, customTypeLabel) => {
    expect(parseReadingsCsv(`Date,Card,Spread\n2024-05-14,Sun,${spread}`).readings).toMatchObject([
      { type, customTypeLabel },
    ])
  })
})

it("returns content that the reading schema accepts unchanged", () => {
  const [reading] = parseReadingsCsv(
    "Date,Cards,Meaning,Tags,For,Look back\n2024-05-14 (dusk),Now: sun - warm,a < b,#home,Noor,2024-06-01",
  ).readings

  expect(reading).toMatchObject(readingContentSchema.parse(reading))
})

it.each([
  ["Date,Card\n2024-05-14,sun", "de525d7b-3daf-5809-8ade-2251180d4efc"],
  ["Date,Position,Card\n2024-05-14,Stay,sun\n,Go,moon", "4d7c1b78-27da-5829-b3a4-b3e8ea18fa51"],
])("derives the id that an import of schema version 1 gave %j", (text, expectedId) => {
  const { readings } = parseReadingsCsv(text)

  expect(readings.flatMap(({ id, alternativeIds }) => [id, ...alternativeIds])).toContain(
    expectedId,
  )
})

describe("skipped rows", () => {
  it.each([
    ["missing_date", ",Sun"],
    ["invalid_date", "last week,Sun"],
    ["invalid_date", "2023-02-29,Sun"],
    ["future_date", "2027-01-10,Sun"],
    ["invalid_time", "2024-05-15T08:00+15:00,Sun"],
    ["no_cards", "2024-05-15,n/a"],
    ["too_many_cards", `2024-05-15,${"Sun+".repeat(101)}`],
    ["name_too_long", `2024-05-15,${"a".repeat(81)}`],
    ["question_too_long", `2024-05-15,Sun,${"a".repeat(501)}`],
    ["text_too_long", `2024-05-15,Sun,,${"a".repeat(5001)}`],
    ["extra_cells", "2024-05-15,Sun,Moon,Why?,Rain"],
  ])("reports %s with the row's number in the spreadsheet", (reason, row) => {
    const result = parseReadingsCsv(
      `Log\n\nDate,Card,Question,Notes\n2024-05-14,Sun,,"Two\nlines"\n${row}`,
      { now: NOW },
    )

    expect(result).toMatchObject({
      readings: [{ rowNumber: 4 }],
      skippedRows: [{ rowNumber: 5, reason }],
    })
  })
})

describe("rejections", () => {
  it("names the row of an unclosed quote", () => {
    expect(() => parseReadingsCsv('Date,Card\n2024-05-14,"Sun\n2024-05-15,Moon')).toThrow(
      '"invalid_quotes" at row 2',
    )
  })

  it.each([
    ["too_many_rows", `Date,Card\n${"2024-05-14,Sun\n".repeat(50_001)}`],
    ["too_many_columns", "Sun,".repeat(401)],
  ])("rejects a file with %s", (code, text) => {
    expect(() => parseReadingsCsv(text)).toThrow(code)
  })
})
