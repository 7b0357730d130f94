import { v5 as deriveUuid } from "uuid"

import type { SyncRecord } from "@/lib/api/types"
import { isEqualExceptMinorFields, mergeMinorFields } from "@/lib/records/minorFields"
import { applyRecordDefaults } from "@/lib/records/recordTypes"

import { storeRecord, type Account } from "./account"

/** Applies the conflict rules of docs/sync.md, and returns the stored record. */
export function mergeRecord(account: Account, incoming: SyncRecord): SyncRecord {
  const stored = account.entries.get(incoming.id)?.record
  const isReplay = stored && account.mutationLog.has(`${incoming.id} ${incoming.mutationId}`)
  if (!isReplay) mergeVersion(account, stored, incoming)

  const winner = account.entries.get(incoming.id)?.record ?? incoming
  const merged = mergeMinorFields(mergeMinorFields(winner, stored ?? winner), incoming)
  if (merged !== winner) storeRecord(account, merged)
  return merged
}

function mergeVersion(
  account: Account,
  stored: SyncRecord | undefined,
  incoming: SyncRecord,
): void {
  const { id, mutationId, ancestorMutationIds } = incoming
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
}

function storeConflictCopy(account: Account, loser: SyncRecord, winner: SyncRecord): void {
  if (loser.deletedAt || !loser.content || loser.recordType === "profile") return
  const id = deriveUuid(loser.mutationId, loser.id)
  const loserContent = applyRecordDefaults(loser.recordType, loser.content)
  const winnerContent = winner.content && applyRecordDefaults(loser.recordType, winner.content)
  if (winnerContent && isEqualExceptMinorFields(loserContent, winnerContent)) return
  if (!account.entries.has(id)) storeRecord(account, { ...loser, id, conflictSourceId: loser.id })
}

function createTombstone(copy: SyncRecord): SyncRecord {
  const deletedAt = new Date().toISOString()
  const updatedAt = deletedAt > copy.updatedAt ? deletedAt : copy.updatedAt
  return { ...copy, mutationId: deriveUuid("tombstone", copy.id), updatedAt, deletedAt }
}
