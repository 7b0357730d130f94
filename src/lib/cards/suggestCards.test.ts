import { suggestCards } from "./suggestCards"

it.each([
  ["he", "rider_waite", "en", ["The Hermit"]],
  ["k cu", "rider_waite", "en", ["King of Cups", "Knight of Cups"]],
  [
    "4",
    "rider_waite",
    "en",
    ["The Emperor", "Four of Wands", "Four of Cups", "Four of Swords", "Four of Pentacles"],
  ],
  ["futil", "thoth", "en", ["Seven of Swords"]],
  ["eto", "marseille", "fr", ["L’Étoile"]],
  ["sch", "lenormand", "de", ["Schiff", "Schlange", "Schlüssel", "Wege"]],
  ["devil", "rider_waite", "es", ["El Diablo"]],
  ["sun", "custom", "en", []],
  [" ", "rider_waite", "en", []],
] as const)("suggests for %j in a %s deck in %s", (input, cardSystem, language, expected) => {
  expect(suggestCards(input, cardSystem, language).map(card => card.name)).toEqual(expected)
})

it("ranks a name that starts with the input above one with a later word that does", () => {
  expect(
    suggestCards("w", "rider_waite", "en")
      .slice(0, 3)
      .map(card => card.name),
  ).toEqual(["Wheel of Fortune", "The World", "Ace of Wands"])
})

it("suggests no minor card for a majors-only deck", () => {
  expect(suggestCards("4", "marseille", "en", 22).map(card => card.name)).toEqual(["The Emperor"])
})

it("carries a reversal mark over to the suggestions", () => {
  expect(suggestCards("moo rx", "rider_waite", "en")).toEqual([
    { name: "The Moon", cardKey: "the_moon", reversed: true },
  ])
})
