import { sql, type RawBuilder } from "kysely"

import type { Database } from "@/lib/database/createDatabase"
import { selectJsonValues } from "@/lib/database/operations"
import type { Collection } from "@/lib/records/collection"
import { loadCollection } from "@/lib/records/collectionStorage"
import type { OwnerScope } from "@/lib/records/scope"
import { buildSearchText, capitalizeInitials } from "@/lib/records/searchText"

import { createCardFinder } from "./cardFinder"
import { parseSearchTerms, type SearchTerm } from "./terms"

type Predicate = RawBuilder<boolean>

/** `isMatch` is a predicate on the `readings` table. Text without any term matches nothing. */
export async function prepareSearch(
  database: Database,
  searchText: string,
  scope: OwnerScope,
): Promise<{ terms: SearchTerm[]; isMatch: Predicate }> {
  if (searchText.trim() === "") return { terms: [], isMatch: sql`true` }

  const collection = await loadCollection(database, scope)
  const findCards = await createCardFinder(database, collection, scope)
  const terms = await parseSearchTerms(searchText, findCards)
  if (terms.length === 0) return { terms, isMatch: sql`false` }

  const predicates = terms.map(
    term => sql`(${sql.join(listConditions(term, collection), sql` or `)})`,
  )
  const isMatch = sql<boolean>`(
    select true from readingTexts
    where recordRowId = readings.recordRowId and ${sql.join(predicates, sql` and `)}
  )`
  return { terms, isMatch }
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
  // The unary plus keeps SQLite from using the list as the lookup key of `readingTexts`.
  return sql`+recordRowId in (select recordRowId from ${sql.table(table)} where ${filter})`
}

/** No token contains a GLOB wildcard, and no word contains a LIKE wildcard. */
function hasText(pattern: string): Predicate {
  // LIKE ignores ASCII case, so it also matches at a capitalized initial.
  if (!pattern.startsWith(" ")) return sql`searchText like ${`%${pattern}%`}`

  const storedPattern = capitalizeInitials(pattern)
  // The first scan, which does not stop at every space, rejects most rows.
  return sql`(searchText glob ${`*${storedPattern.slice(1)}*`} and searchText glob ${`*${storedPattern}*`})`
}
