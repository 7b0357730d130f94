import { ApiError, hasErrorCode, isRejection, type ApiErrorCode } from "@/lib/api/ApiError"
import { pushRecords } from "@/lib/api/syncRoutes"
import type { ApiSchemas, SendRequest, SyncRecord } from "@/lib/api/types"

import { runInSessionTransaction } from "../storage"
import { getCheckpoint, updateCheckpoint } from "./checkpointStorage"
import type { SyncContext } from "./types"

export type PushOutcome = Pick<ApiSchemas["PushResponse"], "cursorRange"> & {
  /** One for each pushed record, in order. */
  results: (ApiSchemas["AcceptedResult"] | { status: "rejected"; errorCode: string })[]
}

/**
 * A request that is rejected as a whole, as by a proxy's size limit, is bisected so that only the
 * records at fault are rejected.
 */
export async function sendPushRequest(
  context: SyncContext,
  records: SyncRecord[],
): Promise<PushOutcome> {
  const { userId } = context.session
  const { epoch, cursor } = await getCheckpoint(context.database, userId)
  try {
    const response = await pushRecords(context.sendRequest, { epoch, cursor, records })
    if (epoch === null) {
      await runInSessionTransaction(context, transaction =>
        updateCheckpoint(transaction, userId, { epoch: response.epoch }),
      )
    }
    return response
  } catch (error) {
    const errorCode = await getRejectionCodeOrThrow(context.sendRequest, error)
    if (records.length > 1) return bisectPushRequest(context, records)
    return { results: [{ status: "rejected", errorCode }], cursorRange: null }
  }
}

async function bisectPushRequest(
  context: SyncContext,
  records: SyncRecord[],
): Promise<PushOutcome> {
  const middleIndex = Math.ceil(records.length / 2)
  const firstHalf = await sendPushRequest(context, records.slice(0, middleIndex))
  const secondHalf = await sendPushRequest(context, records.slice(middleIndex))
  return { results: [...firstHalf.results, ...secondHalf.results], cursorRange: null }
}

/** Returns the code of `error` if the request's content was rejected, and rejects otherwise. */
export async function getRejectionCodeOrThrow(
  sendRequest: SendRequest,
  error: unknown,
): Promise<ApiErrorCode> {
  if (!isRejection(error)) throw error
  if (error.code === "unexpected_response" || error.code === "invalid_request") {
    await checkEmptyPush(sendRequest)
  }
  return error.code
}

/**
 * Rejects if the cause is not the content: a proxy that blocks all traffic, or a server that
 * predates the `schemaVersion` field, also rejects a push without records.
 */
async function checkEmptyPush(sendRequest: SendRequest): Promise<void> {
  try {
    await pushRecords(sendRequest, { records: [] })
  } catch (error) {
    throw hasErrorCode(error, "invalid_request") ? new ApiError("server_outdated") : error
  }
}
