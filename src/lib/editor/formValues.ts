import { sortBy } from "es-toolkit/array/sortBy"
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
  return {
    ...convertToFormValues(buildEmptyContent(scope.now), t),
    ...(repeatedReading && getDefaultSpread(repeatedReading, t)),
    ...spread,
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
  const isLayoutDerivable = isEqual(arrangeCards(contentWithoutLayout, t).layout, content.layout)
  return isLayoutDerivable ? contentWithoutLayout : content
}

function convertToSpreadValues(content: ReadingContent, t: TFunction): SpreadValues {
  const { layout, cards, ...spread } = arrangeCards(content, t)
  const typedLabels: SpreadValues["typedLabels"] = {}
  if (spread.type !== "custom") {
    const typeLayout = createTypeLayout(spread.type, t)
    layout.forEach(({ label }, order) => {
      if (label && label !== typeLayout[order]?.label) typedLabels[order] = label
    })
  }
  const formCards = cards.map(({ position, ...card }, index) => {
    const isExtra = card.order >= (position ? layout.length : FIRST_EXTRA_ORDER)
    const order = isExtra ? FIRST_EXTRA_ORDER + index : card.order
    if (position !== (layout[order]?.label ?? null)) typedLabels[order] = position ?? ""
    return { ...card, order }
  })
  return { ...spread, layout, cards: sortBy(formCards, ["order"]), typedLabels }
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
    cards: values.cards.map(card => {
      const order = card.order < FIRST_EXTRA_ORDER ? card.order : lastOrder + 1
      lastOrder = Math.max(lastOrder, order)
      return { ...card, order, position: getLabel(card.order), note: card.note?.trim() || null }
    }),
  }
}
