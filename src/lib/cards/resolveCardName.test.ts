import { LANGUAGES } from "@/lib/i18n/languages"

import { listCatalogCards } from "./catalog/catalogCards"
import { resolveCardName } from "./resolveCardName"
import { getCardName } from "./vocabulary/cardNames"

it.each([
  ["7oS", "seven_of_swords"],
  ["10w", "ten_of_wands"],
  ["QoD", "queen_of_pentacles"],
  ["knc", "knight_of_cups"],
  ["pg sw", "page_of_swords"],
  ["swords 9", "nine_of_swords"],
  ["cups 13", "queen_of_cups"],
  ["VIIII de Deniers", "nine_of_pentacles"],
  ["queenofwands", "queen_of_wands"],
  ["Daughter of Cups", "page_of_cups"],
  ["Fuenf der Staebe", "five_of_wands"],
  ["Schwert-König", "king_of_swords"],
  ["Kelchritter", "knight_of_cups"],
  ["Caballo de Oros", "knight_of_pentacles"],
  ["Valet d'Épée", "page_of_swords"],
  ["Six of Swords – Science", "six_of_swords"],
])("resolves the minor card %s", (input, expected) => {
  expect(resolveCardName(input, null)).toEqual({ cardKeys: [expected], isReversed: false })
})

it.each([
  ["17", "the_star"],
  ["xviii", "the_moon"],
  ["Arcano XX", "judgement"],
  ["The Hermit (IX)", "the_hermit"],
  ["XI Justice", "justice"],
  ["hang", "the_hanged_man"],
  ["wrld", "the_world"],
  ["Gerecht", "justice"],
  ["the emporer", "the_emperor"],
  ["l'arcane sans nom", "death"],
  ["  THE   SUN ", "the_sun"],
])("resolves the major card %s", (input, expected) => {
  expect(resolveCardName(input, null)).toEqual({ cardKeys: [expected], isReversed: false })
})

it.each([
  ["The Magican", "the_magician"],
  ["Le Charriot", "the_chariot"],
  ["strenght", "strength"],
  ["Qeuen of Swrods", "queen_of_swords"],
  ["quen of swords", "queen_of_swords"],
  ["Kign of Cpus", "king_of_cups"],
])("resolves %s despite its typo", (input, expected) => {
  expect(resolveCardName(input, null).cardKeys).toEqual([expected])
})

it.each([
  "4oW rx",
  "4 WandsRx",
  "Four of Wands ®",
  "Four of Wands ⬇️",
  "Four of Wands (reversed, clarifier)",
  "Quatre de Bâtons (envers)",
  "4oWr",
  "4w [rev.]",
  "℞ Four of Wands",
  "Four of Wands, reversed",
  "Four of Wands rx (clarifier)",
  "four of wands upside down",
  "Vier Stäbe auf dem Kopf",
  "Cuatro de Bastos al revés",
  "QUATRE DE BÂTONS RENVERSÉ",
])("reads the reversal mark in %s", input => {
  expect(resolveCardName(input, null)).toEqual({ cardKeys: ["four_of_wands"], isReversed: true })
})

it.each([
  ["8", null, ["strength", "justice"]],
  ["Prince of Cups", "rider_waite", ["knight_of_cups", "king_of_cups"]],
  ["PoS", "thoth", ["page_of_swords", "king_of_swords"]],
  ["Strength", "thoth", ["strength", "nine_of_wands"]],
  ["2 co", null, ["two_of_cups", "two_of_pentacles"]],
] as const)("offers every candidate for %s in a %s deck", (input, cardSystem, expected) => {
  expect(resolveCardName(input, cardSystem).cardKeys).toEqual(expected)
})

it.each([
  ["8", "marseille", "justice"],
  ["VIII Justice", "rider_waite", "justice"],
  ["Lord of Ruin", "thoth", "ten_of_swords"],
  ["Prinz der Kelche", "thoth", "king_of_cups"],
  ["31", "lenormand", "lenormand_sun"],
  ["22 Paths", "lenormand", "lenormand_crossroads"],
  ["le coeur", "lenormand", "lenormand_heart"],
  ["Star", "lenormand", "lenormand_stars"],
] as const)("resolves %s by the rules of a %s deck", (input, cardSystem, expected) => {
  expect(resolveCardName(input, cardSystem).cardKeys).toEqual([expected])
})

it.each([
  ["Full Moon", null],
  ["Love", null],
  ["Abundance", null],
  ["Queen Bee", null],
  ["Kings", null],
  ["Justine", null],
  ["Three Words", null],
  ["31 Sun", null],
  ["15 of Cups", null],
  ["Three of Cups Worry", "thoth"],
  ["The Fool", "lenormand"],
  ["The Moon", "custom"],
  ["constructor", null],
  ["rx", null],
  ["", null],
] as const)("leaves %j in a %s deck as free text", (input, cardSystem) => {
  expect(resolveCardName(input, cardSystem)).toEqual({ cardKeys: [], isReversed: false })
})

describe.each(["rider_waite", "thoth", "marseille", "lenormand"] as const)(
  "a %s deck",
  cardSystem => {
    it.each(LANGUAGES)("resolves each of its %s names to that card alone", language => {
      for (const { key } of listCatalogCards(cardSystem)) {
        expect(
          resolveCardName(getCardName(key, cardSystem, language), cardSystem).cardKeys,
        ).toEqual([key])
      }
    })
  },
)
