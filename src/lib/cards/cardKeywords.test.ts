import { getCardKeywords } from "./cardKeywords"

it("gives a tarot card upright and reversed keywords in the requested language", () => {
  expect(getCardKeywords("the_sun", "de")).toEqual({
    upright: ["Freude", "Lebenskraft", "Wärme"],
    reversed: ["gedämpfte Freude", "Übermut", "Müdigkeit"],
  })
})

it("gives a Lenormand card no reversed keywords", () => {
  expect(getCardKeywords("lenormand_ship", "en")).toEqual({
    upright: ["travel", "distance", "trade"],
    reversed: [],
  })
})
