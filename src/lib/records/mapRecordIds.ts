import type { JournalRecord } from "./types"

/** Applies `mapId` to the id of `record` and to the record ids that it references. */
export function mapRecordIds(record: JournalRecord, mapId: (id: string) => string): JournalRecord {
  const mapReference = (id: string | null): string | null => (id === null ? null : mapId(id))
  const ids = { id: mapId(record.id), conflictSourceId: mapReference(record.conflictSourceId) }
  if (record.recordType === "deck" || !record.content) return { ...record, ...ids }

  const deckId = mapReference(record.content.deckId)
  const cards = record.content.cards.map(card => ({ ...card, deckId: mapReference(card.deckId) }))
  return { ...record, ...ids, content: { ...record.content, deckId, cards } }
}
