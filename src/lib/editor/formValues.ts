import { dropRightWhile } from "es-toolkit/array/dropRightWhile"
import { isEqual } from "es-toolkit/predicate/isEqual"
import type { TFunction } from "i18next"

import type { Database } from "@/lib/database/createDatabase"
import { listDecks } from "@/lib/records/collectionStorage"
import { buildEmptyContent, type ReadingContent } from "@/lib/records/schemas/reading"
import type { JournalScope } from "@/lib/records/scope"
import {
  arrangeCards,
  createTypeLayout,
  extractSpread,
  type ReadingSpread,
} from "@/lib/spreads/readingLayout"

import { createDeckReference, findDefaultDeck } from "./deckChoice"
import { FIRST_EXTRA_ORDER, findCard, getPositionLabel } from "./positions"
import { createInitialTime } from "./readingTime"
import { isValidPosition, type ReadingFormValues, type SpreadValues } from "./schema"
import { findRepeatedSpread } from "./storage"

/** What a new reading starts with, instead of the defaults. `localDate` is "YYYY-MM-DD". */
export type NewReadingOptions = { localDate?: string; deckId?: string; spread?: ReadingSpread }

export async function loadNewFormValues(
  database: Database,
  { localDate, deckId, spread }: NewReadingOptions,
  scope: JournalScope,
  t: TFunction,
): Promise<ReadingFormValues> {
  const repeatedReading = await findRepeatedSpread(database, scope)
  const deck = deckId && (await listDecks(database, scope)).find(({ id }) => id === deckId)
  const initialSpread = spread ?? (repeatedReading && getDefaultSpread(repeatedReading, t))
  return {
    ...convertToFormValues({ ...buildEmptyContent(scope.now), ...initialSpread }, t),
    time: createInitialTime(scope.now, localDate),
    deck: deck ? createDeckReference(deck) : await findDefaultDeck(database, scope),
  }
}

/** A built-in type starts with its own labels, not with those typed into the last reading. */
function getDefaultSpread(content: ReadingContent, t: TFunction): ReadingSpread {
  const { type } = content
  if (type === "custom") return extractSpread(content, t)
  return { type, customTypeLabel: "", layout: content.layout ?? createTypeLayout(type, t) }
}

export function convertToFormValues(content: ReadingContent, t: TFunction): ReadingFormValues {
  const { occurredAt, utcOffsetMinutes, deckId, deckNameText, cardSystem, ...fields } = content
  return {
    ...fields,
    ...convertToSpreadValues(content, t),
    time: { occurredAt, utcOffsetMinutes },
    deck: { deckId, deckNameText, cardSystem },
    question: content.question ?? "",
    notes: content.notes ?? "",
    outcome: content.outcome ?? "",
    pickerState: null,
  }
}

export function convertToContent(values: ReadingFormValues, t: TFunction): ReadingContent {
  const { time, deck, typedLabels, pickerState, formerSpreads, ...fields } = values
  const content = {
    ...fields,
    ...time,
    ...deck,
    ...convertFromSpreadValues(values),
    question: values.question || null,
    customTypeLabel: (values.type === "custom" && values.customTypeLabel) || null,
    notes: values.notes || null,
    outcome: values.outcome || null,
  }
  const contentWithoutLayout = { ...content, layout: null }
  const isLayoutDerivable = isEqual(arrangeCards(contentWithoutLayout, t), arrangeCards(content, t))
  return isLayoutDerivable ? contentWithoutLayout : content
}

function convertToSpreadValues(content: ReadingContent, t: TFunction): SpreadValues {
  const { cards, ...spread } = arrangeCards(content, t)
  const { layout } = spread
  const typedLabels = findTypedLabels(spread, t)
  // Extra cards are stored last and have a label, unlike the surplus cards of a smaller spread.
  const firstExtraIndex = dropRightWhile(
    cards,
    ({ order, position }) => order >= (position ? layout.length : FIRST_EXTRA_ORDER),
  ).length
  const formCards = cards.map(({ position, ...card }, index) => {
    const order = index < firstExtraIndex ? card.order : FIRST_EXTRA_ORDER + index
    if (position !== (layout[order]?.label ?? null)) typedLabels[order] = position ?? ""
    return { ...card, order }
  })
  return { ...spread, cards: formCards, typedLabels }
}

/** The labels in `layout` that differ from those of a built-in `type`. */
function findTypedLabels(
  { type, layout }: ReadingSpread,
  t: TFunction,
): SpreadValues["typedLabels"] {
  if (type === "custom") return {}
  const typeLayout = createTypeLayout(type, t)
  return Object.fromEntries(
    layout.flatMap(({ label }, order) =>
      label && label !== typeLayout[order]?.label ? [[order, label] as const] : [],
    ),
  )
}

/** Each card stores its label as `position`. Only the layout can store that of an empty position. */
function convertFromSpreadValues(values: SpreadValues): Pick<ReadingContent, "layout" | "cards"> {
  const getLabel = (order: number): string | null => getPositionLabel(values, order).trim() || null
  let lastOrder = values.layout.length - 1
  return {
    layout: values.layout.map((position, order) =>
      findCard(values, order) || !isValidPosition(getLabel(order))
        ? position
        : { ...position, label: getLabel(order) },
    ),
    cards: values.cards.map(({ shorthand, ...card }) => {
      const order = card.order < FIRST_EXTRA_ORDER ? card.order : lastOrder + 1
      lastOrder = Math.max(lastOrder, order)
      return { ...card, order, position: getLabel(card.order), note: card.note?.trim() || null }
    }),
  }
}
