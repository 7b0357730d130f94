import type { components } from "./generated"

export type ApiSchemas = components["schemas"]
export type SyncRecord = ApiSchemas["SyncRecord"]
export type TokenResponse = ApiSchemas["TokenResponse"]
