import { startInMemoryServer, type InMemoryServer } from "@dev/server/startInMemoryServer"

import { AccountDriver } from "./AccountDriver"
import { test as baseTest } from "./fixtures"

export const EMAIL = "wren@example.com"

export const test = baseTest.extend<{ server: InMemoryServer; account: AccountDriver }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter
  server: async ({}, provide) => {
    const server = await startInMemoryServer()
    await provide(server)
    await server.stop()
  },
  account: ({ page, t }, provide) => provide(new AccountDriver(page, t)),
})
