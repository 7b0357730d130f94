import { once } from "node:events"
import { createServer, type Server } from "node:http"
import type { AddressInfo } from "node:net"

import { requestAccountDeletion } from "./authRoutes"
import { createHttpClient, type SendRequest } from "./httpClient"
import { downloadMedia, pullRecords, uploadMedia } from "./syncRoutes"

let captivePortal: Server

beforeAll(async () => {
  captivePortal = createServer((_request, response) =>
    response.writeHead(200, { "Content-Type": "text/html" }).end("<h1>Hotel Wi-Fi</h1>"),
  )
  await once(captivePortal.listen(0, "127.0.0.1"), "listening")
})
afterAll(() => captivePortal.close().closeAllConnections())

it.each([
  ["a pull", (client: SendRequest) => pullRecords(client, { since: 0 })],
  ["an upload", (client: SendRequest) => uploadMedia(client, "key", Uint8Array.of(1))],
  ["a download", (client: SendRequest) => downloadMedia(client, "key")],
  ["an account deletion", requestAccountDeletion],
])("does not take a captive portal's page for the success of %s", async (_route, callRoute) => {
  const { port } = captivePortal.address() as AddressInfo

  await expect(callRoute(createHttpClient(`http://127.0.0.1:${port}`))).rejects.toThrow(
    "unexpected_response",
  )
})
