import { once } from "node:events"
import { createServer, type Server } from "node:http"
import type { AddressInfo } from "node:net"

import { requestAccountDeletion } from "./authRoutes"
import { createHttpClient } from "./httpClient"
import { downloadMedia, pullRecords, uploadMedia } from "./syncRoutes"
import type { SendRequest } from "./types"

let server: Server

afterEach(() => server.close().closeAllConnections())

async function createClientReceiving(mediaType: string, body: string, status = 200) {
  server = createServer((_request, response) =>
    response.writeHead(status, { "Content-Type": mediaType }).end(body),
  )
  await once(server.listen(0, "127.0.0.1"), "listening")
  return createHttpClient(`http://127.0.0.1:${(server.address() as AddressInfo).port}`)
}

it.each([
  ["a pull", (client: SendRequest) => pullRecords(client, { since: 0 })],
  ["an upload", (client: SendRequest) => uploadMedia(client, "key", Uint8Array.of(1))],
  ["a download", (client: SendRequest) => downloadMedia(client, "key")],
  ["an account deletion", requestAccountDeletion],
])("rejects a captive portal's page as the response to %s", async (_route, callRoute) => {
  const client = await createClientReceiving("text/html", "<h1>Hotel Wi-Fi</h1>")

  await expect(callRoute(client)).rejects.toThrow("unexpected_response")
})

it("rejects a truncated JSON body", async () => {
  const client = await createClientReceiving("application/json", '{"records":[{"id":')

  await expect(pullRecords(client, { since: 0 })).rejects.toThrow("unexpected_response")
})

it("reads the error code of a failed download", async () => {
  const client = await createClientReceiving(
    "application/json",
    '{"errorCode":"unauthorized"}',
    401,
  )

  await expect(downloadMedia(client, "key")).rejects.toThrow("unauthorized")
})
