import type { RecordsTable } from "@/lib/database/types"

import type { MinorChangeTimes } from "./minorFields"
import type { DeckContent } from "./schemas/deck"
import type { DeckCardContent } from "./schemas/deckCard"
import type { ProfileContent } from "./schemas/profile"
import type { ReadingContent } from "./schemas/reading"
import type { SpreadContent } from "./schemas/spread"

/** The fields that identify one version of a record. They travel with it to the server. */
export type RecordVersion = {
  createdAt: string
  updatedAt: string
  deletedAt: string | null
  mutationId: string
  ancestorMutationIds: string[]
  conflictSourceId: string | null
}

export type SyncState = RecordsTable["syncState"]

export type RecordMetadata = RecordVersion & {
  id: string
  minorChangeTimes?: MinorChangeTimes
  ownerId: string
  syncState: SyncState
  syncErrorCode: string | null
}

export type RecordEdit<Content> = {
  /** Chosen when the editor opens, so that saving twice writes one record. */
  id: string
  /** The version that the editor opened, or null for a new record. */
  baseVersion: RecordVersion | null
  content: Content
}

export type ContentByType = {
  reading: ReadingContent
  deck: DeckContent
  deckCard: DeckCardContent
  spread: SpreadContent
}

export type RecordType = keyof ContentByType

/** `content` is null once a tombstone has been purged. */
export type RecordBody<Type extends RecordType = RecordType> = {
  [Key in Type]: { recordType: Key; content: ContentByType[Key] | null }
}[Type]

export type JournalRecord = RecordMetadata & RecordBody

/** A record that has content. */
export type LiveRecord<Type extends RecordType = RecordType> = {
  [Key in Type]: RecordMetadata & { recordType: Key; content: ContentByType[Key] }
}[Type]

export type Reading = LiveRecord<"reading">
export type Deck = LiveRecord<"deck">
export type DeckCard = LiveRecord<"deckCard">
export type Spread = LiveRecord<"spread">

/** The record id is the owner id, so each owner has one profile. */
export type Profile = RecordMetadata & { recordType: "profile"; content: ProfileContent }
