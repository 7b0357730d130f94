import { countBy } from "es-toolkit/array/countBy"
import { partition } from "es-toolkit/array/partition"

import { fetchAccountStatus } from "@/lib/api/authRoutes"
import type { Database } from "@/lib/database/createDatabase"
import { runInTransaction } from "@/lib/database/operations"
import { transferProfile } from "@/lib/profile/storage"
import { GUEST_OWNER_ID } from "@/lib/records/scope"

import type { Device, DeviceStorage } from "./device"
import { listPreviousUserIds } from "./identities"
import { deleteOwnerRows, listOwnerRows, transferOwnerRows, type OwnerRow } from "./ownerRows"

/**
 * Where rows that can join an account come from: an account of the same identity that a server
 * restore has lost, the guest, or a deleted account. A deleted account's rows are the guest's, or
 * still hidden if the device was signed out.
 */
const MERGE_SOURCES = ["previousAccount", "guest", "deletedAccount"] as const

export type MergeSource = (typeof MERGE_SOURCES)[number]

export type MergeOffer = {
  source: MergeSource
  counts: { readingCount: number; deckCount: number; draftCount: number; otherCount: number }
}

type RowGroup = { source: MergeSource; ownerId: string; rows: OwnerRow[] }

/** Asks the server which earlier accounts of an identity were deleted, and stores the answer. */
export async function markDeletedOwners(
  { database, sendRequest }: Pick<Device, "database" | "sendRequest">,
  userId: string,
  identityHashes: string[],
): Promise<void> {
  for (const ownerId of await listPreviousUserIds(database, userId, identityHashes)) {
    const { isDeleted } = await fetchAccountStatus(sendRequest, ownerId)
    if (isDeleted) await database.replaceInto("deletedOwners").values({ ownerId }).execute()
  }
}

/** `identityHashes` are those of a sign-in that has not started a session yet. */
export async function listMergeOffers(
  database: Database,
  userId: string,
  identityHashes: string[] = [],
): Promise<MergeOffer[]> {
  const groups = await loadRowGroups(database, userId, identityHashes)
  return MERGE_SOURCES.flatMap(source => {
    const rows = groups.flatMap(group => (group.source === source ? group.rows : [])).filter(isLive)
    if (rows.length === 0) return []
    const {
      reading: readingCount = 0,
      deck: deckCount = 0,
      draft: draftCount = 0,
    } = countBy(rows, row => row.kind)
    const otherCount = rows.length - readingCount - deckCount - draftCount
    return { source, counts: { readingCount, deckCount, draftCount, otherCount } }
  })
}

export function mergeOfferedRows(
  { database, keyValueStorage }: DeviceStorage,
  userId: string,
  sources: MergeSource[],
): Promise<void> {
  return runInTransaction(database, async transaction => {
    for (const { source, ownerId, rows } of await loadRowGroups(transaction, userId, [])) {
      if (!sources.includes(source)) continue
      await transferOwnerRows(transaction, ownerId, userId, rows)
      if (ownerId === GUEST_OWNER_ID) continue
      await deleteOwnerRows(transaction, ownerId)
      await transferProfile(keyValueStorage, ownerId, userId)
    }
  })
}

export function mergeGuestRecords(transaction: Database, userId: string): Promise<void> {
  return transferOwnerRows(transaction, GUEST_OWNER_ID, userId)
}

async function loadRowGroups(
  database: Database,
  userId: string,
  identityHashes: string[],
): Promise<RowGroup[]> {
  const keptRecords = await database.selectFrom("deletedAccountRecords").selectAll().execute()
  const keptIds = new Set(keptRecords.map(row => row.recordId))
  const [keptRows, guestRows] = partition(await listOwnerRows(database, GUEST_OWNER_ID), row =>
    keptIds.has(row.id),
  )
  const groups: RowGroup[] = [
    { source: "guest", ownerId: GUEST_OWNER_ID, rows: guestRows },
    { source: "deletedAccount", ownerId: GUEST_OWNER_ID, rows: keptRows },
  ]
  const deletedOwners = await database.selectFrom("deletedOwners").selectAll().execute()
  for (const ownerId of await listPreviousUserIds(database, userId, identityHashes)) {
    const isDeleted = deletedOwners.some(owner => owner.ownerId === ownerId)
    const source = isDeleted ? "deletedAccount" : "previousAccount"
    groups.push({ source, ownerId, rows: await listOwnerRows(database, ownerId) })
  }
  // The text in a deleted account's tombstones must not reach the server again.
  return groups.map(group =>
    group.source === "deletedAccount" ? { ...group, rows: group.rows.filter(isLive) } : group,
  )
}

function isLive(row: OwnerRow): boolean {
  return row.kind !== "tombstone"
}
