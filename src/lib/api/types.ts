import type { AxiosRequestConfig } from "axios"

import type { components, paths } from "./generated"

export type ApiSchemas = components["schemas"]
export type SyncRecord = ApiSchemas["SyncRecord"]
export type TokenResponse = ApiSchemas["TokenResponse"]

export type HttpRequest = Pick<
  AxiosRequestConfig,
  "method" | "params" | "data" | "headers" | "timeout" | "responseType"
> & {
  url: keyof paths | `/media/${string}`
  /** The media type of the response's body. Omitted for a route that answers 204. */
  responseMediaType?: "application/json" | "image/jpeg"
}

/** Resolves to the response's body, and rejects with an `ApiError`. */
export type SendRequest = <Body>(request: HttpRequest) => Promise<Body>
