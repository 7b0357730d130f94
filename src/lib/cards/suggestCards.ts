import { intersection } from "es-toolkit/array/intersection"
import { uniq } from "es-toolkit/array/uniq"

import { LANGUAGES, type Language } from "@/lib/i18n/languages"

import type { CardKey, CardSystem } from "./catalog/cardKeys"
import { getCardNumber, listCatalogCards, type CatalogCard } from "./catalog/catalogCards"
import { matchCardName } from "./matching/matchCardName"
import { removeStopWords, splitNameWords } from "./matching/nameWords"
import { splitOrientation } from "./orientation"
import { findThothTitle, getCardName, type SuitNames } from "./vocabulary/cardNames"

type SearchedDeck = { cardSystem: CardSystem | null; suitNames?: SuitNames | null }
type SearchEntry = { cardKey: CardKey; leadingWord: string; words: string[] }

const searchEntryCache = new Map<string, SearchEntry[]>()

/**
 * The catalog cards that an incomplete `input` may become, best first. Names in `language` come before
 * shorthand and synonyms, and among them a card that `input` already resolves to comes first.
 */
export function suggestCardKeys(input: string, deck: SearchedDeck, language: Language): CardKey[] {
  const { name } = splitOrientation(input)
  const queryWords = removeStopWords(splitNameWords(name))
  if (queryWords.length === 0) return []

  const resolvedKeys = matchCardName(name, deck.cardSystem, deck.suitNames).cardKeys
  const searchedKeys = searchNames(queryWords, deck, language)
  const cardKeys = [...intersection(searchedKeys, resolvedKeys), ...searchedKeys, ...resolvedKeys]
  if (cardKeys.length > 0) return uniq(cardKeys)
  return uniq(LANGUAGES.flatMap(otherLanguage => searchNames(queryWords, deck, otherLanguage)))
}

function searchNames(queryWords: string[], deck: SearchedDeck, language: Language): CardKey[] {
  const [firstQueryWord = ""] = queryWords
  const matches = getSearchEntries(deck, language).filter(({ words }) =>
    queryWords.every(queryWord => words.some(word => word.startsWith(queryWord))),
  )
  const leadingMatches = matches.filter(({ leadingWord }) => leadingWord.startsWith(firstQueryWord))
  return [...leadingMatches, ...matches].map(({ cardKey }) => cardKey)
}

function getSearchEntries(deck: SearchedDeck, language: Language): SearchEntry[] {
  const cacheKey = JSON.stringify([deck.cardSystem, deck.suitNames, language])
  const entries =
    searchEntryCache.get(cacheKey) ??
    listCatalogCards(deck.cardSystem ?? "rider_waite").map(card =>
      buildSearchEntry(card, deck, language),
    )
  searchEntryCache.set(cacheKey, entries)
  return entries
}

function buildSearchEntry(
  card: CatalogCard,
  { cardSystem, suitNames }: SearchedDeck,
  language: Language,
): SearchEntry {
  const nameWords = splitNameWords(getCardName(card.key, cardSystem, language, suitNames))
  const title = cardSystem === "thoth" && "rank" in card ? findThothTitle(card, language) : null
  return {
    cardKey: card.key,
    leadingWord: removeStopWords(nameWords)[0] ?? "",
    words: [...nameWords, ...splitNameWords(title ?? ""), String(getCardNumber(card, cardSystem))],
  }
}
