import { LANGUAGES, type Language } from "@/lib/i18n/languages"

import type { CardKey, CardSystem } from "./catalog/cardKeys"
import { getCardNumber, listCatalogCards, type CatalogCard } from "./catalog/catalogCards"
import { matchCardName } from "./matching/matchCardName"
import { removeStopWords, splitNameWords } from "./matching/nameWords"
import { splitOrientation } from "./orientation"
import type { CardChoice } from "./parseCardEntry"
import { findThothTitle, getCardName } from "./vocabulary/cardNames"

type SearchEntry = { cardKey: CardKey; leadingWord: string; words: string[] }

const searchEntryCache = new Map<string, SearchEntry[]>()

/**
 * The deck's cards that an incomplete `input` may become, best first. Names in `language` come before
 * shorthand and synonyms, and among them a card that `input` already resolves to comes first.
 */
export function suggestCards(
  input: string,
  cardSystem: CardSystem | null,
  language: Language,
  cardCount: number | null = null,
): CardChoice[] {
  const { name, isReversed } = splitOrientation(input)
  const queryWords = removeStopWords(splitNameWords(name))
  if (queryWords.length === 0) return []

  const deckSystem = cardSystem ?? "rider_waite"
  const resolvedKeys = matchCardName(name, cardSystem).cardKeys
  const searchedKeys = searchNames(queryWords, deckSystem, language)
  const cardKeys = [
    ...searchedKeys.filter(cardKey => resolvedKeys.includes(cardKey)),
    ...searchedKeys,
    ...resolvedKeys,
  ]
  if (cardKeys.length === 0) {
    cardKeys.push(
      ...LANGUAGES.flatMap(otherLanguage => searchNames(queryWords, deckSystem, otherLanguage)),
    )
  }

  const deckKeys = new Set(listCatalogCards(deckSystem, cardCount).map(card => card.key))
  return [...new Set(cardKeys)]
    .filter(cardKey => deckKeys.has(cardKey))
    .map(cardKey => ({
      name: getCardName(cardKey, cardSystem, language),
      cardKey,
      reversed: isReversed,
    }))
}

function searchNames(queryWords: string[], cardSystem: CardSystem, language: Language): CardKey[] {
  const [firstQueryWord = ""] = queryWords
  const matches = getSearchEntries(cardSystem, language).filter(({ words }) =>
    queryWords.every(queryWord => words.some(word => word.startsWith(queryWord))),
  )
  const leadingMatches = matches.filter(({ leadingWord }) => leadingWord.startsWith(firstQueryWord))
  return [...leadingMatches, ...matches].map(({ cardKey }) => cardKey)
}

function getSearchEntries(cardSystem: CardSystem, language: Language): SearchEntry[] {
  const cacheKey = `${cardSystem}:${language}`
  const entries =
    searchEntryCache.get(cacheKey) ??
    listCatalogCards(cardSystem).map(card => buildSearchEntry(card, cardSystem, language))
  searchEntryCache.set(cacheKey, entries)
  return entries
}

function buildSearchEntry(
  card: CatalogCard,
  cardSystem: CardSystem,
  language: Language,
): SearchEntry {
  const nameWords = splitNameWords(getCardName(card.key, cardSystem, language))
  const title = cardSystem === "thoth" && "rank" in card ? findThothTitle(card, language) : null
  return {
    cardKey: card.key,
    leadingWord: removeStopWords(nameWords)[0] ?? "",
    words: [...nameWords, ...splitNameWords(title ?? ""), String(getCardNumber(card, cardSystem))],
  }
}
