import axios, { isAxiosError, type AxiosError, type AxiosResponse } from "axios"
import { strFromU8 } from "fflate"

import { addAdaptiveTimeout } from "./adaptiveTimeout"
import { ApiError } from "./ApiError"
import type { ApiSchemas, SendRequest } from "./types"

const NO_CONTENT_STATUS = 204

type ErrorBody = Partial<ApiSchemas["ErrorResponse"]> | null

export function createHttpClient(apiUrl: string): SendRequest {
  const client = axios.create({ baseURL: apiUrl })

  return addAdaptiveTimeout(async ({ responseMediaType, ...config }) => {
    const response = await client.request(config).catch(error => {
      throw isAxiosError(error) ? convertAxiosError(error) : error
    })
    if (!isApiResponse(response, responseMediaType)) {
      throw new ApiError("unexpected_response", { status: response.status })
    }
    return response.data
  })
}

/** A captive portal answers any request with status 200 and its own page. */
function isApiResponse({ status, headers, data }: AxiosResponse, mediaType?: string): boolean {
  if (!mediaType) return status === NO_CONTENT_STATUS
  // axios returns JSON that it cannot parse, such as a truncated body, as a string.
  return String(headers["content-type"]).startsWith(mediaType) && typeof data === "object"
}

function convertAxiosError({ response }: AxiosError): ApiError {
  if (!response?.status) return new ApiError("network_error")
  return new ApiError(parseErrorBody(response)?.errorCode ?? "unexpected_response", {
    status: response.status,
    retryAfterSeconds: Number(response.headers["retry-after"]) || undefined,
  })
}

/** axios leaves the error's JSON as bytes if the request's `responseType` is "arraybuffer". */
function parseErrorBody({ config, data }: AxiosResponse): ErrorBody {
  if (config.responseType !== "arraybuffer") return data
  try {
    return JSON.parse(strFromU8(new Uint8Array(data)))
  } catch {
    return null
  }
}
