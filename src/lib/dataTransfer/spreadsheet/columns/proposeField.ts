import { isOrientationMark, parseOrientation } from "@/lib/cards/orientation"

import type { ColumnField } from "../format/types"
import {
  hasCatalogCards,
  hasDates,
  hasProse,
  hasRestartingCount,
  hasTimes,
  isMajority,
} from "./columnContent"
import {
  findHeaderField,
  isCardOrderHeader,
  isDescriptiveHeader,
  isOrientationHeader,
  isPositionHeader,
  isTitleHeader,
} from "./headerFields"

/** The field that `header` names, unless the sampled `values` contradict it. */
export function proposeField(header: string, values: string[]): ColumnField {
  if (hasOrientations(header, values)) return "reversed"
  if (isCardOrderHeader(header) && hasRestartingCount(values)) return "position"

  const headerField = findHeaderField(header)
  switch (headerField) {
    case null:
      return inferField(header, values)
    case "time":
      if (hasDates(values)) return "date"
      return hasTimes(values) ? "time" : "notes"
    // "Month" and "Year" also head the card that was drawn for that period.
    case "day":
    case "month":
    case "year":
      if (hasDates(values)) return "date"
      return headerField !== "day" && hasCatalogCards(values) ? "cards" : headerField
    case "cards":
      return hasProse(values) && !hasCatalogCards(values) ? "notes" : "cards"
    case "followUpDate":
      return hasDates(values) ? "followUpDate" : "notes"
    // "Outcome" is also the last position of many spreads.
    case "outcome":
      return hasCatalogCards(values) ? "cards" : "outcome"
    case "spread":
      if (hasCatalogCards(values)) return "cards"
      return hasProse(values) ? "notes" : "spread"
    default:
      return headerField
  }
}

function hasOrientations(header: string, values: string[]): boolean {
  if (!isOrientationHeader(header)) return isMajority(values, isOrientationMark)
  return isMajority(values, value => parseOrientation(value) !== null)
}

function inferField(header: string, values: string[]): ColumnField {
  if (isDescriptiveHeader(header)) return "notes"
  if (hasDates(values)) return "date"
  if (hasCatalogCards(values) || (isPositionHeader(header) && !hasProse(values))) return "cards"
  if (isTitleHeader(header)) return "question"
  if (header !== "") return "notes"
  if (hasTimes(values)) return "time"
  return values.every(value => /^\d+$/.test(value)) ? "ignored" : "notes"
}
