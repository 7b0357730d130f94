import { buildCard, buildPhoto, buildReadingContent } from "@test/factories"

import { readingContentSchema, type ReadingContent } from "./reading"

type BuildContent = (size: number) => Partial<ReadingContent>

function isValidContent(overrides: Partial<ReadingContent>) {
  return readingContentSchema.safeParse(buildReadingContent(overrides)).success
}

describe.each<[string, number, BuildContent]>([
  ["question", 500, size => ({ question: "🌙".repeat(size) })],
  ["interpretation", 10_000, size => ({ interpretation: `<p><b>${"🌙".repeat(size)}</b></p>` })],
  ["notes", 5_000, size => ({ notes: "🌙".repeat(size) })],
  ["outcome", 5_000, size => ({ outcome: "🌙".repeat(size) })],
  ["customTypeLabel", 60, size => ({ customTypeLabel: "🌙".repeat(size) })],
  ["deckNameText", 80, size => ({ deckNameText: "🌙".repeat(size) })],
  ["card name", 80, size => ({ cards: [buildCard({ name: "🌙".repeat(size) })] })],
  ["position", 60, size => ({ cards: [buildCard({ position: "🌙".repeat(size) })] })],
  ["cards", 100, size => ({ cards: Array.from({ length: size }, () => buildCard()) })],
  ["photos", 6, size => ({ photos: Array.from({ length: size }, () => buildPhoto()) })],
])("%s", (_field, limit, buildContent) => {
  it(`accepts a size of ${limit}`, () => {
    expect(isValidContent(buildContent(limit))).toBe(true)
  })

  it(`rejects a size of ${limit + 1}`, () => {
    expect(isValidContent(buildContent(limit + 1))).toBe(false)
  })
})

it("rejects more than 200 KB of markup", () => {
  expect(isValidContent({ interpretation: `<p>a${"<br>".repeat(50_000)}</p>` })).toBe(false)
})

it("removes NUL and unpaired surrogates", () => {
  const content = readingContentSchema.parse(buildReadingContent({ notes: "a\0b\uD83Cc🌙" }))

  expect(content.notes).toBe("abc🌙")
})
