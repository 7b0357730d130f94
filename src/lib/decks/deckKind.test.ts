import { suggestCardSystem } from "./deckKind"

it.each([
  ["Blue Owl Lenormand Oracle", "rider_waite", "lenormand"],
  ["Original Kipperkarten", "rider_waite", "custom"],
  ["Vera Sibilla", "rider_waite", "custom"],
  ["Elder Rune Cards", "rider_waite", "custom"],
  ["Rune Tarot", "custom", "rider_waite"],
  ["Work Your Light", "lenormand", "custom"],
] as const)("suggests for %s, after a %s deck, the system %s", (name, latestSystem, expected) => {
  expect(suggestCardSystem(name, latestSystem)).toBe(expected)
})
