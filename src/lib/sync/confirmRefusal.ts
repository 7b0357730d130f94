import { isRefusal, type ApiErrorCode } from "@/lib/api/ApiError"
import type { SendRequest } from "@/lib/api/httpClient"
import { pushRecords } from "@/lib/api/syncRoutes"

/** Returns the code of `error` if the request's content was refused, and rejects otherwise. */
export async function confirmRefusal(
  sendRequest: SendRequest,
  error: unknown,
): Promise<ApiErrorCode> {
  if (!isRefusal(error)) throw error
  // A proxy or captive portal that blocks all traffic also refuses a push that has no content.
  if (error.code === "unexpected_response") await pushRecords(sendRequest, { records: [] })
  return error.code
}
