import { sql, type RawBuilder } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import { selectJsonValues } from "@/lib/database/operations"
import type { Collection } from "@/lib/records/collection"
import { loadCollection } from "@/lib/records/collectionStorage"
import type { OwnerScope } from "@/lib/records/scope"
import { buildSearchText, capitalizeInitials } from "@/lib/records/searchText"
import type { ReadingsQuery } from "@/lib/records/visibility"

import { createCardFinder } from "./cardFinder"
import { parseSearchTerms, type SearchTerm } from "./terms"

/** The initial, which may be stored as a capital, and the frequent letters after it. Leaves 3 characters. */
const INITIAL_AND_COMMON_LETTERS = /^.[aehinorst]*(?=.{3})/u

type Predicate = RawBuilder<boolean>

/** `applySearch` narrows a query to the matches. Text without any term matches nothing. */
export async function prepareSearch(
  database: Database,
  searchText: string,
  scope: OwnerScope,
): Promise<{ terms: SearchTerm[]; applySearch: (query: ReadingsQuery) => ReadingsQuery }> {
  if (searchText.trim() === "") return { terms: [], applySearch: query => query }

  const collection = await loadCollection(database, scope)
  const findCards = await createCardFinder(database, collection, scope)
  const terms = await parseSearchTerms(searchText, findCards)

  function applySearch(query: ReadingsQuery): ReadingsQuery {
    if (terms.length === 0) return query.where(sql<boolean>`false`)
    return query
      .innerJoin("readingTexts", "readingTexts.recordRowId", "readings.recordRowId")
      .where(({ and, or }) => and(terms.map(term => or(listConditions(term, collection)))))
  }
  return { terms, applySearch }
}

/** Any one of the conditions is a match. The text scan is the slowest, so it comes last. */
function listConditions(term: SearchTerm, collection: Collection): Predicate[] {
  if (term.kind === "tag") return [hasRow("readingTags", sql`tagKey = ${term.tagKey}`)]

  const textConditions = [...listNameConditions(term.pattern, collection), hasText(term.pattern)]
  if (term.kind === "text") return textConditions

  const isCard = sql<boolean>`identity in ${selectJsonValues(term.cards.map(card => card.identity))}`
  return term.isReversed
    ? [hasRow("drawnCards", sql`${isCard} and reversed = 1`)]
    : [hasRow("drawnCards", isCard), ...textConditions]
}

/** Matches the current names of decks and renamed cards, which `readingTexts` does not hold. */
function listNameConditions(pattern: string, collection: Collection): Predicate[] {
  const deckKeys = collection.decks
    .filter(deck => buildSearchText(deck.content.name).includes(pattern))
    .map(deck => deck.id)
  const cardKeys = [...new Set(collection.renamedCardsByKey.values())]
    .filter(card => buildSearchText(card.name).includes(pattern))
    .map(card => [card.identity, card.deckKey])

  const conditions: Predicate[] = []
  if (deckKeys.length > 0) {
    conditions.push(hasRow("deckReferences", sql`deckKey in ${selectJsonValues(deckKeys)}`))
  }
  if (cardKeys.length > 0) {
    const pairs = sql`select value ->> 0, value ->> 1 from json_each(${JSON.stringify(cardKeys)})`
    conditions.push(hasRow("drawnCards", sql`(identity, deckKey) in (${pairs})`))
  }
  return conditions
}

function hasRow(
  table: "readingTags" | "drawnCards" | "deckReferences",
  filter: Predicate,
): Predicate {
  return sql`readings.recordRowId in (select recordRowId from ${sql.table(table)} where ${filter})`
}

/**
 * GLOB is up to ten times faster than LIKE and instr(), and no token contains its wildcards. It
 * stops at each occurrence of its first character, so a prefilter that starts with a rarer one
 * rejects most rows.
 */
function hasText(pattern: string): Predicate {
  const contains = (text: string): Predicate => sql`searchText glob ${`*${text}*`}`
  if (pattern.startsWith(" ")) {
    const storedPattern = capitalizeInitials(pattern)
    const prefilter = contains(storedPattern.slice(1))
    // A capital occurs only after a space.
    return /^ [A-Z]/.test(storedPattern)
      ? prefilter
      : sql`(${prefilter} and ${contains(storedPattern)})`
  }
  const prefilter = contains(pattern.replace(INITIAL_AND_COMMON_LETTERS, ""))
  const wordStart = capitalizeInitials(` ${pattern}`).slice(1)
  return sql`(${prefilter} and (${contains(pattern)} or ${contains(wordStart)}))`
}
