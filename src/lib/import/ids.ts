import { v5 as createNameUuid } from "uuid"

// Changing this would make every row of an already imported file look new.
const IMPORT_NAMESPACE = "1b017830-5ae7-4cc1-b796-6decc7bcbd7b"

const cardIds: string[] = []

/** A card's id only has to be unique within its reading. */
export function getCardId(order: number): string {
  cardIds[order] ??= createNameUuid(`card:${order}`, IMPORT_NAMESPACE)
  return cardIds[order]
}

/**
 * Derives a reading's id from its cells and its year, which the cells may leave out. Identical rows
 * of one file are separate readings, so each repetition gets the next id.
 */
export function createReadingIdGenerator(): (cells: string[], year: number | null) => string {
  const lastIds = new Map<string, string>()
  return (cells, year) => {
    const rowText = JSON.stringify([year, ...cells.filter(Boolean)])
    const id = createNameUuid(rowText, lastIds.get(rowText) ?? IMPORT_NAMESPACE)
    lastIds.set(rowText, id)
    return id
  }
}
