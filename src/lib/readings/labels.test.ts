import { i18n } from "@/lib/i18n/i18n"
import type { DrawnCard, ReadingContent } from "@/lib/records/schemas/reading"
import { buildCard, buildReadingContent } from "@test/factories"

import { getDrawSummary, getReadingHeading, getReadingSummary, getReadingTitle } from "./labels"

function buildCards(...names: string[]): DrawnCard[] {
  return names.map(name => buildCard({ name }))
}

it.each<[string, Partial<ReadingContent>]>([
  ["Why now?", { question: "Why now?" }],
  ["Sun, Key, Fox", { cards: buildCards("Sun", "Key", "Fox") }],
  ["Sun, Key and 2 more", { cards: buildCards("Sun", "Key", "Fox", "Ring") }],
  ["The Star, reversed", { cards: [buildCard({ reversed: true })] }],
  ["The Star (reversed), Key", { cards: [buildCard({ reversed: true }), ...buildCards("Key")] }],
  ["Yes / No", { cards: [], type: "yes_no" }],
  ["Horseshoe", { cards: [], type: "custom", customTypeLabel: "Horseshoe" }],
])("derives the title %j", (expectedTitle, fields) => {
  expect(getReadingTitle(buildReadingContent(fields), i18n.t)).toBe(expectedTitle)
})

it.each<[string, Partial<ReadingContent>]>([
  ["Yes / No · Thoth", { type: "yes_no", question: "Now?" }],
  ["Thoth", { cards: [], type: "yes_no" }],
])("derives the subtitle %j", (expectedSubtitle, fields) => {
  const content = buildReadingContent({ ...fields, deckNameText: "Thoth" })

  expect(getReadingHeading(content, i18n.t).subtitle).toBe(expectedSubtitle)
})

it.each<[string, Partial<ReadingContent>]>([
  ["The Star · Rest.", { question: "Why now?", interpretation: "<p>Rest.</p><p>Then go.</p>" }],
  ["Rest.", { interpretation: "<p><b>Rest</b>.</p>" }],
  ["By the window", { notes: "By the window" }],
  ["", {}],
])("derives the summary %j", (expectedSummary, fields) => {
  expect(getReadingSummary(buildReadingContent(fields), i18n.t)).toBe(expectedSummary)
})

it.each([
  ["three", null, 3, "Three cards", ""],
  ["custom", "Year ahead", 1, "Year ahead", ""],
  ["single", null, 1, "The Star", "Single card"],
  ["single", null, 7, "The Star, The Star and 5 more", "Custom spread"],
] as const)(
  "heads a %s reading named %s with %i cards and no question as “%s”",
  (type, customTypeLabel, cardCount, title, subtitle) => {
    const cards = Array.from({ length: cardCount }, (_, order) => buildCard({ order }))

    expect(
      getReadingHeading(buildReadingContent({ type, customTypeLabel, cards }), i18n.t),
    ).toEqual({ title, subtitle })
  },
)

it.each([
  ["Go slowly", "Past · Reversed · Go slowly"],
  [null, "Past · Reversed · By the window"],
])("summarizes a draw with the note %j as %j", (note, expectedSummary) => {
  const card = buildCard({ position: "Past", reversed: true, note })
  const content = buildReadingContent({ notes: "By the window" })

  expect(getDrawSummary(card, content, i18n.t)).toBe(expectedSummary)
})
