import { suggestCardKeys } from "./suggestCards"
import { getCardName } from "./vocabulary/cardNames"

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
  const cardKeys = suggestCardKeys(input, { cardSystem }, language)

  expect(cardKeys.map(cardKey => getCardName(cardKey, cardSystem, language))).toEqual(expected)
})

it("ranks a name that starts with the input above one with a later word that does", () => {
  expect(suggestCardKeys("w", { cardSystem: "rider_waite" }, "en").slice(0, 3)).toEqual([
    "wheel_of_fortune",
    "the_world",
    "ace_of_wands",
  ])
})

it("searches a deck's own suit names", () => {
  const suitNames = { wands: null, cups: null, swords: "Feathers", pentacles: null }

  expect(suggestCardKeys("feath", { cardSystem: "rider_waite", suitNames }, "en")).toHaveLength(14)
})
