import { groupBy } from "es-toolkit/array/groupBy"
import { uniq } from "es-toolkit/array/uniq"

import { VOCABULARIES } from "../vocabulary"
import { isTypoOf } from "./isTypoOf"
import { removeStopWords, splitNameWords } from "./nameWords"
import { SHORTHAND } from "../vocabulary/shorthand"
import type { Term } from "../vocabulary/types"

/** Looks terms up by a spelling: the folded words of a name, joined without spaces. */
export type TermIndex<T extends Term> = {
  findExact(spelling: string): T | null
  findByPrefix(prefix: string): T[]
  findByTypo(input: string): T[]
  /** True for a name as a deck prints it. False for shorthand and for a name without its article. */
  isFullName(spelling: string): boolean
}

type Spellings<T> = {
  termBySpelling: Map<string, T>
  termByFullName: Map<string, T>
  entriesByInitial: Record<string, { spelling: string; term: T }[]>
}

/** Covers every language and card system. The tables are built on first use. */
export function createTermIndex<T extends Term>(terms: readonly T[]): TermIndex<T> {
  let spellings: Spellings<T> | undefined
  const getSpellings = (): Spellings<T> => (spellings ??= buildSpellings(terms))

  /** Tests only the spellings that have the initial of `input`. */
  function filterTerms(input: string, isMatch: (spelling: string) => boolean): T[] {
    const entries = getSpellings().entriesByInitial[input.charAt(0)] ?? []
    return uniq(entries.filter(entry => isMatch(entry.spelling)).map(entry => entry.term))
  }

  return {
    findExact: spelling => {
      const { termBySpelling, termByFullName } = getSpellings()
      return termBySpelling.get(spelling) ?? termByFullName.get(spelling) ?? null
    },
    findByPrefix: prefix => filterTerms(prefix, spelling => spelling.startsWith(prefix)),
    findByTypo: input => filterTerms(input, spelling => isTypoOf(input, spelling)),
    isFullName: spelling => getSpellings().termByFullName.has(spelling),
  }
}

function buildSpellings<T extends Term>(terms: readonly T[]): Spellings<T> {
  const termBySpelling = new Map<string, T>()
  const termByFullName = new Map<string, T>()

  for (const term of terms) {
    for (const words of listNames(term).map(splitNameWords)) {
      termByFullName.set(words.join(""), term)
      termBySpelling.set(removeStopWords(words).join(""), term)
    }
    for (const spelling of SHORTHAND[term] ?? []) termBySpelling.set(spelling, term)
  }
  const entries = Array.from(termBySpelling, ([spelling, term]) => ({ spelling, term }))
  const entriesByInitial = groupBy(entries, entry => entry.spelling.charAt(0))
  return { termBySpelling, termByFullName, entriesByInitial }
}

function listNames(term: Term): string[] {
  const termNames = Object.values(VOCABULARIES)
    .flatMap(({ names, thothNames, marseilleNames, synonyms }) => [
      names[term],
      thothNames[term],
      marseilleNames[term],
      ...(synonyms[term] ?? []),
    ])
    .filter(name => name !== undefined)
  return [...new Set([...termNames, ...termNames.map(transliterateUmlauts)])]
}

function transliterateUmlauts(name: string): string {
  return name.replace(/ä/gi, "ae").replace(/ö/gi, "oe").replace(/ü/gi, "ue")
}
