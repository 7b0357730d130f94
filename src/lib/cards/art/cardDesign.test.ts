import { getCardDesign, getCardHue } from "./cardDesign"

it.each([
  ["the_star", "violet"],
  ["ace_of_wands", "orange"],
  ["three_of_cups", "blue"],
  ["queen_of_swords", "slate"],
  ["ten_of_pentacles", "green"],
])("colours %s %s", (cardKey, expectedHue) => {
  expect(getCardHue({ name: "", cardKey })).toBe(expectedHue)
})

it.each(["The River", "Der Fluss", "El Río", "La Rivière"])("draws waves for %s", name => {
  expect(getCardDesign({ name, cardKey: null }).motif).toMatchObject({
    emblem: { name: "waves-horizontal" },
  })
})

it.each(["Trust", "Driver", "constructor", "🌿", ""])("draws a rosette for %j", name => {
  expect(getCardDesign({ name, cardKey: null }).motif.kind).toBe("rosette")
})

it("ignores case, accents and spacing in a free-text name", () => {
  expect(getCardDesign({ name: " LÂCHER  prise", cardKey: null })).toEqual(
    getCardDesign({ name: "lacher prise", cardKey: null }),
  )
})

it("draws a card with an unknown key from its name", () => {
  expect(getCardDesign({ name: "Trust", cardKey: "unknown_key" }).motif.kind).toBe("rosette")
})
