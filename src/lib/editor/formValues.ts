import type { TFunction } from "i18next"

import type { Database } from "@/lib/database/createDatabase"
import type { ReadingContent } from "@/lib/records/schemas/reading"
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
    time: createInitialTime(scope.now, localDate),
    deck: await findDefaultDeck(database, scope),
    question: "",
    type,
    customTypeLabel: spread?.customTypeLabel ?? "",
    slots: positions.map(position => createEmptySlot(position)),
    cardLine: null,
    interpretation: "",
    notes: "",
    followUpDate: null,
    outcome: "",
    photos: [],
  }
}

export function convertToFormValues(content: ReadingContent, t: TFunction): ReadingFormValues {
  return {
    time: { occurredAt: content.occurredAt, utcOffsetMinutes: content.utcOffsetMinutes },
    deck: { deckId: content.deckId, deckNameText: content.deckNameText },
    question: content.question ?? "",
    type: content.type,
    customTypeLabel: content.customTypeLabel ?? "",
    slots: buildSlots(content.cards, getTypePositions(content.type, t)),
    cardLine: null,
    interpretation: content.interpretation,
    notes: content.notes ?? "",
    followUpDate: content.followUpDate,
    outcome: content.outcome ?? "",
    photos: content.photos,
  }
}

export function convertToContent(values: ReadingFormValues): ReadingContent {
  return {
    ...values.time,
    ...values.deck,
    question: values.question || null,
    type: values.type,
    customTypeLabel: (values.type === "custom" && values.customTypeLabel) || null,
    // `order` is the slot's index, so a partly filled spread keeps its shape.
    cards: values.slots.flatMap(({ id, position, card }, order) =>
      card ? [{ ...card, id, order, position: position.trim() || null }] : [],
    ),
    interpretation: values.interpretation,
    notes: values.notes || null,
    followUpDate: values.followUpDate,
    outcome: values.outcome || null,
    photos: values.photos,
  }
}
