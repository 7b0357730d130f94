import { v5 as deriveUuid } from "uuid"

import type { SyncRecord } from "@/lib/api/types"
import { hasOwnContent } from "@/lib/records/conflicts/ownContent"
import { applyRecordDefaults } from "@/lib/records/recordTypes"

import { storeRecord, type Account } from "./account"

/** Applies the conflict rules of docs/sync.md, and returns the stored record. */
export function mergeRecord(account: Account, incoming: SyncRecord): SyncRecord {
  const { id, mutationId, ancestorMutationIds } = incoming
  const stored = account.entries.get(id)?.record
  if (stored && account.mutationLog.has(`${id} ${mutationId}`)) return stored

  if (!stored || ancestorMutationIds.includes(stored.mutationId)) {
    storeRecord(account, incoming)
  } else if (Date.parse(incoming.updatedAt) > Date.parse(stored.updatedAt)) {
    storeRecord(account, incoming)
    storeConflictCopy(account, stored, incoming)
  } else {
    storeConflictCopy(account, incoming, stored)
  }

  account.mutationLog.add(`${id} ${mutationId}`)
  for (const ancestorId of ancestorMutationIds) {
    account.mutationLog.add(`${id} ${ancestorId}`)
    const copy = account.entries.get(deriveUuid(ancestorId, id))?.record
    if (copy?.mutationId === ancestorId) storeRecord(account, createTombstone(copy))
  }
  return account.entries.get(id)?.record ?? incoming
}

function storeConflictCopy(account: Account, loser: SyncRecord, winner: SyncRecord): void {
  if (loser.deletedAt || !loser.content || loser.recordType === "profile") return
  const id = deriveUuid(loser.mutationId, loser.id)
  const loserContent = applyRecordDefaults(loser.recordType, loser.content)
  const winnerContent = winner.content && applyRecordDefaults(loser.recordType, winner.content)
  if (account.entries.has(id) || !hasOwnContent(loserContent, winnerContent)) return
  storeRecord(account, { ...loser, id, conflictSourceId: loser.id })
}

function createTombstone(copy: SyncRecord): SyncRecord {
  const deletedAt = new Date().toISOString()
  const updatedAt = deletedAt > copy.updatedAt ? deletedAt : copy.updatedAt
  return { ...copy, mutationId: deriveUuid("tombstone", copy.id), updatedAt, deletedAt }
}
