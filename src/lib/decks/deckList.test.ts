import type { DeckContent } from "@/lib/records/schemas/deck"
import type { Deck } from "@/lib/records/types"
import { buildDeckContent } from "@test/factories"

import {
  applyDeckFilters,
  DEFAULT_DECK_FILTERS,
  labelDuplicateNames,
  listThemes,
  type DeckFilters,
} from "./deckList"

function buildDeck(id: string, content: Partial<DeckContent>): Deck {
  return { id, content: buildDeckContent(content) } as Deck
}

const DECKS = [
  buildDeck("moss", { name: "Moss", themes: ["Calm"], author: "Zoë O’Neill" }),
  buildDeck("elan", { name: "Élan", themes: ["calm", "bold"] }),
  buildDeck("fern", { name: "Fern", notes: "A gift" }),
]
const USAGES = [
  { deckKey: "moss", readingCount: 1, lastUsedAt: 200 },
  { deckKey: "elan", readingCount: 5, lastUsedAt: 100 },
]

it.each<[Partial<DeckFilters>, string[]]>([
  [{}, ["fern", "elan", "moss"]],
  [{ sortOrder: "name" }, ["elan", "fern", "moss"]],
  [{ sortOrder: "recentlyUsed" }, ["moss", "elan", "fern"]],
  [{ sortOrder: "mostUsed" }, ["elan", "moss", "fern"]],
  [{ themeKey: "calm" }, ["elan", "moss"]],
  [{ searchText: " ELAN " }, ["elan"]],
  [{ searchText: "zoe o'neill calm" }, ["moss"]],
  [{ searchText: "gift" }, ["fern"]],
  [{ searchText: "gift", themeKey: "calm" }, []],
])("with the filters %j, lists %j", (filters, expectedIds) => {
  const decks = applyDeckFilters(DECKS, { ...DEFAULT_DECK_FILTERS, ...filters }, USAGES)

  expect(decks.map(deck => deck.id)).toEqual(expectedIds)
})

it("lists themes that differ only in case as one", () => {
  expect(listThemes(DECKS)).toEqual([
    { key: "bold", name: "bold", deckCount: 1 },
    { key: "calm", name: "Calm", deckCount: 2 },
  ])
})

it("labels decks with one name by the first describer that distinguishes them", () => {
  const decks = [...DECKS, buildDeck("copy", { name: "moss", author: "Ana" })]

  const labels = labelDuplicateNames(decks, [
    deck => deck.content.kind,
    deck => deck.content.author,
  ])

  expect(Object.fromEntries(labels)).toEqual({ moss: "Zoë O’Neill", copy: "Ana" })
})
