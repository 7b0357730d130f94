import { hasErrorCode } from "./ApiError"
import type { HttpRequest, SendRequest } from "./types"

const DEFAULT_TIMEOUT_MS = 10_000
// Long enough for a 1 MB page at 32 kbit/s, the speed of a throttled data plan.
const MAX_TRANSFER_TIMEOUT_MS = 300_000
const MAX_SMALL_REQUEST_TIMEOUT_MS = 20_000

/**
 * Raises a request's timeout to twice the duration of the previous request to the same route.
 * A fixed timeout would abort every retry of a transfer that needs longer on a slow connection.
 * The duration is measured because Android reports a timeout like any other network error.
 */
export function addAdaptiveTimeout(sendRequest: SendRequest): SendRequest {
  const durationsMsByRoute = new Map<string, number>()

  return async <Body>(request: HttpRequest) => {
    const route = `${request.method} ${request.url.startsWith("/media/") ? "/media" : request.url}`
    const adaptedTimeoutMs = Math.min(
      getMaxTimeoutMs(request),
      2 * (durationsMsByRoute.get(route) ?? 0),
    )
    const timeout = Math.max(request.timeout ?? DEFAULT_TIMEOUT_MS, adaptedTimeoutMs)
    const startTime = performance.now()

    function recordDuration(): void {
      durationsMsByRoute.set(route, Math.round(performance.now() - startTime))
    }

    try {
      const body = await sendRequest<Body>({ ...request, timeout })
      recordDuration()
      return body
    } catch (error) {
      // An error response is short, so its duration does not predict that of the transfer.
      if (hasErrorCode(error, "network_error")) recordDuration()
      throw error
    }
  }
}

function getMaxTimeoutMs({ url }: HttpRequest): number {
  return /^\/(sync|media)\//.test(url) ? MAX_TRANSFER_TIMEOUT_MS : MAX_SMALL_REQUEST_TIMEOUT_MS
}
