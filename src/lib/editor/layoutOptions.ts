import type { TFunction } from "i18next"

import { READING_TYPES, type ReadingType } from "@/lib/readings/schema"

import { getTypePositions } from "./positions"
import type { CustomSpread } from "./storage"

/** `spreadLabel` is null for a built-in type. */
export type LayoutOption = { type: ReadingType; spreadLabel: string | null; positions: string[] }

export function listLayoutOptions(spreads: CustomSpread[], t: TFunction): LayoutOption[] {
  return [
    ...READING_TYPES.map(type => ({
      type,
      spreadLabel: null,
      positions: getTypePositions(type, t),
    })),
    ...spreads.map(({ label, positions }): LayoutOption => ({
      type: "custom",
      spreadLabel: label,
      positions,
    })),
  ]
}

export function findLayoutOption(
  options: LayoutOption[],
  type: ReadingType,
  customTypeLabel: string,
): LayoutOption | undefined {
  const typeOptions = options.filter(option => option.type === type)
  return typeOptions.find(option => option.spreadLabel === customTypeLabel) ?? typeOptions[0]
}
