import { resolveCardName } from "@/lib/cards/resolveCardName"
import { splitCardEntries } from "@/lib/cards/splitCardEntries"
import { MAX_CARD_NAME_LENGTH } from "@/lib/records/schemas/reading"

import { parseDateCell } from "../dates/parseDateCell"
import { parseTimeCell } from "../dates/splitTime"
import type { Table } from "../format/types"

export const SAMPLE_SIZE = 50
const MAX_NAME_WORD_COUNT = 6

/** The first cells of a column that are not empty. */
export function sampleColumn({ rows }: Table, columnIndex: number): string[] {
  const values: string[] = []
  for (const { cells } of rows) {
    const cell = cells[columnIndex]
    if (cell) values.push(cell)
    if (values.length === SAMPLE_SIZE) break
  }
  return values
}

/** Without any year, "7.5" and "4/5" are more likely ratings. */
export function hasDates(values: string[]): boolean {
  return isMajority(values, value => parseDateCell(value) !== null) && values.some(hasYear)
}

export function hasYear(value: string): boolean {
  return Object.values(parseDateCell(value) ?? {}).some(date => date?.year)
}

export function hasTimes(values: string[]): boolean {
  return isMajority(values, value => parseTimeCell(value) !== null)
}

/** A bare number is not evidence, although it can name a major card. */
export function hasCatalogCards(values: string[]): boolean {
  return isMajority(values, value => {
    const text = getFirstEntry(value)
    return /\p{L}.|.\p{L}/u.test(text) && resolveCardName(text, null).cardKeys.length === 1
  })
}

/** True for a count that restarts with each reading: 1, 2, 3, 1, 2. */
export function hasRestartingCount(values: string[]): boolean {
  const numbers = values.map(Number)
  const isCount = numbers.every(
    (number, index) => number === 1 || number - 1 === numbers[index - 1],
  )
  return isCount && numbers.includes(2) && numbers.lastIndexOf(1) > numbers.indexOf(2)
}

export function hasProse(values: string[]): boolean {
  return isMajority(values, value => getFirstEntry(value).split(" ").length > MAX_NAME_WORD_COUNT)
}

export function isMajority(values: string[], predicate: (value: string) => boolean): boolean {
  return values.filter(predicate).length > values.length / 2
}

function getFirstEntry(value: string): string {
  return splitCardEntries(value.slice(0, MAX_CARD_NAME_LENGTH))[0]?.text ?? ""
}
