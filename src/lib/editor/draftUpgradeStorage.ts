import { maxBy } from "es-toolkit/array/maxBy"
import { omit } from "es-toolkit/object/omit"

import type { Database } from "@/lib/database/createDatabase"
import { i18n } from "@/lib/i18n/i18n"
import { LANGUAGES } from "@/lib/i18n/languages"
import type { OutcomeFormValues } from "@/lib/readings/followUp/schema"
import { NO_DECK } from "@/lib/records/deckIdentity"
import { resolveReadingType } from "@/lib/records/readingType"
import {
  applyCardDefaults,
  applyReadingDefaults,
  type DrawnCard,
} from "@/lib/records/schemas/reading"
import { createTypeLayout } from "@/lib/spreads/readingLayout"

import type { ReadingFormValues } from "./schema"

type Version3Slot = {
  id: string
  position: string
  card: Omit<DrawnCard, "id" | "order" | "position"> | null
}

/** The editor's form in database version 3. Its missing content fields get defaults when read. */
type Version3Values = Omit<ReadingFormValues, "layout" | "cards" | "typedLabels"> & {
  slots: Version3Slot[]
  cardLine?: { slotIndex: number; text: string } | null
}

/** Converts the reading drafts that database version 3 stored. */
export async function upgradeReadingDrafts(database: Database): Promise<void> {
  const rows = await database
    .selectFrom("drafts")
    .select("draftJson")
    .where("recordType", "=", "reading")
    .execute()
  for (const { draftJson } of rows) {
    const draft: { values: Version3Values | OutcomeFormValues } = JSON.parse(draftJson)
    const values =
      "baseContent" in draft.values
        ? { ...draft.values, baseContent: applyReadingDefaults(draft.values.baseContent) }
        : convertVersion3Values(draft.values)
    await database
      .updateTable("drafts")
      .set({ draftJson: JSON.stringify({ ...draft, values }) })
      .where("draftJson", "=", draftJson)
      .execute()
  }
}

function convertVersion3Values({ slots, cardLine, ...values }: Version3Values): ReadingFormValues {
  // The draft does not record the language in which its built-in labels were written.
  const layout =
    maxBy(
      LANGUAGES.map(language =>
        createTypeLayout(values.type, i18n.getFixedT(language), slots.length),
      ),
      positions => positions.filter(({ label }, order) => label === slots[order]?.position).length,
    ) ?? []
  const typedLabels = slots.flatMap(({ position }, order) =>
    position === (layout[order]?.label ?? "") ? [] : [[order, position] as const],
  )
  return {
    ...values,
    type: resolveReadingType({ type: values.type, layout, cards: [] }),
    customTypeLabel: values.type === "custom" ? values.customTypeLabel : "",
    deck: { ...NO_DECK, ...values.deck },
    layout,
    cards: slots.flatMap(({ id, card }, order) =>
      card ? [omit(applyCardDefaults({ ...card, id, order, position: null }), ["position"])] : [],
    ),
    typedLabels: Object.fromEntries(typedLabels),
    pickerState: cardLine ? { target: { order: cardLine.slotIndex }, text: cardLine.text } : null,
  }
}
