import type { DeckContent } from "@/lib/records/schemas/deck"
import { buildDeckContent } from "@test/factories"

import {
  buildDeckFormValues,
  buildNewDeckFormValues,
  deckFormSchema,
  type DeckFormValues,
} from "./form"

const CUSTOM_DECK = { kind: "oracle", cardSystem: "custom" } as const

function parseValues(overrides: Partial<DeckFormValues>) {
  return deckFormSchema.safeParse({ ...buildDeckFormValues(buildDeckContent()), ...overrides })
}

it.each<Partial<DeckContent>>([
  { cardCount: 22 },
  { ...CUSTOM_DECK, cardCount: 22 },
  { status: "wished", themes: ["calm"], notes: "A gift" },
  { author: "Ana", url: "https://example.com/moss", priceText: "£20" },
  { suitNames: { wands: "Branches", cups: null, swords: null, pentacles: null } },
])("returns %j unchanged after a round trip through the form", fields => {
  const content = buildDeckContent(fields)

  expect(deckFormSchema.parse(buildDeckFormValues(content))).toEqual(content)
})

it.each<[Partial<DeckFormValues>, number | null]>([
  [{ isMajorsOnly: true }, 22],
  [{ cardCount: "not a number" }, null],
  [{ ...CUSTOM_DECK, cardCount: " 44 " }, 44],
  [{ ...CUSTOM_DECK, isMajorsOnly: true }, null],
  [{ kind: "oracle", cardSystem: "lenormand", cardCount: "44" }, null],
])("converts %j to the cardCount %j", (values, expectedCardCount) => {
  expect(parseValues(values).data?.cardCount).toBe(expectedCardCount)
})

it("merges typed themes, ignoring blanks and repeats in another case", () => {
  const { data } = parseValues({ themes: ["Calm"], themeInput: " sea, calm,, Sea " })

  expect(data?.themes).toEqual(["Calm", "sea"])
})

it("replaces a pasted line break in the name with a space", () => {
  expect(parseValues({ name: "Moss\r\nTarot" }).data?.name).toBe("Moss Tarot")
})

it("accepts the longest name and 10 themes of 24 characters", () => {
  const themes = Array.from({ length: 10 }, (_, index) => String(index).repeat(24))

  expect(parseValues({ name: "🌙".repeat(80), themes }).success).toBe(true)
})

it.each<[string, string, Partial<DeckFormValues>]>([
  ["required", "name", { name: "  " }],
  ["tooLong", "name", { name: "a".repeat(81) }],
  ["tooLong", "notes", { notes: "a".repeat(5_001) }],
  ["tooLong", "themeInput", { themeInput: "a".repeat(25) }],
  ["invalidUrl", "url", { url: "javascript:alert(1)" }],
  ["invalidUrl", "url", { url: "the shop on the corner" }],
  ["tooMany", "themeInput", { themeInput: "a,b,c,d,e,f,g,h,i,j,k" }],
])("reports %s at %s", (message, field, values) => {
  expect(parseValues(values).error?.issues).toMatchObject([{ path: [field], message }])
})

it.each(["0", "1000", "4.5", "many"])("rejects the cardCount %j", cardCount => {
  expect(parseValues({ ...CUSTOM_DECK, cardCount }).error?.issues).toMatchObject([
    { path: ["cardCount"], message: "outOfRange" },
  ])
})

it("completes a link that has no scheme", () => {
  expect(parseValues({ url: " example.com/moss " }).data?.url).toBe("https://example.com/moss")
})

it.each([
  ["Moss Oracle", "thoth", "oracle", "custom"],
  ["Moss Tarot", "custom", "tarot", "rider_waite"],
  ["Moss Lenormand", "rider_waite", "oracle", "lenormand"],
  ["Moss", "lenormand", "oracle", "custom"],
  ["Moss", undefined, "tarot", "rider_waite"],
] as const)(
  "makes the new deck %j after a %s deck a %s deck",
  (name, latestSystem, kind, cardSystem) => {
    expect(buildNewDeckFormValues({ name }, latestSystem)).toMatchObject({ kind, cardSystem })
  },
)
