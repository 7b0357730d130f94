import type { DrawnCardsTable, ReadingSearchTable, ReadingsTable } from "@/lib/database/schema"
import { getCardDeck, isFromSecondDeck } from "@/lib/readings/cardDecks"
import type { Reading } from "@/lib/readings/schema"
import { listSearchableTexts } from "@/lib/readings/search"
import { foldText, normalizeName } from "@/lib/text/normalize"
import { formatIsoDate, getRecordedTime } from "@/lib/time/localTime"

import { isConflictCopy } from "./conflictCopy"

export type StoredReading = Reading & { rowId: number }

export function buildReadingRow(reading: StoredReading): ReadingsTable {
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

export function buildDrawnCardRows(reading: StoredReading): DrawnCardsTable[] {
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

export function buildSearchRow(reading: StoredReading): ReadingSearchTable {
  return {
    rowid: reading.rowId,
    foldedText: foldText(listSearchableTexts(reading.content).join("\n")),
  }
}
