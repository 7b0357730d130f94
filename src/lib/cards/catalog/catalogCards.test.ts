import { findCatalogCard, getCardNumeral, getCatalogCard, listCatalogCards } from "./catalogCards"

it.each([
  ["rider_waite", null, 78],
  ["marseille", 22, 22],
  ["lenormand", null, 36],
  ["custom", 44, 0],
] as const)("lists a %s deck with cardCount %s as %i cards", (cardSystem, cardCount, expected) => {
  expect(listCatalogCards(cardSystem, cardCount)).toHaveLength(expected)
})

it("orders the majors by the deck's own numbers", () => {
  expect(listCatalogCards("thoth")[8]?.key).toBe("justice")
})

it.each([
  ["the_fool", null, "0"],
  ["the_sun", null, "XIX"],
  ["strength", "rider_waite", "VIII"],
  ["strength", "marseille", "XI"],
  ["ten_of_cups", null, "X"],
  ["ace_of_cups", null, null],
  ["page_of_cups", null, null],
  ["lenormand_cross", "lenormand", "36"],
] as const)("numbers %s in a %s deck as %s", (cardKey, cardSystem, expected) => {
  expect(getCardNumeral(getCatalogCard(cardKey), cardSystem)).toBe(expected)
})

it.each([null, "the_happy_squirrel", "constructor"])("finds no card for the key %s", cardKey => {
  expect(findCatalogCard(cardKey)).toBeNull()
})
