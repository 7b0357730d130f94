import { groupBy } from "es-toolkit/array/groupBy"
import { sortBy } from "es-toolkit/array/sortBy"
import { unionBy } from "es-toolkit/array/unionBy"
import { isEqual } from "es-toolkit/predicate/isEqual"

import { createDeckIndex, findDeck } from "@/lib/records/deckIdentity"
import { RECORD_TYPES } from "@/lib/records/recordTypes"
import { listFormerNames, type DeckContent } from "@/lib/records/schemas/deck"
import type { Photo } from "@/lib/records/schemas/fields"
import type { ReadingContent } from "@/lib/records/schemas/reading"
import type { Deck, LiveRecord, Reading } from "@/lib/records/types"
import { MINUTE_MS } from "@/lib/time/durations"
import { normalizeName } from "@/lib/utils/text"

/** An import or a default may have set these. If both versions have a value, the backup's wins. */
const INFERRED_FIELDS = new Set([
  ...["id", "order", "name", "occurredAt", "utcOffsetMinutes", "type", "layout", "followUpDate"],
  ...["deckNameText", "kind", "cardSystem", "cardKey"],
])

/** One reading or deck that the backup and the journal have under different ids. */
export type Duplicate = {
  stored: Reading | Deck
  /** Has what was written in either version. Null if they differ in a field that both fill. */
  mergedContent: ReadingContent | DeckContent | null
}

/** By the id of the backup's record. Each stored record is the duplicate of at most one. */
export function findDuplicates(
  backupRecords: LiveRecord[],
  storedRecords: LiveRecord[],
): Map<string, Duplicate> {
  if (storedRecords.length === 0) return new Map()
  const isReading = (record: LiveRecord): record is Reading => record.recordType === "reading"
  const isDeck = (record: LiveRecord): record is Deck => record.recordType === "deck"
  return new Map([
    ...findDuplicateReadings(backupRecords.filter(isReading), storedRecords.filter(isReading)),
    ...findDuplicateDecks(backupRecords.filter(isDeck), storedRecords.filter(isDeck)),
  ])
}

function findDuplicateReadings(
  backupReadings: Reading[],
  storedReadings: Reading[],
): Map<string, Duplicate> {
  const candidatesByKey = groupBy(storedReadings, getDrawKey)
  const duplicates = new Map<string, Duplicate>()
  // The first pass pairs readings whose texts agree, since several can have one key.
  for (const isMergeRequired of [true, false]) {
    for (const reading of backupReadings.filter(({ id }) => !duplicates.has(id))) {
      const candidates = candidatesByKey[getDrawKey(reading)] ?? []
      for (const [index, stored] of candidates.entries()) {
        const mergedContent = mergeReadings(reading.content, stored.content)
        if (!mergedContent && isMergeRequired) continue
        duplicates.set(reading.id, { stored, mergedContent })
        candidates.splice(index, 1)
        break
      }
    }
  }
  return duplicates
}

/** Equal for the same cards at the same wall-clock minute, in any time zone. */
function getDrawKey({ content }: Reading): string {
  const minute = Math.floor(Date.parse(content.occurredAt) / MINUTE_MS) + content.utcOffsetMinutes
  const cards = content.cards.map(card => [normalizeName(card.name), card.reversed])
  return JSON.stringify([minute, cards.length > 0 ? cards : content.interpretation])
}

/** The references to a replaced deck resolve by name, so a name of several decks pairs none. */
function findDuplicateDecks(backupDecks: Deck[], storedDecks: Deck[]): Map<string, Duplicate> {
  const deckIndex = createDeckIndex(sortBy(backupDecks, ["createdAt"]))
  const sharedNameDecks = new Set([backupDecks, storedDecks].flatMap(listDecksWithSharedName))
  const duplicates = new Map<string, Duplicate>()
  for (const stored of storedDecks) {
    const deck = findDeck(deckIndex, { deckId: null, deckNameText: stored.content.name })
    if (!deck || duplicates.has(deck.id)) continue
    if (sharedNameDecks.has(deck) || sharedNameDecks.has(stored)) continue
    duplicates.set(deck.id, { stored, mergedContent: mergeDecks(deck.content, stored.content) })
  }
  return duplicates
}

function listDecksWithSharedName(decks: Deck[]): Deck[] {
  const groups = Object.values(groupBy(decks, deck => normalizeName(deck.content.name)))
  return groups.filter(group => group.length > 1).flat()
}

/** `backup` and `stored` have the same `getDrawKey`. */
function mergeReadings(backup: ReadingContent, stored: ReadingContent): ReadingContent | null {
  const content = mergeFields(backup, stored, {
    cards: backup.cards.map((card, index) => mergeFields(card, { ...stored.cards[index] })),
    tags: unionBy(backup.tags, stored.tags, normalizeName),
    photos: mergePhotos(backup.photos, stored.photos),
  })
  return RECORD_TYPES.reading.schema.safeParse(content).data ?? null
}

function mergeDecks(backup: DeckContent, stored: DeckContent): DeckContent | null {
  const content = mergeFields(backup, stored, {
    status: stored.status === "owned" ? "owned" : backup.status,
    formerNames: listFormerNames(backup.name, [...backup.formerNames, ...stored.formerNames]),
    themes: unionBy(backup.themes, stored.themes, normalizeName),
    photos: mergePhotos(backup.photos, stored.photos),
  })
  return RECORD_TYPES.deck.schema.safeParse(content).data ?? null
}

type Fields = Record<string, unknown>

/** Fills the empty fields of `backup` from `stored`, except `mergedFields`. Null on a conflict. */
function mergeFields(backup: Fields, stored: Fields, mergedFields: Fields = {}): Fields | null {
  const fields = { ...backup, ...mergedFields }
  for (const [name, value] of Object.entries(stored)) {
    // A `deckId` from `stored` would override the backup's `deckNameText`.
    if (isEmptyValue(value) || name === "deckId" || name in mergedFields) continue
    if (isEmptyValue(fields[name])) fields[name] = value
    else if (!INFERRED_FIELDS.has(name) && !isSameValue(fields[name], value)) return null
  }
  return fields
}

/** 0 is a value of `order` and of `utcOffsetMinutes`. */
function isEmptyValue(value: unknown): boolean {
  return !value && value !== 0
}

/** A spreadsheet does not keep white space exactly. */
function isSameValue(first: unknown, second: unknown): boolean {
  const normalizeValue = (value: unknown): unknown =>
    typeof value === "string" ? value.replace(/\s+/g, " ") : value
  return isEqual(normalizeValue(first), normalizeValue(second))
}

function mergePhotos(backupPhotos: Photo[], storedPhotos: Photo[]): Photo[] {
  if (storedPhotos.length === 0) return backupPhotos
  return unionBy(backupPhotos, storedPhotos, photo => photo.id).map((photo, order) => ({
    ...photo,
    order,
  }))
}
