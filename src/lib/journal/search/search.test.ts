import type { Database } from "@/lib/database/createDatabase"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import { createTestDatabase, editReading, insertReading } from "@test/database"
import { buildCard, GUEST_SCOPE, subtractDaysFromNow } from "@test/factories"

import { listReadings } from "../storage"

let database: Database

beforeEach(async () => {
  database = await createTestDatabase()
})

async function countMatches(searchText: string): Promise<number | null> {
  return (await listReadings(database, { searchText }, GUEST_SCOPE)).matchCount
}

it.each<Partial<ReadingContent>>([
  { question: "Which harbour?" },
  { interpretation: "<p>The <b>harb</b>our</p>" },
  { notes: "harbour" },
  { outcome: "2027-01-08\nharbour" },
  { cards: [buildCard({ name: "Safe Harbour", cardKey: null })] },
  { cards: [buildCard({ note: "harbour" })] },
  { cards: [buildCard({ deckNameText: "Harbour Tarot" })] },
  { deckNameText: "Harbour Tarot" },
  { type: "custom", customTypeLabel: "Harbour lights" },
  { tags: ["harbour"] },
  { querent: "Ms Harbour" },
])("finds a word in %j", async content => {
  await insertReading(database, content)

  expect(await countMatches("harb")).toBe(1)
})

it.each([
  ["tow lov", "love in a town"],
  ["ritual", "Mein Neumondritual"],
  ["light", "by moonlight"],
  ["ÉTOI", "L'Étoile"],
  ["etoile", "L'Étoile"],
  ["strasse", "Straße"],
  ["bjorn lodz", "Bjørn in Łódź"],
  ["ЛУН", "Полная луна"],
  ["wont", "I won’t go"],
  ["won't", "I wont go"],
  ['"wont go"', "I won’t go"],
  ["太阳", "今天抽到了太阳"],
  ["恋愛", "今日は恋愛について占った"],
  ["タロット", "朝のタロットカード"],
  ["ดวง", "วันนี้ดูดวงความรัก"],
  ["job", "今天的job"],
  ["🌑", "dark🌑night"],
  ["♓", "Sun in ♓️"],
  ["%", "100% sure"],
  ['"full moon"', "under the Full Moon."],
  ["“full moon”", "under the full moon"],
  ["Fool's", "The Fool's leap"],
  ["yes/no", "a yes/no question"],
  ['"Tower', "the tower"],
  ["Rider-Waite", "Rider-Waite"],
  ["love?", "Is this love"],
  ["AND", "this and that"],
])("matches %j in the note %j", async (searchText, notes) => {
  await insertReading(database, { cards: [], notes })

  expect(await countMatches(searchText)).toBe(1)
})

it.each([
  ["ower", "the tower"],
  ["sea hermit", "the sea"],
  ["sea OR hermit", "the sea"],
  ['"full moon"', "a full cup under the moon"],
  ['"full moon"', "a full moonlit hour"],
  ['"full moon"', "half full\nmoon above"],
  ["太阳", "太好了，阳光"],
  ["🌑", "🌕"],
  ["s_a", "the sea"],
])("does not match %j in the note %j", async (searchText, notes) => {
  await insertReading(database, { cards: [], notes })

  expect(await countMatches(searchText)).toBe(0)
})

it.each([
  "%",
  "*",
  "[",
  "\\",
  '"',
  '""',
  "#",
  "NEAR(",
  "notes:a",
  "#\0",
  "\uD83C",
  "x ".repeat(3_000),
])("finds nothing and raises no error for input %#", async searchText => {
  await insertReading(database, { notes: "the sea" })

  expect(await countMatches(searchText)).toBe(0)
})

it("does not match markup", async () => {
  await insertReading(database, { interpretation: "<blockquote><p>Wait</p></blockquote>" })

  expect(await countMatches("blockquote")).toBe(0)
})

it.each([
  ["#reves", 1],
  ["#rev", 0],
  ["#work", 0],
  ['#"new job"', 1],
  ["#new", 0],
])("matches the tag search %j %i times", async (searchText, expectedCount) => {
  await insertReading(database, { tags: ["Rêves", "New job"], notes: "#work" })

  expect(await countMatches(searchText)).toBe(expectedCount)
})

it("does not match text that an edit removed", async () => {
  const reading = await insertReading(database, { outcome: "We moved" })

  await editReading(database, reading, { outcome: null })

  expect(await countMatches("moved")).toBe(0)
})

it("does not match a dormant reading", async () => {
  await insertReading(database, { notes: "harbour", occurredAt: subtractDaysFromNow(31) })

  expect(await countMatches("harbour")).toBe(0)
})

describe("with more matches than a page holds", () => {
  const request = { searchText: "sea", pageSize: 2 }

  beforeEach(async () => {
    for (const [age, notes] of ["sea and sky", "land", "sea sea sea", "seaweed"].entries()) {
      await insertReading(database, { notes, occurredAt: subtractDaysFromNow(age) })
    }
  })

  it("orders by time, not by relevance", async () => {
    const { readings } = await listReadings(database, request, GUEST_SCOPE)

    expect(readings.map(reading => reading.content.notes)).toEqual(["sea and sky", "sea sea sea"])
  })

  it("counts the matches of every page", async () => {
    expect((await listReadings(database, request, GUEST_SCOPE)).matchCount).toBe(3)
  })

  it("continues on the next page", async () => {
    const { nextCursor: cursor } = await listReadings(database, request, GUEST_SCOPE)

    const { readings } = await listReadings(database, { ...request, cursor }, GUEST_SCOPE)

    expect(readings.map(reading => reading.content.notes)).toEqual(["seaweed"])
  })
})
