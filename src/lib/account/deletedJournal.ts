import type { Database } from "@/lib/database/createDatabase"
import { insertRows, runInTransaction } from "@/lib/database/operations"
import { transferProfile } from "@/lib/profile/storage"
import { GUEST_OWNER_ID } from "@/lib/records/scope"

import type { DeviceStorage } from "./device"
import { deleteOwnerRows, listOwnerRows, transferOwnerRows } from "./ownerRows"

/** Makes the journal of the deleted account `userId` the guest's. It is idempotent. */
export async function transferDeletedJournal(device: DeviceStorage, userId: string): Promise<void> {
  await transferDeletedRows(device.database, userId)
  await transferProfile(device.keyValueStorage, userId, GUEST_OWNER_ID)
}

export async function transferDeletedRows(database: Database, userId: string): Promise<void> {
  await runInTransaction(database, async transaction => {
    const rows = await listOwnerRows(transaction, userId)
    if (rows.length > 0) await transferOwnerRows(transaction, userId, GUEST_OWNER_ID, rows)
    await deleteOwnerRows(transaction, userId)
    const recordIds = new Set(rows.map(row => row.id))
    await insertRows(
      transaction,
      "deletedAccountRecords",
      Array.from(recordIds, recordId => ({ recordId, userId })),
    )
  })
}

/** Returns the rows that the guest has kept to `userId`, so that they can be erased separately. */
export async function revertDeletedJournalTransfer(
  transaction: Database,
  userId: string,
): Promise<void> {
  const rows = await transaction
    .selectFrom("deletedAccountRecords")
    .select("recordId as id")
    .where("userId", "=", userId)
    .execute()
  await transferOwnerRows(transaction, GUEST_OWNER_ID, userId, rows)
}
