import { sortBy } from "es-toolkit/array/sortBy"
import type { TFunction } from "i18next"

import {
  hasValidOrders,
  MAX_SINGLE_CARD_COUNT,
  resolveReadingType,
} from "@/lib/records/readingType"
import type {
  DrawnCard,
  LayoutPosition,
  ReadingContent,
  ReadingType,
} from "@/lib/records/schemas/reading"
import type { SpreadContent } from "@/lib/records/schemas/spread"

import { createGrid, createPosition } from "./shapes"

const THREE_CARD_LABELS = ["past", "present", "future"] as const
/** The cross, then the staff upwards. */
const CELTIC_CROSS = [
  ["situation", 0, 0],
  ["challenge", 0, 0],
  ["root", 0, 2],
  ["recentPast", -1.6, 0],
  ["goal", 0, -2],
  ["nearFuture", 1.6, 0],
  ["self", 3.2, 2.7],
  ["environment", 3.2, 0.9],
  ["hopesAndFears", 3.2, -0.9],
  ["result", 3.2, -2.7],
] as const

/** A spread as a reading holds it. A preset or a saved spread has the type "custom". */
export type ReadingSpread = { type: ReadingType; customTypeLabel: string; layout: LayoutPosition[] }

type StoredSpread<Card> = Pick<ReadingContent, "type" | "customTypeLabel" | "layout"> & {
  cards: Card[]
}

/** `positionCount` applies to the types that have no fixed positions. */
export function createTypeLayout(
  type: ReadingType,
  t: TFunction,
  positionCount = 1,
): LayoutPosition[] {
  if (type === "celtic_cross") {
    return CELTIC_CROSS.map(([key, x, y]) =>
      createPosition(x, y, {
        label: t(`editor.positions.${key}`),
        isSideways: key === "challenge",
      }),
    )
  }
  if (type === "three") {
    const labels = THREE_CARD_LABELS.map(key => t(`editor.positions.${key}`))
    return applyLabels(createGrid(labels.length), labels)
  }
  return createGrid(type === "single" && positionCount <= MAX_SINGLE_CARD_COUNT ? 1 : positionCount)
}

export function applyLabels(layout: LayoutPosition[], labels: (string | null)[]): LayoutPosition[] {
  return layout.map((position, index) => ({ ...position, label: labels[index] || null }))
}

/** The number of positions that hold every one of `orders`, and at least 1. */
export function countPositions(orders: number[]): number {
  return Math.max(0, ...orders) + 1
}

/**
 * The reading's layout, derived if it is null, and its cards sorted by a distinct `order`.
 * A card whose `order` is not an index of the layout is an extra card.
 */
export function arrangeCards<Card extends Pick<DrawnCard, "order">>(
  content: StoredSpread<Card>,
  t: TFunction,
): ReadingSpread & { cards: Card[] } {
  const cards = hasValidOrders(content)
    ? sortBy(content.cards, ["order"])
    : content.cards.map((card, order) => ({ ...card, order }))
  const positionCount = countPositions(cards.map(card => card.order))
  const layout = content.layout ?? createTypeLayout(content.type, t, positionCount)
  const type = resolveReadingType(content)
  return { type, customTypeLabel: content.customTypeLabel ?? "", layout, cards }
}

/** The reading's spread with the labels that it shows, and without its extra cards. */
export function extractSpread(content: ReadingContent, t: TFunction): ReadingSpread {
  const { layout, cards, ...spread } = arrangeCards(content, t)
  const labels = layout.map(position => position.label)
  for (const card of cards) labels[card.order] = card.position
  return { ...spread, layout: applyLabels(layout, labels) }
}

export function convertToReadingSpread({ name, layout }: SpreadContent): ReadingSpread {
  return { type: "custom", customTypeLabel: name, layout }
}
