import { parseCardEntry } from "./parseCardEntry"

it.each([
  ["9oP", "thoth", "en", "Nine of Disks"],
  ["hermit", "rider_waite", "de", "Der Eremit"],
  ["16", "marseille", "fr", "La Maison Dieu"],
  ["2s (clarifier)", null, "en", "Two of Swords (clarifier)"],
  ["the_sun", null, "en", "The Sun"],
] as const)(
  "expands the shorthand %s to a %s deck's %s name",
  (input, cardSystem, language, expected) => {
    expect(parseCardEntry(input, cardSystem, language).card.name).toBe(expected)
  },
)

it.each(["Seven of Chalices", "Le Bateleur", "XVII The Star", "Zwei Schwerter"])(
  "keeps the full name %s as written",
  name => {
    expect(parseCardEntry(`${name} rx`, "rider_waite", "en").card).toMatchObject({
      name,
      reversed: true,
    })
  },
)

it("removes the reversal mark from free text", () => {
  expect(parseCardEntry("Otter (R)", "custom", "en")).toEqual({
    card: { name: "Otter", cardKey: null, reversed: true },
    matchType: null,
  })
})

it("keeps the word upright in free text", () => {
  expect(parseCardEntry("Walk Upright", "custom", "en").card.name).toBe("Walk Upright")
})

it("leaves an ambiguous entry as free text", () => {
  expect(parseCardEntry("11 rx", null, "en")).toEqual({
    card: { name: "11", cardKey: null, reversed: true },
    matchType: "ambiguous",
  })
})

it.each([
  ["knight of wands", "Knight of Wands"],
  ["THE MOON.", "The Moon"],
  ["seven of chalices", "Seven of Chalices"],
  ["la roue de fortune", "La Roue de Fortune"],
])("capitalizes the full name %j", (input, expected) => {
  expect(parseCardEntry(input, "rider_waite", "en").card.name).toBe(expected)
})
