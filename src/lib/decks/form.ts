import { compact } from "es-toolkit/array/compact"
import { uniqBy } from "es-toolkit/array/uniqBy"
import { mapValues } from "es-toolkit/object/mapValues"
import { z } from "zod"

import { MINOR_SUITS, type CardSystem } from "@/lib/cards/catalog/cardKeys"
import { MAJOR_CARD_COUNT } from "@/lib/cards/catalog/catalogCards"
import {
  applyDeckDefaults,
  deckContentSchema,
  MAX_AUTHOR_LENGTH,
  MAX_PRICE_LENGTH,
  MAX_SUIT_NAME_LENGTH,
  type DeckContent,
  type DeckStatus,
} from "@/lib/records/schemas/deck"
import { createTextSchema } from "@/lib/records/schemas/fields"
import { normalizeName } from "@/lib/utils/text"

import { getDeckKind, KIND_CARD_SYSTEMS, suggestCardSystem } from "./deckKind"

const EMPTY_SUIT_NAMES = { wands: "", cups: "", swords: "", pentacles: "" }
/** "example.com/deck", as people type an address. */
const SCHEMELESS_URL = /^[\p{L}\d-]+(?:\.[\p{L}\d-]+)+(?:[/?#]|$)/u

const { shape } = deckContentSchema

const deckFieldsSchema = deckContentSchema.required().extend({
  isMajorsOnly: z.boolean(),
  cardCount: z.string().trim(),
  /** Themes that are typed but not yet added. Save includes them. */
  themeInput: z.string(),
  notes: shape.notes.unwrap(),
  author: createTextSchema(MAX_AUTHOR_LENGTH),
  url: z.string().trim(),
  priceText: createTextSchema(MAX_PRICE_LENGTH),
  suitNames: z.record(z.enum(MINOR_SUITS), createTextSchema(MAX_SUIT_NAME_LENGTH)),
  /** While it is set, `cardSystem` follows the name, and is this if the name suggests none. */
  fallbackSystem: shape.cardSystem.nullish(),
})

export type DeckFormValues = z.output<typeof deckFieldsSchema>

/** What the screen that opens the editor knows about a new deck. */
export type NewDeckFields = { status?: DeckStatus; name?: string; cardSystem?: CardSystem | null }

type OptionalTextField = "notes" | "author" | "url" | "priceText" | "suitNames"

export const deckFormSchema = deckFieldsSchema
  .superRefine((values, context) => {
    const { cardCount, themes, url } = buildDeckContent(values)
    const issuesByField = {
      cardCount: shape.cardCount.safeParse(cardCount).error?.issues[0],
      themeInput: shape.themes.safeParse(themes).error?.issues[0],
      url: shape.url.safeParse(url).error?.issues[0],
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

/** `latestSystem` is that of the deck that was added last. */
export function buildNewDeckFormValues(
  { status = "owned", name = "", cardSystem: knownSystem }: NewDeckFields,
  latestSystem: CardSystem = KIND_CARD_SYSTEMS.tarot[0],
): DeckFormValues {
  const cardSystem = knownSystem ?? suggestCardSystem(name, latestSystem)
  const content = {
    ...buildNewDeckContent(status),
    name,
    cardSystem,
    kind: getDeckKind(cardSystem),
  }
  return { ...buildDeckFormValues(content), fallbackSystem: knownSystem ? null : latestSystem }
}

export function buildDeckFormValues(content: DeckContent): DeckFormValues {
  const { kind, cardSystem, cardCount } = content
  return {
    ...content,
    ...replaceNullTexts(content),
    isMajorsOnly: kind === "tarot" && cardCount === MAJOR_CARD_COUNT,
    cardCount: cardSystem === "custom" && cardCount !== null ? String(cardCount) : "",
    themeInput: "",
  }
}

export function replaceNullTexts(
  fields: Pick<DeckContent, OptionalTextField>,
): Pick<DeckFormValues, OptionalTextField> {
  return {
    notes: fields.notes ?? "",
    author: fields.author ?? "",
    url: fields.url ?? "",
    priceText: fields.priceText ?? "",
    suitNames: mapValues(fields.suitNames ?? EMPTY_SUIT_NAMES, name => name ?? ""),
  }
}

/** Appends the comma-separated themes of `themeInput`, except those already present. */
export function mergeThemes({ themes, themeInput }: DeckFormValues): string[] {
  const typedThemes = themeInput.split(",").map(theme => theme.trim())
  return uniqBy(compact([...themes, ...typedThemes]), theme => normalizeName(theme))
}

function buildDeckContent(values: DeckFormValues): DeckContent {
  const { isMajorsOnly, themeInput, fallbackSystem, url, suitNames, ...fields } = values
  const hasSuitNames = values.kind === "tarot" && Object.values(suitNames).some(Boolean)
  return {
    ...fields,
    // The field wraps long names, so pasted text can contain line breaks.
    name: values.name.replace(/\s+/g, " "),
    cardCount: getCardCount(values),
    themes: mergeThemes(values),
    notes: values.notes || null,
    author: values.author || null,
    url: SCHEMELESS_URL.test(url) ? `https://${url}` : url || null,
    priceText: values.priceText || null,
    suitNames: hasSuitNames ? mapValues(suitNames, name => name || null) : null,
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
