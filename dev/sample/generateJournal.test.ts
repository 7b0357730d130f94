import { deckContentSchema } from "@/lib/records/schemas/deck"
import { readingContentSchema } from "@/lib/records/schemas/reading"
import { GUEST_OWNER_ID } from "@/lib/records/scope"
import { NOW } from "@test/factories"

import { generateJournal } from "./generateJournal"

const OPTIONS = { seed: 7, readingCount: 2000, deckCount: 12, now: NOW, ownerId: GUEST_OWNER_ID }
const { decks, readings } = generateJournal(OPTIONS)
const readingContents = readings.map(reading => reading.content)

it("returns the same records for the same seed", () => {
  expect(generateJournal(OPTIONS)).toEqual({ decks, readings })
})

it("gives distinct ids to the readings of two seeds", () => {
  const otherReadings = generateJournal({ ...OPTIONS, seed: 8 }).readings

  expect(new Set([...readings, ...otherReadings].map(reading => reading.id)).size).toBe(4000)
})

it("gives each of deckCount decks a distinct name", () => {
  expect(new Set(decks.map(deck => deck.content.name)).size).toBe(12)
})

it("generates readings that the schema accepts unchanged", () => {
  expect(readingContentSchema.array().parse(readingContents)).toEqual(readingContents)
})

it("generates decks that the schema accepts unchanged", () => {
  const deckContents = decks.map(deck => deck.content)

  expect(deckContentSchema.array().parse(deckContents)).toEqual(deckContents)
})

it("spreads the readings over the five years before now", () => {
  const years = new Set(readingContents.map(content => content.occurredAt.slice(0, 4)))

  expect([...years]).toEqual(["2022", "2023", "2024", "2025", "2026", "2027"])
})

it("generates about 1.7 KB of content a reading", () => {
  const meanLength = JSON.stringify(readingContents).length / readingContents.length

  expect(Math.abs(meanLength - 1700)).toBeLessThan(150)
})

it("uses more than 2,000 distinct words", () => {
  const words = readingContents.flatMap(content => content.interpretation.split(/\W+/))

  expect(new Set(words).size).toBeGreaterThan(2000)
})

it("rejects a deckCount of 0", () => {
  expect(() => generateJournal({ ...OPTIONS, deckCount: 0 })).toThrow(
    "deckCount must be at least 1",
  )
})
