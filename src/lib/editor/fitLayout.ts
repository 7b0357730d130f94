import type { TFunction } from "i18next"

import type { ReadingType } from "@/lib/records/schemas/reading"

import { getTypePositions } from "./positions"
import type { ReadingFormValues } from "./schema"
import { applyPositions } from "./slotLayout"

/** Two cards are a single card with its clarifier. Any other count is a custom spread. */
const TYPES_BY_CARD_COUNT: Record<number, ReadingType> = {
  1: "single",
  2: "single",
  3: "three",
  10: "celtic_cross",
}

type Layout = Pick<ReadingFormValues, "type" | "slots">

/** An empty single-card layout becomes the one that fits `cardCount`. Any other is unchanged. */
export function fitLayout(layout: Layout, cardCount: number, t: TFunction): Layout {
  const { slots } = layout
  if (layout.type !== "single" || slots.length > 1 || slots[0]?.card) return layout

  const type = TYPES_BY_CARD_COUNT[cardCount] ?? "custom"
  if (type === "single") return layout
  return { type, slots: applyPositions(slots, [], getTypePositions(type, t)) }
}
