import { groupBy } from "es-toolkit/array/groupBy"
import { sortBy } from "es-toolkit/array/sortBy"

import type { Deck } from "@/lib/records/types"
import { foldText, normalizeName } from "@/lib/utils/text"

import type { UsedDeck } from "./usage"

export const DECK_SORT_ORDERS = ["recentlyAdded", "recentlyUsed", "mostUsed", "name"] as const

export type DeckFilters = {
  searchText: string
  sortOrder: (typeof DECK_SORT_ORDERS)[number]
  /** A theme's normalized name. */
  themeKey: string | null
}

export const DEFAULT_DECK_FILTERS: DeckFilters = {
  searchText: "",
  sortOrder: "recentlyAdded",
  themeKey: null,
}

type DeckUsage = Pick<UsedDeck, "deckKey" | "readingCount" | "lastUsedAt">

/** `decks` are oldest first. Decks that are equal in `filters.sortOrder` are listed newest first. */
export function applyDeckFilters(decks: Deck[], filters: DeckFilters, usages: DeckUsage[]): Deck[] {
  const usagesById = new Map(usages.map(usage => [usage.deckKey, usage]))
  const sortKeys = {
    recentlyAdded: () => 0,
    recentlyUsed: (deck: Deck) => -(usagesById.get(deck.id)?.lastUsedAt ?? -Infinity),
    mostUsed: (deck: Deck) => -(usagesById.get(deck.id)?.readingCount ?? 0),
    name: (deck: Deck) => normalizeName(deck.content.name),
  }
  const matchingDecks = decks.filter(deck => isMatch(deck, filters)).reverse()
  return sortBy(matchingDecks, [sortKeys[filters.sortOrder]])
}

/** The distinct themes of `decks` by name, each in the spelling of the first deck that has it. */
export function listThemes(decks: Deck[]): { key: string; name: string; deckCount: number }[] {
  const themes = decks.flatMap(deck => deck.content.themes)
  const groups = Object.entries(groupBy(themes, theme => normalizeName(theme)))
  return sortBy(
    groups.map(([key, names]) => ({ key, name: names[0] ?? key, deckCount: names.length })),
    ["key"],
  )
}

/**
 * A label for each deck that shares its name with another, by deck id. Of `describers`, a group
 * takes the first that gives each of its decks a different label. `index` is the deck's in its group.
 */
export function labelDuplicateNames(
  decks: Deck[],
  describers: ((deck: Deck, index: number) => string | null)[],
): Map<string, string | null> {
  const groups = Object.values(groupBy(decks, deck => normalizeName(deck.content.name)))
  const entries = groups
    .filter(group => group.length > 1)
    .flatMap(group => {
      const labels = describers
        .map(describeDeck => group.map(describeDeck))
        .find(candidates => new Set(candidates).size === group.length)
      return group.map((deck, index) => [deck.id, labels?.[index] ?? null] as const)
    })
  return new Map(entries)
}

function isMatch({ content }: Deck, { searchText, themeKey }: DeckFilters): boolean {
  const { name, author, themes, notes } = content
  if (themeKey !== null && !themes.some(theme => normalizeName(theme) === themeKey)) return false
  if (searchText === "") return true

  const text = foldSearchText([name, author, ...themes, notes].join(" "))
  return foldSearchText(searchText)
    .split(/\s+/)
    .every(word => text.includes(word))
}

function foldSearchText(text: string): string {
  return foldText(text).replace(/['’]/g, "")
}
