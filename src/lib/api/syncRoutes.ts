import type { paths } from "./generated"
import type { ApiSchemas, SendRequest } from "./types"

/** Rises with each release that adds a field or a record type. */
export const SCHEMA_VERSION = 2
const MEDIA_TIMEOUT_MS = 60_000

export function checkHealth(sendRequest: SendRequest): Promise<ApiSchemas["HealthResponse"]> {
  return sendRequest({ method: "GET", url: "/health", responseMediaType: "application/json" })
}

export function pushRecords(
  sendRequest: SendRequest,
  data: ApiSchemas["PushRequest"],
): Promise<ApiSchemas["PushResponse"]> {
  return sendRequest({
    method: "POST",
    url: "/sync/push",
    data: { schemaVersion: SCHEMA_VERSION, ...data },
    responseMediaType: "application/json",
  })
}

export function pullRecords(
  sendRequest: SendRequest,
  params: paths["/sync/pull"]["get"]["parameters"]["query"],
): Promise<ApiSchemas["PullResponse"]> {
  return sendRequest({
    method: "GET",
    url: "/sync/pull",
    params: { schemaVersion: SCHEMA_VERSION, ...params },
    responseMediaType: "application/json",
  })
}

export function uploadMedia(
  sendRequest: SendRequest,
  key: string,
  bytes: Uint8Array,
): Promise<void> {
  return sendRequest({
    method: "PUT",
    url: `/media/${key}`,
    // axios sends a view's whole underlying buffer, so the viewed range is copied first.
    data: new Uint8Array(bytes).buffer,
    headers: { "Content-Type": "image/jpeg" },
    timeout: MEDIA_TIMEOUT_MS,
  })
}

export async function downloadMedia(sendRequest: SendRequest, key: string): Promise<Uint8Array> {
  const buffer = await sendRequest<ArrayBuffer>({
    method: "GET",
    url: `/media/${key}`,
    responseType: "arraybuffer",
    responseMediaType: "image/jpeg",
    timeout: MEDIA_TIMEOUT_MS,
  })
  return new Uint8Array(buffer)
}
