import { i18n } from "@/lib/i18n/i18n"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import { createDateFormatter } from "@/lib/time/dateFormatter"
import {
  buildCard,
  buildDeckCardContent,
  buildDeckContent,
  buildPhoto,
  buildReadingContent,
} from "@test/factories"

import { listDifferences } from "./differences"
import { splitChangedText } from "./splitChangedText"

const { t } = i18n
const CONTEXT = {
  t,
  ...createDateFormatter({
    t,
    language: "en",
    uses24HourClock: true,
    isMonthFirst: false,
    currentDate: "2027-01-08",
  }),
}

it.each<[Partial<ReadingContent>, string, string, string]>([
  [{ tags: ["work", "moon"] }, "tags", "work, moon", ""],
  [{ querent: "Mum" }, "querent", "Mum", ""],
  [{ answer: "unclear" }, "answer", "Unclear", ""],
  [{ isFavorite: true }, "isFavorite", "Yes", "No"],
  [{ utcOffsetMinutes: 60 }, "occurredAt", "8 January 2027, 10:00", "8 January 2027, 09:00"],
  [
    { cards: [buildCard({ note: "Hope" })] },
    "cards",
    "Card 1: The Star · Hope",
    "Card 1: The Star",
  ],
  [{ layout: [{ label: "Seed", x: 0, y: 0, scale: 1, isSideways: false }] }, "layout", "Seed", ""],
])("lists the difference %j of a reading", (changes, field, text, otherText) => {
  const differences = listDifferences(buildReadingContent(changes), buildReadingContent(), CONTEXT)

  expect(differences).toEqual([{ field, text, otherText }])
})

it("lists the differing fields of a deck", () => {
  const suitNames = { wands: "Bows", cups: null, swords: null, pentacles: null }
  const content = buildDeckContent({
    author: "Marsh",
    cardSystem: "thoth",
    suitNames,
    priceText: "£20",
  })

  const fields = listDifferences(content, buildDeckContent(), CONTEXT).map(({ field }) => field)

  expect(fields).toEqual(["author", "kind", "suitNames", "priceText"])
})

it("lists a card's replaced photo", () => {
  const content = buildDeckCardContent({ photo: buildPhoto() })

  expect(listDifferences(content, { ...content, photo: buildPhoto() }, CONTEXT)).toMatchObject([
    { field: "photos", text: "1 photo, 1 only in this one" },
  ])
})

it.each([
  ["I took the job", "I left the job", { prefix: "I ", changedText: "took", suffix: " the job" }],
  ["no no", "no no no", { prefix: "no no", changedText: "", suffix: "" }],
  [
    "1 2 3 4 5 6 7 8 9 x",
    "1 2 3 4 5 6 7 8 9 y",
    { prefix: "…2 3 4 5 6 7 8 9 ", changedText: "x", suffix: "" },
  ],
])("splits %j against %j", (text, otherText, expected) => {
  expect(splitChangedText(text, otherText)).toEqual(expected)
})

it("labels a stored single-card reading with three cards as a custom spread", () => {
  const cards = [0, 1, 2].map(order => buildCard({ order }))
  const content = buildReadingContent({ type: "single", cards })

  expect(listDifferences(content, { ...content, type: "three" }, CONTEXT)).toEqual([
    { field: "type", text: "Custom spread", otherText: "Three cards" },
  ])
})
