// Jest's global setup loads this file, and resolves no path alias there.
import { readSignInCode, startRealServer, type RealServer } from "./startRealServer"

// Holds the server between the global setup and teardown, which run in Jest's main process.
const globals = globalThis as { sharedServer?: RealServer }

export async function startSharedServer(): Promise<void> {
  globals.sharedServer = await startRealServer()
  process.env.SHARED_SERVER_URL = globals.sharedServer.url
  process.env.SHARED_SERVER_OUTBOX = globals.sharedServer.outboxDirectory
}

export async function stopSharedServer(): Promise<void> {
  await globals.sharedServer?.stop()
}

/**
 * Returns the real server that the suites of the "server" project share, each with its own
 * accounts. A suite that needs settings or an operator command starts one with `setUpServer`.
 */
export function getSharedServer(): Pick<RealServer, "url" | "readSignInCode"> {
  const url = process.env.SHARED_SERVER_URL
  const outboxDirectory = process.env.SHARED_SERVER_OUTBOX
  if (!url || !outboxDirectory) throw new Error('Only the "server" project has a shared server')
  return { url, readSignInCode: email => readSignInCode(outboxDirectory, email) }
}
