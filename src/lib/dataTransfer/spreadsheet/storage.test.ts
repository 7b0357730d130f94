import { findReadingQuota } from "@/lib/billing/storage"
import type { Database } from "@/lib/database/createDatabase"
import { listReadings } from "@/lib/journal/storage"
import { deleteRecord } from "@/lib/records/localWrite"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import { findRecord, putRecords } from "@/lib/records/storage"
import type { Reading } from "@/lib/records/types"
import {
  createTestDatabase,
  editReading,
  insertDeck,
  insertDeckCard,
  insertReading,
} from "@test/database"
import { GUEST_SCOPE, NOW, PREMIUM_SCOPE } from "@test/factories"

import { proposeColumnMapping } from "./columns/proposeColumnMapping"
import { assignColumnField } from "./columns/reconcileColumns"
import type { ColumnField, ImportChoices, ImportedVersion } from "./format/types"
import { parseReadingsCsv } from "./parseReadingsCsv"
import { buildImportPreview } from "./preview"
import { importReadings, undoImport } from "./storage"
import { readTable } from "./table/readTable"

const CSV_TEXT = "Date,Deck,Card\n2024-05-14T08:00Z,Tide,Sun\n2027-01-07T08:00Z,Tide,Moon"
const FIRST_USER_SCOPE = { ...PREMIUM_SCOPE, userId: "first-user" }
const SECOND_USER_SCOPE = { ...PREMIUM_SCOPE, userId: "second-user" }

let database: Database

beforeEach(async () => {
  database = await createTestDatabase()
})

async function importText(
  text: string,
  scope = PREMIUM_SCOPE,
  choices: ImportChoices & { isReplacing?: boolean } = {},
): Promise<ImportedVersion[]> {
  const { allReadings, updates } = await buildImportPreview(
    database,
    readTable(text),
    choices,
    scope,
  )
  const replacedMutationIds = new Set(
    choices.isReplacing ? updates.map(update => update.mutationId) : [],
  )
  return importReadings(database, { ...choices, readings: allReadings, replacedMutationIds }, scope)
}

function mapColumn(text: string, columnIndex: number, field: ColumnField): ImportChoices {
  return {
    columnMapping: assignColumnField(proposeColumnMapping(readTable(text)), columnIndex, field),
  }
}

async function listContents(): Promise<ReadingContent[]> {
  return (await listJournal()).map(reading => reading.content)
}

async function listJournal(scope = PREMIUM_SCOPE): Promise<Reading[]> {
  return (await listReadings(database, {}, scope)).readings
}

describe("importReadings", () => {
  it("sets createdAt to the earlier of occurredAt and 30 days ago", async () => {
    await importText(CSV_TEXT)

    expect((await listJournal()).map(({ createdAt }) => createdAt)).toEqual([
      "2026-12-09T09:00:00.000Z",
      "2024-05-14T08:00:00.000Z",
    ])
  })

  it("stores every row when no quota is left", async () => {
    for (let index = 0; index < 5; index++) await insertReading(database)

    await importText(CSV_TEXT, GUEST_SCOPE)

    expect(await listJournal()).toHaveLength(7)
  })

  it("uses no quota", async () => {
    await importText(CSV_TEXT, GUEST_SCOPE)

    expect(await findReadingQuota(database, GUEST_SCOPE)).toMatchObject({ remainingCount: 5 })
  })

  it("queues an account's readings for sync", async () => {
    await importText(CSV_TEXT, FIRST_USER_SCOPE)

    expect((await listJournal(FIRST_USER_SCOPE))[0]).toMatchObject({
      ownerId: "first-user",
      syncState: "pending",
    })
  })

  it("stores nothing if a later batch fails", async () => {
    const { readings } = parseReadingsCsv("2024-05-14,Sun\n".repeat(600))
    const onProgress = (progress: number) => {
      if (progress === 1) throw new Error("disk full")
    }

    await expect(importReadings(database, { readings, onProgress }, PREMIUM_SCOPE)).rejects.toThrow(
      "disk full",
    )
    expect(await listJournal()).toEqual([])
  })
})

