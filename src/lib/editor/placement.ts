import { sortBy } from "es-toolkit/array/sortBy"
import { zip } from "es-toolkit/array/zip"
import { omit } from "es-toolkit/object/omit"
import type { TFunction } from "i18next"
import { v4 as createUuid } from "uuid"

import { countPositions } from "@/lib/spreads/readingLayout"

import {
  findCard,
  findOrderByLabel,
  findUnusedOrder,
  FIRST_EXTRA_ORDER,
  listEmptyOrders,
} from "./positions"
import type { FormCard, SpreadValues, SpreadView } from "./schema"
import { addPositions, fitSpread } from "./spreadChange"

type PickedCard = Omit<FormCard, "id" | "order" | "note">

/** `position` is the label that was typed before the card, as in "Advice: The Star". */
export type CardAssignment = { card: PickedCard; position: string | null }

/**
 * The `order` that each assignment gets from `placeCards`. One whose `position` names an open
 * position goes there. The others go to `startOrder`, then to the empty positions, then past the end.
 */
export function listTargetOrders(
  values: SpreadView,
  startOrder: number,
  assignments: Pick<CardAssignment, "position">[],
): number[] {
  const isInLayout = startOrder < values.layout.length
  const openOrders = new Set([
    startOrder,
    ...(isInLayout ? listEmptyOrders(values, startOrder) : []),
  ])
  const namedOrders = assignments.map(({ position }) => {
    const order = position ? findOrderByLabel(values, position) : undefined
    return order !== undefined && openOrders.delete(order) ? order : undefined
  })

  const remainingOrders = [...openOrders]
  let lastOrder = Math.max(startOrder, values.layout.length - 1)
  return namedOrders.map(namedOrder => {
    const order = namedOrder ?? remainingOrders.shift()
    if (order !== undefined) return order
    lastOrder = findUnusedOrder(values, lastOrder + 1)
    return lastOrder
  })
}

/**
 * `startOrder` is an empty position, a card to replace (its note stays), `getNewPositionOrder` or
 * `getNewExtraOrder`. A spread without fixed positions grows to hold the cards.
 */
export function placeCards(
  values: SpreadValues,
  startOrder: number,
  assignments: CardAssignment[],
  t: TFunction,
): SpreadValues {
  const orders = listTargetOrders(values, startOrder, assignments)
  const cards = values.cards.filter(card => !orders.includes(card.order))
  const typedLabels = { ...values.typedLabels }
  for (const [order, { card, position }] of zip(orders, assignments)) {
    const { id = createUuid(), note = null } = findCard(values, order) ?? {}
    cards.push({ ...card, id, order, note })
    if (position && findOrderByLabel(values, position) !== order) typedLabels[order] = position
  }
  const nextValues = { ...values, cards: sortBy(cards, ["order"]), typedLabels }

  const surplusOrders = orders.filter(
    order => order >= values.layout.length && order < FIRST_EXTRA_ORDER && !findCard(values, order),
  )
  if (surplusOrders.length === 0) return nextValues
  const positionCount = countPositions(surplusOrders)
  return surplusOrders.includes(startOrder)
    ? addPositions(nextValues, positionCount)
    : fitSpread(nextValues, positionCount, t)
}

export function updateCard(
  values: SpreadValues,
  order: number,
  changes: Partial<Omit<FormCard, "id" | "order">>,
): SpreadValues {
  const cards = values.cards.map(card => (card.order === order ? { ...card, ...changes } : card))
  return { ...values, cards }
}

export function setPositionLabel(values: SpreadValues, order: number, label: string): SpreadValues {
  return { ...values, typedLabels: { ...values.typedLabels, [order]: label } }
}

/** Either position may be empty. Each note moves with its card, and the labels stay. */
export function swapCards(
  values: SpreadValues,
  firstOrder: number,
  secondOrder: number,
): SpreadValues {
  const nextOrders = { [firstOrder]: secondOrder, [secondOrder]: firstOrder }
  const cards = values.cards.map(card => ({ ...card, order: nextOrders[card.order] ?? card.order }))
  return { ...values, cards: sortBy(cards, ["order"]) }
}

/** No other card moves. A position keeps its label, and an extra card's label goes with it. */
export function removeCard(values: SpreadValues, order: number): SpreadValues {
  const { cards, layout, typedLabels } = values
  return {
    ...values,
    cards: cards.filter(card => card.order !== order),
    typedLabels: order < layout.length ? typedLabels : omit(typedLabels, [order]),
  }
}
