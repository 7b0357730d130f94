import type { CardSystem } from "@/lib/cards/catalog/cardKeys"
import { listCatalogCards } from "@/lib/cards/catalog/catalogCards"
import { createSeededRandom, type SeededRandom } from "@dev/sample/seededRandom"

import { buildCardGroups } from "./groups"
import { findRecurrences } from "./recurrence"
import type { CardDrawCounts } from "./types"

const JOURNAL_COUNT = 1_000
const SPREAD_SIZES = [1, 1, 1, 3, 3, 10]

/** One draw of each of the deck's cards. */
function buildDeck(
  cardSystem: CardSystem,
  size: number,
  key: string = cardSystem,
): CardDrawCounts[] {
  const catalogCards = listCatalogCards(cardSystem, size)
  return Array.from({ length: size }, (_, index) => ({
    identity: catalogCards[index]?.key ?? `${key}/${index}`,
    cardKey: catalogCards[index]?.key ?? null,
    name: `Card ${index}`,
    deckId: key,
    deckNameText: key,
    deckKey: key,
    cardSystem,
    cardCount: size,
    drawCount: 1,
    reversedCount: 0,
    lastDrawnAt: 0,
  }))
}

/** The deck's first card `repeatCount` times, then distinct cards up to `drawCount`. */
function repeatFirstCard(
  deck: CardDrawCounts[],
  repeatCount: number,
  drawCount: number,
): CardDrawCounts[] {
  return [{ ...deck[0]!, drawCount: repeatCount }, ...deck.slice(1, 1 + drawCount - repeatCount)]
}

function listRecurringCards(drawCounts: CardDrawCounts[]): string[] {
  return findRecurrences(buildCardGroups(drawCounts)).map(({ card }) => card.identity)
}

function drawUniformly(
  decks: CardDrawCounts[][],
  readingCount: number,
  random: SeededRandom,
): CardDrawCounts[] {
  return Array.from({ length: readingCount }).flatMap(() =>
    random.pickDistinct(random.pickUniform(decks), random.pickUniform(SPREAD_SIZES)),
  )
}

function measureRate(runTrial: (random: SeededRandom) => boolean): number {
  const random = createSeededRandom(1)
  const results = Array.from({ length: JOURNAL_COUNT }, () => runTrial(random))
  return results.filter(Boolean).length / JOURNAL_COUNT
}

const TAROT = buildDeck("rider_waite", 78)
const MAJORS = buildDeck("rider_waite", 22, "majors")
const THOTH = buildDeck("thoth", 78)

describe.each([
  ["one deck", [TAROT]],
  ["five decks", [TAROT, MAJORS, THOTH, buildDeck("lenormand", 36), buildDeck("custom", 44)]],
  ["a majors-only deck", [MAJORS]],
])("with %s", (_, decks) => {
  it.each([30, 120])("flags at most 5%% of uniform journals of %i readings", readingCount => {
    const rate = measureRate(
      random => listRecurringCards(drawUniformly(decks, readingCount, random)).length > 0,
    )

    expect(rate).toBeLessThanOrEqual(0.05)
  })

  it("finds a card planted in 12 of 30 readings in at least 95% of journals", () => {
    const plantedCard = { ...decks[0]![0]!, drawCount: 12 }

    const rate = measureRate(random =>
      listRecurringCards([plantedCard, ...drawUniformly(decks, 30, random)]).includes("the_fool"),
    )

    expect(rate).toBeGreaterThanOrEqual(0.95)
  })
})

it.each([
  [3, []],
  [4, ["the_fool"]],
])("for %i of 30 draws from 78 cards, flags %j", (repeatCount, expected) => {
  expect(listRecurringCards(repeatFirstCard(TAROT, repeatCount, 30))).toEqual(expected)
})

it("corrects for the size of every group tested", () => {
  expect(listRecurringCards([...repeatFirstCard(TAROT, 4, 30), THOTH[1]!])).toEqual([])
})

it("pools decks of the same card system and size", () => {
  const secondDeck = buildDeck("rider_waite", 78, "second")
  const drawCounts = [...repeatFirstCard(TAROT, 2, 15), ...repeatFirstCard(secondDeck, 2, 15)]

  expect(listRecurringCards(drawCounts)).toEqual(["the_fool"])
})

it("counts a tarot deck's free-text cards as draws, and does not test them", () => {
  const freeTextCard = { ...TAROT[0]!, identity: "rider_waite/well", cardKey: null, drawCount: 20 }

  expect(listRecurringCards([...repeatFirstCard(TAROT, 4, 30), freeTextCard])).toEqual([])
})

it("lists a card once when it is significant in two groups", () => {
  const drawCounts = [...repeatFirstCard(TAROT, 6, 10), ...repeatFirstCard(THOTH, 6, 10)]

  expect(listRecurringCards(drawCounts)).toEqual(["the_fool"])
})
