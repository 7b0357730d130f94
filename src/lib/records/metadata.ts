import type { RecordsTable } from "@/lib/database/schema"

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
