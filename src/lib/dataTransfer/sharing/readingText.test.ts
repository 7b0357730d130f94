import { i18n } from "@/lib/i18n/i18n"
import { createCollection, resolveReading } from "@/lib/records/collection"
import { createDateFormatter } from "@/lib/time/dateFormatter"
import { buildCard, buildReadingContent } from "@test/factories"

import { listPrivateFields, removePrivateFields, type PrivateField } from "./privateFields"
import { formatReadingText } from "./readingText"

const CONTENT = buildReadingContent({
  occurredAt: "2027-01-05T20:00:00Z",
  question: "Stay?",
  type: "yes_no",
  answer: "no",
  cards: [buildCard({ position: "Now", reversed: true, note: "SecretCardNote" })],
  interpretation: "<p>Rest &amp; wait</p><ul><li>Sleep</li></ul>",
  notes: "SecretNotes",
  outcome: "2027-01-07\nSecretOutcome",
  followUpDate: "2027-01-07",
  tags: ["SecretTag"],
  querent: "SecretQuerent",
})

function formatSharedText(includedFields: PrivateField[]): string {
  const t = i18n.getFixedT("en")
  const dateFormatter = createDateFormatter({
    t,
    language: "en",
    uses24HourClock: true,
    isMonthFirst: false,
    currentDate: "2027-01-08",
  })
  const content = resolveReading(createCollection(), removePrivateFields(CONTENT, includedFields))
  return formatReadingText(content, { t, dateFormatter })
}

it("omits every private field by default", () => {
  expect(formatSharedText([]).split("\n\n")).toEqual([
    "Stay?\n5 January 2027 · Yes / No",
    "• Now · The Star, reversed",
    "The answer\nNo",
    "Rest & wait\n• Sleep",
  ])
})

it.each([
  ["cardNotes", "SecretCardNote"],
  ["notes", "SecretNotes"],
  ["outcome", "7 January 2027 · SecretOutcome"],
  ["tags", "#SecretTag"],
  ["querent", "5 January 2027 · For SecretQuerent · Yes / No"],
] as const)("includes only the selected field %s", (field, expectedLine) => {
  expect(formatSharedText([field]).match(/.*Secret.*/g)).toEqual([expectedLine])
})

it("lists each private field that has a value", () => {
  expect(listPrivateFields({ ...CONTENT, notes: "", tags: [] })).toEqual([
    "cardNotes",
    "outcome",
    "querent",
  ])
})
