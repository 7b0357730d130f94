import { hasErrorCode } from "./ApiError"
import type { HttpRequest, SendRequest } from "./types"

const DEFAULT_TIMEOUT_MS = 10_000
// Long enough for a 1 MB page at 32 kbit/s, the speed of a throttled data plan.
const MAX_TRANSFER_TIMEOUT_MS = 300_000
const MAX_SMALL_REQUEST_TIMEOUT_MS = 20_000
// An older duration may be that of another network, and would delay the detection of an outage.
const MAX_MEASUREMENT_AGE_MS = 120_000

type Measurement = { durationMs: number; endTime: number }

/**
 * Raises a request's timeout to twice the duration of the previous request to the same route.
 * A fixed timeout would abort every retry of a transfer that needs longer on a slow connection.
 * The duration is measured because Android reports a timeout like any other network error.
 */
export function addAdaptiveTimeout(sendRequest: SendRequest): SendRequest {
  const measurementsByRoute = new Map<string, Measurement>()

  return async <Body>(request: HttpRequest) => {
    const route = `${request.method} ${request.url.startsWith("/media/") ? "/media" : request.url}`
    const adaptedTimeoutMs = Math.min(
      getMaxTimeoutMs(request),
      2 * getRecentDurationMs(measurementsByRoute.get(route)),
    )
    const timeout = Math.max(request.timeout ?? DEFAULT_TIMEOUT_MS, adaptedTimeoutMs)
    const startTime = performance.now()

    function recordDuration(): void {
      const endTime = performance.now()
      measurementsByRoute.set(route, { durationMs: Math.round(endTime - startTime), endTime })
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

function getRecentDurationMs(measurement: Measurement | undefined): number {
  const isRecent = measurement && performance.now() - measurement.endTime < MAX_MEASUREMENT_AGE_MS
  return isRecent ? measurement.durationMs : 0
}

function getMaxTimeoutMs({ url }: HttpRequest): number {
  return /^\/(sync|media)\//.test(url) ? MAX_TRANSFER_TIMEOUT_MS : MAX_SMALL_REQUEST_TIMEOUT_MS
}
