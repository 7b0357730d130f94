import { compact } from "es-toolkit/array/compact"
import { uniqBy } from "es-toolkit/array/uniqBy"

import type {
  DeckReferencesTable,
  DerivedTables,
  DrawnCardsTable,
  ReadingsTable,
} from "@/lib/database/types"
import { formatRecordedDate } from "@/lib/time/localTime"
import { getRecordedMoonPhase } from "@/lib/time/moonPhase"
import { extractPlainText } from "@/lib/utils/richText"
import { getLabelKey } from "@/lib/utils/text"

import { getPhotoRank, identifyCard, identifyDeckCard, type IdentifiedCard } from "./cardIdentity"
import type { Collection } from "./collection"
import { findDeck, getCardDeck, hasOwnDeck, resolveDeck, type DeckReference } from "./deckIdentity"
import { getPendingFollowUpDate, parseOutcomeNotes } from "./outcomeNotes"
import { resolveReadingType } from "./readingType"
import type { DrawnCard, ReadingContent } from "./schemas/reading"
import { buildSearchText, capitalizeInitials } from "./searchText"
import type { DeckCard, Reading } from "./types"
import { isConflictCopy } from "./version"

export type DerivedRows = { [Table in keyof DerivedTables]?: DerivedTables[Table][] }

export function buildReadingRows(
  reading: Reading,
  recordRowId: number,
  collection: Collection,
): DerivedRows {
  const { content } = reading
  const cards = content.cards.map(card => {
    const { name, cardKey, isFreeText, reversed } = card
    const { deckId, deckNameText, cardSystem } = getCardDeck(card, content)
    // This runs for each card of an import or a rebuild, where object spreads are slow.
    const reference = { name, cardKey, isFreeText, reversed, deckId, deckNameText, cardSystem }
    return { reference, identifiedCard: identifyCard(collection, reference) }
  })
  const decks = [content, ...content.cards.filter(card => hasOwnDeck(card, content))]
  const drawnAt = Date.parse(content.occurredAt)
  const deckReferences = buildDeckReferenceRows(
    decks,
    { recordRowId, ownerId: reading.ownerId, drawnAt },
    collection,
  )
  // A name that the collection decides can change without a rebuild, so search resolves it.
  const storedNames = [
    ...cards.map(({ identifiedCard }) => (identifiedCard.isRenamed ? null : identifiedCard.name)),
    ...deckReferences.map(deck => (findDeck(collection, deck) ? null : deck.deckNameText)),
  ]
  const searchText = buildSearchText([...storedNames, ...listWrittenTexts(content)].join("\n"))
  const tags = content.tags.map(name => ({ recordRowId, tagKey: getLabelKey(name), name }))

  return {
    readings: [buildReadingRow(reading, recordRowId)],
    readingTags: uniqBy(tags, tag => tag.tagKey),
    readingTexts: [{ recordRowId, searchText: capitalizeInitials(searchText) }],
    drawnCards: cards.map(({ reference, identifiedCard }, cardIndex) =>
      buildDrawnCardRow(reference, identifiedCard, { recordRowId, cardIndex, drawnAt }),
    ),
    deckReferences,
  }
}

export function buildDeckCardRows(
  { ownerId, updatedAt, content }: DeckCard,
  recordRowId: number,
  collection: Collection,
): DerivedRows {
  const card = identifyDeckCard(collection, content)
  const { deckKey, identity } = card
  const photo = { photoId: content.photo?.id ?? null, photoOrder: getPhotoRank(content, card) }
  return {
    deckCards: [
      { recordRowId, ownerId, updatedAt: Date.parse(updatedAt), deckKey, identity, ...photo },
    ],
    deckReferences: buildDeckReferenceRows(
      [{ ...content, cardSystem: null }],
      { recordRowId, ownerId, drawnAt: null },
      collection,
    ),
  }
}

/** The texts that a search covers, other than the names of cards and decks. */
export function listWrittenTexts(content: ReadingContent): string[] {
  return compact([
    content.question,
    extractPlainText(content.interpretation),
    ...content.cards.map(card => card.note),
    content.notes,
    ...parseOutcomeNotes(content.outcome).map(note => note.text),
    ...content.tags.map(tag => `#${tag}`),
    content.querent,
    getSpreadName(content),
  ])
}

function getSpreadName({ type, customTypeLabel }: ReadingContent): string | null {
  return (type === "custom" && customTypeLabel) || null
}

function buildReadingRow(reading: Reading, recordRowId: number): ReadingsTable {
  const { content } = reading
  const spreadName = getSpreadName(content)
  return {
    recordRowId,
    ownerId: reading.ownerId,
    occurredAt: Date.parse(content.occurredAt),
    localDate: formatRecordedDate(content),
    moonPhase: getRecordedMoonPhase(content),
    type: resolveReadingType(content),
    customTypeLabel: spreadName,
    spreadKey: spreadName && getLabelKey(spreadName),
    querent: content.querent || null,
    querentKey: content.querent ? getLabelKey(content.querent) : null,
    isFavorite: content.isFavorite ? 1 : 0,
    followUpDate: getPendingFollowUpDate(reading),
    isConflictCopy: isConflictCopy(reading) ? 1 : 0,
  }
}

function buildDrawnCardRow(
  card: Omit<DrawnCard, "id" | "order" | "position" | "note">,
  { deckKey, identity }: IdentifiedCard,
  {
    recordRowId,
    cardIndex,
    drawnAt,
  }: Pick<DrawnCardsTable, "recordRowId" | "cardIndex" | "drawnAt">,
): DrawnCardsTable {
  return {
    cardIndex,
    name: card.name,
    cardKey: card.cardKey,
    isFreeText: card.isFreeText ? 1 : 0,
    reversed: card.reversed ? 1 : 0,
    deckKey,
    identity,
    recordRowId,
    drawnAt,
    deckId: card.deckId,
    deckNameText: card.deckNameText,
    cardSystem: card.cardSystem,
  }
}

/** The first of `references` is the record's own deck. */
function buildDeckReferenceRows(
  references: DeckReference[],
  {
    recordRowId,
    ownerId,
    drawnAt,
  }: Pick<DeckReferencesTable, "recordRowId" | "ownerId" | "drawnAt">,
  collection: Collection,
): DeckReferencesTable[] {
  const rows = references.map((reference, index) => ({
    recordRowId,
    ownerId,
    drawnAt,
    deckKey: resolveDeck(collection, reference).deckKey,
    isSecondDeck: index === 0 ? 0 : 1,
    deckId: reference.deckId,
    deckNameText: reference.deckNameText,
    cardSystem: reference.cardSystem,
  }))
  return uniqBy(rows, row => row.deckKey)
}
