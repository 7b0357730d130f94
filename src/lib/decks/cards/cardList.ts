import { compact } from "es-toolkit/array/compact"
import { partition } from "es-toolkit/array/partition"
import { uniq } from "es-toolkit/array/uniq"
import { uniqBy } from "es-toolkit/array/uniqBy"

import { MAX_DECK_CARD_COUNT } from "@/lib/records/schemas/deck"
import { MAX_CARD_NAME_LENGTH } from "@/lib/records/schemas/reading"
import {
  createExcerpt,
  exceedsLength,
  normalizeName,
  removeUnstorableCharacters,
} from "@/lib/utils/text"

import { createNameLookup, type DeckCardList } from "./rename"

/** In UTF-16 code units. No list within the other limits is longer, so it is not parsed. */
const MAX_LIST_LENGTH = 200_000
const LIMITS = { tooMany: MAX_DECK_CARD_COUNT, nameTooLong: MAX_CARD_NAME_LENGTH }
const EXCERPT_LENGTH = 24

const LINE_BREAK = /[\n\r\u2028\u2029]/
/** In descending order of precedence. The first is the space before "2." or "2)". */
const INLINE_SEPARATORS = [/ (?=\d{1,3}[.)] )/, /[;|•]/, /,/]
const BULLET = /^(?:[•·▪◦] ?|[-–—*] )/
const TRAILING_SEPARATOR = / ?[,;]$/
/** "1.", "1)", "(1)" or "#1", which is never part of a name. */
const MARKED_NUMBER = /^(?:\(?\d{1,3}[.)]+(?!\d)|#\d{1,3}\b)[ :–—-]*(?=.)/
/** "1 ", "01 - " or "IV. ", which may be part of a name. It never is in "3 of Cups". */
const BARE_NUMBER = /^(\d{1,3}|[IVXL]{1,7})[ .):–—-]+(?![ .):–—-]|(?:of|de|der) |d['’]|$)/

export type CardListPreview = {
  newNames: string[]
  /** The names that the deck already has. */
  knownNames: string[]
  /** `excerpt` is the start of the text that exceeds `limit`. */
  issue: { code: "tooMany" | "nameTooLong"; limit: number; excerpt: string } | null
}

/** The distinct names in `text`, which has one on each line or all on one line. */
export function parseCardList(text: string): string[] {
  const items = splitItems(removeUnstorableCharacters(text)).map(item =>
    item.replace(BULLET, "").replace(TRAILING_SEPARATOR, ""),
  )
  const hasBareNumbers = isNumberedList(items)
  const names = items.map(item =>
    item.replace(hasBareNumbers && BARE_NUMBER.test(item) ? BARE_NUMBER : MARKED_NUMBER, ""),
  )
  return uniqBy(compact(names), name => normalizeName(name))
}

export function previewCardList(list: DeckCardList, text: string): CardListPreview {
  const names = text.length > MAX_LIST_LENGTH ? null : parseCardList(text)
  if (!names || names.length > MAX_DECK_CARD_COUNT) {
    return { newNames: [], knownNames: [], issue: createIssue("tooMany", text) }
  }
  const findCards = createNameLookup(list)
  const [knownNames, newNames] = partition(names, name => findCards(name).length > 0)
  const longName = newNames.find(name => exceedsLength(name, MAX_CARD_NAME_LENGTH))
  return { newNames, knownNames, issue: longName ? createIssue("nameTooLong", longName) : null }
}

function createIssue(code: keyof typeof LIMITS, text: string): CardListPreview["issue"] {
  return { code, limit: LIMITS[code], excerpt: createExcerpt(text, EXCERPT_LENGTH) }
}

function splitItems(text: string): string[] {
  const lines = splitAndTrim(text, LINE_BREAK)
  const [line = ""] = lines
  const separator = INLINE_SEPARATORS.find(pattern => pattern.test(line))
  return lines.length === 1 && separator ? splitAndTrim(line, separator) : lines
}

function splitAndTrim(text: string, separator: RegExp): string[] {
  return compact(text.split(separator).map(part => part.replace(/\s+/g, " ").trim()))
}

/** True if most items start with a number of their own, unlike "I Trust" and "I Am Enough". */
function isNumberedList(items: string[]): boolean {
  const numbers = uniq(compact(items.map(item => BARE_NUMBER.exec(item)?.[1])))
  return numbers.length > Math.max(1, items.length / 2)
}
