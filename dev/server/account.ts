import { randomUUID } from "node:crypto"

import { convertFromSyncRecord } from "@/lib/account/sync/recordConversion"
import type { SyncRecord } from "@/lib/api/types"
import { listPhotoIds } from "@/lib/records/recordTypes"

type RecordEntry = { revision: number; record: SyncRecord }

export type Account = {
  userId: string
  email: string
  latestRevision: number
  /** The highest schema version that has pushed. */
  schemaVersion: number
  /** Appended to the server's epoch. */
  epochSuffix: string
  /** By record id, in ascending order of revision. */
  entries: Map<string, RecordEntry>
  /** Holds "<record id> <mutation id>". */
  mutationLog: Set<string>
  mediaFiles: Map<string, Buffer>
}

export function createAccount(email: string): Account {
  return {
    userId: randomUUID(),
    email,
    latestRevision: 0,
    schemaVersion: 1,
    epochSuffix: "",
    entries: new Map(),
    mutationLog: new Set(),
    mediaFiles: new Map(),
  }
}

export function copyAccount(account: Account): Account {
  return {
    ...account,
    entries: new Map(account.entries),
    mutationLog: new Set(account.mutationLog),
    mediaFiles: new Map(account.mediaFiles),
  }
}

export function storeRecord(account: Account, record: SyncRecord): void {
  account.latestRevision += 1
  account.mutationLog.add(`${record.id} ${record.mutationId}`)
  // Deleting first moves the entry to the end of the map.
  account.entries.delete(record.id)
  account.entries.set(record.id, {
    revision: account.latestRevision,
    record: { ...record, ancestorMutationIds: [] },
  })
}

export function listRecords(account: Account): SyncRecord[] {
  return [...account.entries.values()].map(entry => entry.record)
}

export function listChanges(account: Account, cursor: number): RecordEntry[] {
  return [...account.entries.values()].filter(entry => entry.revision > cursor)
}

export function listMissingMediaKeys(account: Account): string[] {
  const liveRecords = listRecords(account).flatMap(record =>
    record.recordType === "profile" || record.deletedAt
      ? []
      : convertFromSyncRecord(record, account.userId),
  )
  return listPhotoIds(liveRecords).filter(key => !account.mediaFiles.has(key))
}
