import { uniq } from "es-toolkit/array/uniq"
import type { z } from "zod"

import type { Collection } from "./collection"
import { buildDeckCardRows, buildReadingRows, type DerivedRows } from "./derivedRows"
import { applyDeckDefaults, deckContentSchema } from "./schemas/deck"
import { applyDeckCardDefaults, deckCardContentSchema } from "./schemas/deckCard"
import type { Photo } from "./schemas/fields"
import { applyReadingDefaults, readingContentSchema } from "./schemas/reading"
import { applySpreadDefaults, spreadContentSchema } from "./schemas/spread"
import type { ContentByType, JournalRecord, LiveRecord, RecordBody, RecordType } from "./types"

type MapId = (id: string) => string

type RecordTypeDefinition<Type extends RecordType, Content = ContentByType[Type]> = {
  schema: z.ZodType<Content>
  /** Adds the fields that content from an earlier schema version lacks. */
  applyDefaults(content: Content): Content
  listPhotos(content: Content): Photo[]
  /** Applies `mapId` to each record id that `content` references. */
  mapReferences(content: Content, mapId: MapId): Content
  buildDerivedRows(
    record: LiveRecord<Type>,
    recordRowId: number,
    collection: Collection,
  ): DerivedRows
}

export const RECORD_TYPES: { [Type in RecordType]: RecordTypeDefinition<Type> } = {
  reading: {
    schema: readingContentSchema,
    applyDefaults: applyReadingDefaults,
    listPhotos: content => content.photos,
    mapReferences: (content, mapId) => ({
      ...mapDeckId(content, mapId),
      cards: content.cards.map(card => mapDeckId(card, mapId)),
    }),
    buildDerivedRows: buildReadingRows,
  },
  deck: {
    schema: deckContentSchema,
    applyDefaults: applyDeckDefaults,
    listPhotos: content => content.photos,
    mapReferences: content => content,
    buildDerivedRows: () => ({}),
  },
  deckCard: {
    schema: deckCardContentSchema,
    applyDefaults: applyDeckCardDefaults,
    listPhotos: content => (content.photo ? [content.photo] : []),
    mapReferences: mapDeckId,
    buildDerivedRows: buildDeckCardRows,
  },
  spread: {
    schema: spreadContentSchema,
    applyDefaults: applySpreadDefaults,
    listPhotos: () => [],
    mapReferences: content => content,
    buildDerivedRows: () => ({}),
  },
}

export const RECORD_TYPE_NAMES = Object.keys(RECORD_TYPES) as RecordType[]

export function applyRecordDefaults<Type extends RecordType>(
  recordType: Type,
  content: object,
): ContentByType[Type] {
  return RECORD_TYPES[recordType].applyDefaults(content as ContentByType[Type])
}

/** Each id once: a conflict copy shares the photos of its source. */
export function listPhotoIds(records: RecordBody[]): string[] {
  return uniq(records.flatMap(listPhotos).map(photo => photo.id))
}

/** Applies `mapId` to the id of `record` and to the record ids that it references. */
export function mapRecordIds(record: JournalRecord, mapId: MapId): JournalRecord {
  const conflictSourceId = record.conflictSourceId && mapId(record.conflictSourceId)
  return { ...record, id: mapId(record.id), conflictSourceId, ...mapReferences(record, mapId) }
}

/** The ids of `records` and of the records that they reference. */
export function listRecordIds(records: JournalRecord[]): string[] {
  const ids = new Set<string>()
  for (const record of records) {
    mapRecordIds(record, id => {
      ids.add(id)
      return id
    })
  }
  return [...ids]
}

export function listPhotos<Type extends RecordType>({
  recordType,
  content,
}: RecordBody<Type>): Photo[] {
  return content ? RECORD_TYPES[recordType].listPhotos(content) : []
}

function mapReferences<Type extends RecordType>(
  { recordType, content }: RecordBody<Type>,
  mapId: MapId,
): RecordBody<Type> {
  return { recordType, content: content && RECORD_TYPES[recordType].mapReferences(content, mapId) }
}

function mapDeckId<Value extends { deckId: string | null }>(value: Value, mapId: MapId): Value {
  return { ...value, deckId: value.deckId && mapId(value.deckId) }
}
