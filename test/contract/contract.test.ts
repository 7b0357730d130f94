import { startInMemoryServer } from "@dev/server/startInMemoryServer"
import { setUpServer } from "@test/server/setUpServer"
import { getSharedServer } from "@test/server/sharedServer"

import { describeAuthContract } from "./authContract"
import { describeMediaContract } from "./mediaContract"
import type { ContractServer } from "./support"
import { describeSyncContract } from "./syncContract"

describe.each([
  ["the real server", getSharedServer],
  ["the in-memory server", () => setUpServer(startInMemoryServer)],
])("%s", (_name, getServer) => {
  const server: ContractServer = getServer()

  describe("sign-in", () => describeAuthContract(server))
  describe("sync", () => describeSyncContract(server))
  describe("media", () => describeMediaContract(server))
})
