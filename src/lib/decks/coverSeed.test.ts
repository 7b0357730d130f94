import { getCoverSeed } from "./coverSeed"

it.each([
  ["Wild Waters", ["moon"], "Wild Waters"],
  ["Hedgerow", ["gentle", "plants", "moon"], "Hedgerow plants"],
  ["Hedgerow", ["gentle"], "Hedgerow"],
])("draws the deck %s with the themes %j from %s", (name, themes, expected) => {
  expect(getCoverSeed({ name, themes })).toBe(expected)
})
