/** Starts a server for the enclosing suite. The returned object is filled before the first test. */
export function setUpServer<Server extends { stop(): Promise<void> }>(
  startServer: () => Promise<Server>,
  lifetime: "suite" | "test" = "suite",
): Server {
  const [runBefore, runAfter] =
    lifetime === "suite" ? [beforeAll, afterAll] : [beforeEach, afterEach]
  const server = {} as Server
  runBefore(async () => {
    Object.assign(server, await startServer())
  })
  runAfter(() => server.stop())
  return server
}
