import { z } from "zod"

import type { CardSystem } from "@/lib/cards/catalog/cardKeys"
import { MAJOR_CARD_COUNT } from "@/lib/cards/catalog/catalogCards"
import {
  applyDeckDefaults,
  deckContentSchema,
  type DeckContent,
  type DeckKind,
  type DeckStatus,
} from "@/lib/records/schemas/deck"
import { normalizeName } from "@/lib/utils/text"

/** The first card system of each kind is its default. */
export const KIND_CARD_SYSTEMS = {
  tarot: ["rider_waite", "thoth", "marseille"],
  oracle: ["custom", "lenormand"],
} as const satisfies Record<DeckKind, CardSystem[]>

const { shape } = deckContentSchema

const deckFieldsSchema = deckContentSchema.required().extend({
  isMajorsOnly: z.boolean(),
  cardCount: z.string().trim(),
  /** Themes that are typed but not yet added. Save includes them. */
  themeInput: z.string(),
  notes: shape.notes.unwrap(),
})

export type DeckFormValues = z.output<typeof deckFieldsSchema>

export const deckFormSchema = deckFieldsSchema
  .superRefine((values, context) => {
    const { cardCount, themes } = buildDeckContent(values)
    const issuesByField = {
      cardCount: shape.cardCount.safeParse(cardCount).error?.issues[0],
      themeInput: shape.themes.safeParse(themes).error?.issues[0],
    }
    for (const [field, issue] of Object.entries(issuesByField)) {
      if (issue) context.addIssue({ code: "custom", path: [field], message: issue.message })
    }
  })
  .transform(buildDeckContent)

export function buildNewDeckContent(status: DeckStatus): DeckContent {
  return applyDeckDefaults({
    name: "",
    kind: "tarot",
    status,
    cardSystem: KIND_CARD_SYSTEMS.tarot[0],
    cardCount: null,
    themes: [],
    notes: null,
    photos: [],
  })
}

export function buildDeckFormValues(content: DeckContent): DeckFormValues {
  const { kind, cardSystem, cardCount, notes } = content
  return {
    ...content,
    isMajorsOnly: kind === "tarot" && cardCount === MAJOR_CARD_COUNT,
    cardCount: cardSystem === "custom" && cardCount !== null ? String(cardCount) : "",
    themeInput: "",
    notes: notes ?? "",
  }
}

/** Appends the comma-separated themes of `themeInput`, except those already present. */
export function mergeThemes({ themes, themeInput }: DeckFormValues): string[] {
  const allThemes = [...themes, ...themeInput.split(",").map(theme => theme.trim())].filter(Boolean)
  const normalizedThemes = allThemes.map(normalizeName)
  return allThemes.filter(
    (theme, index) => normalizedThemes.indexOf(normalizeName(theme)) === index,
  )
}

function buildDeckContent(values: DeckFormValues): DeckContent {
  const { isMajorsOnly, themeInput, ...fields } = values
  return {
    ...fields,
    // The field wraps long names, so pasted text can contain line breaks.
    name: values.name.replace(/\s+/g, " "),
    cardCount: getCardCount(values),
    themes: mergeThemes(values),
    notes: values.notes || null,
  }
}

function getCardCount({
  kind,
  cardSystem,
  isMajorsOnly,
  cardCount,
}: DeckFormValues): number | null {
  if (kind === "tarot") return isMajorsOnly ? MAJOR_CARD_COUNT : null
  return cardSystem === "custom" && cardCount !== "" ? Number(cardCount) : null
}
