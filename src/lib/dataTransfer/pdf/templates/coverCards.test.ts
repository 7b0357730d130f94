import { createCollection, resolveReading } from "@/lib/records/collection"
import { buildCard, buildReadingContent } from "@test/factories"

import { selectCoverCards } from "./coverCards"

function selectCoverKeys(...cardKeys: string[]): (string | null)[] {
  const content = buildReadingContent({ cards: cardKeys.map(cardKey => buildCard({ cardKey })) })
  return selectCoverCards([resolveReading(createCollection(), content)]).map(card => card.cardKey)
}

it("selects the three most drawn cards", () => {
  const cardKeys = selectCoverKeys(
    "justice",
    "the_fool",
    "death",
    "strength",
    "death",
    "strength",
    "death",
  )

  expect(cardKeys).toEqual(["death", "strength", "justice"])
})

it("completes fewer than three cards without repeating one", () => {
  expect(selectCoverKeys("the_star")).toEqual(["the_star", "the_moon", "the_sun"])
})
