import { uniqWith } from "es-toolkit/array/uniqWith"
import { pickBy } from "es-toolkit/object/pickBy"
import { isEqual } from "es-toolkit/predicate/isEqual"
import type { TFunction } from "i18next"

import { findCatalogCard } from "@/lib/cards/catalog/catalogCards"
import { MAX_SINGLE_CARD_COUNT } from "@/lib/records/readingType"
import type { ReadingType } from "@/lib/records/schemas/reading"
import { countPositions, createTypeLayout, type ReadingSpread } from "@/lib/spreads/readingLayout"
import { createGrid, resizeLayout, hasSameCenters } from "@/lib/spreads/shapes"

import { FIRST_EXTRA_ORDER } from "./positions"
import type { FormCard, ReadingFormValues, SpreadValues } from "./schema"

const TAROT_TYPES_BY_POSITION_COUNT: Record<number, ReadingType> = {
  3: "three",
  10: "celtic_cross",
}

/** Every card keeps its `order`, and every typed label stays unless it is blank. */
export function applySpread(values: SpreadValues, spread: ReadingSpread): SpreadValues {
  const typedLabels = pickBy(values.typedLabels, label => label.trim() !== "")
  return { ...values, ...spread, typedLabels: typedLabels as SpreadValues["typedLabels"] }
}

/** "custom" has a position for each card and typed label. A spread that is custom stays as it is. */
export function applyType(values: SpreadValues, type: ReadingType, t: TFunction): SpreadValues {
  if (type === "custom" && values.type === "custom") return values
  const orders = [
    ...values.cards.map(card => card.order),
    ...Object.keys(values.typedLabels).map(Number),
  ]
  const positionCount =
    type === "single" ? 1 : countPositions(orders.filter(order => order < FIRST_EXTRA_ORDER))
  const layout = createTypeLayout(type, t, positionCount)
  return applySpread(values, { type, customTypeLabel: "", layout })
}

/** A type that names its card count no longer applies to the longer layout. */
export function addPositions(values: SpreadValues, positionCount: number): SpreadValues {
  const type = values.type === "yes_no" ? "yes_no" : "custom"
  return { ...values, type, layout: resizeLayout(values.layout, positionCount) }
}

/** Grows a spread without fixed positions. In any other, the surplus cards stay extra cards. */
export function fitSpread(values: SpreadValues, positionCount: number, t: TFunction): SpreadValues {
  if (hasFixedPositions(values)) return values
  if (values.type !== "single") return addPositions(values, positionCount)
  if (positionCount <= MAX_SINGLE_CARD_COUNT) return values

  const type = TAROT_TYPES_BY_POSITION_COUNT[positionCount]
  if (type && values.cards.some(isTarotCard)) return applyType(values, type, t)
  // Past, Present and Future are a tarot convention, so other cards get no labels.
  return { ...values, type: type === "three" ? type : "custom", layout: createGrid(positionCount) }
}

function hasFixedPositions({ type, customTypeLabel, layout }: ReadingSpread): boolean {
  if (layout.some(position => position.label)) return true
  if (layout.length === 1) return false
  const isNamed = type === "three" || customTypeLabel !== ""
  return isNamed || !hasSameCenters(layout, createGrid(layout.length))
}

function isTarotCard({ cardKey }: FormCard): boolean {
  const catalogCard = findCatalogCard(cardKey)
  return catalogCard !== null && catalogCard.suit !== "lenormand"
}

/** The current spread and the former ones, except those that `applyType` would recreate. */
export function listCustomSpreads(
  values: ReadingSpread & Pick<ReadingFormValues, "formerSpreads">,
): ReadingSpread[] {
  const { type, customTypeLabel, layout, formerSpreads = [] } = values
  const isCustom = type === "custom" && (customTypeLabel !== "" || hasFixedPositions(values))
  return uniqWith(
    [...(isCustom ? [{ type, customTypeLabel, layout }] : []), ...formerSpreads],
    isEqual,
  )
}
