import {
  fetchAccountStatus,
  refreshTokens,
  requestAccountDeletion,
  verifyIdToken,
} from "@/lib/api/authRoutes"
import { createHttpClient } from "@/lib/api/httpClient"
import { pullRecords, pushRecords } from "@/lib/api/syncRoutes"
import type { SendRequest } from "@/lib/api/types"
import { startInMemoryServer } from "@dev/server/startInMemoryServer"
import { setUpServer } from "@test/server/setUpServer"
import { startRealServer, type RealServer } from "@test/server/startRealServer"
import { createUniqueEmail } from "@test/sync/SyncDevice"

import { buildRecord } from "./support"

type RestorableServer = Pick<RealServer, "url" | "createBackup" | "stop">

describe.each([
  ["the real server", startRealServer],
  ["the in-memory server", startInMemoryServer],
])("%s after a restore", (_name, startServer) => {
  const server = setUpServer<RestorableServer>(startServer)

  async function signIn() {
    const sendRequest = createHttpClient(server.url)
    const { userId, accessToken, refreshToken } = await verifyIdToken(sendRequest, {
      provider: "apple",
      idToken: `test:${createUniqueEmail()}`,
      nonce: "test-nonce",
    })
    const headers = { Authorization: `Bearer ${accessToken}` }
    const client: SendRequest = request => sendRequest({ ...request, headers })
    return {
      client,
      fetchStatus: () => fetchAccountStatus(sendRequest, userId),
      refreshSession: () => refreshTokens(sendRequest, { accessToken, refreshToken }),
    }
  }

  it("serves the restored records under a new epoch", async () => {
    const { client } = await signIn()
    const record = buildRecord()
    await pushRecords(client, { records: [record] })
    const restoreBackup = server.createBackup()
    const { epoch } = await pushRecords(client, { records: [buildRecord()] })

    restoreBackup()

    await expect(pullRecords(client, { epoch, since: 0 })).rejects.toThrow("epoch_mismatch")
    expect((await pullRecords(client, { since: 0 })).records).toEqual([record])
  })

  it("expires the session of an account that was created after the backup", async () => {
    const restoreBackup = server.createBackup()
    const { refreshSession } = await signIn()

    restoreBackup()

    await expect(refreshSession()).rejects.toThrow("unauthorized")
  })

  it("distinguishes a lost account from a deleted one", async () => {
    const restoreBackup = server.createBackup()
    const [lostAccount, deletedAccount] = [await signIn(), await signIn()]
    await requestAccountDeletion(deletedAccount.client)

    restoreBackup()

    expect(await lostAccount.fetchStatus()).toEqual({ exists: false, isDeleted: false })
    expect(await deletedAccount.fetchStatus()).toEqual({ exists: false, isDeleted: true })
  })

  it("repeats an account deletion that followed the backup", async () => {
    const { client, refreshSession } = await signIn()
    const restoreBackup = server.createBackup()
    await requestAccountDeletion(client)

    restoreBackup()

    await expect(refreshSession()).rejects.toThrow("account_deleted")
  })
})
