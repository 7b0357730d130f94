import { convertToFormValues } from "@/lib/editor/formValues"
import { placeCards, type CardAssignment } from "@/lib/editor/placement"
import { findCard, getPositionLabel, listOrders } from "@/lib/editor/positions"
import type { ReadingFormValues, SpreadValues } from "@/lib/editor/schema"
import { i18n } from "@/lib/i18n/i18n"
import type { DrawnCard, ReadingContent } from "@/lib/records/schemas/reading"

import { buildCard, buildReadingContent } from "./factories"

/** The editor's values for a reading that has no cards unless `content` has. */
export function buildFormValues(content: Partial<ReadingContent> = {}): ReadingFormValues {
  return convertToFormValues(buildReadingContent({ cards: [], ...content }), i18n.t)
}

/** `line` has entries such as "Owl" or "Advice:Owl", separated by spaces. They are oracle cards. */
export function placeLine<Values extends SpreadValues>(
  values: Values,
  startOrder: number,
  line: string,
  overrides?: Partial<DrawnCard>,
): Values {
  const assignments = line.split(" ").map((entry): CardAssignment => {
    const [name, position = null] = entry.split(":").reverse()
    return { card: buildCard({ name, cardKey: null, ...overrides }), position }
  })
  return { ...values, ...placeCards(values, startOrder, assignments, i18n.t) }
}

/** "label:name" for each position, followed by "+label:name" for each extra card. */
export function formatPositions(values: SpreadValues): string[] {
  return listOrders(values).map(order => {
    const prefix = order < values.layout.length ? "" : "+"
    return `${prefix}${getPositionLabel(values, order)}:${findCard(values, order)?.name ?? ""}`
  })
}
