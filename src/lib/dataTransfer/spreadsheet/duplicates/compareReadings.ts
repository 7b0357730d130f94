import { isSubset } from "es-toolkit/array/isSubset"
import { without } from "es-toolkit/array/without"
import { pick } from "es-toolkit/object/pick"

import { resolveDrawnCard, type Collection } from "@/lib/records/collection"
import { pickDeckReference, resolveDeck } from "@/lib/records/deckIdentity"
import type { DrawnCard, ReadingContent } from "@/lib/records/schemas/reading"

import { CELL_FORMATTERS } from "../format/roundTripFields"
import type { ParsedReading } from "../format/types"

/** The time of a reading that was imported without one. */
export const DEFAULT_TIME = "12:00"

type MergedField = keyof typeof CELL_FORMATTERS

/** `isConflict` is true if applying the change overwrites a value, so the user has to confirm it. */
export type FieldChange = {
  field: MergedField
  storedText: string
  fileText: string
  isConflict: boolean
  values: Partial<ReadingContent>
}

const FIELDS = Object.keys(CELL_FORMATTERS) as MergedField[]
/** Both are stored in `cards`, so a change of one shows the differences of both. */
const CARD_FIELDS: MergedField[] = ["cards", "cardNote"]

/** The fields that are not stored under their own name. */
const CONTENT_KEYS: Partial<Record<MergedField, (keyof ReadingContent)[]>> = {
  date: ["occurredAt", "utcOffsetMinutes"],
  time: ["occurredAt", "utcOffsetMinutes"],
  spread: ["type", "customTypeLabel", "layout"],
  deck: ["deckId", "deckNameText", "cardSystem"],
  cardNote: ["cards"],
}

/**
 * Compares a row with the reading that it matches. With `isReparse`, `stored` is an earlier result
 * of the same cells, so a value that `row` lacks is a change too.
 */
export function listChanges(
  stored: ReadingContent,
  row: ParsedReading,
  isReparse: boolean,
  collection: Collection,
): FieldChange[] {
  const isUnchanged = (Object.keys(stored) as (keyof ReadingContent)[]).every(
    key => stored[key] === row[key] || JSON.stringify(stored[key]) === JSON.stringify(row[key]),
  )
  if (isUnchanged) return []

  const [filledCards, cards] = mergeCards(stored, row, isReparse, collection)
  const isSameDay = CELL_FORMATTERS.date(stored) === CELL_FORMATTERS.date(row)
  const isSameDeck =
    resolveDeck(collection, stored).deckKey === resolveDeck(collection, row).deckKey
  const file = {
    ...row,
    ...(isSameDay && !row.hasTime && pick(stored, ["occurredAt", "utcOffsetMinutes"])),
    ...(isSameDeck && pickDeckReference(stored)),
    ...(!isReparse && cards.length <= stored.cards.length && pick(stored, ["type", "layout"])),
    customTypeLabel: row.customTypeLabel ?? (isReparse ? null : stored.customTypeLabel),
    cards,
  }
  const filled = { ...file, cards: filledCards }
  const hasNewLines = (field: MergedField): boolean =>
    !isSubset(listLines(stored, field), listLines(file, field))

  return FIELDS.flatMap(field => {
    const keys = CONTENT_KEYS[field] ?? [field as keyof ReadingContent]
    if (keys.every(key => stored[key] === file[key]) || (field === "time" && !isSameDay)) return []
    const storedText = CELL_FORMATTERS[field](stored)
    const fileText = CELL_FORMATTERS[field](file)
    const isCardField = CARD_FIELDS.includes(field)
    const isChanged = isReparse || (isCardField ? CARD_FIELDS : [field]).some(hasNewLines)
    if (storedText === fileText || !isChanged) return []

    const isConflict = isCardField
      ? CELL_FORMATTERS[field](filled) !== fileText
      : !canOverwrite(field, storedText, fileText)
    const values = pick(isConflict ? file : filled, keys)
    return { field, storedText, fileText, isConflict, values }
  })
}

/** True if `row` has all the text of `stored`, in any field, and `stored` has no photo. */
export function includesReading(row: ReadingContent, stored: ReadingContent): boolean {
  const fields = without(FIELDS, "date", "time", "spread")
  const text = fields.flatMap(field => listLines(row, field)).join(" ")
  const storedLines = fields.flatMap(field => listLines(stored, field))
  return stored.photos.length === 0 && storedLines.every(line => text.includes(line))
}

/** Returns the stored cards with their empty values filled, and the cards as the row has them. */
function mergeCards(
  stored: ReadingContent,
  row: ReadingContent,
  isReparse: boolean,
  collection: Collection,
): [DrawnCard[], DrawnCard[]] {
  const getIdentity = (card: DrawnCard): string =>
    resolveDrawnCard(collection, card, stored).identity
  const rowCards = [...row.cards]
  const pairs = stored.cards.flatMap(card => {
    const index = rowCards.findIndex(
      other => other.name === card.name || getIdentity(other) === getIdentity(card),
    )
    return index === -1 ? [] : rowCards.splice(index, 1).map(rowCard => [card, rowCard] as const)
  })
  if (rowCards.length > 0 || pairs.length < stored.cards.length) return [stored.cards, row.cards]

  return [
    pairs.map(([card, rowCard]) => ({ ...card, ...fillCardTexts(card, rowCard) })),
    pairs.map(([card, rowCard]) => ({
      ...card,
      ...fillCardTexts(rowCard, isReparse ? rowCard : card),
      reversed: rowCard.reversed,
    })),
  ]
}

function fillCardTexts(card: DrawnCard, source: DrawnCard): Pick<DrawnCard, "position" | "note"> {
  return { position: card.position || source.position, note: card.note || source.note }
}

/** True for an empty value, and for a date that was imported with its day and month swapped. */
function canOverwrite(field: MergedField, storedText: string, fileText: string): boolean {
  if (field === "date") return storedText.replace(/(-\d\d)(-\d\d)/, "$2$1") === fileText
  return storedText === (field === "time" ? DEFAULT_TIME : "")
}

function listLines(content: ReadingContent, field: MergedField): string[] {
  const lines = CELL_FORMATTERS[field](content).split("\n")
  return lines.map(line => line.replace(/\s+/g, " ").trim()).filter(Boolean)
}
