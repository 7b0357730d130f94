import { startInMemoryServer } from "@dev/server/startInMemoryServer"
import { setUpServer } from "@test/server/setUpServer"
import { startRealServer } from "@test/server/startRealServer"

import { describeAuthContract } from "./authContract"
import { describeMediaContract } from "./mediaContract"
import type { ContractServer } from "./support"
import { describeSyncContract } from "./syncContract"

describe.each([
  ["the real server", startRealServer],
  ["the in-memory server", startInMemoryServer],
])("%s", (_name, startServer) => {
  const server = setUpServer<ContractServer>(startServer)

  describe("sign-in", () => describeAuthContract(server))
  describe("sync", () => describeSyncContract(server))
  describe("media", () => describeMediaContract(server))
})
