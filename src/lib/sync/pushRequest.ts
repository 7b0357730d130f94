import { isRefusal } from "@/lib/api/ApiError"
import type { ApiSchemas, SyncRecord } from "@/lib/api/schema"
import { pushRecords } from "@/lib/api/syncRoutes"
import { runInSessionTransaction } from "@/lib/auth/storage"

import { getCheckpoint, updateCheckpoint } from "./checkpointStorage"
import type { SyncContext } from "./schema"

export type PushResult = ApiSchemas["AcceptedResult"] | { status: "rejected"; errorCode: string }

/**
 * Returns one result for each of `records`, in order. A request that is refused as a whole, as by a
 * proxy's size limit, is bisected so that only the records at fault are rejected.
 */
export async function sendPushRequest(
  context: SyncContext,
  records: SyncRecord[],
): Promise<PushResult[]> {
  const { userId } = context.session
  const { epoch } = await getCheckpoint(context.database, userId)
  try {
    const response = await pushRecords(context.sendRequest, { epoch, records })
    if (epoch === null) {
      await runInSessionTransaction(context, transaction =>
        updateCheckpoint(transaction, userId, { epoch: response.epoch }),
      )
    }
    return response.results
  } catch (error) {
    if (!isRefusal(error)) throw error
    if (records.length === 1) return [{ status: "rejected", errorCode: error.code }]
    const middleIndex = Math.ceil(records.length / 2)
    return [
      ...(await sendPushRequest(context, records.slice(0, middleIndex))),
      ...(await sendPushRequest(context, records.slice(middleIndex))),
    ]
  }
}
