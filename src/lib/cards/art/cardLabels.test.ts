import { LANGUAGES } from "@/lib/i18n/languages"

import { buildCardLabels } from "./cardLabels"
import { CARD_SYSTEMS } from "../catalog/cardKeys"
import { listCatalogCards } from "../catalog/catalogCards"
import { getCardName } from "../vocabulary/cardNames"

function getNameLines(name: string): string[] {
  return buildCardLabels({ name, cardKey: null }, null).map(label => label.text)
}

it.each([
  ["The Star", ["The Star"]],
  ["The High Priestess", ["The High", "Priestess"]],
  ["Wiedergeburtserlebnisse", ["Wiedergeburtserl…"]],
  ["A time to give rather than to take from others", ["A time to give", "rather than to t…"]],
  ["", []],
])("wraps %j as %j", (name, expectedLines) => {
  expect(getNameLines(name)).toEqual(expectedLines)
})

it.each(LANGUAGES)("truncates no catalog name in %s", language => {
  const names = CARD_SYSTEMS.flatMap(cardSystem =>
    listCatalogCards(cardSystem).map(card => getCardName(card.key, cardSystem, language)),
  )

  expect(names.filter(name => getNameLines(name).join(" ") !== name)).toEqual([])
})

it.each([
  ["rider_waite", "VIII"],
  ["marseille", "XI"],
] as const)("numbers Strength in a %s deck %s", (cardSystem, expectedNumeral) => {
  expect(buildCardLabels({ name: "Strength", cardKey: "strength" }, cardSystem)[0]?.text).toBe(
    expectedNumeral,
  )
})
