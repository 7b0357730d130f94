import type { ResolvedDrawnCard, ResolvedReading } from "@/lib/records/collection"

const MAX_ROW_CARD_COUNT = 3
const MAX_GRID_COLUMN_COUNT = 5

export type SpreadLayout = "row" | "celticCross" | "grid"
/** `number` starts at 1 and ties a card in the spread to its row in the card list. */
export type NumberedCard = ResolvedDrawnCard & { number: number }

type Spread = Pick<ResolvedReading, "type" | "cards">

/** A single card is a row of one. */
export function getSpreadLayout({ type, cards }: Spread): SpreadLayout {
  if (type === "celtic_cross") return "celticCross"
  return cards.length <= MAX_ROW_CARD_COUNT ? "row" : "grid"
}

/** In a Celtic cross a number is a position, so the numbers skip a slot that was left empty. */
export function numberCards({ type, cards }: Spread): NumberedCard[] {
  const hasDistinctOrders = new Set(cards.map(card => card.order)).size === cards.length
  const usesOrder = type === "celtic_cross" && hasDistinctOrders
  return cards.map((card, index) => ({ ...card, number: (usesOrder ? card.order : index) + 1 }))
}

/** A square where the cards make one, as in a nine-card box, and otherwise rows of even length. */
export function getGridColumnCount(cardCount: number): number {
  if (cardCount <= MAX_GRID_COLUMN_COUNT) return cardCount

  const sideLength = Math.sqrt(cardCount)
  if (Number.isInteger(sideLength) && sideLength <= MAX_GRID_COLUMN_COUNT) return sideLength

  const rowCount = Math.ceil(cardCount / MAX_GRID_COLUMN_COUNT)
  return Math.ceil(cardCount / rowCount)
}