describe("a repeated import", () => {
  it.each([
    ["the same file", CSV_TEXT],
    ["the file with other spellings", "Karte;Datum\nXIX;14.05.2024 8:00\nDer Mond;07.01.2027 8:00"],
  ])("adds nothing from %s", async (_description, text) => {
    await importText(CSV_TEXT)

    expect(await importText(text)).toEqual([])
  })

  it("adds nothing after a reading was edited", async () => {
    await importText(CSV_TEXT)
    await editReading(database, (await listJournal())[0]!, { notes: "Added later" })

    expect(await importText(CSV_TEXT)).toEqual([])
  })

  it("adds nothing after a new deck changed how the cards resolve", async () => {
    await importText(CSV_TEXT)
    await insertDeck(database, { name: "Tide", kind: "oracle", cardSystem: "custom" })

    expect(await importText(CSV_TEXT)).toEqual([])
  })

  it("adds only the rows that are new, even if they equal an earlier row", async () => {
    await importText(CSV_TEXT)

    expect(await importText(`${CSV_TEXT}\n2024-05-14T08:00Z,Tide,Sun`)).toHaveLength(1)
  })

  it("keeps the imports of two accounts on one device apart", async () => {
    await importText(CSV_TEXT, FIRST_USER_SCOPE)
    await importText(CSV_TEXT, SECOND_USER_SCOPE)
    await importText(CSV_TEXT, SECOND_USER_SCOPE)

    expect(await listJournal(FIRST_USER_SCOPE)).toHaveLength(2)
    expect(await listJournal(SECOND_USER_SCOPE)).toHaveLength(2)
  })

  it("imports for the guest what a signed-out account has already imported", async () => {
    await importText(CSV_TEXT, FIRST_USER_SCOPE)

    await importText(CSV_TEXT)

    expect(await listJournal()).toHaveLength(2)
  })
})

describe("a row that was edited since its import", () => {
  const HEADER = "Date,Question,Cards,Notes,Outcome\n"

  beforeEach(() => importText(`${HEADER}2024-05-14,Move?,sun + moon,Windy,`))

  it.each([
    ["2024-05-14,Move?,sun + moon,Windy,We did", { outcome: "We did" }],
    ["2024-05-14 08:30Z,,moon + sun,,", { occurredAt: "2024-05-14T08:30:00.000Z", notes: "Windy" }],
    [
      "2024-05-14,Move?,Now: sun - warm + moon,,",
      { cards: [{ position: "Now", note: "warm" }, {}] },
    ],
  ])("fills the empty fields from %j", async (row, expected) => {
    await importText(HEADER + row)

    expect(await listContents()).toMatchObject([expected])
  })

  it.each([
    [false, { notes: "Windy", outcome: "We did", cards: [{ reversed: false }, {}] }],
    [true, { notes: "Calm", outcome: "We did", cards: [{ reversed: true }, {}] }],
  ])("replaces differing values only on confirmation: %s", async (isReplacing, expected) => {
    await importText(`${HEADER}2024-05-14,Move?,sun rx + moon,Calm,We did`, PREMIUM_SCOPE, {
      isReplacing,
    })

    expect(await listContents()).toMatchObject([expected])
  })

  it("does not replace text that changed after the preview", async () => {
    const [reading] = await listJournal()
    const { readings } = parseReadingsCsv(`${HEADER}2024-05-14,Move?,sun + moon,Calm,`)
    await editReading(database, reading!, { notes: "From the tablet" })

    await importReadings(
      database,
      { readings, replacedMutationIds: new Set([reading!.mutationId]) },
      PREMIUM_SCOPE,
    )

    expect(await listContents()).toMatchObject([{ notes: "From the tablet" }])
  })

  it.each(["2024-05-15,Move?,sun + moon", "2024-05-14,Rest?,sun + moon", "2024-05-14,Move?,sun"])(
    "imports %j as another reading",
    async row => {
      await importText(HEADER + row)

      expect(await listContents()).toHaveLength(2)
    },
  )

  it("imports a row with a different time as another reading", async () => {
    await importText(`${HEADER}2024-05-14 08:30,,sun + moon`)
    await importText(`${HEADER}2024-05-14 20:30,,sun + moon`)

    expect(await listContents()).toHaveLength(2)
  })

  it("matches an unchanged row before an edited one with the same cards", async () => {
    await importText(`${HEADER}2024-05-14,,sun + moon,Calm,\n2024-05-14,,sun + moon,Windy,`)

    expect(await listContents()).toMatchObject([{ notes: "Calm" }, { notes: "Windy" }])
  })

  it("reverts the update on undo", async () => {
    const versions = await importText(`${HEADER}2024-05-14,Move?,sun + moon,Windy,We did`)

    await undoImport(database, versions, PREMIUM_SCOPE)

    expect(await listContents()).toMatchObject([{ outcome: null }])
  })
})

