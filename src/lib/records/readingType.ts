import {
  MAX_CARD_COUNT,
  type DrawnCard,
  type ReadingContent,
  type ReadingType,
} from "./schemas/reading"

/** Two cards are a single card with its clarifier. */
export const MAX_SINGLE_CARD_COUNT = 2

type StoredPositions = Pick<ReadingContent, "type" | "layout"> & {
  cards: Pick<DrawnCard, "order">[]
}

/**
 * The type by which a reading is shown and filtered. Before schema version 2, a reading of the type
 * "single" could have any number of positions.
 */
export function resolveReadingType(content: StoredPositions): ReadingType {
  const { type, layout, cards } = content
  if (type !== "single") return type
  const hasSeveralPositions = layout
    ? layout.length > 1
    : cards.length > MAX_SINGLE_CARD_COUNT ||
      (cards.some(card => card.order >= MAX_SINGLE_CARD_COUNT) && hasValidOrders(content))
  return hasSeveralPositions ? "custom" : type
}

/** If false, each card's index in `cards` replaces its `order`. */
export function hasValidOrders({ layout, cards }: StoredPositions): boolean {
  const orders = cards.map(card => card.order)
  return (
    new Set(orders).size === orders.length &&
    (layout !== null || orders.every(order => order < MAX_CARD_COUNT))
  )
}
