import type { ApiSchemas } from "./types"

/**
 * The server's codes, and three of the client's own: no response arrived, the response was not the
 * API's (as from a proxy), or the session has no usable tokens.
 */
export type ApiErrorCode =
  ApiSchemas["ErrorCode"] | "network_error" | "unexpected_response" | "session_ended"

type ResponseDetails = { status?: number; retryAfterSeconds?: number }

const REJECTION_STATUSES = new Set<number | undefined>([400, 403, 413, 415, 422])

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly details: ResponseDetails = {},
  ) {
    super(`API request failed with code "${code}"`)
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.details.status === status
}

/** True if no response of the API arrived. The server may still have handled the request. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, "network_error") || hasErrorCode(error, "unexpected_response")
}

/** True if the request's content was rejected, so that repeating the request cannot succeed. */
export function isRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && REJECTION_STATUSES.has(error.details.status)
}
