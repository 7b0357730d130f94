import type { Database } from "@/lib/database/createDatabase"
import { createTestDatabase, editReading } from "@test/database"
import { buildCard, PREMIUM_SCOPE } from "@test/factories"
import { importText, listContents, listJournal, parseReadingsCsv } from "@test/spreadsheet"

import { buildImportPreview } from "../preview"
import { importReadings, undoImport } from "../storage"
import { readTable } from "../table/readTable"

let database: Database

beforeEach(async () => {
  database = await createTestDatabase()
})

describe("a row that was edited since its import", () => {
  const HEADER = "Date,Question,Cards,Notes,Outcome\n"

  beforeEach(() => importText(database, `${HEADER}2024-05-14,Move?,sun + moon,Windy,`))

  it.each([
    ["2024-05-14,Move?,sun + moon,Windy,We did", { outcome: "We did" }],
    ["2024-05-14 08:30Z,,moon + sun,,", { occurredAt: "2024-05-14T08:30:00.000Z", notes: "Windy" }],
    [
      "2024-05-14,Move?,Now: sun - warm + moon,,",
      { cards: [{ position: "Now", note: "warm" }, {}] },
    ],
  ])("fills the empty fields from %j", async (row, expected) => {
    await importText(database, HEADER + row)

    expect(await listContents(database)).toMatchObject([expected])
  })

  it.each([
    [false, { notes: "Windy", outcome: "We did", cards: [{ reversed: false }, {}] }],
    [true, { notes: "Calm", outcome: "We did", cards: [{ reversed: true }, {}] }],
  ])("replaces differing values only on confirmation: %s", async (isReplacing, expected) => {
    await importText(database, `${HEADER}2024-05-14,Move?,sun rx + moon,Calm,We did`, {
      isReplacing,
    })

    expect(await listContents(database)).toMatchObject([expected])
  })

  it("does not replace text that changed after the preview", async () => {
    const [reading] = await listJournal(database)
    const { readings } = parseReadingsCsv(`${HEADER}2024-05-14,Move?,sun + moon,Calm,`)
    await editReading(database, reading!, { notes: "From the tablet" })

    await importReadings(
      database,
      { readings, replacedMutationIds: new Set([reading!.mutationId]) },
      PREMIUM_SCOPE,
    )

    expect(await listContents(database)).toMatchObject([{ notes: "From the tablet" }])
  })

  it.each(["2024-05-15,Move?,sun + moon", "2024-05-14,Rest?,sun + moon", "2024-05-14,Move?,sun"])(
    "imports %j as another reading",
    async row => {
      await importText(database, HEADER + row)

      expect(await listContents(database)).toHaveLength(2)
    },
  )

  it("imports a row with a different time as another reading", async () => {
    await importText(database, `${HEADER}2024-05-14 08:30,,sun + moon`)
    await importText(database, `${HEADER}2024-05-14 20:30,,sun + moon`)

    expect(await listContents(database)).toHaveLength(2)
  })

  it("matches an unchanged row before an edited one with the same cards", async () => {
    await importText(
      database,
      `${HEADER}2024-05-14,,sun + moon,Calm,\n2024-05-14,,sun + moon,Windy,`,
    )

    expect(await listContents(database)).toMatchObject([{ notes: "Calm" }, { notes: "Windy" }])
  })

  it("reverts the update on undo", async () => {
    const versions = await importText(database, `${HEADER}2024-05-14,Move?,sun + moon,Windy,We did`)

    await undoImport(database, versions, PREMIUM_SCOPE)

    expect(await listContents(database)).toMatchObject([{ outcome: null }])
  })

  it("shows the card note that replacing the cards would remove", async () => {
    const [reading] = await listJournal(database)
    await editReading(database, reading!, { cards: [buildCard({ note: "Hope" })] })
    const table = readTable(`${HEADER}2024-05-14,Move?,sun + moon,Windy,`)

    const { updates } = await buildImportPreview(database, table, {}, PREMIUM_SCOPE)

    expect(updates[0]?.changes.at(-1)).toMatchObject({ storedText: "The Star: Hope", fileText: "" })
  })
})
