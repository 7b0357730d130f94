import type { Generated } from "kysely"

// Times are milliseconds since the Unix epoch. Dates are "YYYY-MM-DD". Booleans are 0 or 1.

/** The source of truth: one row for each record, tombstones included. */
export type RecordsTable = {
  rowId: Generated<number>
  id: string
  recordType: "reading" | "deck" | "deckCard" | "spread"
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
  minorChangeTimesJson: string | null
}

/** Derived from `records`: the filter and sort columns of each live reading. */
export type ReadingsTable = {
  recordRowId: number
  ownerId: string
  occurredAt: number
  localDate: string
  moonPhase: string
  type: string
  customTypeLabel: string | null
  spreadKey: string | null
  querent: string | null
  querentKey: string | null
  isFavorite: number
  /** Null once the follow-up has been answered. */
  followUpDate: string | null
  isConflictCopy: number
}

/** Derived from `records`: the distinct tags of each live reading. */
type ReadingTagsTable = { recordRowId: number; tagKey: string; name: string }

/** A deck as a record stores it, and the deck that this resolves to. */
type DeckColumns = {
  deckId: string | null
  deckNameText: string | null
  cardSystem: "rider_waite" | "thoth" | "marseille" | "lenormand" | "custom" | null
  deckKey: string
}

/** Derived from `records`: each deck that a live reading or card entry belongs to. */
export type DeckReferencesTable = DeckColumns & {
  recordRowId: number
  isSecondDeck: number
  ownerId: string
  /** The reading's `occurredAt`, or null for a card entry. */
  drawnAt: number | null
}

/** Derived from `records`: the cards of each live reading, as stored, and what each resolves to. */
export type DrawnCardsTable = DeckColumns & {
  recordRowId: number
  /** The index in the reading's `cards`. */
  cardIndex: number
  name: string
  cardKey: string | null
  isFreeText: number
  identity: string
  reversed: number
  /** The reading's `occurredAt`. */
  drawnAt: number
}

/** Derived from `records`: the card that each live entry belongs to. */
type DeckCardsTable = {
  recordRowId: number
  ownerId: string
  updatedAt: number
  deckKey: string
  identity: string
  photoId: string | null
  photoOrder: number | null
}

/** Derived from `records`: the photos of each record that still has content. */
type PhotosTable = {
  recordRowId: number
  id: string
}

/** Derived from `records`: the text that a search scans, for each live reading. */
type ReadingTextsTable = { recordRowId: number; searchText: string }

type DraftsTable = {
  ownerId: string
  recordType: RecordsTable["recordType"] | "profile"
  /** The record that the draft edits or creates. */
  recordId: string
  draftJson: string
  photoIdsJson: string
}

/** The latest sign-in on this device, in at most one row. It remains after the session ends. */
export type SessionTable = {
  /** Differs between two sign-ins of the same user. */
  id: string
  userId: string
  method: "email" | "apple" | "google"
  email: string | null
  /** "deletionDetected" lasts until the user chooses to keep or remove the account's journal. */
  status: "active" | "signedOut" | "expired" | "deletionDetected" | "accountDeleted"
}

/** A notice or a task that is due for the latest session. */
export type SessionFlag = "needsOwnershipUpgrade" | "hiddenJournalNotice" | "expiryNotice"

/** A hash of each address and provider identity with which an account has signed in here. */
type AccountIdentitiesTable = { ownerId: string; identityHash: string }

/** The guest's records and drafts that belonged to the deleted account `userId`. */
type DeletedAccountRecordsTable = { recordId: string; userId: string }

export type SyncCheckpointsTable = {
  ownerId: string
  cursor: Generated<number>
  epoch: string | null
  /** The end of the latest complete sync cycle. */
  completedAt: number | null
}

/** A photo that has no row awaits upload. "absent" means that this device lacks the file. */
export type PhotoSyncStatesTable = {
  ownerId: string
  photoId: string
  syncState: "absent" | "synced" | "failed"
  syncErrorCode: string | null
}

/** Maps a server id to a local id, and that local id back to the server id. */
type RecordIdAliasesTable = {
  ownerId: string
  id: string
  aliasId: string
}

export type DerivedTables = {
  readings: ReadingsTable
  readingTags: ReadingTagsTable
  readingTexts: ReadingTextsTable
  drawnCards: DrawnCardsTable
  deckCards: DeckCardsTable
  deckReferences: DeckReferencesTable
  photos: PhotosTable
}

export type Tables = DerivedTables & {
  records: RecordsTable
  drafts: DraftsTable
  session: SessionTable
  sessionFlags: { name: SessionFlag }
  /** See `recoverDeletedJournals`. */
  unverifiedOwners: { ownerId: string }
  /** See `markDeletedOwners`. */
  deletedOwners: { ownerId: string }
  accountIdentities: AccountIdentitiesTable
  deletedAccountRecords: DeletedAccountRecordsTable
  syncCheckpoints: SyncCheckpointsTable
  photoSyncStates: PhotoSyncStatesTable
  recordIdAliases: RecordIdAliasesTable
}
