import { uniq } from "es-toolkit/array/uniq"
import { parse as parseUuid, v5 as createNameUuid } from "uuid"

import { parseDateCell } from "../dates/parseDateCell"
import { hasTrait } from "../format/headerFields"
import type { ColumnMapping, ParsedReading } from "../format/types"
import type { RowGroup } from "./fieldCells"

// Changing this would make every row of an already imported file look new.
const IMPORT_NAMESPACE = parseUuid("1b017830-5ae7-4cc1-b796-6decc7bcbd7b")

const cardIds: string[] = []

/** A card's id only has to be unique within its reading. */
export function getCardId(order: number): string {
  cardIds[order] ??= createNameUuid(`card:${order}`, IMPORT_NAMESPACE)
  return cardIds[order]
}

/**
 * Derives a reading's id from its cells and its date, which they may give only in part. Identical rows
 * of one file are separate readings, so each repetition gets the next id.
 */
export function createReadingIdGenerator(
  columns: ColumnMapping,
): (rows: RowGroup) => Pick<ParsedReading, "id" | "alternativeIds"> {
  const encoder = new TextEncoder()
  const lastIds = new Map<string, string>()
  const dateColumns = columns.filter(({ sampleValue }) => parseDateCell(sampleValue))
  const volatileIndexes = columns.flatMap(({ header, index }) =>
    hasTrait(header, "volatile") ? index : [],
  )

  function generateId(rowText: string): string {
    // uuid's own conversion of a string to bytes takes longer than the hash.
    const id = createNameUuid(encoder.encode(rowText), lastIds.get(rowText) ?? IMPORT_NAMESPACE)
    lastIds.set(rowText, id)
    return id
  }

  return rows => {
    const [{ date, dateCell, cells: firstCells }] = rows
    const cells = rows.flatMap(row =>
      row.cells.filter((cell, index) => cell && !volatileIndexes.includes(index)),
    )
    const otherDates = dateColumns.flatMap(({ index }) => {
      const cell = firstCells[index] ?? ""
      if (cell === dateCell && cell.includes(String(date?.year))) return []
      const candidates = Object.values(parseDateCell(cell) ?? {})
      return candidates.map(candidate => [candidate?.year ?? date?.year, cell])
    })
    const rowTexts = [[date?.year, dateCell], ...otherDates].map(key =>
      JSON.stringify([...key, cells]),
    )
    const [id = "", ...alternativeIds] = uniq(rowTexts).map(generateId)
    return { id, alternativeIds }
  }
}
