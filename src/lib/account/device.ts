import { ApiError } from "@/lib/api/ApiError"
import { createHttpClient } from "@/lib/api/httpClient"
import type { SendRequest } from "@/lib/api/types"
import type { Database } from "@/lib/database/createDatabase"
import type { Services } from "@/lib/services"

type DeviceServices = Pick<
  Services,
  "keyValueStorage" | "secureStorage" | "photoFiles" | "documents" | "clock" | "logger"
>

/** The collaborators of sign-in and sync. `sendRequest` adds no credentials. */
export type Device = DeviceServices & { database: Database; sendRequest: SendRequest }

export type DeviceStorage = Pick<Device, "database" | "keyValueStorage">

export function createDevice(
  { apiUrl, ...services }: DeviceServices & Pick<Services, "apiUrl">,
  database: Database,
): Device {
  const sendRequest =
    apiUrl === null ? () => Promise.reject(new ApiError("network_error")) : createHttpClient(apiUrl)
  return { ...services, database, sendRequest }
}
