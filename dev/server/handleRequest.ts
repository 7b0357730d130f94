import type { IncomingMessage, ServerResponse } from "node:http"
import { buffer } from "node:stream/consumers"
import { setTimeout } from "node:timers/promises"
import { URL } from "node:url"

import { AUTH_ROUTES } from "./authRoutes"
import { HttpError } from "./HttpError"
import type { ServerState } from "./state"
import { SYNC_ROUTES } from "./syncRoutes"

const ROUTES = { ...AUTH_ROUTES, ...SYNC_ROUTES }

// The browser preview is served from another origin.
const CORS_HEADERS = {
  "Access-Control-Allow-Origin": "*",
  "Access-Control-Allow-Methods": "*",
  "Access-Control-Allow-Headers": "Authorization, Content-Type",
  "Access-Control-Expose-Headers": "Retry-After",
}
const JSON_HEADERS = { ...CORS_HEADERS, "Content-Type": "application/json" }

export async function handleRequest(
  state: ServerState,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<ServerResponse> {
  if (state.switches.isOffline) return response.destroy()
  if (request.method === "OPTIONS") return response.writeHead(204, CORS_HEADERS).end()
  try {
    const result = await runRoute(state, request).finally(() => {
      if (state.switches.isDroppingResponses) response.destroy()
    })
    if (!result) return response.writeHead(204, CORS_HEADERS).end()
    if (Buffer.isBuffer(result)) {
      return response.writeHead(200, { ...CORS_HEADERS, "Content-Type": "image/jpeg" }).end(result)
    }
    return response.writeHead(200, JSON_HEADERS).end(JSON.stringify(result))
  } catch (error) {
    const { status, headers, errorCode } =
      error instanceof HttpError ? error : new HttpError(500, "internal_error")
    const body = JSON.stringify({ errorCode, message: String(error) })
    return response.writeHead(status, { ...JSON_HEADERS, ...headers }).end(body)
  }
}

async function runRoute(state: ServerState, request: IncomingMessage): Promise<object | void> {
  const url = new URL(request.url ?? "/", "http://localhost")
  const accessToken = request.headers.authorization?.replace("Bearer ", "") ?? ""
  const body = await buffer(request)
  await setTimeout(state.switches.delayMs, undefined, { ref: false })

  const routePath = url.pathname.replace(/^\/media\/.+/, "/media/{key}")
  const handleRoute = ROUTES[`${request.method} ${routePath}`]
  if (!handleRoute) throw new HttpError(404, "not_found")
  return handleRoute(state, { url, accessToken, body })
}
