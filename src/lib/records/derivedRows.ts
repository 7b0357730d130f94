import type {
  DerivedTables,
  DrawnCardsTable,
  ReadingSearchTable,
  ReadingsTable,
} from "@/lib/database/types"
import { formatIsoDate, getRecordedTime } from "@/lib/time/localTime"
import { extractPlainText } from "@/lib/utils/richText"
import { foldText, normalizeName } from "@/lib/utils/text"

import { getCardDeck, isFromSecondDeck } from "./deckIdentity"
import type { ReadingContent } from "./schemas/reading"
import type { Reading } from "./types"
import { isConflictCopy } from "./version"

type StoredReading = Reading & { rowId: number }

export type DerivedRows = { [Table in keyof DerivedTables]?: DerivedTables[Table][] }

export function buildReadingRows(reading: Reading, rowId: number): DerivedRows {
  const storedReading = { ...reading, rowId }
  return {
    readings: [buildReadingRow(storedReading)],
    drawnCards: buildDrawnCardRows(storedReading),
    readingSearch: [buildSearchRow(storedReading)],
  }
}

function buildReadingRow(reading: StoredReading): ReadingsTable {
  const { content } = reading
  return {
    recordRowId: reading.rowId,
    ownerId: reading.ownerId,
    occurredAt: Date.parse(content.occurredAt),
    localDate: formatIsoDate(getRecordedTime(content)),
    type: content.type,
    customTypeLabel: content.customTypeLabel,
    deckId: content.deckId,
    deckNameText: content.deckNameText,
    followUpDate: content.followUpDate,
    hasOutcome: content.outcome ? 1 : 0,
    isConflictCopy: isConflictCopy(reading) ? 1 : 0,
  }
}

function buildDrawnCardRows(reading: StoredReading): DrawnCardsTable[] {
  const { content } = reading
  const drawnAt = Date.parse(content.occurredAt)
  return content.cards.map(card => ({
    recordRowId: reading.rowId,
    id: card.id,
    name: card.name,
    normalizedName: normalizeName(card.name),
    cardKey: card.cardKey,
    reversed: card.reversed ? 1 : 0,
    ...getCardDeck(card, content),
    isFromSecondDeck: isFromSecondDeck(card, content) ? 1 : 0,
    drawnAt,
  }))
}

function buildSearchRow(reading: StoredReading): ReadingSearchTable {
  return {
    rowid: reading.rowId,
    foldedText: foldText(listSearchableTexts(reading.content).join("\n")),
  }
}

/** The texts that a search covers, in the order in which a reading shows them. */
export function listSearchableTexts(content: ReadingContent): string[] {
  return [
    content.question ?? "",
    content.cards.map(card => card.name).join(", "),
    extractPlainText(content.interpretation),
    content.notes ?? "",
    content.outcome ?? "",
  ]
}
