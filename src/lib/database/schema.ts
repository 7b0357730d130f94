import type { Generated } from "kysely"

// Times are milliseconds since the Unix epoch. Dates are "YYYY-MM-DD". Booleans are 0 or 1.

/** The source of truth: one row for each reading or deck, tombstones included. */
export type RecordsTable = {
  rowId: Generated<number>
  id: string
  recordType: "reading" | "deck"
  ownerId: string
  createdAt: number
  updatedAt: number
  deletedAt: number | null
  mutationId: string
  ancestorMutationIdsJson: string
  conflictSourceId: string | null
  syncState: "local" | "pending" | "synced" | "failed"
  syncErrorCode: string | null
  contentJson: string | null
}

/** Derived from `records`: the filter and sort columns of each live reading. */
export type ReadingsTable = {
  recordRowId: number
  ownerId: string
  occurredAt: number
  localDate: string
  type: string
  customTypeLabel: string | null
  deckId: string | null
  deckNameText: string | null
  followUpDate: string | null
  hasOutcome: number
  isConflictCopy: number
}

/** Derived from `records`: the cards of each live reading. */
export type DrawnCardsTable = {
  recordRowId: number
  id: string
  name: string
  normalizedName: string
  cardKey: string | null
  reversed: number
  deckId: string | null
}

/** Derived from `records`: the photos of each record that still has content. */
export type PhotosTable = {
  recordRowId: number
  id: string
}

/** Derived from `records`: an FTS5 index whose rowid is the reading's `recordRowId`. */
export type ReadingSearchTable = {
  rowid: number
  foldedText: string
}

type DraftsTable = {
  ownerId: string
  recordType: RecordsTable["recordType"]
  draftJson: string
  photoIdsJson: string
}

export type Tables = {
  records: RecordsTable
  readings: ReadingsTable
  drawnCards: DrawnCardsTable
  photos: PhotosTable
  readingSearch: ReadingSearchTable
  drafts: DraftsTable
}
