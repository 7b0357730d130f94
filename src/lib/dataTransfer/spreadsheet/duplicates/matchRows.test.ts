import type { Database } from "@/lib/database/createDatabase"
import { deleteRecord } from "@/lib/records/localWrite"
import { findRecord, putRecords } from "@/lib/records/storage"
import { formatRecordedDate } from "@/lib/time/localTime"
import { createTestDatabase, editReading, insertDeck } from "@test/database"
import { PREMIUM_SCOPE } from "@test/factories"
import { importText, listContents, listJournal, parseReadingsCsv } from "@test/spreadsheet"

import { proposeColumnMapping } from "../columns/proposeColumnMapping"
import { assignColumnField } from "../columns/reconcileColumns"
import type { ColumnField, ImportChoices } from "../format/types"
import { undoImport } from "../storage"
import { readTable } from "../table/readTable"

const CSV_TEXT = "Date,Deck,Card\n2024-05-14T08:00Z,Tide,Sun\n2027-01-07T08:00Z,Tide,Moon"
const FIRST_USER_SCOPE = { ...PREMIUM_SCOPE, userId: "first-user" }
const SECOND_USER_SCOPE = { ...PREMIUM_SCOPE, userId: "second-user" }

let database: Database

beforeEach(async () => {
  database = await createTestDatabase()
})

function mapColumn(text: string, columnIndex: number, field: ColumnField): ImportChoices {
  return {
    columnMapping: assignColumnField(proposeColumnMapping(readTable(text)), columnIndex, field),
  }
}

describe("a repeated import", () => {
  it.each([
    ["the same file", CSV_TEXT],
    ["the file with other spellings", "Karte;Datum\nXIX;14.05.2024 8:00\nDer Mond;07.01.2027 8:00"],
  ])("adds nothing from %s", async (_description, text) => {
    await importText(database, CSV_TEXT)

    expect(await importText(database, text)).toEqual([])
  })

  it("adds nothing after a reading was edited", async () => {
    await importText(database, CSV_TEXT)
    await editReading(database, (await listJournal(database))[0]!, { notes: "Added later" })

    expect(await importText(database, CSV_TEXT)).toEqual([])
  })

  it("adds nothing after a new deck changed how the cards resolve", async () => {
    await importText(database, CSV_TEXT)
    await insertDeck(database, { name: "Tide", kind: "oracle", cardSystem: "custom" })

    expect(await importText(database, CSV_TEXT)).toEqual([])
  })

  it("adds only the rows that are new, even if they equal an earlier row", async () => {
    await importText(database, CSV_TEXT)

    expect(await importText(database, `${CSV_TEXT}\n2024-05-14T08:00Z,Tide,Sun`)).toHaveLength(1)
  })

  it("keeps the imports of two accounts on one device apart", async () => {
    await importText(database, CSV_TEXT, { scope: FIRST_USER_SCOPE })
    await importText(database, CSV_TEXT, { scope: SECOND_USER_SCOPE })
    await importText(database, CSV_TEXT, { scope: SECOND_USER_SCOPE })

    expect(await listJournal(database, FIRST_USER_SCOPE)).toHaveLength(2)
    expect(await listJournal(database, SECOND_USER_SCOPE)).toHaveLength(2)
  })

  it("imports for the guest what a signed-out account has already imported", async () => {
    await importText(database, CSV_TEXT, { scope: FIRST_USER_SCOPE })

    await importText(database, CSV_TEXT)

    expect(await listJournal(database)).toHaveLength(2)
  })
})

describe("a reading that was deleted in the app", () => {
  beforeEach(async () => {
    await importText(database, "Date,Card,Days ago\n2024-05-14,sun,3")
    await deleteRecord(database, (await listJournal(database))[0]!, PREMIUM_SCOPE)
  })

  it("stays deleted after its row was edited", async () => {
    expect(await importText(database, "Date,Card,Notes\n2024-05-14,sun,Windy")).toEqual([])
  })

  it("stays deleted after its tombstone was purged", async () => {
    const text = "Date,Card,Days ago\n2024-05-14,sun,90"
    const tombstone = await findRecord(database, parseReadingsCsv(text).readings[0]!.id)
    await putRecords(database, [{ ...tombstone!, content: null }])

    expect(await importText(database, text)).toEqual([])
  })

  it("returns on request", async () => {
    await importText(database, "Date,Card\n2024-05-14,sun", { includesDeleted: true })

    expect(await listContents(database)).toHaveLength(1)
  })

  it("stays deleted after its restoration was undone", async () => {
    const text = "Date,Card\n2024-05-14,sun"
    const versions = await importText(database, text, { includesDeleted: true })
    await undoImport(database, versions, PREMIUM_SCOPE)

    expect(await importText(database, text)).toEqual([])
  })
})

