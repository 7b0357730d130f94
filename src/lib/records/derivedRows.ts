import { uniqBy } from "es-toolkit/array/uniqBy"

import type {
  DeckReferencesTable,
  DerivedTables,
  DrawnCardsTable,
  ReadingsTable,
} from "@/lib/database/types"
import { formatIsoDate, getRecordedTime } from "@/lib/time/localTime"
import { extractPlainText } from "@/lib/utils/richText"
import { foldText } from "@/lib/utils/text"

import { identifyCard, identifyDeckCard } from "./cardIdentity"
import type { Collection } from "./collection"
import { getCardDeck, pickDeckReference, resolveDeck, type DeckReference } from "./deckIdentity"
import type { ReadingContent } from "./schemas/reading"
import type { DeckCard, Reading } from "./types"
import { isConflictCopy } from "./version"

export type DerivedRows = { [Table in keyof DerivedTables]?: DerivedTables[Table][] }

export function buildReadingRows(
  reading: Reading,
  recordRowId: number,
  collection: Collection,
): DerivedRows {
  const { content } = reading
  const drawnCards = buildDrawnCardRows(content, recordRowId, collection)
  return {
    readings: [buildReadingRow(reading, recordRowId)],
    drawnCards,
    deckReferences: buildDeckReferenceRows([content, ...drawnCards], recordRowId, collection),
    readingSearch: [
      { rowid: recordRowId, foldedText: foldText(listSearchableTexts(content).join("\n")) },
    ],
  }
}

export function buildDeckCardRows(
  { ownerId, updatedAt, content }: DeckCard,
  recordRowId: number,
  collection: Collection,
): DerivedRows {
  const { deckKey, identity } = identifyDeckCard(collection, content)
  const photoId = content.photo?.id ?? null
  return {
    deckCards: [
      { recordRowId, ownerId, updatedAt: Date.parse(updatedAt), deckKey, identity, photoId },
    ],
    deckReferences: buildDeckReferenceRows(
      [{ ...content, cardSystem: null }],
      recordRowId,
      collection,
    ),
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

function buildReadingRow(reading: Reading, recordRowId: number): ReadingsTable {
  const { content } = reading
  return {
    recordRowId,
    ownerId: reading.ownerId,
    occurredAt: Date.parse(content.occurredAt),
    localDate: formatIsoDate(getRecordedTime(content)),
    type: content.type,
    customTypeLabel: content.customTypeLabel,
    followUpDate: content.followUpDate,
    hasOutcome: content.outcome ? 1 : 0,
    isConflictCopy: isConflictCopy(reading) ? 1 : 0,
  }
}

function buildDrawnCardRows(
  content: ReadingContent,
  recordRowId: number,
  collection: Collection,
): DrawnCardsTable[] {
  const drawnAt = Date.parse(content.occurredAt)
  return content.cards.map(card => {
    const { id, name, cardKey, isFreeText } = card
    const reference = { name, cardKey, isFreeText, ...getCardDeck(card, content) }
    const { deckKey, identity } = identifyCard(collection, reference)
    return {
      ...reference,
      recordRowId,
      id,
      deckKey,
      identity,
      isFreeText: isFreeText ? 1 : 0,
      reversed: card.reversed ? 1 : 0,
      drawnAt,
    }
  })
}

/** The first of `references` is the record's own deck. */
function buildDeckReferenceRows(
  references: DeckReference[],
  recordRowId: number,
  collection: Collection,
): DeckReferencesTable[] {
  const rows = references.map((reference, index) => ({
    ...pickDeckReference(reference),
    recordRowId,
    deckKey: resolveDeck(collection, reference).deckKey,
    isSecondDeck: index === 0 ? 0 : 1,
  }))
  return uniqBy(rows, row => row.deckKey)
}
