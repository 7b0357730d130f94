import { union } from "es-toolkit/array/union"
import { range } from "es-toolkit/math/range"
import type { TFunction } from "i18next"

import { MAX_CARD_COUNT } from "@/lib/records/schemas/reading"
import { normalizeName } from "@/lib/utils/text"

import type { CardView, SpreadValues, SpreadView } from "./schema"

/**
 * In the form, a card that was added as an extra card has at least this `order`, so that no layout
 * reaches it. A card that a smaller spread left over keeps its `order`, and returns to it.
 */
export const FIRST_EXTRA_ORDER = MAX_CARD_COUNT

export function findCard<Card extends CardView>(
  values: SpreadValues<Card>,
  order: number,
): Card | undefined {
  return values.cards.find(card => card.order === order)
}

/** "" for a position without a label. */
export function getPositionLabel(values: SpreadView, order: number): string {
  return values.typedLabels[order] ?? values.layout[order]?.label ?? ""
}

/** The label, or else "Card 3" or "Extra card". */
export function getPositionTitle(values: SpreadView, order: number, t: TFunction): string {
  const label = getPositionLabel(values, order).trim()
  if (label !== "") return label
  return order < values.layout.length
    ? t("reading.cardNumber", { number: order + 1 })
    : t("editor.extraCards.title")
}

/** The `order` of every position, followed by that of every extra card. */
export function listOrders({ layout, cards }: SpreadView): number[] {
  return union(
    range(layout.length),
    cards.map(card => card.order),
  )
}

/** The empty positions after `order`, followed by those before it. */
export function listEmptyOrders(values: SpreadView, order = -1): number[] {
  const emptyOrders = range(values.layout.length).filter(index => !findCard(values, index))
  return [
    ...emptyOrders.filter(index => index > order),
    ...emptyOrders.filter(index => index < order),
  ]
}

/** The position whose label is `label`, or else the only one whose label ends with its words. */
export function findOrderByLabel(values: SpreadView, label: string): number | undefined {
  const name = normalizeName(label)
  const names = values.layout.map((_position, order) =>
    normalizeName(getPositionLabel(values, order)),
  )
  if (name !== "" && names.includes(name)) return names.indexOf(name)
  const orders = names.flatMap((other, order) => (other.endsWith(` ${name}`) ? [order] : []))
  return orders.length === 1 ? orders[0] : undefined
}

/** The `order` at which `placeCards` adds a position to the layout. */
export function getNewPositionOrder(values: SpreadView): number {
  return findUnusedOrder(values, values.layout.length)
}

/** The `order` at which `placeCards` adds an extra card. */
export function getNewExtraOrder({ cards }: SpreadView): number {
  return Math.max(FIRST_EXTRA_ORDER, ...cards.map(card => card.order + 1))
}

/** The lowest `order` from `minOrder` upwards that no card has. */
export function findUnusedOrder(values: SpreadView, minOrder: number): number {
  return findCard(values, minOrder) ? findUnusedOrder(values, minOrder + 1) : minOrder
}