describe("a reading that was deleted in the app", () => {
  beforeEach(async () => {
    await importText("Date,Card,Days ago\n2024-05-14,sun,3")
    await deleteRecord(database, (await listJournal())[0]!, PREMIUM_SCOPE)
  })

  it("stays deleted after its row was edited", async () => {
    expect(await importText("Date,Card,Notes\n2024-05-14,sun,Windy")).toEqual([])
  })

  it("stays deleted after its tombstone was purged", async () => {
    const text = "Date,Card,Days ago\n2024-05-14,sun,90"
    const tombstone = await findRecord(database, parseReadingsCsv(text).readings[0]!.id)
    await putRecords(database, [{ ...tombstone!, content: null }])

    expect(await importText(text)).toEqual([])
  })

  it("returns on request", async () => {
    await importText("Date,Card\n2024-05-14,sun", PREMIUM_SCOPE, { includesDeleted: true })

    expect(await listContents()).toHaveLength(1)
  })
})

describe("an import with a wrong choice", () => {
  it.each([
    ["3/4/2024", "monthFirst", "2024-03-04"],
    ["22/03/24", "yearFirst", "2022-03-24"],
  ] as const)("is corrected by reading %s as %s", async (date, dateOrder, expected) => {
    await importText(`Date,Card\n${date},sun`, PREMIUM_SCOPE, { dateOrder: "dayFirst" })

    await importText(`Date,Card\n${date},sun`, PREMIUM_SCOPE, { dateOrder, isReplacing: true })

    expect(await listContents()).toMatchObject([{ occurredAt: expect.stringContaining(expected) }])
  })

  it.each([
    ["date", 1],
    ["notes", 2],
    ["notes", 3],
  ] as const)("is corrected after %s was assigned to column %i", async (field, columnIndex) => {
    const text = "Date,Created,Question,Card 1,Card 2\n2024-05-14 08:00Z,2025-01-02,Move?,sun,moon"
    await importText(text, PREMIUM_SCOPE, mapColumn(text, columnIndex, field))

    await importText(text, PREMIUM_SCOPE, { ...mapColumn(text, 1, "ignored"), isReplacing: true })

    expect(await listContents()).toMatchObject([
      {
        occurredAt: "2024-05-14T08:00:00.000Z",
        question: "Move?",
        notes: null,
        cards: [{ name: "The Sun" }, { name: "The Moon" }],
      },
    ])
  })
})

it("keeps a known oracle name with commas whole", async () => {
  const deck = await insertDeck(database, { name: "Tide", cardSystem: "custom" })
  await insertDeckCard(database, { deckId: deck.id, name: "Ebb, Flow", cardKey: null })

  await importText('Date,Deck,Cards\n2024-05-14,Tide,"ebb, flow, Otter"')

  expect(await listContents()).toMatchObject([
    { cards: [{ name: "Ebb, Flow" }, { name: "Otter" }] },
  ])
})

describe("undoImport", () => {
  it("deletes the imported readings and no others", async () => {
    const reading = await insertReading(database)

    await undoImport(database, await importText(CSV_TEXT), PREMIUM_SCOPE)

    expect(await listJournal()).toEqual([reading])
  })

  it("leaves a tombstone to sync", async () => {
    const [version] = await importText(CSV_TEXT, FIRST_USER_SCOPE)

    await undoImport(database, [version!], FIRST_USER_SCOPE)

    expect(await findRecord(database, version!.id)).toMatchObject({
      deletedAt: NOW.toISOString(),
      syncState: "pending",
      ancestorMutationIds: [version!.mutationId],
    })
  })

  it("keeps a reading that was edited since", async () => {
    const versions = await importText(CSV_TEXT)
    await editReading(database, (await listJournal())[0]!, { notes: "Added later" })

    await undoImport(database, versions, PREMIUM_SCOPE)

    expect(await listJournal()).toMatchObject([{ content: { notes: "Added later" } }])
  })

  it("lets the file be imported again, as a successor of each tombstone", async () => {
    await undoImport(database, await importText(CSV_TEXT), PREMIUM_SCOPE)

    await importText(CSV_TEXT)

    expect((await listJournal()).map(reading => reading.ancestorMutationIds.length)).toEqual([2, 2])
  })
})
