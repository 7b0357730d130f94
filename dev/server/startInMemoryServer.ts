import { once } from "node:events"
import { createServer } from "node:http"
import type { AddressInfo } from "node:net"

import type { SyncRecord } from "@/lib/api/types"

import { listRecords } from "./account"
import { handleRequest } from "./handleRequest"
import { createBackup, createServerState, type ServerState, type ServerSwitches } from "./state"

type ServerOptions = Pick<ServerState, "onCodeSent"> & { host?: string; port?: number }

export type InMemoryServer = {
  url: string
  /** An assignment takes effect with the next request. */
  switches: ServerSwitches
  readSignInCode(email: string): Promise<string>
  listRecords(email: string): SyncRecord[]
  /** Backs up the database, and returns a function that restores it. */
  createBackup(): () => void
  expireSignInCodes(): void
  expireAccessTokens(): void
  /** Expires the refresh tokens as well as the access tokens. */
  expireSessions(): void
  stop(): Promise<void>
}

/** By default, listens on a free loopback port. */
export async function startInMemoryServer(options: ServerOptions = {}): Promise<InMemoryServer> {
  const { host = "127.0.0.1", port = 0, onCodeSent } = options
  const state = { ...createServerState(), onCodeSent }
  const server = createServer((request, response) => handleRequest(state, request, response))
  await once(server.listen(port, host), "listening")

  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    switches: state.switches,
    async readSignInCode(email) {
      const sentCode = state.codesByEmail.get(email)
      if (!sentCode) throw new Error(`No code has been sent to email "${email}"`)
      return sentCode.code
    },
    listRecords(email) {
      const account = state.accountsByEmail.get(email)
      return account ? listRecords(account) : []
    },
    createBackup: () => createBackup(state),
    expireSignInCodes: () => state.codesByEmail.forEach(sentCode => (sentCode.expiresAt = 0)),
    expireAccessTokens: () => state.sessionsByAccessToken.clear(),
    expireSessions: () => state.validRefreshTokens.clear(),
    async stop() {
      server.close().closeAllConnections()
      await once(server, "close")
    },
  }
}
