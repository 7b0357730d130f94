import { uniq } from "es-toolkit/array/uniq"

import type { ReadingsQuery } from "@/lib/records/visibility"
import { formatRecordedDate } from "@/lib/time/localTime"

import type { ParsedReading } from "../format/types"

/**
 * The years from `rows` to an earlier import of them with a wrong year, or 0. The logs of two years
 * share a draw by chance, so several rows must match, and most of those whose day has a reading.
 */
export async function findYearOffset(query: ReadingsQuery, rows: ParsedReading[]): Promise<number> {
  const draws = await query
    .innerJoin("drawnCards", "drawnCards.recordRowId", "readings.recordRowId")
    .select(["localDate", "name"])
    .execute()
  const keys = new Set(draws.flatMap(({ localDate, name }) => [localDate, localDate + name]))
  const storedYears = uniq(draws.map(draw => parseInt(draw.localDate)))
  const rowYears = uniq(rows.map(row => parseInt(formatRecordedDate(row))))

  function isMatch(offset: number): boolean {
    const hasDraw = (row: ParsedReading, cardName = ""): boolean =>
      keys.has(formatShiftedDate(row, offset) + cardName)
    const commonRows = rows.filter(row => row.cards.length > 0 && hasDraw(row))
    const equalRows = commonRows.filter(row => row.cards.every(card => hasDraw(row, card.name)))
    return offset !== 0 && equalRows.length > Math.max(1, commonRows.length / 2)
  }

  return uniq(storedYears.flatMap(year => rowYears.map(other => year - other))).find(isMatch) ?? 0
}

export function formatShiftedDate(row: ParsedReading, yearOffset: number): string {
  const date = formatRecordedDate(row)
  return `${parseInt(date) + yearOffset}${date.slice("YYYY".length)}`
}
