import { getCardName } from "./cardNames"

it.each([
  ["judgement", null, "en", "Judgement"],
  ["judgement", "thoth", "de", "Das Äon"],
  ["king_of_pentacles", "thoth", "en", "Prince of Disks"],
  ["the_fool", "marseille", "fr", "Le Mat"],
  ["seven_of_swords", "rider_waite", "fr", "Sept d’Épées"],
  ["seven_of_cups", "rider_waite", "fr", "Sept de Coupes"],
  ["page_of_wands", "marseille", "es", "Sota de Bastos"],
  ["lenormand_mice", "lenormand", "de", "Mäuse"],
] as const)("names %s in a %s deck in %s as %s", (cardKey, cardSystem, language, expected) => {
  expect(getCardName(cardKey, cardSystem, language)).toBe(expected)
})
