import type { TFunction } from "i18next"

import type { Database } from "@/lib/database/createDatabase"
import { buildEmptyContent, type ReadingContent } from "@/lib/records/schemas/reading"
import type { JournalScope } from "@/lib/records/scope"

import { getCardPositions, getTypePositions } from "./positions"
import { createInitialTime } from "./readingTime"
import type { ReadingFormValues } from "./schema"
import { buildSlots, createEmptySlot } from "./slotLayout"
import { findDefaultDeck, findRepeatedSpread } from "./storage"

export async function loadNewFormValues(
  database: Database,
  localDate: string | undefined,
  scope: JournalScope,
  t: TFunction,
): Promise<ReadingFormValues> {
  const spread = await findRepeatedSpread(database, scope)
  const type = spread?.type ?? "single"
  const positions =
    spread?.type === "custom" ? getCardPositions(spread.cards) : getTypePositions(type, t)
  return {
    ...convertToFormValues(buildEmptyContent(scope.now), t),
    time: createInitialTime(scope.now, localDate),
    deck: await findDefaultDeck(database, scope),
    type,
    customTypeLabel: spread?.customTypeLabel ?? "",
    slots: positions.map(position => createEmptySlot(position)),
  }
}

export function convertToFormValues(content: ReadingContent, t: TFunction): ReadingFormValues {
  const { occurredAt, utcOffsetMinutes, deckId, deckNameText, cardSystem, cards, ...fields } =
    content
  return {
    ...fields,
    time: { occurredAt, utcOffsetMinutes },
    deck: { deckId, deckNameText, cardSystem },
    question: content.question ?? "",
    customTypeLabel: content.customTypeLabel ?? "",
    slots: buildSlots(cards, getTypePositions(content.type, t)),
    cardLine: null,
    notes: content.notes ?? "",
    outcome: content.outcome ?? "",
  }
}

export function convertToContent(values: ReadingFormValues): ReadingContent {
  const { time, deck, slots, cardLine, ...fields } = values
  return {
    ...fields,
    ...time,
    ...deck,
    question: values.question || null,
    customTypeLabel: (values.type === "custom" && values.customTypeLabel) || null,
    // `order` is the slot's index, so a partly filled spread keeps its shape.
    cards: slots.flatMap(({ id, position, card }, order) =>
      card ? [{ ...card, id, order, position: position.trim() || null }] : [],
    ),
    notes: values.notes || null,
    outcome: values.outcome || null,
  }
}
