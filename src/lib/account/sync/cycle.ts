import { hasErrorCode } from "@/lib/api/ApiError"

import { createAuthorizedClient } from "../authorizedClient"
import type { Device } from "../device"
import type { Session } from "../schema"
import { runInSessionTransaction } from "../storage"
import { INITIAL_CHECKPOINT, updateCheckpoint } from "./checkpointStorage"
import { syncPhotos } from "./photoSync"
import { pushUnsyncedProfile, setProfileSyncState } from "./profileSync"
import { pullChangedRecords } from "./pull"
import { pushPendingRecords } from "./push"
import { deleteQuotaTombstones, markRecordsPending } from "./recordStorage"
import { repeatWhilePending } from "./repeatWhilePending"
import type { SyncContext, SyncObserver } from "./types"

const EXCHANGE_INTERVAL_MS = 15_000

/** A cycle that rejects loses nothing: the next one resumes from what this one committed. */
export async function runSyncCycle(
  device: Device,
  session: Session,
  observer: SyncObserver = {},
): Promise<void> {
  const sendRequest = createAuthorizedClient(device, session)
  const context = { ...device, ...observer, session, sendRequest }
  try {
    await runSyncSteps(context)
  } catch (error) {
    if (!hasErrorCode(error, "epoch_mismatch")) throw error
    await resetSyncState(context)
    await runSyncSteps(context)
  }
}

async function runSyncSteps(context: SyncContext): Promise<void> {
  const missingMediaKeys = await exchangeRecords(context)
  // A photo transfer can take or stall for minutes, which must not delay the records.
  await repeatWhilePending(syncPhotos(context, missingMediaKeys), EXCHANGE_INTERVAL_MS, () =>
    exchangeRecords({ ...context, onProgress: undefined }),
  )
  const completedAt = context.clock.getNow().getTime()
  await runInSessionTransaction(context, async transaction => {
    await deleteQuotaTombstones(transaction, context.session.userId)
    await updateCheckpoint(transaction, context.session.userId, { completedAt })
  })
}

/** Returns the keys of the photo files that the server lacks. */
async function exchangeRecords(context: SyncContext): Promise<string[]> {
  await pushPendingRecords(context)
  const missingMediaKeys = await pullChangedRecords(context)
  await pushUnsyncedProfile(context)
  return missingMediaKeys
}

/** The server was restored from a backup, so it may lack anything that it had accepted. */
function resetSyncState(context: SyncContext): Promise<void> {
  const ownerId = context.session.userId
  return runInSessionTransaction(context, async transaction => {
    await markRecordsPending(transaction, { ownerId, syncState: "synced" })
    await setProfileSyncState(context.keyValueStorage, ownerId, ["synced", "pending"], "local")
    await updateCheckpoint(transaction, ownerId, INITIAL_CHECKPOINT)
  })
}
