import { i18n } from "@/lib/i18n/i18n"
import { LANGUAGES } from "@/lib/i18n/languages"
import { normalizeName } from "@/lib/utils/text"

import { getLineSelections, parseCardLine } from "./parseCardLine"
import type { SuggestionContext } from "./types"

function buildContext(
  cardSystem: SuggestionContext["cardSystem"],
  learnedNames: string[] = [],
): SuggestionContext {
  const learnedCards = learnedNames.map(name => ({
    name,
    normalizedName: normalizeName(name),
    drawCount: 1,
  }))
  return { cardSystem, cardCount: null, language: "en", drawCounts: {}, learnedCards }
}

function resolveLine(line: string, context: SuggestionContext) {
  return getLineSelections(parseCardLine(line, context, 100).entries, {})?.map(({ card }) => card)
}

it.each([
  ["10 pents", "Ten of Pentacles", "ten_of_pentacles"],
  ["La Maison Dieu", "La Maison Dieu", "the_tower"],
  ["hiero", "The Hierophant", "the_hierophant"],
  ["New Moon", "New Moon", null],
])("reads “%s” in a tarot deck as “%s”", (line, name, cardKey) => {
  expect(resolveLine(line, buildContext("rider_waite"))).toEqual([
    { name, cardKey, reversed: false },
  ])
})

it.each([
  ["Strength", "Strength", false],
  ["the river rx", "The River", true],
  ["Moon", "Moon", false],
  ["rest, then rise", "Rest, Then Rise", false],
])("reads “%s” in an oracle deck as “%s”", (line, name, reversed) => {
  const context = buildContext("custom", ["The River", "New Moon", "Rest, Then Rise"])

  expect(resolveLine(line, context)).toEqual([{ name, cardKey: null, reversed }])
})

it.each(["Emp", "three", "XIX, queen", " , "])(
  "selects nothing for “%s” without a choice",
  line => {
    expect(resolveLine(line, buildContext("rider_waite"))).toBeUndefined()
  },
)

it("suggests learned names by the start of any word", () => {
  const context = buildContext("custom", ["The River", "Driver", "Rival"])

  const [entry] = parseCardLine("riv", context, 100).entries

  expect(entry?.candidates.map(card => card.name)).toEqual(["The River", "Rival"])
})

it.each([
  [null, "🌙".repeat(80)],
  ["cardNameTooLong", "🌙".repeat(81)],
  ["positionTooLong", `${"a".repeat(61)}: XIX`],
  ["tooManyCards", "I, II, III, IV"],
])("reports the error %s at a limit", (expectedCode, line) => {
  expect(parseCardLine(line, buildContext("rider_waite"), 3).errorCode).toBe(expectedCode)
})

it.each(LANGUAGES)("recognizes every card of the example in the %s hint", language => {
  const [, example = ""] = i18n
    .getFixedT(language)("cardPicker.tarotHint")
    .split(/[“”„«»]/)

  const { entries } = parseCardLine(example, { ...buildContext(null), language }, 100)

  expect(entries[0]?.exactCard?.cardKey).toBe("three_of_cups")
  expect(entries.filter(entry => !entry.exactCard)).toEqual([])
})
