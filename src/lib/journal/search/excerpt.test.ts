import { i18n } from "@/lib/i18n/i18n"
import { getReadingTitle } from "@/lib/readings/labels"
import { createCollection, resolveReading } from "@/lib/records/collection"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import { createTestDatabase } from "@test/database"
import { buildCard, buildReadingContent, GUEST_SCOPE } from "@test/factories"

import { describeMatch } from "./excerpt"
import { splitByMatches } from "./highlight"
import { prepareSearch } from "./storage"

/** The excerpt, with each highlighted segment in brackets. */
async function renderExcerpt(searchText: string, fields: Partial<ReadingContent>): Promise<string> {
  const { terms } = await prepareSearch(await createTestDatabase(), searchText, GUEST_SCOPE)
  const content = resolveReading(
    createCollection(),
    buildReadingContent({ question: "Why?", ...fields }),
  )
  const { excerpt, patterns } = describeMatch(
    content,
    getReadingTitle(content, i18n.t),
    terms,
    i18n.t,
  )
  return splitByMatches(excerpt, patterns)
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join("")
}

it.each<[string, string, Partial<ReadingContent>]>([
  ["harb", "A [harbour] wall", { interpretation: "<p>Wait.</p><p>A <b>harbour</b> wall</p>" }],
  ["harb", "[Harbour] Tarot", { deckNameText: "Harbour Tarot" }],
  ["harb", "", { question: "Which harbour?", notes: "A harbour" }],
  ["harb ferry", "A [ferry]", { question: "Which harbour?", notes: "A harbour\nA ferry" }],
  ["harb", "…four five six [harbour]", { notes: "One two three four five six harbour" }],
  [
    "harb",
    "…I move to the [harbour]?",
    { question: `${"Why ".repeat(12)}should I move to the harbour?` },
  ],
  [
    "stern",
    "[The Star], reversed · Past",
    { cards: [buildCard({ reversed: true, position: "Past" })] },
  ],
  ["3oC", "Like the [3oC]", { notes: "Like the 3oC" }],
  ["#work ferry", "[#Work] · The late [ferry]", { tags: ["Work"], notes: "The late ferry" }],
  ['"new moon"', "New day, [new moon]", { notes: "New day, new moon" }],
  ["art", "[Art], not start", { notes: "Art, not start" }],
  ["ritual", "Ein [Mondritual]", { notes: "Ein Mondritual" }],
  ["dont", "I [don’t] know", { notes: "I don’t know" }],
  ["ame", "l’[a\u0302me]", { notes: "l’a\u0302me" }],
  ["太阳", "抽到了[太阳]牌", { notes: "抽到了太阳牌" }],
  ["❤", "yes[❤️]no", { notes: "yes❤️no" }],
])("explains the search %j as %j", async (searchText, expectedExcerpt, fields) => {
  expect(await renderExcerpt(searchText, fields)).toBe(expectedExcerpt)
})