describe("an import with a wrong choice", () => {
  it.each([
    ["3/4/2024", "monthFirst", "2024-03-04"],
    ["22/03/24", "yearFirst", "2022-03-24"],
  ] as const)("is corrected by reading %s as %s", async (date, dateOrder, expected) => {
    await importText(database, `Date,Card\n${date},sun`, { dateOrder: "dayFirst" })

    await importText(database, `Date,Card\n${date},sun`, { dateOrder, isReplacing: true })

    expect(await listContents(database)).toMatchObject([
      { occurredAt: expect.stringContaining(expected) },
    ])
  })

  it.each([
    ["date", 1],
    ["notes", 2],
    ["notes", 3],
  ] as const)("is corrected after %s was assigned to column %i", async (field, columnIndex) => {
    const text = "Date,Created,Question,Card 1,Card 2\n2024-05-14 08:00Z,2025-01-02,Move?,sun,moon"
    await importText(database, text, mapColumn(text, columnIndex, field))

    await importText(database, text, { ...mapColumn(text, 1, "ignored"), isReplacing: true })

    expect(await listContents(database)).toMatchObject([
      {
        occurredAt: "2024-05-14T08:00:00.000Z",
        question: "Move?",
        notes: null,
        cards: [{ name: "The Sun" }, { name: "The Moon" }],
      },
    ])
  })

  it("is corrected by choosing another year", async () => {
    const text = "Date,Card\n30-Dec,sun\n4-Jan,moon"
    await importText(database, text, { firstYear: 2021 })

    await importText(database, text, { firstYear: 2023, isReplacing: true })

    expect((await listContents(database)).map(({ occurredAt }) => occurredAt.slice(0, 7))).toEqual([
      "2024-01",
      "2023-12",
    ])
  })
})

describe("a yearless log that was imported with a wrong year", () => {
  const HEADER = "Date,Card,Notes\n"
  const ROWS = "4-Jan,sun,\n2-Jan,moon,\n30-Dec,star,"
  const CORRECTION = { firstYear: 2024, isReplacing: true }

  async function listDates(): Promise<string[]> {
    return (await listContents(database)).map(formatRecordedDate)
  }

  beforeEach(async () => {
    await importText(database, HEADER + ROWS, { firstYear: 2021 })
  })

  it.each([
    ["edited", ROWS.replace("sun,", "sun,Warm"), ["2024-01-04", "2024-01-02", "2023-12-30"]],
    ["added", `6-Jan,fool,\n${ROWS}`, ["2024-01-06", "2024-01-04", "2024-01-02", "2023-12-30"]],
  ])("is corrected after its first row was %s", async (_change, rows, expected) => {
    await importText(database, HEADER + rows, CORRECTION)

    expect(await listDates()).toEqual(expected)
  })

  it("is corrected without moving the other readings of the wrong year", async () => {
    await importText(database, "Date,Card\n2021-01-04,fool\n2021-01-02,world")

    await importText(database, `${HEADER}${ROWS}Cold`, CORRECTION)

    expect((await listDates()).slice(2)).toEqual(["2023-12-30", "2021-01-04", "2021-01-02"])
  })

  it("keeps its dates without confirmation", async () => {
    await importText(database, `${HEADER}${ROWS}Cold`, { firstYear: 2024 })

    expect(await listDates()).toEqual(["2021-01-04", "2021-01-02", "2020-12-30"])
  })

  it("is distinguished from a log that has one equal row and no other common day", async () => {
    await importText(database, `${HEADER}5-Jan,fool,\n4-Jan,sun,`, CORRECTION)

    expect(await listDates()).toHaveLength(5)
  })
})

it("distinguishes equal rows in the yearless logs of two years", async () => {
  await importText(database, "Date,Card\n3-Jan,sun\n4-Jan,moon", { firstYear: 2021 })

  await importText(database, "Date,Card\n3-Jan,star\n4-Jan,moon", { firstYear: 2022 })

  expect(await listContents(database)).toHaveLength(4)
})

describe("an import with a wrong row layout", () => {
  const TEXT = "Date,Question,Card,Notes\n2024-05-14,Move?,sun,Warm\n2024-05-14,Move?,moon,Foggy"

  async function listCardCounts(): Promise<number[]> {
    return (await listContents(database)).map(({ cards }) => cards.length)
  }

  it.each([
    ["rowPerReading", "rowPerCard", true, [2]],
    ["rowPerReading", "rowPerCard", false, [1, 1]],
    ["rowPerCard", "rowPerReading", true, [1, 1]],
  ] as const)(
    "changes from %s to %s only on confirmation: %s",
    async (wrongLayout, rowLayout, isReplacing, expected) => {
      await importText(database, TEXT, { rowLayout: wrongLayout })

      await importText(database, TEXT, { rowLayout, isReplacing })

      expect(await listCardCounts()).toEqual(expected)
    },
  )

  it("joins single readings that are not marked as imported", async () => {
    await importText(database, TEXT, { rowLayout: "rowPerReading" })
    for (const reading of await listJournal(database)) await editReading(database, reading, {})

    await importText(database, TEXT, { rowLayout: "rowPerCard", isReplacing: true })

    expect(await listContents(database)).toMatchObject([
      { type: "custom", cards: [{ note: "Warm" }, { note: "Foggy" }] },
    ])
  })

  it("keeps a single reading that has text of its own", async () => {
    await importText(database, TEXT, { rowLayout: "rowPerReading" })
    await editReading(database, (await listJournal(database))[0]!, { outcome: "We did" })

    await importText(database, TEXT, { rowLayout: "rowPerCard", isReplacing: true })

    expect(await listContents(database)).toMatchObject([{ outcome: "We did" }, { cards: [{}, {}] }])
  })

  it("restores the single readings on undo", async () => {
    await importText(database, TEXT, { rowLayout: "rowPerReading" })
    const versions = await importText(database, TEXT, {
      rowLayout: "rowPerCard",
      isReplacing: true,
    })

    await undoImport(database, versions, PREMIUM_SCOPE)

    expect(await listCardCounts()).toEqual([1, 1])
  })
})
