import type { ApiSchemas } from "@/lib/api/types"

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly errorCode: ApiSchemas["ErrorCode"],
    readonly headers: Record<string, string> = {},
  ) {
    super(`The request failed with errorCode "${errorCode}"`)
  }
}
