import { v5 as createNameUuid } from "uuid"

import { normalizeName } from "@/lib/utils/text"

import type { RowGroup } from "./types"

// Changing this would make every row of an already imported file look new.
const IMPORT_NAMESPACE = "1b017830-5ae7-4cc1-b796-6decc7bcbd7b"

const cardIds: string[] = []

/** A card's id only has to be unique within its reading. */
export function getCardId(order: number): string {
  cardIds[order] ??= createNameUuid(`card:${order}`, IMPORT_NAMESPACE)
  return cardIds[order]
}

/** A card's second deck needs an id, even if the user has no deck of that name. */
export function getUnknownDeckId(deckName: string): string {
  return createNameUuid(`deck:${normalizeName(deckName)}`, IMPORT_NAMESPACE)
}

/**
 * Derives a reading's id from its cells and its date, which they may give only in part. Identical rows
 * of one file are separate readings, so each repetition gets the next id.
 */
export function createReadingIdGenerator(): (rows: RowGroup) => string {
  const encoder = new TextEncoder()
  const lastIds = new Map<string, string>()
  return rows => {
    const [{ date, dateCell }] = rows
    const cells = rows.flatMap(row => row.cells.filter(Boolean))
    const rowText = JSON.stringify([date?.year, dateCell, cells])
    // uuid's own conversion of a string to bytes takes longer than the hash.
    const id = createNameUuid(encoder.encode(rowText), lastIds.get(rowText) ?? IMPORT_NAMESPACE)
    lastIds.set(rowText, id)
    return id
  }
}
