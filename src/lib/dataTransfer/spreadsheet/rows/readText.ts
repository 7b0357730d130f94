import { MAX_CARD_NOTE_LENGTH } from "@/lib/records/schemas/reading"
import { exceedsLength } from "@/lib/utils/text"

import { joinLines, joinValues, type FieldCell, type RowGroup } from "./fieldCells"
import type { CardValues } from "../format/roundTripFields"

/** `unassignedTexts` were meant for a card that is missing or has no room for them. */
export type RowCards = { cards: CardValues[]; unassignedTexts: string[] }

/**
 * Returns the text of the first row that the other rows repeat or omit. Text that differs between
 * `rows` is about one card, and is added to the note of its row's card in `cardsByRow`.
 */
export function readSharedText(
  rows: RowGroup,
  cardsByRow: RowCards[],
  field: "interpretation" | "notes" | "outcome",
): string {
  const firstCells = rows[0].fields[field] ?? []
  if (rows.length === 1) return joinValues(firstCells)

  const firstValues = new Map(firstCells.map(({ column, value }) => [column.index, value]))
  const varyingIndexes = rows
    .flatMap(({ fields }) => fields[field] ?? [])
    .filter(({ column, value }) => value !== "" && value !== firstValues.get(column.index))
    .map(({ column }) => column.index)
  const isVarying = ({ column }: FieldCell): boolean => varyingIndexes.includes(column.index)
  cardsByRow.forEach((rowCards, index) => {
    const text = joinValues(rows[index]?.fields[field]?.filter(isVarying))
    if (!appendCardNote(rowCards.cards[0], text)) rowCards.unassignedTexts.push(text)
  })
  return joinValues(firstCells.filter(cell => !isVarying(cell)))
}

/** Adds each `Name: text` line of `cell` to the card of that name. Returns the remaining text. */
export function assignCardNotes(cards: CardValues[], cell: string): string {
  const otherLines = cell.split("\n").filter(line => {
    const card = cards.find(({ name }) => line.startsWith(`${name}: `))
    return !card || !appendCardNote(card, line.slice(`${card.name}: `.length))
  })
  const otherText = otherLines.join("\n")
  return cards.length === 1 && appendCardNote(cards[0], otherText) ? "" : otherText
}

/** Returns false, and changes nothing, if there is no card or its note would be too long. */
function appendCardNote(card: CardValues | undefined, text: string | null): boolean {
  const note = joinLines([card?.note, text])
  if (!card || exceedsLength(note, MAX_CARD_NOTE_LENGTH)) return false
  card.note = note || null
  return true
}
