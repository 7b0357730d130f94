import { pick } from "es-toolkit/object/pick"

import { resolveDrawnCard, type Collection } from "@/lib/records/collection"
import { pickDeckReference, resolveDeck, type DeckReference } from "@/lib/records/deckIdentity"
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
}

/** `filledContent` has the changes that are no conflicts, and `replacedContent` has all. */
export type ReadingMerge = {
  changes: FieldChange[]
  filledContent: ReadingContent
  replacedContent: ReadingContent
}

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
export function mergeReading(
  stored: ReadingContent,
  row: ParsedReading,
  isReparse: boolean,
  collection: Collection,
): ReadingMerge {
  const isUnchanged = (Object.keys(stored) as (keyof ReadingContent)[]).every(
    key => stored[key] === row[key] || JSON.stringify(stored[key]) === JSON.stringify(row[key]),
  )
  if (isUnchanged) return { changes: [], filledContent: stored, replacedContent: stored }

  const [filledCards, cards] = mergeCards(stored, row, isReparse, collection)
  const isSameDay = CELL_FORMATTERS.date(stored) === CELL_FORMATTERS.date(row)
  const isSameDeck =
    resolveDeck(collection, stored).deckKey === resolveDeck(collection, row).deckKey
  const file = {
    ...row,
    ...(isSameDay && !row.hasTime && pick(stored, ["occurredAt", "utcOffsetMinutes"])),
    ...(isSameDeck && pickDeckReference(stored)),
    ...(!isReparse && pick(stored, ["type", "layout"])),
    customTypeLabel: row.customTypeLabel ?? (isReparse ? null : stored.customTypeLabel),
    cards,
  }
  const filledContent = { ...stored, cards: filledCards }
  const merge: ReadingMerge = { changes: [], filledContent, replacedContent: { ...filledContent } }

  for (const field of Object.keys(CELL_FORMATTERS) as MergedField[]) {
    const keys = CONTENT_KEYS[field] ?? [field as keyof ReadingContent]
    if (keys.every(key => stored[key] === file[key]) || (field === "time" && !isSameDay)) continue
    const storedText = CELL_FORMATTERS[field](stored)
    const fileText = CELL_FORMATTERS[field](file)
    if (isReparse ? storedText === fileText : includesLines(storedText, fileText)) continue

    const isConflict = keys.includes("cards")
      ? CELL_FORMATTERS[field](filledContent) !== fileText
      : !canOverwrite(field, storedText, fileText)
    merge.changes.push({ field, storedText, fileText, isConflict })
    Object.assign(merge.replacedContent, pick(file, keys))
    if (!isConflict && !keys.includes("cards")) Object.assign(filledContent, pick(file, keys))
  }
  return merge
}

/** The identities that `cards` have in a reading of `deck`, sorted. */
export function listIdentities(
  cards: DrawnCard[],
  deck: DeckReference,
  collection: Collection,
): string[] {
  return cards.map(card => resolveDrawnCard(collection, card, deck).identity).sort()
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

function includesLines(text: string, part: string): boolean {
  const splitLines = (value: string): string[] => value.split(/\s*\n\s*/).filter(Boolean)
  const lines = new Set(splitLines(text))
  return splitLines(part).every(line => lines.has(line))
}
